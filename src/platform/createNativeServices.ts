import { randomUUID } from 'expo-crypto';

import { appStateLifecycle } from './appStateLifecycle';
import { excludeDirectoryFromBackup } from './backupExclusion';
import { openExpoDialect } from './expoDatabase';
import { createExpoDisplay } from './expoDisplay';
import { expoHaptics } from './expoHaptics';
import { expoSpeech } from './expoSpeech';
import type { Services } from '../services/services';

export function createNativeServices(): Services {
  return {
    openDatabaseDialect: () => openExpoDialect(excludeDirectoryFromBackup),
    speech: expoSpeech,
    haptics: expoHaptics,
    display: createExpoDisplay(),
    lifecycle: appStateLifecycle,
    getTimeMs: () => Date.now(),
    createId: () => randomUUID(),
  };
}
