import { Directory, File } from 'expo-file-system';
import type { SQLiteDatabase } from 'expo-sqlite';

/** In the order of deletion: a WAL that outlived its database could be applied to the next one. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

function findFiles(databaseUri: string): File[] {
  return FILE_SUFFIXES.map((suffix) => new File(`${databaseUri}${suffix}`)).filter((file) => file.exists);
}

/** Moves the files of `database` to a new directory beside them. An interruption leaves the originals or the copies. */
export async function archiveDatabase(database: SQLiteDatabase): Promise<void> {
  const databaseFile = new File(`file://${database.databasePath}`);
  const archive = new Directory(databaseFile.parentDirectory, `damaged-${Date.now()}`);
  archive.create();
  try {
    // Before the close, which checkpoints the WAL into the database.
    for (const file of findFiles(databaseFile.uri)) await file.copy(archive);
  } catch (error) {
    archive.delete();
    throw error;
  }
  await database.closeAsync();
  for (const file of findFiles(databaseFile.uri)) file.delete();
}
