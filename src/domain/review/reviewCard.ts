import { getContentRefKey, type ContentRef } from '../content/contentRef';
import type { CalendarDay } from '../units/calendarDay';

export type ReviewGrade = 'again' | 'hard' | 'good';

/** The schedule of one study item that the user has met. */
export interface ReviewCard {
  key: string;
  /** The FSRS memory state. */
  stability: number;
  difficulty: number;
  firstReviewDay: CalendarDay;
  lastReviewDay: CalendarDay;
  lastGrade: ReviewGrade;
  reviewCount: number;
  dueDay: CalendarDay;
  /** True while the content has no item with this key. */
  isRetired: boolean;
}

export interface ReviewData {
  /** Keyed by `key`. */
  cards: Record<string, ReviewCard>;
  /** The number of reviews on each of the latest days that had any. */
  reviewCountsByDay: Record<CalendarDay, number>;
}

export const ACTIVITY_DAY_COUNT = 14;

/** Westward travel sets the date back by a day at most. */
const MAX_TIME_ZONE_SHIFT_DAYS = 1;

/** A card reviewed under a clock that was far ahead is due at once, because its `dueDay` is meaningless. */
export function isCardDue(card: ReviewCard, today: CalendarDay): boolean {
  return !card.isRetired && (card.dueDay <= today || card.lastReviewDay > today + MAX_TIME_ZONE_SHIFT_DAYS);
}

export function getQuestionCardKey(questionId: string): string {
  return `question/${questionId}`;
}

/** Returns the key of the card for a part of the content, which is also the card for a practice error on it. */
export function getItemCardKey(contentRef: ContentRef): string {
  const { kind, itemId } = contentRef;
  // A limit or a control keeps its card if it moves to another table or panel.
  return kind === 'limit' || kind === 'panel' ? `${kind}/${itemId}` : getContentRefKey(contentRef);
}
