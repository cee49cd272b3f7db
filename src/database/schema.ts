import type { Kysely } from 'kysely';

import type { RunStatus } from '../domain/checklist/run';
import type { ContentKind } from '../domain/content/contentRef';
import type { QuizAttempt } from '../domain/quiz/quiz';
import type { ReviewCard } from '../domain/review/reviewCard';
import type { ReviewLog } from '../domain/review/reviewLog';
import type { SqliteConnection } from '../services/services';

export interface KeyValueRow {
  key: string;
  value: string;
}

/** The last three columns hold JSON. */
export interface ChecklistRunRow {
  id: string;
  checklistId: string;
  status: RunStatus;
  updatedAt: string;
  tickedItemIds: string;
  skippedStepIds: string;
  branchSelections: string;
}

export interface ContentRefColumns {
  contentKind: ContentKind;
  contentId: string;
  itemId: string | null;
}

export interface BookmarkRow extends ContentRefColumns {
  id: string;
  contentTitle: string;
  createdAt: string;
}

export interface NoteRow extends ContentRefColumns {
  id: string;
  contentTitle: string;
  itemTitle: string | null;
  text: string;
  updatedAt: string;
}

export interface PracticeResultRow extends ContentRefColumns {
  id: string;
  /** 0 or 1: kysely-expo binds a boolean as text. */
  isGuided: number;
  durationMs: number;
  stepCount: number;
  /** JSON. */
  errorRefs: string;
  finishedAt: string;
}

export interface EntitlementRow {
  id: 1;
  /** 0 or 1. */
  pro: number;
  source: 'store' | 'restore';
  verifiedAt: string;
}

export interface QuizAttemptRow extends Omit<QuizAttempt, 'isExam' | 'misses'> {
  isExam: number;
  /** JSON. */
  misses: string;
}

export interface ReviewCardRow extends Omit<ReviewCard, 'isRetired'> {
  isRetired: number;
}

export interface Schema {
  /** Each value is JSON. */
  settings: KeyValueRow;
  flightData: KeyValueRow;
  entitlement: EntitlementRow;
  checklistRuns: ChecklistRunRow;
  bookmarks: BookmarkRow;
  notes: NoteRow;
  /** Each value is JSON. */
  noteDrafts: KeyValueRow;
  practiceResults: PracticeResultRow;
  /** `session` is JSON. */
  quizSession: { id: 1; session: string };
  quizAttempts: QuizAttemptRow;
  reviewCards: ReviewCardRow;
  reviewLogs: ReviewLog;
}

/** Reads run without Kysely, whose 200 modules would add a tenth to the startup time. */
export type RowSource = Pick<SqliteConnection, 'getRows'>;

export interface Database extends RowSource {
  /** Loads Kysely at the first migration or write. */
  getKysely: () => Kysely<Schema>;
}
