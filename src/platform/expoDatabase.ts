import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Dialect } from 'kysely';
import { ExpoDialect } from 'kysely-expo';

export const DATABASE_FILE_NAME = 'user-data.db';

/** Opens the database after `prepareDirectory` has run on the directory that holds it and its WAL files. */
export async function openExpoDialect(prepareDirectory: (path: string) => Promise<void>): Promise<Dialect> {
  await prepareDirectory(defaultDatabaseDirectory);
  // autoAffinityConversion must stay off: it converts text values, such as notes, to other types.
  return new ExpoDialect({ database: await openDatabaseAsync(DATABASE_FILE_NAME) });
}
