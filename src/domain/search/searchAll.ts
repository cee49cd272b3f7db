import type { ContentResult, ContentSearch } from './createContentSearch';
import type { NoteIndex } from './createNoteIndex';
import { CONTENT_KINDS, type ContentKind } from '../content/contentRef';
import type { Note } from '../userData/userData';

const SCOPE_KINDS = {
  all: CONTENT_KINDS,
  procedures: ['normal', 'abnormal', 'approach', 'sight'],
  limits: ['limit', 'calculator'],
  systems: ['article', 'schematic'],
  flightDeck: ['panel', 'display', 'walkthrough'],
  glossary: ['glossary'],
  notes: [],
} satisfies Record<string, readonly ContentKind[]>;

export type SearchScope = keyof typeof SCOPE_KINDS;
export type SearchResult = ContentResult | Note;

export const MAX_RESULT_COUNT = 30;
/** In the "all" scope, this many notes follow this many of the best content matches. */
const LEADING_RESULT_COUNT = 3;

interface SearchSources {
  contentSearch: ContentSearch;
  noteIndex: NoteIndex;
}

export function searchAll(
  { contentSearch, noteIndex }: SearchSources,
  query: string,
  scope: SearchScope,
): SearchResult[] {
  const searchNotes = (maxCount: number): Note[] =>
    noteIndex.search(query, maxCount, contentSearch.isSpelledRight);
  if (scope === 'notes') return searchNotes(MAX_RESULT_COUNT);
  const contentResults = contentSearch.search(query, SCOPE_KINDS[scope], MAX_RESULT_COUNT);
  if (scope !== 'all') return contentResults;

  // A note has every word of the query, so it precedes content that lacks one.
  const leadingResults = contentResults
    .slice(0, LEADING_RESULT_COUNT)
    .filter(({ hasAllWords }) => hasAllWords);
  const otherResults = contentResults.filter((result) => !leadingResults.includes(result));
  const notes = searchNotes(leadingResults.length > 0 ? LEADING_RESULT_COUNT : MAX_RESULT_COUNT);
  return [...leadingResults, ...notes, ...otherResults].slice(0, MAX_RESULT_COUNT);
}
