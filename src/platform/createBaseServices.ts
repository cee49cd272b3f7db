import { randomUUID } from 'expo-crypto';

import { appStateLifecycle } from './appStateLifecycle';
import { excludeDirectoryFromBackup } from './backupExclusion';
import { openExpoConnection } from './expoDatabase';
import { createExpoDisplay } from './expoDisplay';
import { expoFiles } from './expoFiles';
import { expoGraphics } from './expoGraphics';
import { expoHaptics } from './expoHaptics';
import { expoSpeech } from './expoSpeech';
import { NativeHtmlView } from './NativeHtmlView';
import type { Services } from '../services/services';

/** The adapters that the production and dev entries share. It must not import the store or the controller. */
export function createBaseServices(): Omit<Services, 'billing' | 'controller'> {
  return {
    openSqliteConnection: () => openExpoConnection(excludeDirectoryFromBackup),
    getFileService: () => expoFiles,
    speech: expoSpeech,
    haptics: expoHaptics,
    display: createExpoDisplay(),
    graphics: expoGraphics,
    HtmlView: NativeHtmlView,
    lifecycle: appStateLifecycle,
    getTimeMs: () => Date.now(),
    createId: () => randomUUID(),
  };
}
