import { useEffect, useState } from 'react';

import type { UserData } from '../domain/userData/userData';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppContext } from '../state/hooks';

/**
 * Like `useUserData`, but a screen under another one keeps its last value until it regains focus.
 * A tick in a run then re-renders nothing lower in the stack.
 */
export function useFocusedUserData<Key extends keyof UserData>(key: Key): UserData[Key] {
  const { userDataStore } = useAppContext();
  const navigation = useAppNavigation();
  const [value, setValue] = useState(() => userDataStore.getState()[key]);

  useEffect(() => {
    function update(): void {
      if (navigation.isFocused()) setValue(userDataStore.getState()[key]);
    }
    update();
    const unsubscribeFromStore = userDataStore.subscribe(update);
    const unsubscribeFromFocus = navigation.addListener('focus', update);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [userDataStore, navigation, key]);

  return value;
}
