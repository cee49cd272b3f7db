import type { BackupTask } from './useBackupFlow';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backup';
import type { BackupPart } from '../../domain/backup/mergeBackup';
import type { BackupRefusal } from '../../domain/backup/readBackup';
import type { IconName } from '../../ui/Icon';

interface Explanation {
  title: string;
  message: string;
}

/** In display order. */
export const PART_LABELS: Record<BackupPart, { title: string; icon: IconName }> = {
  notes: { title: 'Notes', icon: 'sticky-note' },
  bookmarks: { title: 'Bookmarks', icon: 'bookmark' },
  runs: { title: 'Checklists', icon: 'list-checks' },
  practiceResults: { title: 'Practice results', icon: 'target' },
  quizAttempts: { title: 'Quiz attempts', icon: 'graduation-cap' },
  reviewCards: { title: 'Review cards', icon: 'calendar-check' },
  reviewLogs: { title: 'Past reviews', icon: 'chart-column' },
  flightData: { title: 'Flight data', icon: 'plane-takeoff' },
  settings: { title: 'Settings', icon: 'settings' },
};

export const BUSY_LABELS: Record<BackupTask, string> = {
  save: 'Preparing your backup…',
  read: 'Checking the file…',
  restore: 'Restoring…',
};

export const FAILURE_EXPLANATIONS: Record<BackupTask, Explanation> = {
  save: { title: 'The backup was not saved', message: 'Check the phone’s free storage, then try again.' },
  read: {
    title: 'The file did not open',
    message: 'If it is in cloud storage, download it to this device first, then choose it again.',
  },
  restore: {
    title: 'The backup was not restored',
    message: 'Check the phone’s free storage, then try again.',
  },
};

export function explainRefusal(refusal: BackupRefusal): Explanation {
  switch (refusal.reason) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `A backup is at most ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right file.`,
      };
    case 'foreign':
      return {
        title: 'This is not a backup',
        message: 'Choose a file that this app saved. Its name starts with “a320-backup”.',
      };
    case 'truncated':
      return {
        title: 'This backup is incomplete',
        message:
          'It was cut short or altered, perhaps while it was copied. Copy it again, or choose another.',
      };
    case 'newer':
      return {
        title: 'This backup is from a newer app',
        message: 'Update the app, then restore it.',
      };
    case 'invalid':
      return {
        title: 'This backup is damaged',
        message: `The value at “${refusal.path}” is missing or not valid. Choose another backup.`,
      };
  }
}
