import { useCallback } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Returns the function that opens a procedure over the calling screen. It does nothing once that screen
 * has lost focus, so a double tap opens the procedure once.
 */
export function useOpenProcedure(): (procedureId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (procedureId) => {
      if (navigation.isFocused()) navigation.push('ProcedureRun', { procedureId });
    },
    [navigation],
  );
}
