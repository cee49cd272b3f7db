import { useEffect, useEffectEvent, useState } from 'react';

import { useIsForeground } from '../../components/scene/useIsForeground';
import { useSecondsInterval } from '../../components/study/useSecondsInterval';
import type { QuizSession } from '../../domain/quiz/quiz';
import { useAppContext } from '../../state/hooks';

/**
 * Counts an exam's time down while its screen is in the foreground, and stores it on leaving.
 * Returns null for a quiz that is not an exam.
 */
export function useExamClock(session: QuizSession, onExpiry: () => void): number | null {
  const { actions } = useAppContext();
  const isForeground = useIsForeground();
  const [remainingSeconds, setRemainingSeconds] = useState(session.remainingSeconds);

  useSecondsInterval(remainingSeconds !== null && remainingSeconds > 0, () =>
    setRemainingSeconds((seconds) => seconds && seconds - 1),
  );

  const handleExpiry = useEffectEvent(onExpiry);
  useEffect(() => {
    if (remainingSeconds === 0) handleExpiry();
  }, [remainingSeconds]);

  const saveTime = useEffectEvent(() => {
    if (remainingSeconds !== null) void actions.saveExamTime(session.id, remainingSeconds);
  });
  useEffect(() => (isForeground ? () => saveTime() : undefined), [isForeground]);

  return remainingSeconds;
}
