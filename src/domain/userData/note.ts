export const MAX_NOTE_LENGTH = 2000;

export function normalizeNoteText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Counts code points, as SQLite's length() does, so that a surrogate pair is one character. */
export function getNoteLength(text: string): number {
  return Array.from(text).length;
}
