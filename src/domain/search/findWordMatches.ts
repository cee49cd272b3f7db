import type MiniSearch from 'minisearch';
import type { Query, SearchOptions, SearchResult } from 'minisearch';

import type { IndexDocument } from './contentIndex';
import { getTypoDistance, isPrefixSearched } from './words';

const HEADING_FIELDS = ['title', 'keywords', 'parent'];
const ALL_FIELDS = [...HEADING_FIELDS, 'text'];
const SCORING: SearchOptions = {
  boost: { title: 3, keywords: 2.2, parent: 1.6, text: 1 },
  bm25: { k: 1.2, b: 0.6, d: 0.5 },
  weights: { prefix: 0.5, fuzzy: 1 },
};
/** A shorter prefix starts so many words that it is matched in headings only. */
const MIN_TEXT_PREFIX_LENGTH = 5;
const MIN_TRUNCATED_LENGTH = 5;
const MIN_PART_LENGTH = 3;

export interface WordMatches {
  matches: SearchResult[];
  /** False when `matches` are those of similar words. */
  isSpelledRight: boolean;
}

/** An edit distance counts a swap of two letters as two edits, though it is the most common typo. */
function listLetterSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns a query for each way to read `word` as two words: "seatbelt". */
function listWordSplits(word: string): Query[] {
  return Array.from({ length: word.length - 2 * MIN_PART_LENGTH + 1 }, (_, index) => ({
    queries: [word.slice(0, index + MIN_PART_LENGTH), word.slice(index + MIN_PART_LENGTH)],
    combineWith: 'AND',
  }));
}

/** Returns the queries for a word that is not in the index, from the most to the least likely correction. */
function listCorrections(word: string): Query[] {
  const typoDistance = getTypoDistance(word);
  const corrections: Query[] = [{ queries: [word], prefix: isPrefixSearched(word) }];
  if (typoDistance === 0) return corrections;
  corrections.push({ queries: listLetterSwaps(word) }, { queries: [word], fuzzy: 1 });
  if (typoDistance > 1) corrections.push({ queries: [word], fuzzy: typoDistance });
  corrections.push(...listWordSplits(word));
  // A typo in a word that is still being typed.
  if (word.length > MIN_TRUNCATED_LENGTH) corrections.push({ queries: [word.slice(0, -1)], prefix: true });
  return corrections;
}

/** Matches `word` whole or as a prefix, and failing that as a typo. */
export function findWordMatches(index: MiniSearch<IndexDocument>, word: string): WordMatches {
  const search = (query: Query, options?: SearchOptions): SearchResult[] =>
    index.search(query, { ...SCORING, fields: ALL_FIELDS, ...options });

  // One character, the 2 of "flaps 2", means little in running text.
  if (word.length === 1) return { matches: search(word, { fields: HEADING_FIELDS }), isSpelledRight: true };
  const prefix = isPrefixSearched(word);
  const matches =
    word.length < MIN_TEXT_PREFIX_LENGTH
      ? [...search(word, { prefix, fields: HEADING_FIELDS }), ...search(word, { fields: ['text'] })]
      : search(word, { prefix });
  if (matches.length > 0) return { matches, isSpelledRight: true };

  for (const query of listCorrections(word)) {
    const similarMatches = search(query);
    if (similarMatches.length > 0) return { matches: similarMatches, isSpelledRight: false };
  }
  return { matches: [], isSpelledRight: false };
}
