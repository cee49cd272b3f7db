import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { browserGraphics } from './browserGraphics';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserSpeech } from './browserSpeech';
import { openBrowserConnection } from './openBrowserConnection';
import { createNativeServices } from '../src/platform/createNativeServices';
import { openExpoConnection } from '../src/platform/expoDatabase';
import type { Services } from '../src/services/services';

/** The production adapters, except those that cannot run in the browser or in Expo Go. */
export function createDevServices(): Services {
  const services = createNativeServices();
  if (Platform.OS === 'web') {
    return {
      ...services,
      openSqliteConnection: openBrowserConnection,
      speech: browserSpeech,
      graphics: browserGraphics,
      HtmlView: BrowserHtmlView,
    };
  }
  if (isRunningInExpoGo()) {
    // Expo Go does not contain the local backup-exclusion module.
    return { ...services, openSqliteConnection: () => openExpoConnection(() => Promise.resolve()) };
  }
  return services;
}
