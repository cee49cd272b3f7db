import { useFocusEffect } from '@react-navigation/native';

import { useAppContext } from '../state/hooks';

/** Keeps the display on while the calling screen has focus. */
export function useWakeLock(): void {
  useFocusEffect(useAppContext().services.display.acquireWakeLock);
}
