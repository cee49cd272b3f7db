import { getKeyWords, splitWords } from './words';

const LEADING_WORD_COUNT = 4;

/** Returns `text` on one line, from just before the first word that `query` matches. */
export function getExcerpt(text: string, query: string): string {
  const queryWords = getKeyWords(splitWords(query));
  const textWords = text.split(/\s+/);
  const matchIndex = textWords.findIndex((textWord) => {
    const lowerCaseWord = textWord.toLowerCase();
    return queryWords.some((queryWord) => lowerCaseWord.startsWith(queryWord));
  });
  const startIndex = matchIndex - LEADING_WORD_COUNT;
  return startIndex > 0 ? `…${textWords.slice(startIndex).join(' ')}` : textWords.join(' ');
}
