import { useCallback } from 'react';

import { useOpenContent } from './useOpenContent';
import { getProcedureRef } from '../domain/content/procedure';
import { useAppContext } from '../state/hooks';

export function useOpenProcedure(): (procedureId: string) => void {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  return useCallback(
    (procedureId) => {
      const summary = content.findSummary(procedureId);
      if (summary) openContent(getProcedureRef(summary));
    },
    [content, openContent],
  );
}
