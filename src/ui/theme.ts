import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { COLORS, type Colors } from './tokens';
import { createTypography, type Typography } from './typography';

export interface ThemeOptions {
  colorScheme: keyof typeof COLORS;
  /** The app's text size multiplied by the system's. */
  textScale: number;
  /** True when the window holds little text per line, so side-by-side layouts must stack. */
  isNarrow: boolean;
  /** True when the window is too low for a pinned large title. */
  isShort: boolean;
  /** True when the window is wider than high, so a drawing and its text stand side by side. */
  isLandscape: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
  typography: Typography;
}

export function createTheme(options: ThemeOptions): Theme {
  return { ...options, colors: COLORS[options.colorScheme], typography: createTypography(options.textScale) };
}

export const ThemeContext = createContext<Theme | null>(null);
export const ReducedMotionContext = createContext(false);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Returns a hook for the styles that `createStyles` derives from the theme, computed once per theme. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
