import type { AppContext } from './createAppContext';
import { selectVoice } from '../domain/speech/voice';

/** Speaks `text` in the user's voice and at the user's rate. Rejects without a voice or on an engine error. */
export async function speakText(
  { services, content, userDataStore, voiceStore }: AppContext,
  text: string,
): Promise<'finished' | 'stopped'> {
  const { speechRate, voiceId } = userDataStore.getState().settings;
  const voice = selectVoice(voiceStore.getState().voices ?? [], voiceId);
  if (!voice) throw new Error('No speech voice is installed');
  return services.speech.speak(content.convertToSpokenText(text), { rate: speechRate, voiceId: voice.id });
}
