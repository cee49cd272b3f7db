import MiniSearch from 'minisearch';

import { listSearchItems, type SearchItem } from './listSearchItems';
import { createSynonymFinder } from './searchSynonyms';
import type { ContentLibrary } from '../../src/content/createContentLibrary';
import type { ContentKind, ContentRef } from '../../src/domain/content/contentRef';
import {
  getNameKey,
  MINI_SEARCH_OPTIONS,
  type ContentIndex,
  type IndexDocument,
  type IndexEntry,
} from '../../src/domain/search/contentIndex';
import { getKeyWords, isStopWord, joinWords, splitWords } from '../../src/domain/search/words';

export const SEARCH_INDEX_PATH = 'src/content/searchIndex.generated.json';

const SCREEN_WEIGHT = 1.3;
const TERM_WEIGHT = 1.1;
/** The steps of a procedure repeat the names of controls, so they rank below them. */
const PART_WEIGHTS: Partial<Record<ContentKind, number>> = {
  normal: 0.7,
  abnormal: 0.6,
  walkthrough: 0.8,
  limit: 1.3,
};

/** The words that people add to a name to say which kind of result they mean. */
const KIND_WORDS: Partial<Record<ContentKind, string>> = {
  abnormal: 'procedure',
  panel: 'panel switch',
  walkthrough: 'MCDU',
  sight: 'sight picture',
  limit: 'limit',
  article: 'system',
  schematic: 'schematic',
  calculator: 'calculator',
};

function getWeight({ kind, itemId }: ContentRef): number {
  if (kind === 'glossary') return TERM_WEIGHT;
  return itemId === null ? SCREEN_WEIGHT : (PART_WEIGHTS[kind] ?? 1);
}

function createEntry({
  contentRef,
  title,
  parentTitle = '',
  figure = '',
  summary = '',
}: SearchItem): IndexEntry {
  const { kind, id, itemId } = contentRef;
  return [kind, id, itemId ?? '', getWeight(contentRef), title, parentTitle, figure, summary];
}

function getText({ figure, summary, texts = [] }: SearchItem): string {
  return [figure, summary, ...texts].join(' ');
}

/** Returns every word that the content writes as one, or with a hyphen, slash or plus sign: "takeoff", "athr". */
function getVocabulary(items: SearchItem[]): Set<string> {
  const text = items.flatMap((item) => [item.title, ...(item.aliases ?? []), getText(item)]).join(' ');
  return new Set(splitWords(`${text} ${text.replace(/\b[-/+]\b/g, '')}`));
}

function createDocuments(items: SearchItem[], library: ContentLibrary): IndexDocument[] {
  const vocabulary = getVocabulary(items);
  const findSynonyms = createSynonymFinder(library.getGlossary());

  /** Adds the one-word spelling of adjacent words, so that "speedbrake" finds "speed brake". */
  function getWords(text: string): string[] {
    const words = splitWords(text);
    const compounds = words
      .flatMap((word, index) => (index > 0 && joinWords(words[index - 1] ?? '', word)) || [])
      .filter((compound) => vocabulary.has(compound));
    return [...words, ...compounds];
  }

  const formatField = (words: string[]): string => words.filter((word) => !isStopWord(word)).join(' ');

  return items.map((item, id) => {
    const { title, aliases = [], parentTitle = '' } = item;
    const titleWords = getWords(title);
    const parentWords = getWords(parentTitle);
    const keywords = new Set([...aliases.flatMap(getWords), ...findSynonyms(titleWords)]);
    return {
      id,
      names: [title, ...aliases].map((name) => getNameKey(getKeyWords(splitWords(name)))).join(' '),
      title: formatField(titleWords),
      keywords: formatField([...keywords].filter((word) => !titleWords.includes(word))),
      parent: formatField(
        [...new Set([...parentWords, ...findSynonyms(parentWords)])].filter(
          (word) => !titleWords.includes(word) && !keywords.has(word),
        ),
      ),
      text: formatField(getWords(`${KIND_WORDS[item.contentRef.kind] ?? ''} ${getText(item)}`)),
    };
  });
}

export function createContentIndex(library: ContentLibrary): ContentIndex {
  const items = listSearchItems(library);
  const index = new MiniSearch(MINI_SEARCH_OPTIONS);
  index.addAll(createDocuments(library.resolveLimits(items, 'kg'), library));
  return { entries: items.map(createEntry), miniSearchJson: JSON.stringify(index) };
}
