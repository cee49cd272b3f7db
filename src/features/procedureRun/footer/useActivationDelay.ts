import { useEffect, useState } from 'react';

const ACTIVATION_DELAY_MS = 400;

/** Returns true for a short time after `stateKey` changes, and after mount if `isInitiallyDelayed`. */
export function useActivationDelay(stateKey: string, isInitiallyDelayed: boolean): boolean {
  const [activatedKey, setActivatedKey] = useState(isInitiallyDelayed ? undefined : stateKey);
  const isWaiting = activatedKey !== stateKey;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timeoutId = setTimeout(() => setActivatedKey(stateKey), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaiting, stateKey]);
  return isWaiting;
}
