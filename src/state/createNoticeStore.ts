import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageProblem } from '../database/storageProblem';

export type Notice = 'saveFailed' | 'speechFailed';

export interface NoticeState {
  /** The failure that the app-wide banner shows until the user dismisses it. */
  notice: Notice | null;
  setNotice: (notice: Notice | null) => void;
  /** While it is set, changes are held in memory only. */
  storageProblem: StorageProblem | null;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore((set) => ({
    notice: null,
    storageProblem: null,
    setNotice: (notice) => set({ notice }),
  }));
}
