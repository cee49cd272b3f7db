import { expoSpeech } from '../src/platform/expoSpeech';
import type { SpeechService } from '../src/services/services';

const VOICE_LIST_TIMEOUT_MS = 1000;

/** A browser without voices never answers the voice query, and flags its network voices itself. */
export const browserSpeech: SpeechService = {
  ...expoSpeech,
  async getVoices() {
    const timeout = new Promise<[]>((resolve) => setTimeout(resolve, VOICE_LIST_TIMEOUT_MS, []));
    const voices = await Promise.race([expoSpeech.getVoices(), timeout]);
    const localVoices = speechSynthesis.getVoices().filter((voice) => voice.localService);
    return voices.filter((voice) => localVoices.some((localVoice) => localVoice.voiceURI === voice.id));
  },
};
