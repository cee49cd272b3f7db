import type { ChecklistRun } from '../checklist/run';
import type { FlightData } from '../flightData/flightData';
import type { PracticeResult } from '../practice/practiceResult';
import type { QuizAttempt } from '../quiz/quiz';
import type { ReviewCard } from '../review/reviewCard';
import type { ReviewLog } from '../review/reviewLog';
import { formatDay, getCalendarDay } from '../units/calendarDay';
import type { Settings } from '../userData/settings';
import type { Bookmark, Note, UserDataSnapshot } from '../userData/userData';

export const BACKUP_FORMAT = 'a320-study-guide-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

/** These describe one installation, and would be wrong on another. */
const DEVICE_SETTING_KEYS = ['voiceId', 'sceneQuality', 'disclaimerAcceptedVersion', 'lastRunId'];

/** Runs, bookmarks and notes are identified by their content, so their ids are left out. */
export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: string;
  settings: Partial<Settings>;
  flightData: FlightData;
  runs: Omit<ChecklistRun, 'id'>[];
  bookmarks: Omit<Bookmark, 'id'>[];
  notes: Omit<Note, 'id'>[];
  practiceResults: PracticeResult[];
  quizAttempts: QuizAttempt[];
  reviewCards: ReviewCard[];
  reviewLogs: ReviewLog[];
}

export function omitDeviceSettings(settings: Settings): Partial<Settings> {
  return Object.fromEntries(Object.entries(settings).filter(([key]) => !DEVICE_SETTING_KEYS.includes(key)));
}

function listWithoutIds<Value extends { id: string }>(records: Record<string, Value>): Omit<Value, 'id'>[] {
  return Object.values(records).map(({ id, ...fields }) => fields);
}

/** Names each part, so that the entitlement is never included. */
export function createBackup({ data, reviewLogs }: UserDataSnapshot, createdAt: string): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: omitDeviceSettings(data.settings),
    flightData: data.flightData,
    runs: listWithoutIds(data.runs),
    bookmarks: listWithoutIds(data.bookmarks),
    notes: listWithoutIds(data.notes),
    practiceResults: Object.values(data.practiceResults),
    quizAttempts: Object.values(data.quiz.attempts),
    reviewCards: Object.values(data.review.cards),
    reviewLogs,
  };
}

/** Includes the local date: "a320-backup-8-Feb-2027.json". */
export function formatBackupFileName(timeMs: number): string {
  const [, ...dateParts] = formatDay(getCalendarDay(timeMs)).split(' ');
  return `a320-backup-${dateParts.join('-')}.json`;
}
