import type { GlossaryTerm } from '../content/glossaryTerm';
import { splitWords } from '../search/words';

export function sortTerms(terms: GlossaryTerm[]): GlossaryTerm[] {
  // localeCompare calls into the platform for each comparison on Hermes.
  return terms
    .map((term) => ({ term, key: term.term.toLowerCase().replace(/[^a-z0-9]/g, '') }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ term }) => term);
}

/** Returns the letter that `term` is listed under. */
export function getInitial({ term }: GlossaryTerm): string {
  return /^[a-z]/i.test(term) ? term.charAt(0).toUpperCase() : '#';
}

interface TermText {
  term: GlossaryTerm;
  /** The term without spaces or punctuation. */
  name: string;
  /** The name, and the words of the term, its expansion and its aliases, each after a space. */
  words: string;
}

function getTermText(term: GlossaryTerm): TermText {
  const name = splitWords(term.term).join('');
  const words = splitWords([term.term, term.expansion, ...(term.aliases ?? [])].join(' '));
  return { term, name, words: ` ${name} ${words.join(' ')}` };
}

/** Returns a filter whose matches are the terms that start with the query, then those with all of its words. */
export function createTermFilter(terms: GlossaryTerm[]): (query: string) => GlossaryTerm[] {
  let texts: TermText[] | undefined;
  return (query) => {
    const queryWords = splitWords(query);
    if (queryWords.length === 0) return terms;
    texts ??= terms.map(getTermText);
    const queryName = queryWords.join('');
    const nameMatches = texts.filter(({ name }) => name.startsWith(queryName));
    const wordMatches = texts.filter(({ words }) => queryWords.every((word) => words.includes(` ${word}`)));
    return [...new Set([...nameMatches, ...wordMatches])].map(({ term }) => term);
  };
}
