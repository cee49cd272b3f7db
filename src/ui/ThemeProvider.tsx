import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme, ReducedMotionContext, ThemeContext } from './theme';
import type { Settings } from '../domain/userData/settings';

const MIN_WIDE_WIDTH = 300;
const MIN_TALL_HEIGHT = 600;

interface ThemeProviderProps {
  preference: Settings['theme'];
  textScale: number;
  children: ReactNode;
}

function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => setIsReduced(Boolean(isEnabled)));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function ThemeProvider({
  preference,
  textScale: appTextScale,
  children,
}: ThemeProviderProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const textScale = appTextScale * fontScale;
  const isNarrow = width / textScale < MIN_WIDE_WIDTH;
  const isShort = height < MIN_TALL_HEIGHT;
  const isLandscape = width > height;
  const theme = useMemo(
    () => createTheme({ colorScheme, textScale, isNarrow, isShort, isLandscape }),
    [colorScheme, textScale, isNarrow, isShort, isLandscape],
  );

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={useSystemReducedMotion()}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
