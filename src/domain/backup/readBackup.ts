import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_MEGABYTES, type Backup } from './backup';
import { backupHeaderSchema, backupSchema } from './backupSchema';

const BYTE_ORDER_MARK = /^\uFEFF/;

export type BackupRefusal =
  | { reason: 'tooLarge' | 'foreign' | 'truncated' | 'newer' }
  /** `path` locates the first invalid value: "notes.3.text". */
  | { reason: 'invalid'; path: string };

export type BackupReadResult = { backup: Backup } | { refusal: BackupRefusal };

export function parseBackup(text: string): BackupReadResult {
  let json: unknown;
  try {
    json = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    return { refusal: { reason: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' } };
  }

  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { refusal: { reason: 'foreign' } };
  if (header.data.version > BACKUP_VERSION) return { refusal: { reason: 'newer' } };

  const { data, error } = backupSchema.safeParse(json);
  return error
    ? { refusal: { reason: 'invalid', path: error.issues[0]?.path.join('.') ?? '' } }
    : { backup: data };
}

/** A file that is too large is not read. */
export async function readBackup(file: {
  sizeBytes: number;
  readText: () => Promise<string>;
}): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * 1e6) return { refusal: { reason: 'tooLarge' } };
  return parseBackup(await file.readText());
}
