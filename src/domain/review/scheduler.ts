import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

import type { ReviewCard, ReviewData, ReviewGrade } from './reviewCard';
import type { CalendarDay } from '../units/calendarDay';

const DESIRED_RETENTION = 0.9;
const MAX_INTERVAL_DAYS = 180;
const RATINGS = { again: 1, hard: 2, good: 3 } as const;

// The model alone, on calendar days: the library's scheduler counts UTC days, which end in the afternoon for some users.
const model = FSRS6Model.create({
  config: { weights: [...FSRS6_DEFAULT_WEIGHTS], enableShortTerm: true, numRelearningSteps: 1 },
});

/** A clock that was set back gives 0. */
function getElapsedDays(card: ReviewCard, today: CalendarDay): number {
  return Math.max(0, today - card.lastReviewDay);
}

/** `card` is undefined at the first review. A missed card stays due today. */
export function scheduleCard(
  key: string,
  card: ReviewCard | undefined,
  grade: ReviewGrade,
  today: CalendarDay,
): ReviewCard {
  const { stability, difficulty } = model.step({
    memoryState: card ?? null,
    rating: RATINGS[grade],
    elapsedDays: card ? getElapsedDays(card, today) : 0,
  });
  const intervalDays =
    grade === 'again' ? 0 : model.nextInterval({ stability, difficulty }, DESIRED_RETENTION);
  return {
    key,
    stability,
    difficulty,
    firstReviewDay: card?.firstReviewDay ?? today,
    lastReviewDay: today,
    lastGrade: grade,
    reviewCount: (card?.reviewCount ?? 0) + 1,
    dueDay: today + Math.min(intervalDays, MAX_INTERVAL_DAYS),
    isRetired: false,
  };
}

/** Grades each distinct key once. */
export function gradeCards(
  { cards, reviewCountsByDay }: ReviewData,
  keys: string[],
  grade: ReviewGrade,
  today: CalendarDay,
): ReviewData {
  const entries = [...new Set(keys)].map((key) => [key, scheduleCard(key, cards[key], grade, today)]);
  return {
    cards: { ...cards, ...Object.fromEntries(entries) },
    reviewCountsByDay: { ...reviewCountsByDay, [today]: (reviewCountsByDay[today] ?? 0) + entries.length },
  };
}

/** Returns the probability of recall. It is 0 for a card that was missed at its last review. */
export function getRecallProbability(card: ReviewCard, today: CalendarDay): number {
  return card.lastGrade === 'again' ? 0 : model.forgettingCurve(card, getElapsedDays(card, today));
}
