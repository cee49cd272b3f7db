import type { GlossaryTerm } from '../content/glossaryTerm';

/** Term ids by spelling, the longest spelling first. */
export type Abbreviations = Record<string, string>;

export interface TextSegment {
  text: string;
  /** Set where `text` is an abbreviation. */
  termId?: string;
}

/** Marks the first use of each abbreviation that is not in `seenTermIds`, and adds it to that set. */
export type AbbreviationSplitter = (text: string, seenTermIds: Set<string>) => TextSegment[];

/** Starts with a capital, has another capital or a digit, and has no lower-case word. */
const ABBREVIATION_SPELLING = /^(?!.*[a-z]{3})[A-Z].*[A-Z0-9]/;

export function listAbbreviations(terms: GlossaryTerm[]): Abbreviations {
  const entries = terms
    .flatMap(({ id, term, aliases = [] }) => [term, ...aliases].map((spelling) => [spelling, id] as const))
    .filter(([spelling]) => ABBREVIATION_SPELLING.test(spelling))
    .sort(([first], [second]) => second.length - first.length);
  return Object.fromEntries(entries);
}

export function createAbbreviationSplitter(abbreviations: Abbreviations): AbbreviationSplitter {
  const alternatives = Object.keys(abbreviations)
    .join('|')
    .replace(/[.*+?^${}()[\]\\]/g, '\\$&');
  // The lookahead limits the long alternation to the words that start with a capital.
  const pattern = new RegExp(`\\b(?=[A-Z])(${alternatives})s?(?!\\w)`, 'g');

  return (text, seenTermIds) => {
    const segments: TextSegment[] = [];
    let endIndex = 0;
    for (const { 0: matchText, 1: spelling = '', index } of text.matchAll(pattern)) {
      const termId = abbreviations[spelling];
      if (termId === undefined || seenTermIds.has(termId)) continue;
      seenTermIds.add(termId);
      segments.push({ text: text.slice(endIndex, index) }, { text: matchText, termId });
      endIndex = index + matchText.length;
    }
    return [...segments, { text: text.slice(endIndex) }].filter((segment) => segment.text !== '');
  };
}
