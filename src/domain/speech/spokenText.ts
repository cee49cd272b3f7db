const RUNWAY_SIDES: Record<string, string> = { L: ' left', C: ' centre', R: ' right', '': '' };
const TIME_UNITS: Record<string, string> = { s: 'seconds', min: 'minutes' };
/** Each comes before any unit that is a prefix of it. */
const UNIT_WORDS: Record<string, string> = {
  'ft/min': 'feet per minute',
  ft: 'feet',
  kt: 'knots',
  kg: 'kilos',
  lb: 'pounds',
  psi: 'P S I',
  qt: 'quarts',
  kVA: 'K V A',
  Hz: 'hertz',
  V: 'volts',
  A: 'amps',
  m: 'metres',
  h: 'hours',
  g: 'G',
};
const UNIT_PATTERN = new RegExp(`(\\d) (${Object.keys(UNIT_WORDS).join('|')})(?![\\w/])`, 'g');

function separateDigits(digits: string): string {
  return digits.replace(/\D/g, '').split('').join(' ');
}

/** Rewrites the figures that pilots read digit by digit, and the symbols that engines misread. */
function expandFigures(text: string): string {
  return text
    .replace(/\bFL(\d+)/g, (_, level: string) => `flight level ${separateDigits(level)}`)
    .replace(/\bM0?\.(\d+)/g, (_, digits: string) => `MACH point ${separateDigits(digits)}`)
    .replace(/\bQNH (\d[\d.]*\d)/g, (_, pressure: string) => `QNH ${separateDigits(pressure)}`)
    .replace(
      /\bRWY (\d\d)([LCR]?)/g,
      (_, digits: string, side: string) => `RWY ${separateDigits(digits)}${RUNWAY_SIDES[side]}`,
    )
    .replace(
      /(\d) (s|min)\b(?! speed)/gi,
      (_, digit: string, unit: string) => `${digit} ${TIME_UNITS[unit.toLowerCase()]}`,
    )
    .replace(UNIT_PATTERN, (_, digit: string, unit: string) => `${digit} ${UNIT_WORDS[unit]}`)
    .replace(/(^|[ /])-(\d)/g, '$1minus $2')
    .replace(/ ?°C?/g, ' degrees')
    .replaceAll('%', ' percent');
}

function escapeRegExp(text: string): string {
  return text.replace(/[.+*?^$()[\]{}|\\]/g, '\\$&');
}

/** Returns the function that converts checklist text to the words that a speech engine should say. */
export function createSpokenTextConverter(pronunciations: Record<string, string>): (text: string) => string {
  const terms = Object.keys(pronunciations).sort((first, second) => second.length - first.length);
  // A table term, longest first, or else an upper-case word, which engines would spell out.
  const wordPattern = new RegExp(`\\b(?:${terms.map(escapeRegExp).join('|')}|[A-Z]{2,})\\b`, 'g');

  return (text) =>
    expandFigures(text.replace(/\s+/g, ' '))
      .replace(wordPattern, (word) => pronunciations[word] ?? word.toLowerCase())
      .replace(/ ?& ?/g, ' and ')
      .replace(/\* ?/g, ' star ')
      .replace(/ ?\+ ?/g, ' plus ')
      .replace(/ ?\/ ?/g, ', ');
}
