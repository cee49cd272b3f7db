import type { Settings } from './settings';
import type { ChecklistRun } from '../checklist/run';
import type { ContentRef } from '../content/contentRef';
import type { FlightData } from '../flightData/flightData';
import type { PracticeResult } from '../practice/practiceResult';
import type { QuizData } from '../quiz/quiz';
import type { ReviewData } from '../review/reviewCard';
import type { ReviewLog } from '../review/reviewLog';
import type { CalendarDay } from '../units/calendarDay';

/** `contentTitle` is stored so that the record stays readable after its content is removed. */
export interface Bookmark {
  id: string;
  contentRef: ContentRef;
  contentTitle: string;
  createdAt: string;
}

export interface Note {
  id: string;
  contentRef: ContentRef;
  contentTitle: string;
  itemTitle: string | null;
  text: string;
  updatedAt: string;
}

/** The editor's text as typed, until it is saved or discarded. It has no length limit. */
export type NoteDraft = Omit<Note, 'id'>;

/** The store's last verified answer about Pro. */
export interface Entitlement {
  pro: boolean;
  source: 'store' | 'restore';
  verifiedAt: string;
}

/** Everything that the user stores. Immutable: an update replaces only the records that it changes. */
export interface UserData {
  settings: Settings;
  flightData: FlightData;
  /** Null until the store has answered once. */
  entitlement: Entitlement | null;
  /** Keyed by procedure id. */
  runs: Record<string, ChecklistRun>;
  /** Keyed by `getContentRefKey`. */
  bookmarks: Record<string, Bookmark>;
  /** Keyed by `getContentRefKey`. */
  notes: Record<string, Note>;
  /** Keyed by id. */
  practiceResults: Record<string, PracticeResult>;
  /** The number of review cards that fall due on each day, as stored at launch. It is outdated once `review` is loaded. */
  launchDueCounts: Record<CalendarDay, number>;
  /** Keyed by `getContentRefKey`. Null until it is loaded. */
  noteDrafts: Record<string, NoteDraft> | null;
  /** Null until it is loaded. */
  review: ReviewData | null;
  /** Null until it is loaded. */
  quiz: QuizData | null;
}

/** The parts that Home does not need, and that are therefore not read at launch. */
export type DeferredKey = 'noteDrafts' | 'review' | 'quiz';
export type LoadedUserData<Key extends DeferredKey> = UserData & {
  [Name in Key]: NonNullable<UserData[Name]>;
};
export type CompleteUserData = LoadedUserData<DeferredKey>;

/** Everything in the database at one moment. */
export interface UserDataSnapshot {
  data: CompleteUserData;
  reviewLogs: ReviewLog[];
}

/** The id and ISO 8601 time that an update gives to the record it writes. */
export interface WriteStamp {
  newId: string;
  timestamp: string;
}
