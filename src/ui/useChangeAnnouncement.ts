import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets the screen reader finish with the pressed control, and skips the results between two keystrokes. */
export const ANNOUNCEMENT_DELAY_MS = 700;

/**
 * Has the screen reader speak `text` after it changes. The first render and an empty text are silent.
 * It replaces `aria-live`, which iOS ignores.
 */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    const hasChanged = text !== previousText.current;
    previousText.current = text;
    if (!hasChanged || text === '') return undefined;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
}
