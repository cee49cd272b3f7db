export const MAX_NOTE_LENGTH = 2000;

/** NUL is removed because SQLite's text functions stop at it. */
export function normalizeNoteText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}

/** Counts code points, as SQLite's length() does, so that a surrogate pair is one character. */
export function getNoteLength(text: string): number {
  return Array.from(text).length;
}

/** Blank input, or input that would save as `savedText`, is not worth keeping. */
export function isDraftOf(input: string, savedText: string): boolean {
  const text = normalizeNoteText(input);
  return text !== '' && text !== normalizeNoteText(savedText);
}
