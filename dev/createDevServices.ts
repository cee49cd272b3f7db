import { isRunningInExpoGo } from 'expo';
import { AccessibilityInfo, Platform } from 'react-native';

import { browserFiles } from './browserFiles';
import { browserGraphics } from './browserGraphics';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserSpeech } from './browserSpeech';
import { openBrowserConnection } from './openBrowserConnection';
import { createBaseServices } from '../src/platform/createBaseServices';
import { openExpoConnection } from '../src/platform/expoDatabase';
import type { Services } from '../src/services/services';

/** The production adapters, except those that cannot run in the browser or in Expo Go. */
export function createDevServices(fakes: Pick<Services, 'billing' | 'controller'>): Services {
  const services = { ...createBaseServices(), ...fakes };
  if (Platform.OS === 'web') {
    // Safari has no idle callbacks.
    window.requestIdleCallback ??= (callback) => window.setTimeout(callback);
    // react-native-web does not implement it.
    AccessibilityInfo.sendAccessibilityEvent = () => undefined;
    return {
      ...services,
      openSqliteConnection: openBrowserConnection,
      getFileService: () => browserFiles,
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
