export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as "en-GB". */
  language: string;
}

/** Returns the saved voice if it is still installed, otherwise the first one. */
export function selectVoice(voices: Voice[], savedVoiceId: string | null): Voice | undefined {
  return voices.find((voice) => voice.id === savedVoiceId) ?? voices[0];
}
