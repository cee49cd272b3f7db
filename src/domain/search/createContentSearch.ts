import MiniSearch from 'minisearch';

import { getNameKey, MINI_SEARCH_OPTIONS, type ContentIndex, type IndexEntry } from './contentIndex';
import { findWordMatches, type WordMatches } from './findWordMatches';
import { rewriteQuestion } from './rewriteQuestion';
import { getKeyWords, joinWords, splitWords } from './words';
import type { ContentKind, ContentRef } from '../content/contentRef';

/** Each query word that an entry lacks multiplies its score by this. */
const MISSING_WORD_FACTOR = 0.3;
/** For an entry whose title or alias is the whole query. */
const EXACT_NAME_FACTOR = 2;
/** For each better match of the same kind and title, so that one item of five procedures does not fill the list. */
const REPETITION_FACTOR = 0.7;
/** The matches beyond `maxCount` that can replace a repetition. */
const RESERVE_COUNT = 30;
const MAX_WORD_COUNT = 8;
/** Without the keywords, whose synonyms are joined in ways that no text spells: "cati". */
const WRITTEN_FIELDS = ['title', 'parent', 'text'];

export interface ContentResult {
  contentRef: ContentRef;
  title: string;
  parentTitle: string;
  /** Like `summary`, it may be empty, and may contain limit references. */
  figure: string;
  summary: string;
  hasAllWords: boolean;
}

export interface ContentSearch {
  entryCount: number;
  /** Returns the best matches among `kinds`. A match has at least half of the query's words. */
  search: (query: string, kinds: readonly ContentKind[], maxCount: number) => ContentResult[];
  isSpelledRight: (word: string) => boolean;
}

interface Candidate {
  entry: IndexEntry;
  score: number;
  /** The number of query words that it has, and the index of the last of them. */
  wordCount: number;
  lastWordIndex: number;
}

function createResult(entry: IndexEntry, hasAllWords: boolean): ContentResult {
  const [kind, id, itemId, , title, parentTitle, figure, summary] = entry;
  return {
    contentRef: { kind, id, itemId: itemId || null },
    title,
    parentTitle,
    figure,
    summary,
    hasAllWords,
  };
}

function compareScores(first: Candidate, second: Candidate): number {
  return second.score - first.score;
}

function rankMatches(matches: Candidate[], maxCount: number): Candidate[] {
  const bestMatches = matches.sort(compareScores).slice(0, maxCount + RESERVE_COUNT);
  const repetitionCounts = new Map<string, number>();
  for (const match of bestMatches) {
    const [kind, , , , title] = match.entry;
    const repetitionCount = repetitionCounts.get(kind + title) ?? 0;
    match.score *= REPETITION_FACTOR ** repetitionCount;
    repetitionCounts.set(kind + title, repetitionCount + 1);
  }
  return bestMatches.sort(compareScores).slice(0, maxCount);
}

export function createContentSearch({ entries, miniSearchJson }: ContentIndex): ContentSearch {
  const index = MiniSearch.loadJSON(miniSearchJson, MINI_SEARCH_OPTIONS);
  // A keystroke changes one word, so the other words' matches are kept for the next query.
  let matchesByWord = new Map<string, WordMatches>();

  function getWordMatches(word: string): WordMatches {
    return matchesByWord.get(word) ?? findWordMatches(index, word);
  }

  /** Replaces two adjacent words with their one-word spelling, where the content has it. */
  function joinCompounds(words: string[]): string[] {
    const [first, second, ...otherWords] = words;
    if (first === undefined || second === undefined) return words;
    const compound = joinWords(first, second);
    return compound && index.search(compound, { fields: WRITTEN_FIELDS }).length > 0
      ? joinCompounds([compound, ...otherWords])
      : [first, ...joinCompounds([second, ...otherWords])];
  }

  function findCandidates(words: string[]): Map<number, Candidate> {
    matchesByWord = new Map(words.map((word) => [word, getWordMatches(word)]));
    const candidates = new Map<number, Candidate>();
    words.forEach((word, wordIndex) => {
      for (const { id, score } of getWordMatches(word).matches) {
        const candidate = candidates.get(id);
        if (!candidate) {
          candidates.set(id, {
            entry: entries[id] as IndexEntry,
            score,
            wordCount: 1,
            lastWordIndex: wordIndex,
          });
          continue;
        }
        candidate.score += score;
        if (candidate.lastWordIndex < wordIndex) candidate.wordCount++;
        candidate.lastWordIndex = wordIndex;
      }
    });
    return candidates;
  }

  return {
    entryCount: entries.length,
    isSpelledRight: (word) => getWordMatches(word).isSpelledRight,
    search(query, kinds, maxCount) {
      const typedWords = splitWords(rewriteQuestion(query));
      const words = [...new Set(getKeyWords(joinCompounds(typedWords)))].slice(0, MAX_WORD_COUNT);
      const candidates = findCandidates(words);
      for (const { id } of index.search(getNameKey(getKeyWords(typedWords)))) {
        const candidate = candidates.get(id);
        if (candidate) candidate.score *= EXACT_NAME_FACTOR;
      }
      const matches: Candidate[] = [];
      for (const candidate of candidates.values()) {
        const { 0: kind, 3: weight } = candidate.entry;
        const missingWordCount = words.length - candidate.wordCount;
        if (missingWordCount > candidate.wordCount || !kinds.includes(kind)) continue;
        candidate.score *= weight * MISSING_WORD_FACTOR ** missingWordCount;
        matches.push(candidate);
      }
      return rankMatches(matches, maxCount).map(({ entry, wordCount }) =>
        createResult(entry, wordCount === words.length),
      );
    },
  };
}
