import SearchableMap from 'minisearch/SearchableMap';

import { getKeyWords, getTypoDistance, isPrefixSearched, splitWords } from './words';
import type { Note } from '../userData/userData';

/** Bounds the time of one `indexNextBatch` call. A batch has at least one note. */
const BATCH_CHARACTER_COUNT = 4000;

export interface NoteIndex {
  /** Forgets the notes that are not in `notes`, and queues the new and edited ones, newest first. */
  setNotes: (notes: Note[]) => void;
  /** Indexes the next queued notes. Returns true while more are queued. */
  indexNextBatch: () => boolean;
  /**
   * Returns the indexed notes that have every word of `query`, newest first. A word that no note has is
   * taken as a typo unless `isSpelledRight` accepts it.
   */
  search: (query: string, maxCount: number, isSpelledRight: (word: string) => boolean) => Note[];
}

function getNoteWords({ text, contentTitle, itemTitle }: Note): string[] {
  return splitWords(`${itemTitle ?? contentTitle} ${text}`);
}

function mergeSets(sets: Set<Note>[]): Set<Note> {
  if (sets.length === 1 && sets[0]) return sets[0];
  const mergedSet = new Set<Note>();
  for (const set of sets) set.forEach((note) => mergedSet.add(note));
  return mergedSet;
}

/**
 * MiniSearch would score every note that has a word, which takes too long when thousands share it.
 * This index uses its radix tree alone, and stops at the first `maxCount` matches.
 */
export function createNoteIndex(): NoteIndex {
  const notesByWord = new SearchableMap<Set<Note>>();
  const indexedNotes = new Set<Note>();
  let sortedNotes: Note[] = [];
  /** The next note is the last. */
  let queuedNotes: Note[] = [];

  function removeNote(note: Note): void {
    indexedNotes.delete(note);
    for (const word of getNoteWords(note)) {
      const wordNotes = notesByWord.get(word);
      wordNotes?.delete(note);
      if (wordNotes?.size === 0) notesByWord.delete(word);
    }
  }

  function findNotes(word: string, isSpelledRight: (word: string) => boolean): Set<Note> {
    if (!isPrefixSearched(word)) return notesByWord.get(word) ?? new Set();
    const prefixSets = [...notesByWord.atPrefix(word).values()];
    if (prefixSets.length > 0 || isSpelledRight(word)) return mergeSets(prefixSets);
    return mergeSets([...notesByWord.fuzzyGet(word, getTypoDistance(word)).values()].map(([notes]) => notes));
  }

  return {
    setNotes(notes) {
      const currentNotes = new Set(notes);
      for (const note of indexedNotes) if (!currentNotes.has(note)) removeNote(note);
      // ISO 8601 times sort as strings.
      sortedNotes = [...notes].sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
      queuedNotes = sortedNotes.filter((note) => !indexedNotes.has(note)).reverse();
    },

    indexNextBatch() {
      let characterCount = 0;
      while (characterCount < BATCH_CHARACTER_COUNT) {
        const note = queuedNotes.pop();
        if (!note) break;
        for (const word of getNoteWords(note)) notesByWord.fetch(word, () => new Set()).add(note);
        indexedNotes.add(note);
        characterCount += note.text.length;
      }
      return queuedNotes.length > 0;
    },

    search(query, maxCount, isSpelledRight) {
      const noteSets = [...new Set(getKeyWords(splitWords(query)))]
        .map((word) => findNotes(word, isSpelledRight))
        .sort((first, second) => first.size - second.size);
      const [smallestSet] = noteSets;
      if (!smallestSet?.size) return [];
      const matches: Note[] = [];
      for (const note of sortedNotes) {
        if (smallestSet.has(note) && noteSets.every((noteSet) => noteSet.has(note))) matches.push(note);
        if (matches.length === maxCount) break;
      }
      return matches;
    },
  };
}
