import { B612Mono_400Regular } from '@expo-google-fonts/b612-mono/400Regular';
import { B612Mono_700Bold } from '@expo-google-fonts/b612-mono/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Lucide from 'lucide-static/font/lucide.ttf';

import { FONTS } from '../src/ui/tokens';

/** A native build embeds these fonts. The browser and Expo Go must load them at run time. */
export const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.mono]: B612Mono_400Regular,
  [FONTS.monoBold]: B612Mono_700Bold,
  [FONTS.icons]: Lucide,
};
