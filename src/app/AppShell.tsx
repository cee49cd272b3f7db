import type { ReactElement } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { NoticeBanner } from './NoticeBanner';
import { useSetting } from '../state/hooks';
import { ThemeProvider } from '../ui/ThemeProvider';

export function AppShell(): ReactElement {
  return (
    <ThemeProvider preference={useSetting('theme')} textScale={useSetting('textScale')}>
      <ErrorBoundary>
        <Navigator />
      </ErrorBoundary>
      <NoticeBanner />
    </ThemeProvider>
  );
}
