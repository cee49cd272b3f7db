import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoConnection, DATABASE_FILE_NAME } from '../src/platform/expoDatabase';
import type { SqliteConnection } from '../src/services/services';

export async function openBrowserConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // The synchronous API needs a cross-origin isolated page. kysely-expo calls it once, for a PRAGMA.
  // If the connection is broken, the first query reports it.
  database.execSync = (statement) => void database.execAsync(statement).catch(() => undefined);
  return createExpoConnection(database);
}
