import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

import { createBackup } from '../../../src/domain/backup/backup';
import { getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

async function chooseFile(page: Page, label: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, label)]);
  await chooser.setFiles({
    name: 'a320-backup-2-Dec-2026.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Reloads the app, which then runs `replacement` in place of each statement that contains `pattern`. */
async function reloadWithSql(page: Page, pattern: string, replacement: string): Promise<void> {
  await page.addInitScript(`{
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes(${JSON.stringify(pattern)})) message.data.source = ${JSON.stringify(replacement)};
      postMessage.call(this, message);
    };
  }`);
  await page.reload();
}

const captureBackup: Scenario = async (page, capture) => {
  const snapshot = JSON.parse(readFileSync('test/fixtures/databases/version-2.json', 'utf8'));
  const json = JSON.stringify({
    ...createBackup(snapshot, '2026-12-02T12:00:00.000Z'),
    settings: { haptics: false },
  });
  await pressControls(page, 'Bookmarks', 'Open the checklists', /^Before start checklist/, 'Check');
  await pressControls(page, 'Back', 'Back', 'Back', 'Settings', /^Backup/);
  await chooseFile(page, 'Restore', json.slice(0, 500));
  await getControl(page, 'Choose another file').waitFor();
  await capture('backup-refused');
  await chooseFile(page, 'Choose another file', json);
  await getControl(page, 'Restore now').waitFor();
  await capture('backup-preview');
  await pressControls(page, 'Restore now');
  await getControl(page, 'Done').waitFor();
  await capture('backup-restored');
  await pressControls(page, 'Done');
  await capture('backup');
  const [download] = await Promise.all([page.waitForEvent('download'), pressControls(page, 'Save backup')]);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, 'Restore')]);
  await capture('backup-busy');
  const buffer = readFileSync(await download.path());
  await chooser.setFiles({ name: download.suggestedFilename(), mimeType: 'application/json', buffer });
  await getControl(page, 'Done').waitFor();
  await capture('backup-nothing-to-restore');
};

const captureAbout: Scenario = async (page, capture) => {
  await pressControls(page, 'Settings', /^About this app/);
  await capture('about');
  await pressControls(page, /^Sources/);
  await capture('about-sources');
  await pressControls(page, 'Back', /^Licences/);
  await capture('about-licences');
  await pressControls(page, /^@babel\/runtime/);
  await capture('about-licence-text');
};

const captureStorageProblems: Scenario = async (page, capture) => {
  await reloadWithSql(page, 'AS runs', 'SELECT * FROM missingTable');
  await getControl(page, 'Recover my data').waitFor();
  await capture('storage-damaged');
  await pressControls(page, 'Continue without saving', 'Accept');
  await capture('storage-damaged-home');
  await pressControls(page, 'Settings', /^Backup/);
  await capture('storage-damaged-backup');
  await pressControls(page, 'Changes are not saved');
  await capture('storage-damaged-sheet');
  await pressControls(page, 'Recover my data');
  await getControl(page, 'Changes are not saved').waitFor({ state: 'hidden' });

  await reloadWithSql(page, 'PRAGMA user_version', 'SELECT 999 AS user_version');
  await getControl(page, 'Continue without saving').waitFor();
  await capture('storage-newer');
};

export const STORAGE_SCENARIOS = {
  backup: captureBackup,
  about: captureAbout,
  storageProblems: captureStorageProblems,
};
