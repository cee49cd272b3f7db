import { openDatabaseAsync } from 'expo-sqlite';
import type { Dialect } from 'kysely';
import { ExpoDialect } from 'kysely-expo';

import { DATABASE_FILE_NAME } from '../src/platform/expoDatabase';

export async function openBrowserDialect(): Promise<Dialect> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // The synchronous API needs a cross-origin isolated page. kysely-expo calls it once, for a PRAGMA.
  // If the connection is broken, the first query reports it.
  database.execSync = (statement) => void database.execAsync(statement).catch(() => undefined);
  return new ExpoDialect({ database });
}
