import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Voice } from '../domain/speech/voice';
import type { SpeechService } from '../services/services';

// Android takes a speed multiple. On iOS an engine rate of 2 is the maximum, about four times normal
// speed, and twice normal speed lies near 1.25. The iOS slope has not been measured on a device.
const ENGINE_RATE_SLOPE = Platform.OS === 'ios' ? 0.25 : 1;

// Android does not flag network voices, but their ids end in "-network".
const NETWORK_VOICE_ID = /-network$/;
// The iOS novelty and legacy voices, such as "Bubbles" and "Grandpa".
const NOVELTY_VOICE_ID = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

const PREFERRED_LANGUAGES = ['en-US', 'en-GB'];

function isUsableVoice({ identifier, language }: Speech.Voice): boolean {
  return /^en\b/.test(language) && !NETWORK_VOICE_ID.test(identifier) && !NOVELTY_VOICE_ID.test(identifier);
}

function getLanguageRank({ language }: Speech.Voice): number {
  const index = PREFERRED_LANGUAGES.indexOf(language);
  return index === -1 ? PREFERRED_LANGUAGES.length : index;
}

function compareVoices(first: Speech.Voice, second: Speech.Voice): number {
  return (
    getLanguageRank(first) - getLanguageRank(second) || first.identifier.localeCompare(second.identifier)
  );
}

function convertVoice({ identifier, name, language }: Speech.Voice, index: number): Voice {
  // Android reports the identifier as the name.
  return { id: identifier, name: name === identifier ? `Voice ${index + 1}` : name, language };
}

export const expoSpeech: SpeechService = {
  async getVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.filter(isUsableVoice).sort(compareVoices).map(convertVoice);
  },

  speak: (text, { rate, voiceId }) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        // Android accepts only a language code here; the voice carries the region.
        language: 'en',
        voice: voiceId,
        rate: 1 + (rate - 1) * ENGINE_RATE_SLOPE,
        // The iOS silent switch mutes the application's audio session, so speech gets its own.
        useApplicationAudioSession: false,
        onDone: () => resolve('finished'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      });
    }),

  stop: () => void Speech.stop(),
};
