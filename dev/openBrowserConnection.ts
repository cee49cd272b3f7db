import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { createExpoConnection, DATABASE_FILE_NAME } from '../src/platform/expoDatabase';
import type { SqliteConnection } from '../src/services/services';

/** The browser has no access to the database's files, so it copies the pages. */
async function archiveDatabase(database: SQLiteDatabase): Promise<void> {
  const archive = await openDatabaseAsync(`damaged-${DATABASE_FILE_NAME}`);
  await backupDatabaseAsync({ sourceDatabase: database, destDatabase: archive });
  await archive.closeAsync();
  await database.closeAsync();
  await deleteDatabaseAsync(DATABASE_FILE_NAME);
}

export async function openBrowserConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // The synchronous API needs a cross-origin isolated page. It is called only for PRAGMAs.
  // If the connection is broken, the first query reports it.
  database.execSync = (statement) => void database.execAsync(statement).catch(() => undefined);
  return { ...createExpoConnection(database), archive: () => archiveDatabase(database) };
}
