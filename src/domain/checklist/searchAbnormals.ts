import type { AbnormalSummary } from '../content/manifest';

/** Splits `text` into lower-case words, with one spelling for -ise and -ize. */
function getWords(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('z', 's')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** True when the query, without separators, starts at a word boundary: "take off" matches "Rejected takeoff". */
function containsPhrase(nameWords: string[], compactQuery: string): boolean {
  return nameWords.some((_, index) => nameWords.slice(index).join('').startsWith(compactQuery));
}

/** Returns 3 for an exact name, 2 for a phrase in a name, 1 when each word starts a word of any name, else 0. */
function getMatchScore({ title, ecamTitle = '', aliases }: AbnormalSummary, queryWords: string[]): number {
  const compactQuery = queryWords.join('');
  const names = [title, ecamTitle, ...aliases].map(getWords);
  if (names.some((nameWords) => nameWords.join('') === compactQuery)) return 3;
  if (names.some((nameWords) => containsPhrase(nameWords, compactQuery))) return 2;
  return queryWords.every((word) => names.some((nameWords) => containsPhrase(nameWords, word))) ? 1 : 0;
}

export function hasSearchTerms(query: string): boolean {
  return getWords(query).length > 0;
}

/** Returns the matches for `query`, best first, ignoring case, spacing and punctuation. */
export function searchAbnormals(summaries: AbnormalSummary[], query: string): AbnormalSummary[] {
  const queryWords = getWords(query);
  const matches = summaries.map((summary) => ({ summary, score: getMatchScore(summary, queryWords) }));
  return [3, 2, 1].flatMap((score) =>
    matches.filter((match) => match.score === score).map((match) => match.summary),
  );
}
