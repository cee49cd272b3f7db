import { useEffect, useEffectEvent } from 'react';

import { selectVoice } from '../../../domain/speech/voice';
import { useAppContext, useSetting, useVoices } from '../../../state/hooks';

/** The last callouts are under a second apart, whatever the user's reading speed. */
const CALLOUT_RATE = 1.3;

/** Speaks each new `words` while `isAudible`, cutting off the previous ones. Without a voice it does nothing. */
export function useSpokenCallout(words: string | undefined, isAudible: boolean): void {
  const { speech } = useAppContext().services;
  const voice = selectVoice(useVoices() ?? [], useSetting('voiceId'));

  const speakCallout = useEffectEvent((text: string) => {
    if (!voice || !isAudible) return;
    speech.stop();
    // The callout is also on the screen, so an engine error loses nothing.
    speech.speak(text, { rate: CALLOUT_RATE, voiceId: voice.id }).catch(() => undefined);
  });

  useEffect(() => {
    if (words) speakCallout(words);
  }, [words]);
  useEffect(() => speech.stop, [speech]);
}
