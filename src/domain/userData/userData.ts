import type { Settings } from './settings';
import type { ChecklistRun } from '../checklist/run';
import type { ContentRef } from '../content/contentRef';
import type { FlightData } from '../flightData/flightData';
import type { PracticeResult } from '../practice/practiceResult';
import type { QuizData } from '../quiz/quiz';
import type { ReviewData } from '../review/reviewCard';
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
  /** Null until it is loaded. */
  review: ReviewData | null;
  /** Null until it is loaded. */
  quiz: QuizData | null;
}

/** The parts that grow with study, and are therefore not read at launch. */
export type DeferredKey = 'review' | 'quiz';
export type LoadedUserData<Key extends DeferredKey> = UserData & {
  [Name in Key]: NonNullable<UserData[Name]>;
};

/** The id and ISO 8601 time that an update gives to the record it writes. */
export interface WriteStamp {
  newId: string;
  timestamp: string;
}
