import type { ReviewData } from './reviewCard';
import { getRecallProbability } from './scheduler';
import type { StudyTopic } from './studyItem';
import type { CalendarDay } from '../units/calendarDay';

const WEAK_TOPIC_COUNT = 3;
/** Fewer answers than this say little about a topic. */
const MIN_SEEN_COUNT = 2;
const WEAK_RECALL_FRACTION = 0.85;

export interface Readiness {
  itemCount: number;
  seenCount: number;
  /** The expected number of items that the user would recall today. An unseen item counts 0. */
  recallCount: number;
}

export interface TopicReadiness extends Readiness {
  topic: StudyTopic;
  /** The topic's guide, or else that of its least known item. */
  link: string;
}

export function getTopicReadiness(
  topic: StudyTopic,
  cards: ReviewData['cards'],
  today: CalendarDay,
): TopicReadiness {
  const seenItems = topic.items
    .flatMap(({ key, link }) =>
      cards[key] ? { link, probability: getRecallProbability(cards[key], today) } : [],
    )
    .sort((first, second) => first.probability - second.probability);
  return {
    topic,
    link: topic.link ?? (seenItems[0] ?? topic.items[0])?.link ?? '',
    itemCount: topic.items.length,
    seenCount: seenItems.length,
    recallCount: seenItems.reduce((sum, item) => sum + item.probability, 0),
  };
}

export function sumReadiness(parts: Readiness[]): Readiness {
  const sumField = (field: keyof Readiness): number => parts.reduce((sum, part) => sum + part[field], 0);
  return {
    itemCount: sumField('itemCount'),
    seenCount: sumField('seenCount'),
    recallCount: sumField('recallCount'),
  };
}

export function getReadinessPercent({ recallCount, itemCount }: Readiness): number {
  return itemCount === 0 ? 0 : Math.round((100 * recallCount) / itemCount);
}

/** Returns the recall of the seen items alone, so that an unstudied topic does not count as weak. */
export function getSeenRecallFraction({ recallCount, seenCount }: Readiness): number {
  return recallCount / seenCount;
}

export function getWeakestTopics(topics: TopicReadiness[]): TopicReadiness[] {
  return topics
    .filter(
      (topic) => topic.seenCount >= MIN_SEEN_COUNT && getSeenRecallFraction(topic) < WEAK_RECALL_FRACTION,
    )
    .sort((first, second) => getSeenRecallFraction(first) - getSeenRecallFraction(second))
    .slice(0, WEAK_TOPIC_COUNT);
}
