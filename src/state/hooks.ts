import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { AppContext } from './createAppContext';
import type { StorageProblem } from '../database/storageProblem';
import type { Voice } from '../domain/speech/voice';
import type { Settings } from '../domain/userData/settings';
import type { UserData } from '../domain/userData/userData';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppReactContext);
  if (!context) throw new Error('useAppContext was called outside AppReactContext');
  return context;
}

export function useUserData<Selection>(select: (data: UserData) => Selection): Selection {
  return useStore(useAppContext().userDataStore, select);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useUserData((data) => data.settings[key]);
}

export function useStorageProblem(): StorageProblem | null {
  return useStore(useAppContext().noticeStore, (state) => state.storageProblem);
}

/** Queries the engine at each mount, because voices can be installed or removed while the app runs. */
export function useVoices(): Voice[] | undefined {
  const { voiceStore } = useAppContext();
  useEffect(() => void voiceStore.getState().refreshVoices(), [voiceStore]);
  return useStore(voiceStore, (state) => state.voices);
}

/** Returns `rawContent` with its limit references resolved in the user's weight unit. */
export function useResolvedContent<Content>(rawContent: Content): Content {
  const { content } = useAppContext();
  const weightUnit = useSetting('weightUnit');
  return useMemo(() => content.resolveLimits(rawContent, weightUnit), [content, rawContent, weightUnit]);
}
