import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Voice } from '../domain/speech/voice';
import type { SpeechService } from '../services/services';

export interface VoiceState {
  /** Undefined until the engine has answered. Empty when text-to-speech is unavailable. */
  voices: Voice[] | undefined;
  refreshVoices: () => Promise<void>;
}

export function createVoiceStore(speech: SpeechService): StoreApi<VoiceState> {
  return createStore((set) => ({
    voices: undefined,
    // Android's engine rejects when it has no voice data.
    refreshVoices: async () => set({ voices: await speech.getVoices().catch(() => []) }),
  }));
}
