import { CompiledQuery, Kysely, type Dialect } from 'kysely';

import { MIGRATIONS, type Migration } from './migrations';
import type { Database, Schema } from './schema';

export class NewerSchemaError extends Error {}

async function executeSql<Row>(database: Database, statement: string): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(statement))).rows;
}

async function getSchemaVersion(database: Database): Promise<number> {
  const [row] = await executeSql<{ user_version: number }>(database, 'PRAGMA user_version');
  return row?.user_version ?? 0;
}

// Kysely's Migrator is not usable: its dynamic import breaks the release bundle, and on SQLite it
// opens no transaction.
async function applyMigration(
  database: Database,
  migration: Migration,
  targetVersion: number,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const statement of migration) await executeSql(transaction, statement);
    await executeSql(transaction, `PRAGMA user_version = ${targetVersion}`);
  });
}

/** Configures durability and applies the pending migrations. A newer database is left unmodified. */
export async function openDatabase(dialect: Dialect, migrations = MIGRATIONS): Promise<Database> {
  const database = new Kysely<Schema>({ dialect });
  try {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > migrations.length) {
      throw new NewerSchemaError(
        `schemaVersion ${schemaVersion} exceeds supported version ${migrations.length}`,
      );
    }
    await executeSql(database, 'PRAGMA journal_mode = WAL');
    await executeSql(database, 'PRAGMA synchronous = FULL');
    for (const [index, migration] of migrations.entries()) {
      if (index >= schemaVersion) await applyMigration(database, migration, index + 1);
    }
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
