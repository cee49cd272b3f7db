import { createStore, type StoreApi } from 'zustand/vanilla';

import { createNoticeStore, type NoticeState } from './createNoticeStore';
import { createUserActions, type UserActions } from './createUserActions';
import { createUserDataStore, type UserDataStore } from './createUserDataStore';
import { createVoiceStore, type VoiceState } from './createVoiceStore';
import { createContentLibrary, type ContentLibrary } from '../content/createContentLibrary';
import { createUserDataStorage } from '../database/createUserDataStorage';
import { openDatabase } from '../database/openDatabase';
import type { ContentManifest } from '../domain/content/manifest';
import type { HapticsService, Services } from '../services/services';

/** The stores and dependencies of one `App` instance. */
export interface AppContext {
  services: Services;
  content: ContentLibrary;
  userDataStore: UserDataStore;
  actions: UserActions;
  /** Does nothing while the haptics setting is off. */
  playHaptic: HapticsService['play'];
  voiceStore: StoreApi<VoiceState>;
  noticeStore: StoreApi<NoticeState>;
  /** A dismissed "Pro feature" banner stays hidden until the next launch. */
  proBannerStore: StoreApi<{ isDismissed: boolean }>;
}

export async function createAppContext(services: Services, manifest: ContentManifest): Promise<AppContext> {
  const database = await openDatabase(await services.openSqliteConnection());
  const content = createContentLibrary(manifest);
  const noticeStore = createNoticeStore();
  const storage = createUserDataStorage(database);
  const userDataStore = createUserDataStore({
    ...storage,
    initialData: await storage.load(),
    onSaveError: () => noticeStore.getState().setNotice('saveFailed'),
  });

  return {
    services,
    content,
    userDataStore,
    actions: createUserActions(userDataStore, content, services),
    playHaptic(feedback) {
      if (userDataStore.getState().settings.haptics) services.haptics.play(feedback);
    },
    voiceStore: createVoiceStore(services.speech),
    noticeStore,
    proBannerStore: createStore(() => ({ isDismissed: false })),
  };
}
