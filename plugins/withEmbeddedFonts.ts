import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** The file of each family in `FONTS`. iOS finds a font by its PostScript name, so that is the family on Android too. */
export const FONT_PATHS: Record<string, string> = {
  'Inter-Regular': './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold': './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'Inter-Bold': './node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'B612Mono-Regular': './node_modules/@expo-google-fonts/b612-mono/400Regular/B612Mono_400Regular.ttf',
  'B612Mono-Bold': './node_modules/@expo-google-fonts/b612-mono/700Bold/B612Mono_700Bold.ttf',
  lucide: './node_modules/lucide-static/font/lucide.ttf',
};

/** Embeds the fonts in the native projects, so that the first frame does not wait for them. */
const withEmbeddedFonts: ConfigPlugin = (config) => {
  // Each family has one face. Declaring it regular keeps Android from emboldening or thinning it.
  const androidFonts = Object.entries(FONT_PATHS).map(([fontFamily, path]) => ({
    fontFamily,
    fontDefinitions: [{ path, weight: 400 }],
  }));
  return withPlugins(config, [
    ['expo-font', { ios: { fonts: Object.values(FONT_PATHS) }, android: { fonts: androidFonts } }],
  ]);
};

export default withEmbeddedFonts;
