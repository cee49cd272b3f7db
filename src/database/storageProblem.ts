/** Why changes are held in memory only. */
export type StorageProblem = 'damaged' | 'newer' | 'unavailable';

export class NewerSchemaError extends Error {}

// expo-sqlite gives only a message. These are SQLITE_CORRUPT, SQLITE_NOTADB, invalid JSON in a column, and a schema
// that does not match its user_version.
const DAMAGE_PATTERN = /malformed|not a database|unsupported file format|no such (table|column)/;

export function classifyStorageError(error: unknown): StorageProblem {
  if (error instanceof NewerSchemaError) return 'newer';
  return DAMAGE_PATTERN.test(String(error)) ? 'damaged' : 'unavailable';
}
