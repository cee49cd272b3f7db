import { useEffect, type ReactElement } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { NoticeBanner } from './NoticeBanner';
import { monitorEntitlement } from '../state/entitlement';
import { useAppContext, useSetting } from '../state/hooks';
import { ThemeProvider } from '../ui/ThemeProvider';

export function AppShell(): ReactElement {
  const context = useAppContext();

  useEffect(() => {
    let stopMonitoring: (() => void) | undefined;
    const cancelStart = context.services.lifecycle.runWhenIdle(() => {
      stopMonitoring = monitorEntitlement(context);
    });
    return () => {
      cancelStart();
      stopMonitoring?.();
    };
  }, [context]);

  return (
    <ThemeProvider preference={useSetting('theme')} textScale={useSetting('textScale')}>
      <ErrorBoundary>
        <Navigator />
      </ErrorBoundary>
      <NoticeBanner />
    </ThemeProvider>
  );
}
