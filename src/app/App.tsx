import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './AppShell';
import { StartupErrorScreen } from './StartupErrorScreen';
import { contentManifest } from '../content/manifest.generated';
import type { ContentManifest } from '../domain/content/manifest';
import type { Services } from '../services/services';
import { createAppContext, type AppContext } from '../state/createAppContext';
import { AppReactContext } from '../state/hooks';
import { ThemeProvider } from '../ui/ThemeProvider';

interface AppProps {
  services: Services;
  manifest?: ContentManifest;
}

type StartupResult = { context: AppContext } | { error: unknown };

async function startApp(services: Services, manifest: ContentManifest): Promise<StartupResult> {
  const [result] = await Promise.all([
    createAppContext(services, manifest).then(
      (context) => ({ context }),
      (error: unknown) => ({ error }),
    ),
    services.display.loadFonts(),
  ]);
  return result;
}

export function App({ services, manifest = contentManifest }: AppProps): ReactElement | null {
  const [startup, setStartup] = useState<StartupResult>();

  useEffect(() => void startApp(services, manifest).then(setStartup), [services, manifest]);

  useEffect(() => {
    if (startup) services.display.hideSplashScreen();
  }, [startup, services]);

  // The splash screen covers the app until the database and fonts are ready.
  if (!startup) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {'context' in startup ? (
        <AppReactContext value={startup.context}>
          <AppShell />
        </AppReactContext>
      ) : (
        <ThemeProvider preference="system" textScale={1}>
          <StartupErrorScreen
            error={startup.error}
            onRetry={() => startApp(services, manifest).then(setStartup)}
          />
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
