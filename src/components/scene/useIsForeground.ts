import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppContext } from '../../state/hooks';

/** True while the app is active and the calling screen has focus. */
export function useIsForeground(): boolean {
  const { lifecycle } = useAppContext().services;
  const [isActive, setIsActive] = useState(true);
  useEffect(() => lifecycle.subscribeToActivity(setIsActive), [lifecycle]);
  return useIsFocused() && isActive;
}
