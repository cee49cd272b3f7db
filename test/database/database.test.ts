import { sql } from 'kysely';

import { loadUserData } from '../../src/database/loadUserData';
import { MIGRATIONS } from '../../src/database/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { saveUserData } from '../../src/database/saveUserData';
import { NewerSchemaError } from '../../src/database/storageProblem';
import { setItemTicked } from '../../src/domain/checklist/run';
import { EMPTY_USER_DATA } from '../../src/domain/userData/emptyUserData';
import { addBookmark, saveNote, updateRun } from '../../src/domain/userData/updates';
import { createItem } from '../fixtures/testContent';
import { createTestDatabase } from '../fixtures/testDatabase';

const STAMP = { newId: 'id', timestamp: '2027-01-01T00:00:00.000Z' };
const PROCEDURE = { id: 'procedure', steps: [createItem('alpha'), createItem('bravo')] };
const CONTENT = {
  contentRef: { kind: 'normal', id: 'procedure', itemId: 'alpha' },
  contentTitle: 'Procedure',
};

function populate(emptyData) {
  const withRun = updateRun(
    emptyData,
    PROCEDURE,
    (progress) => setItemTicked(progress, 'alpha', true),
    STAMP,
  );
  const withNote = saveNote(
    addBookmark(withRun, CONTENT, STAMP),
    { ...CONTENT, itemTitle: 'Alpha', text: 'Text' },
    STAMP,
  );
  return { ...withNote, flightData: { v1: '142' } };
}

async function openEmptyDatabase() {
  const file = createTestDatabase();
  const database = await openDatabase(file.openConnection());
  return { file, database, emptyData: await loadUserData(database) };
}

describe('openDatabase', () => {
  it('uses WAL with synchronous=FULL', async () => {
    const { database } = await openEmptyDatabase();
    const { rows } = await sql`SELECT * FROM pragma_journal_mode, pragma_synchronous`.execute(
      database.getKysely(),
    );
    expect({ ...rows[0] }).toEqual({ journal_mode: 'wal', synchronous: 2 });
  });

  it('rolls back a failed migration together with its version', async () => {
    const file = createTestDatabase();
    const migrations = [...MIGRATIONS, ['CREATE TABLE partial (id TEXT)', 'INVALID SQL']];
    await expect(openDatabase(file.openConnection(), migrations)).rejects.toThrow('syntax error');
    expect(file.query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
    expect(file.query(`SELECT name FROM sqlite_schema WHERE name = 'partial'`)).toEqual([]);
  });

  it('keeps the stored data through a later migration', async () => {
    const { file, database, emptyData } = await openEmptyDatabase();
    await saveUserData(database, emptyData, populate(emptyData));
    const migratedDatabase = await openDatabase(file.openConnection(), [
      ...MIGRATIONS,
      ['CREATE TABLE later (id TEXT)'],
    ]);
    expect(await loadUserData(migratedDatabase)).toEqual(populate(emptyData));
  });

  it('refuses a newer schema without modifying it', async () => {
    const file = createTestDatabase();
    file.query('PRAGMA user_version = 999');
    await expect(openDatabase(file.openConnection())).rejects.toThrow(NewerSchemaError);
    expect(file.query('SELECT * FROM sqlite_schema')).toEqual([]);
  });
});

describe('saveUserData', () => {
  it('deletes the rows of removed records', async () => {
    const { database, emptyData } = await openEmptyDatabase();
    await saveUserData(database, emptyData, populate(emptyData));
    await saveUserData(database, populate(emptyData), emptyData);
    expect(await loadUserData(database)).toEqual(emptyData);
  });
});

describe('loadUserData', () => {
  it('reads a new database as EMPTY_USER_DATA without its deferred parts', async () => {
    const { emptyData } = await openEmptyDatabase();
    expect(emptyData).toEqual({ ...EMPTY_USER_DATA, noteDrafts: null, review: null, quiz: null });
  });

  it('resets only the invalid settings', async () => {
    const { file, database, emptyData } = await openEmptyDatabase();
    file.query(
      `INSERT INTO settings VALUES ('speechRate', '9'), ('theme', '{broken'), ('weightUnit', '"lb"')`,
    );
    expect((await loadUserData(database)).settings).toEqual({ ...emptyData.settings, weightUnit: 'lb' });
  });
});
