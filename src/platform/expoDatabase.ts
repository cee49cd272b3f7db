import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { ExpoDialect } from 'kysely-expo';

import { archiveDatabase } from './archiveDatabase';
import type { SqliteConnection } from '../services/services';

export const DATABASE_FILE_NAME = 'user-data.db';

export function createExpoConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    getRows: (statement) => database.getAllAsync(statement, []),
    createDialect() {
      // Every write goes through the dialect, so a launch that only reads saves this call.
      database.execSync('PRAGMA synchronous = FULL');
      // autoAffinityConversion must stay off: it converts text values, such as notes, to other types.
      return new ExpoDialect({ database });
    },
    close: () => database.closeAsync(),
    archive: () => archiveDatabase(database),
  };
}

/** Opens the database after `prepareDirectory` has run on the directory that holds it and its WAL files. */
export async function openExpoConnection(
  prepareDirectory: (path: string) => Promise<void>,
): Promise<SqliteConnection> {
  await prepareDirectory(defaultDatabaseDirectory);
  return createExpoConnection(await openDatabaseAsync(DATABASE_FILE_NAME));
}
