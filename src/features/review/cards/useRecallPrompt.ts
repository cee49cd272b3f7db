import { useMemo } from 'react';

import { getRecallPrompt, type RecallItem, type RecallPrompt } from '../../../domain/review/recallPrompt';
import { useAppContext, useResolvedContent } from '../../../state/hooks';

export function useRecallPrompt(item: RecallItem): RecallPrompt {
  const { content } = useAppContext();
  return useResolvedContent(useMemo(() => getRecallPrompt(item, content.getProcedure), [content, item]));
}
