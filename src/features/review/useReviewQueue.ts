import { useMemo } from 'react';

import { useToday } from '../../components/useToday';
import type { ReviewData } from '../../domain/review/reviewCard';
import { getReviewQueue, type ReviewQueue } from '../../domain/review/reviewQueue';
import { useAppContext, useSetting } from '../../state/hooks';

export function useReviewQueue(cards: ReviewData['cards']): ReviewQueue {
  const { content } = useAppContext();
  const today = useToday();
  const examDay = useSetting('examDay');
  return useMemo(
    () => getReviewQueue(content.getStudyCatalog(), cards, today, examDay),
    [content, cards, today, examDay],
  );
}
