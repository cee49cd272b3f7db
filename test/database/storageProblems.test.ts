import { copyFileSync, statSync, truncateSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import {
  createVersionDatabase,
  damageTable,
  openContext,
  overwriteBytes,
  readDatabaseFiles,
  readStoredSnapshot,
} from '../fixtures/storageDriver';
import { FULL_SNAPSHOT } from '../fixtures/testBackup';
import { createTestDatabase } from '../fixtures/testDatabase';

/** Returns the files that a process leaves when it is killed after `statement`, which is then only in the WAL. */
function createKilledDatabase(source, statement = `INSERT INTO flightData VALUES ('vr', '144')`) {
  const writer = new DatabaseSync(source.filePath);
  writer.exec(statement);
  const database = createTestDatabase(source.filePath);
  copyFileSync(`${source.filePath}-wal`, `${database.filePath}-wal`);
  writer.close();
  return database;
}

function createDamagedDatabase(version, tableName) {
  const database = createVersionDatabase(version);
  damageTable(database, tableName);
  return createKilledDatabase(database);
}

function createDatabaseWithFault(applyFault) {
  const database = createKilledDatabase(createVersionDatabase(2));
  applyFault(database.filePath);
  return database;
}

describe.each([
  [
    'a newer schema',
    'newer',
    () => createKilledDatabase(createVersionDatabase(2), 'PRAGMA user_version = 999'),
  ],
  ['an overwritten header', 'damaged', () => createDatabaseWithFault((file) => overwriteBytes(file, 0, 100))],
  [
    'its second half cut off',
    'damaged',
    () => createDatabaseWithFault((file) => truncateSync(file, statSync(file).size / 2)),
  ],
  ['a missing table', 'damaged', () => createKilledDatabase(createVersionDatabase(2), 'DROP TABLE notes')],
  ['a damaged launch table', 'damaged', () => createDamagedDatabase(2, 'checklistRuns')],
  ['a damaged deferred table', 'damaged', () => createDamagedDatabase(2, 'quizAttempts')],
  ['damage and a pending migration', 'damaged', () => createDamagedDatabase(1, 'notes')],
])('a database with %s', (_, expectedProblem, createDatabase) => {
  async function openAndChange(database) {
    const context = await openContext(database);
    await context.actions.resetAllProgress();
    await context.actions.updateSettings({ weightUnit: 'lb' });
    return context;
  }

  it(`is reported as ${expectedProblem}`, async () => {
    const { noticeStore } = await openAndChange(createDatabase());
    expect(noticeStore.getState().storageProblem).toBe(expectedProblem);
  });

  it('keeps every byte of its file and its WAL', async () => {
    const database = createDatabase();
    const initialFiles = readDatabaseFiles(database.filePath);
    await openAndChange(database);
    expect(readDatabaseFiles(database.filePath)).toEqual(initialFiles);
  });

  it('holds changes in memory', async () => {
    const { userDataStore } = await openAndChange(createDatabase());
    expect(userDataStore.getState().settings.weightUnit).toBe('lb');
  });
});

describe('a database in which a write finds damage', () => {
  it('is reported as damaged', async () => {
    const { actions, noticeStore } = await openContext(createDamagedDatabase(2, 'reviewLogs'));
    await actions.gradeCard('other', 'good');
    expect(noticeStore.getState().storageProblem).toBe('damaged');
  });
});

describe('a database that is full', () => {
  it('refuses the write without being reported as damaged', async () => {
    const database = createVersionDatabase(2);
    const connection = database.openConnection();
    await connection.getRows('PRAGMA max_page_count = 1');
    const { actions, noticeStore } = await openContext({ openConnection: () => connection });
    await actions.saveFlightData({ v1: 'x'.repeat(100_000) });
    expect(noticeStore.getState()).toMatchObject({ notice: 'saveFailed', storageProblem: null });
  });
});

describe('replacing a damaged database', () => {
  it('stores every readable table in the new one', async () => {
    const database = createDamagedDatabase(2, 'checklistRuns');
    await (await openContext(database)).userDataStore.replaceDatabase();
    const { data, reviewLogs } = await readStoredSnapshot(database);
    const { runs, settings, ...readableData } = FULL_SNAPSHOT.data;
    expect({ data, reviewLogs }).toMatchObject({ data: readableData, reviewLogs: FULL_SNAPSHOT.reviewLogs });
  });

  it('keeps the review cards when only their logs are damaged', async () => {
    const database = createDamagedDatabase(2, 'reviewLogsByDay');
    await (await openContext(database)).userDataStore.replaceDatabase();
    expect((await readStoredSnapshot(database)).data.review.cards).toEqual(FULL_SNAPSHOT.data.review.cards);
  });

  it('stores the changes that were held in memory', async () => {
    const database = createDamagedDatabase(2, 'checklistRuns');
    const { actions, userDataStore } = await openContext(database);
    await actions.updateSettings({ weightUnit: 'lb' });
    await userDataStore.replaceDatabase();
    expect((await readStoredSnapshot(database)).data.settings.weightUnit).toBe('lb');
  });

  it('still reports the damage if the archive cannot be made', async () => {
    const connection = createDamagedDatabase(2, 'checklistRuns').openConnection();
    const archive = () => Promise.reject(new Error('No space'));
    const { userDataStore, noticeStore } = await openContext({
      openConnection: () => ({ ...connection, archive }),
    });
    await expect(userDataStore.replaceDatabase()).rejects.toThrow('No space');
    expect(noticeStore.getState().storageProblem).toBe('damaged');
  });
});
