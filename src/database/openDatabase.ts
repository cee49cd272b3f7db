import { Kysely, sql } from 'kysely';

import { MIGRATIONS, type Migration } from './migrations';
import type { Database, Schema } from './schema';
import { NewerSchemaError } from './storageProblem';
import type { SqliteConnection } from '../services/services';

function createDatabase(connection: SqliteConnection): Database {
  let kysely: Kysely<Schema> | undefined;
  return {
    getRows: connection.getRows,
    getKysely: () => (kysely ??= new Kysely({ dialect: connection.createDialect() })),
  };
}

// Kysely's Migrator is not usable: its dynamic import breaks the release bundle, and on SQLite it
// opens no transaction.
async function applyMigration(
  kysely: Kysely<Schema>,
  migration: Migration,
  targetVersion: number,
): Promise<void> {
  await kysely.transaction().execute(async (transaction) => {
    for (const statement of [...migration, `PRAGMA user_version = ${targetVersion}`]) {
      await sql.raw(statement).execute(transaction);
    }
  });
}

async function assertIntegrity(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getRows<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new Error(`Database is malformed: ${row?.quick_check}`);
}

/** Applies the pending migrations, unless the database is newer or damaged. */
export async function openDatabase(connection: SqliteConnection, migrations = MIGRATIONS): Promise<Database> {
  const [versionRow] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = versionRow?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(
      `schemaVersion ${schemaVersion} exceeds supported version ${migrations.length}`,
    );
  }
  if (schemaVersion > 0 && schemaVersion < migrations.length) await assertIntegrity(connection);

  // The file keeps this mode, so later launches save the query.
  if (schemaVersion === 0) await connection.getRows('PRAGMA journal_mode = WAL');
  const database = createDatabase(connection);
  for (const [index, migration] of migrations.entries()) {
    if (index >= schemaVersion) await applyMigration(database.getKysely(), migration, index + 1);
  }
  return database;
}
