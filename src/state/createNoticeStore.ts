import { createStore, type StoreApi } from 'zustand/vanilla';

export type Notice = 'saveFailed' | 'speechFailed';

export interface NoticeState {
  /** The failure that the app-wide banner shows until the user dismisses it. */
  notice: Notice | null;
  setNotice: (notice: Notice | null) => void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore((set) => ({ notice: null, setNotice: (notice) => set({ notice }) }));
}
