import type { Kysely } from 'kysely';

import type { RunStatus } from '../domain/checklist/run';
import type { ContentKind } from '../domain/content/contentRef';
import type { QuizAttempt } from '../domain/quiz/quiz';
import type { ReviewCard, ReviewGrade } from '../domain/review/reviewCard';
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

export interface ReviewLogRow {
  cardKey: string;
  /** The card's `reviewCount` after this review. */
  reviewNumber: number;
  day: number;
  grade: ReviewGrade;
}

export interface Schema {
  /** Each value is JSON. */
  settings: KeyValueRow;
  flightData: KeyValueRow;
  entitlement: EntitlementRow;
  checklistRuns: ChecklistRunRow;
  bookmarks: BookmarkRow;
  notes: NoteRow;
  practiceResults: PracticeResultRow;
  /** `session` is JSON. */
  quizSession: { id: 1; session: string };
  quizAttempts: QuizAttemptRow;
  reviewCards: ReviewCardRow;
  reviewLogs: ReviewLogRow;
}

export interface Database {
  /** Runs a query without Kysely, whose 200 modules would add a tenth to the startup time. */
  getRows: SqliteConnection['getRows'];
  /** Loads Kysely at the first migration or write. */
  getKysely: () => Kysely<Schema>;
}
