import { useCallback } from 'react';

import { useOpenContent } from './useOpenContent';
import { getProcedureRef } from '../domain/content/procedure';
import { useAppContext } from '../state/hooks';

export function useOpenProcedure(): (procedureId: string) => void {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  return useCallback(
    (procedureId) => openContent(getProcedureRef(content.getProcedure(procedureId))),
    [content, openContent],
  );
}
