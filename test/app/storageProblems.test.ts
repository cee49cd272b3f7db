import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../src/content/manifest.generated';
import { getTickedChallenges, launchApp, openNormal, press, relaunchApp } from '../fixtures/appDriver';
import { createVersionDatabase, damageTable } from '../fixtures/storageDriver';

const BAR_LABEL = 'Changes are not saved';
const UPDATED_MANIFEST = { ...contentManifest, contentVersion: 999 };

function launchNewerDatabase() {
  const database = createVersionDatabase(2);
  database.query('PRAGMA user_version = 999');
  return launchApp({ database });
}

function launchDamagedDatabase(tableName) {
  const database = createVersionDatabase(2);
  damageTable(database, tableName);
  return launchApp({ database, manifest: UPDATED_MANIFEST });
}

describe('a database from a newer version', () => {
  it('is explained, with no offer to replace it', async () => {
    await launchNewerDatabase();
    expect(screen.getByText(/newer version of this app/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Recover my data')).not.toBeOnTheScreen();
  });

  it('leaves the guides usable, under a notice that nothing is saved', async () => {
    await launchNewerDatabase();
    await press('Continue without saving', 'Accept');
    await openNormal('Climb checklist');
    await press('Check');
    expect(getTickedChallenges()).toHaveLength(1);
    expect(screen.getByLabelText(BAR_LABEL)).toBeOnTheScreen();
  });

  it('turns Restore off', async () => {
    await launchNewerDatabase();
    await press('Continue without saving', 'Accept', 'Settings', /^Backup/);
    expect(screen.getByLabelText('Restore')).toBeDisabled();
  });
});

describe('a damaged database', () => {
  it('asks for the disclaimer at each launch', async () => {
    const app = await launchDamagedDatabase('checklistRuns');
    await press('Continue without saving', 'Accept');
    await relaunchApp(app);
    await press('Continue without saving');
    expect(screen.getByLabelText('Accept')).toBeOnTheScreen();
  });

  it('opens normally, with its readable notes, after a recovery', async () => {
    const app = await launchDamagedDatabase('checklistRuns');
    await press('Recover my data', 'Accept');
    await relaunchApp(app);
    await press('Bookmarks');
    expect(screen.getByText('Café notes')).toBeOnTheScreen();
  });

  it('says so when the recovery fails', async () => {
    const { database } = await launchDamagedDatabase('checklistRuns');
    database.failNextStatement(/CREATE TABLE/);
    await press('Recover my data');
    expect(screen.getByRole('alert')).toHaveTextContent(/Recovery did not finish/);
  });
});

describe('damage that only a deferred read finds', () => {
  it('does not keep the user at the disclaimer', async () => {
    await launchDamagedDatabase('reviewCards');
    await press('Accept');
    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });

  it('can be recovered from the notice', async () => {
    await launchDamagedDatabase('reviewCards');
    await press('Accept', BAR_LABEL, 'Recover my data');
    expect(screen.queryByLabelText(BAR_LABEL)).not.toBeOnTheScreen();
  });
});
