import { isCardDue, type ReviewCard, type ReviewData } from './reviewCard';
import type { StudyCatalog, StudyItem } from './studyItem';
import { shuffle } from '../random/shuffle';
import type { CalendarDay } from '../units/calendarDay';

const DEFAULT_NEW_ITEMS_PER_DAY = 20;
const ROUND_ITEM_COUNT = 20;

export interface ReviewQueue {
  /** The longest overdue first. */
  dueItems: StudyItem[];
  /** Today's share of the unseen items. */
  newItems: StudyItem[];
  unseenItems: StudyItem[];
  /** The number of items that were unseen when today began. */
  remainingItemCount: number;
}

/** `examDay` spreads the material over the days before it, and is ignored once it has passed. */
export function getNewItemsPerDay(
  unseenCount: number,
  today: CalendarDay,
  examDay: CalendarDay | null,
): number {
  if (examDay === null || examDay < today) return DEFAULT_NEW_ITEMS_PER_DAY;
  return Math.ceil(unseenCount / Math.max(1, examDay - today));
}

function getItemsByDueDay(cards: ReviewCard[], catalog: StudyCatalog): StudyItem[] {
  return [...cards]
    .sort((first, second) => first.dueDay - second.dueDay)
    .flatMap((card) => catalog.findItem(card.key) ?? []);
}

/** Starts with one item of each type that today has not had, so that the few memory drills are met early. */
function selectNewItems(
  unseenItems: StudyItem[],
  introducedItems: StudyItem[],
  itemCount: number,
  seed: string,
): StudyItem[] {
  if (itemCount <= 0) return [];
  const leadingTypes = new Set(unseenItems.map((item) => item.type));
  for (const item of introducedItems) leadingTypes.delete(item.type);
  const leadingItems = [...leadingTypes].flatMap((type) =>
    shuffle(
      unseenItems.filter((item) => item.type === type),
      seed,
      1,
    ),
  );
  return [...new Set([...leadingItems, ...shuffle(unseenItems, seed, itemCount)])].slice(0, itemCount);
}

export function getReviewQueue(
  catalog: StudyCatalog,
  cards: ReviewData['cards'],
  today: CalendarDay,
  examDay: CalendarDay | null,
): ReviewQueue {
  const allCards = Object.values(cards);
  const unseenItems = catalog.items.filter((item) => !(item.key in cards));
  const introducedItems = allCards.flatMap(
    (card) => (card.firstReviewDay === today && catalog.findItem(card.key)) || [],
  );
  const remainingItemCount = unseenItems.length + introducedItems.length;
  const newItemsPerDay = getNewItemsPerDay(remainingItemCount, today, examDay);
  return {
    dueItems: getItemsByDueDay(
      allCards.filter((card) => isCardDue(card, today)),
      catalog,
    ),
    newItems: selectNewItems(
      unseenItems,
      introducedItems,
      newItemsPerDay - introducedItems.length,
      String(today),
    ),
    unseenItems,
    remainingItemCount,
  };
}

/**
 * Returns the next round of the items that `isIncluded` accepts. With none left for today, the round is
 * extra study: further unseen items, then the cards that fall due next.
 */
export function getRoundItems(
  { dueItems, newItems, unseenItems }: ReviewQueue,
  catalog: StudyCatalog,
  cards: ReviewData['cards'],
  seed: string,
  isIncluded: (item: StudyItem) => boolean,
): StudyItem[] {
  const scheduledItems = [...dueItems, ...newItems].filter(isIncluded);
  const items =
    scheduledItems.length > 0
      ? scheduledItems
      : [...shuffle(unseenItems, seed), ...getItemsByDueDay(Object.values(cards), catalog)].filter(
          isIncluded,
        );
  return items.slice(0, ROUND_ITEM_COUNT);
}

/** Retires the cards whose item was removed and restores those whose item is back. Returns `cards` if none changes. */
export function reconcileCards(cards: ReviewData['cards'], catalog: StudyCatalog): ReviewData['cards'] {
  const changedEntries = Object.values(cards)
    .filter((card) => card.isRetired !== (catalog.findItem(card.key) === undefined))
    .map((card) => [card.key, { ...card, isRetired: !card.isRetired }]);
  return changedEntries.length === 0 ? cards : { ...cards, ...Object.fromEntries(changedEntries) };
}
