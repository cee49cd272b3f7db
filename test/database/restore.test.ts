import { createBackup } from '../../src/domain/backup/backup';
import { openContext, readStoredSnapshot } from '../fixtures/storageDriver';
import { FULL_BACKUP } from '../fixtures/testBackup';
import { createTestDatabase } from '../fixtures/testDatabase';

async function restoreToNewDatabase(backup) {
  const database = createTestDatabase();
  const context = await openContext(database);
  await context.actions.restoreBackup(backup);
  return { database, ...context };
}

describe('restoreBackup', () => {
  it('stores everything that the backup holds', async () => {
    const { database } = await restoreToNewDatabase(FULL_BACKUP);
    const { reviewCards, ...parts } = createBackup(await readStoredSnapshot(database), FULL_BACKUP.createdAt);
    expect(FULL_BACKUP).toMatchObject(parts);
    expect(reviewCards).toHaveLength(FULL_BACKUP.reviewCards.length);
  });

  it('shows the review data that a relaunch reads', async () => {
    const { database, userDataStore } = await restoreToNewDatabase(FULL_BACKUP);
    expect(userDataStore.getState().review).toEqual((await readStoredSnapshot(database)).data.review);
  });

  it('writes nothing the second time', async () => {
    const { database, actions } = await restoreToNewDatabase(FULL_BACKUP);
    database.executedStatements.length = 0;
    await actions.restoreBackup(FULL_BACKUP);
    expect(database.executedStatements.filter((sql) => !/^(SELECT|begin|commit)/.test(sql))).toEqual([]);
  });

  it('keeps a change that is made while it runs', async () => {
    const { actions, userDataStore } = await openContext(createTestDatabase());
    await Promise.all([actions.restoreBackup(FULL_BACKUP), actions.updateSettings({ weightUnit: 'lb' })]);
    expect(userDataStore.getState().settings).toMatchObject({ theme: 'dark', weightUnit: 'lb' });
  });

  it('inserts 5,000 review logs with 5 statements', async () => {
    const reviewLogs = Array.from({ length: 5000 }, (_, index) => ({
      cardKey: 'key',
      reviewNumber: index + 1,
      day: 1,
      grade: 'good',
    }));
    const { database } = await restoreToNewDatabase({ ...FULL_BACKUP, reviewCards: [], reviewLogs });
    expect(database.query('SELECT count(*) AS rowCount FROM reviewLogs')).toEqual([{ rowCount: 5000 }]);
    expect(database.executedStatements.filter((sql) => sql.includes('into "reviewLogs"'))).toHaveLength(5);
  });
});
