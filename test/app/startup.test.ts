import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../src/content/manifest.generated';
import { MIGRATIONS } from '../../src/database/migrations';
import { launchApp, launchAtHome, openNormal, press } from '../fixtures/appDriver';
import { createVersionDatabase } from '../fixtures/storageDriver';
import { createTestDatabase } from '../fixtures/testDatabase';

describe('startup', () => {
  it('loads no procedure body and no limit for Home', async () => {
    const load = jest.fn();
    const procedureLoaders = Object.fromEntries(
      Object.keys(contentManifest.procedureLoaders).map((id) => [id, load]),
    );
    await launchAtHome({ manifest: { ...contentManifest, procedureLoaders, loadLimitTopics: load } });
    expect(screen.getByLabelText(/^START/)).toBeOnTheScreen();
    expect(load).not.toHaveBeenCalled();
  });

  it('recovers with Try again after the database fails to open', async () => {
    const database = createTestDatabase();
    database.failNextStatement(/user_version/);
    const { services } = await launchApp({ database });
    expect(services.display.hideSplashScreen).toHaveBeenCalled();
    await press('Try again');
    expect(screen.getByLabelText('Accept')).toBeOnTheScreen();
  });

  it('reads the user data with one query', async () => {
    const { database } = await launchApp({ database: createVersionDatabase(MIGRATIONS.length) });
    expect(database.executedStatements.filter((sql) => !sql.startsWith('PRAGMA'))).toHaveLength(1);
  });

  it('opens Home when the acceptance of the disclaimer cannot be saved', async () => {
    const { database } = await launchApp();
    database.failNextStatement(/settings/);
    await press('Accept');
    expect(screen.getByLabelText(/^START/)).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  it('offers a way back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await launchAtHome({ manifest: { ...contentManifest, procedureLoaders: {} } });
    await openNormal('Climb checklist');
    await press('Back to Home');
    expect(screen.getByLabelText(/^START/)).toBeOnTheScreen();
  });
});
