/** Applied in order to lower-case text. Texts and queries pass through the same rules, so only consistency matters. */
const NORMALIZATION_RULES: [pattern: RegExp, replacement: string][] = [
  // Accents, apostrophes and thousands separators.
  [/[\u0300-\u036f'’]|,(?=\d{3})/g, ''],
  // "flaps2" is two words, and "v1" is one.
  [/([a-z]{2})(\d)/g, '$1 $2'],
  // American and British spellings.
  [/([iy])z/g, '$1s'],
  [/(\w{3})our/g, '$1or'],
  [/(cen|me|li)ter/g, '$1tre'],
  [/\btire/g, 'tyre'],
  [/maneuver/g, 'manoeuvre'],
  [/\bair(plane|foil)/g, 'aero$1'],
  // Pilots' shorthand.
  [/\bx[ -]?(wind|feed|bleed)/g, 'cross$1'],
  [/\b(max|min)\b/g, '$1imum'],
  // Plurals.
  [/(\w{2})ies\b/g, '$1y'],
  [/(\w{2}[a-rt-z])s\b/g, '$1'],
];

const STOP_WORDS = new Set(
  'a an and are at be by can do doe for from how if in is it of or that the this to what when where which why with'.split(
    ' ',
  ),
);

/** Splits `text` into words, with one form for each letter case, spelling and number. */
export function splitWords(text: string): string[] {
  return NORMALIZATION_RULES.reduce(
    (normalizedText, [pattern, replacement]) => normalizedText.replace(pattern, replacement),
    text.normalize('NFD').toLowerCase(),
  )
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Drops the stop words, unless nothing else is left. */
export function getKeyWords(words: string[]): string[] {
  const keyWords = words.filter((word) => !isStopWord(word));
  return keyWords.length > 0 ? keyWords : words;
}

/** Returns the one-word spelling of two adjacent words, "take off" or "A/THR". Two numbers have none. */
export function joinWords(first: string, second: string): string | undefined {
  return /\d$/.test(first) && /^\d/.test(second) ? undefined : first + second;
}

/** A short word or a number matches whole words only. */
export function isPrefixSearched(word: string): boolean {
  return word.length >= 2 && !/^\d+$/.test(word);
}

/** Returns the edit distance within which an unknown word is taken as a typo. */
export function getTypoDistance(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;
  return word.length < 8 ? 1 : 2;
}
