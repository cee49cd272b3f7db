import { createStore, type StoreApi } from 'zustand/vanilla';

import { createNoticeStore, type NoticeState } from './createNoticeStore';
import { createUserActions, type UserActions } from './createUserActions';
import { createUserDataStore, type UserDataStore } from './createUserDataStore';
import { createVoiceStore, type VoiceState } from './createVoiceStore';
import { createContentLibrary, type ContentLibrary } from '../content/createContentLibrary';
import { createUserDataStorage } from '../database/createUserDataStorage';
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
  /** Keeps the guides open until the next launch if the acceptance could not be saved. */
  disclaimerStore: StoreApi<{ isAccepted: boolean }>;
}

export async function createAppContext(services: Services, manifest: ContentManifest): Promise<AppContext> {
  const content = createContentLibrary(manifest);
  const noticeStore = createNoticeStore();
  const storage = createUserDataStorage(services.openSqliteConnection, (storageProblem) =>
    noticeStore.setState({ storageProblem }),
  );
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
    disclaimerStore: createStore(() => ({ isAccepted: false })),
  };
}
