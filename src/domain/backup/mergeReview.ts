import type { Backup } from './backup';
import { mergeRecords, type MergeResult } from './mergeRecords';
import type { ReviewCard, ReviewData } from '../review/reviewCard';
import type { ReviewLog } from '../review/reviewLog';
import type { StudyCatalog } from '../review/studyItem';

/** The longer history wins, so that a card's next `reviewNumber` is free in the merged logs. */
function isCardNewer(incoming: ReviewCard, stored: ReviewCard): boolean {
  return incoming.reviewCount === stored.reviewCount
    ? incoming.lastReviewDay > stored.lastReviewDay
    : incoming.reviewCount > stored.reviewCount;
}

export function mergeReviewCards(
  storedCards: ReviewData['cards'],
  { reviewCards }: Backup,
  catalog: StudyCatalog,
): MergeResult<ReviewData['cards']> {
  // The backup can come from another content version.
  const cards = reviewCards.map((card) => ({ ...card, isRetired: !catalog.findItem(card.key) }));
  return mergeRecords(storedCards, cards, (card) => card.key, isCardNewer);
}

/** The value is the logs to append. */
export function mergeReviewLogs(storedLogs: ReviewLog[], { reviewLogs }: Backup): MergeResult<ReviewLog[]> {
  const getKey = ({ cardKey, reviewNumber }: ReviewLog): string => `${reviewNumber}/${cardKey}`;
  const storedKeys = new Set(storedLogs.map(getKey));
  const newLogs = reviewLogs.filter((log) => !storedKeys.has(getKey(log)));
  return {
    value: newLogs,
    counts: { added: newLogs.length, updated: 0, kept: reviewLogs.length - newLogs.length },
  };
}

export function addReviewCounts(
  countsByDay: ReviewData['reviewCountsByDay'],
  newLogs: ReviewLog[],
): ReviewData['reviewCountsByDay'] {
  const nextCounts = { ...countsByDay };
  for (const { day } of newLogs) nextCounts[day] = (nextCounts[day] ?? 0) + 1;
  return nextCounts;
}
