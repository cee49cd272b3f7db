import { B612Mono_400Regular } from '@expo-google-fonts/b612-mono/400Regular';
import { B612Mono_700Bold } from '@expo-google-fonts/b612-mono/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import Lucide from 'lucide-static/font/lucide.ttf';

import type { DisplayService } from '../services/services';

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  B612Mono_400Regular,
  B612Mono_700Bold,
  Lucide,
};

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createExpoDisplay(): DisplayService {
  void SplashScreen.preventAutoHideAsync();
  let wakeLockCount = 0;

  return {
    loadFonts: () =>
      loadAsync(FONT_FILES).catch((error: unknown) => console.warn('Font loading failed', error)),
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
