import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';

import { createRunController } from './createRunController';
import { createReadAloud } from './readAloud/createReadAloud';
import type { RunSession } from './runContext';
import { useWakeLock } from '../../components/useWakeLock';
import { useAppContext, useSetting } from '../../state/hooks';

/** Creates the state of one run screen, and ties speech and the wake lock to its focus. */
export function useRunSession(procedureId: string): RunSession {
  const context = useAppContext();
  const weightUnit = useSetting('weightUnit');
  const readAloudMode = useSetting('readAloudMode');

  const session = useMemo((): RunSession => {
    const { content, actions } = context;
    const procedure = content.resolveLimits(content.getProcedure(procedureId), weightUnit);
    const controller = createRunController(procedure, context);
    const readAloud = createReadAloud(controller, context);
    function resetRun(): void {
      readAloud.rewind();
      void actions.resetRun(procedureId);
    }
    return { ...controller, readAloud, resetRun };
  }, [context, procedureId, weightUnit]);

  useWakeLock();
  useLayoutEffect(() => session.connect(), [session]);
  useEffect(() => session.readAloud.rewind(), [session, readAloudMode]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = context.services.lifecycle.subscribeToActivity((isActive) => {
        if (!isActive) session.readAloud.pause();
      });
      return () => {
        session.readAloud.pause();
        unsubscribe();
      };
    }, [context, session]),
  );

  return session;
}
