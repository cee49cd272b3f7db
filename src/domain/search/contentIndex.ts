import type { Options } from 'minisearch';

import type { ContentKind } from '../content/contentRef';

/** What a result shows and opens. It is a tuple to keep the generated index small. Absent texts are empty. */
export type IndexEntry = [
  kind: ContentKind,
  id: string,
  itemId: string,
  /** Multiplies the score: a whole procedure outranks one of its items. */
  weight: number,
  title: string,
  parentTitle: string,
  /** A limit reference or a checklist response. */
  figure: string,
  summary: string,
];

/** Each field holds normalised words, separated by spaces. */
export interface IndexDocument {
  /** The index of its entry. */
  id: number;
  /** The title and each alias as one word, from `getNameKey`. */
  names: string;
  title: string;
  /** Aliases, and synonyms of the title's words. */
  keywords: string;
  parent: string;
  text: string;
}

export interface ContentIndex {
  entries: IndexEntry[];
  /** The serialised MiniSearch index. */
  miniSearchJson: string;
}

export const MINI_SEARCH_OPTIONS: Options<IndexDocument> = {
  fields: ['names', 'title', 'keywords', 'parent', 'text'],
  tokenize: (text) => text.split(' ').filter(Boolean),
  processTerm: (term) => term,
};

/** The marker keeps a name out of the prefix and typo searches for single words. */
export function getNameKey(words: string[]): string {
  return `=${words.join('')}`;
}
