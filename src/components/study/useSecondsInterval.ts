import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '../scene/useIsForeground';

const MS_PER_SECOND = 1000;

/** Calls `onSecond` once a second while `isRunning`, the screen has focus and the app is active. It reads no clock. */
export function useSecondsInterval(isRunning: boolean, onSecond: () => void): void {
  const isForeground = useIsForeground();
  const handleSecond = useEffectEvent(onSecond);
  useEffect(() => {
    if (!isRunning || !isForeground) return undefined;
    const intervalId = setInterval(handleSecond, MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [isRunning, isForeground]);
}
