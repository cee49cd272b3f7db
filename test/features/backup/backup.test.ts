import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { launchAtHome, press } from '../../fixtures/appDriver';
import { createVersionDatabase } from '../../fixtures/storageDriver';
import { FULL_BACKUP } from '../../fixtures/testBackup';

const JSON_TEXT = JSON.stringify(FULL_BACKUP);

async function openBackup(options) {
  const app = await launchAtHome(options);
  await press('Settings', /^Backup/);
  return { ...app, files: app.services.getFileService() };
}

async function chooseFile(text, overrides) {
  const app = await openBackup();
  app.files.offerFile(text, overrides);
  await press('Restore');
  return app;
}

describe('Backup', () => {
  it('carries the notes of one installation to another', async () => {
    const manifest = { ...contentManifest, contentVersion: 999 };
    const { files } = await openBackup({ database: createVersionDatabase(2), manifest });
    await press('Save backup');
    await screen.unmount();
    await chooseFile(files.sharedFiles[0].text);
    await press('Restore now', 'Done', 'Back', 'Back', 'Bookmarks');
    expect(screen.getByText('Café notes')).toBeOnTheScreen();
  });

  it('previews a restore without storing anything', async () => {
    const { database } = await chooseFile(JSON_TEXT);
    expect(screen.getByLabelText('Notes: 2\u00A0added')).toBeOnTheScreen();
    expect(database.query('SELECT * FROM notes')).toEqual([]);
  });

  it('returns from the preview to the overview with Back', async () => {
    await chooseFile(JSON_TEXT);
    await press('Back');
    expect(screen.getByLabelText('Save backup')).toBeOnTheScreen();
  });

  it('finds nothing to restore the second time', async () => {
    await chooseFile(JSON_TEXT);
    await press('Restore now', 'Done', 'Restore');
    expect(screen.getByText('NOTHING TO RESTORE')).toBeOnTheScreen();
  });

  it('keeps the preview and shows the failure when the restore is not saved', async () => {
    const { database } = await chooseFile(JSON_TEXT);
    database.failNextStatement(/^commit/);
    await press('Restore now');
    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(screen.getByLabelText('Restore now')).toBeOnTheScreen();
  });

  it.each([
    ['This backup is incomplete', JSON_TEXT.slice(0, 500), {}],
    ['This file is too large', JSON_TEXT, { sizeBytes: 2e8 }],
    ['The file did not open', JSON_TEXT, { readText: () => Promise.reject(new Error('Simulated failure')) }],
  ])('says "%s" and releases the file', async (expectedTitle, text, overrides) => {
    const { files } = await chooseFile(text, overrides);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(files.pickedFile.release).toHaveBeenCalled();
  });

  it('stays on the overview when the picker is cancelled', async () => {
    await openBackup();
    await press('Restore');
    expect(screen.getByLabelText('Save backup')).toBeOnTheScreen();
  });

  it('says so when the backup cannot be written', async () => {
    const { files } = await openBackup();
    files.shareJsonFile = () => Promise.reject(new Error('Simulated failure'));
    await press('Save backup');
    expect(screen.getByText('The backup was not saved')).toBeOnTheScreen();
  });
});
