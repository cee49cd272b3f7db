import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import type { DisplayService } from '../services/services';

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createExpoDisplay(): DisplayService {
  void SplashScreen.preventAutoHideAsync();
  let wakeLockCount = 0;

  return {
    hideSplashScreen: () => SplashScreen.hide(),
    setWindowColor: (color) => void setBackgroundColorAsync(color),
    acquireWakeLock() {
      const tag = `wake-lock-${wakeLockCount++}`;
      const activation = activateKeepAwakeAsync(tag);
      // Both calls reject when Android has no current activity. The lock then does not exist.
      activation.catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
