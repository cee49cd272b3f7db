import { useEffect, useState, type ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { AppShell } from './AppShell';
import { StartupErrorScreen } from './StartupErrorScreen';
import { StorageProblemBar } from './StorageProblemBar';
import { contentManifest } from '../content/manifest.generated';
import type { ContentManifest } from '../domain/content/manifest';
import type { Services } from '../services/services';
import { createAppContext, type AppContext } from '../state/createAppContext';
import { AppReactContext, useSetting, useStorageProblem } from '../state/hooks';
import { ThemeProvider } from '../ui/ThemeProvider';

interface AppProps {
  services: Services;
  manifest?: ContentManifest;
}

/** Explains a storage problem of the launch before the app opens. A later one does not interrupt the user. */
function StorageGate({ onRetry }: { onRetry: () => void }): ReactElement {
  const problem = useStorageProblem();
  const preference = useSetting('theme');
  const textScale = useSetting('textScale');
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(problem === null);
  if (problem === null && !isOpen) setIsOpen(true);

  return (
    <>
      {isOpen && (
        // The bar takes over the bottom inset.
        <SafeAreaInsetsContext value={problem ? { ...insets, bottom: 0 } : insets}>
          <AppShell />
        </SafeAreaInsetsContext>
      )}
      {problem && (
        <ThemeProvider preference={preference} textScale={textScale}>
          {isOpen ? (
            <StorageProblemBar problem={problem} />
          ) : (
            <StartupErrorScreen problem={problem} onRetry={onRetry} onContinue={() => setIsOpen(true)} />
          )}
        </ThemeProvider>
      )}
    </>
  );
}

export function App({ services, manifest = contentManifest }: AppProps): ReactElement | null {
  const [context, setContext] = useState<AppContext>();

  useEffect(() => void createAppContext(services, manifest).then(setContext), [services, manifest]);

  useEffect(() => {
    if (context) services.display.hideSplashScreen();
  }, [context, services]);

  // The splash screen covers the app until the database is ready.
  if (!context) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppReactContext value={context}>
        <StorageGate onRetry={() => createAppContext(services, manifest).then(setContext)} />
      </AppReactContext>
    </SafeAreaProvider>
  );
}
