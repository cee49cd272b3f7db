import { useEffect } from 'react';

import { useFocusedUserData } from './useFocusedUserData';
import type { DeferredKey, UserData } from '../domain/userData/userData';
import { useAppContext } from '../state/hooks';

/** For a screen that also works without the part: it is null while it loads, and after a failed read. */
export function useDeferredData<Key extends DeferredKey>(key: Key): UserData[Key] {
  const { userDataStore } = useAppContext();
  useEffect(() => void userDataStore.load(key).catch(() => undefined), [userDataStore, key]);
  return useFocusedUserData(key);
}
