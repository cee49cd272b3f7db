import { rejectEntry } from '../messages';

/** How one kind of value is typed and shown. `parse` rejects the entry if `text` is invalid. */
export interface EntryFormat<Value> {
  parse: (text: string) => Value;
  format: (value: Value) => string;
}

export interface Range {
  minimum: number;
  maximum: number;
}

export function checkRange(value: number, { minimum, maximum }: Range): number {
  return value >= minimum && value <= maximum ? value : rejectEntry('ENTRY OUT OF RANGE');
}

/** Returns the capture groups of `pattern`, with an empty string for a group that did not match. */
export function matchEntry(text: string, pattern: RegExp): string[] {
  const match = pattern.exec(text) ?? rejectEntry('FORMAT ERROR');
  return match.slice(1).map((group: string | undefined) => group ?? '');
}

/** A sign is accepted only where `minimum` is negative. */
export function createNumberFormat(range: Range, decimalCount = 0, suffix = ''): EntryFormat<number> {
  const sign = range.minimum < 0 ? '[+-]?' : '';
  const digits = decimalCount > 0 ? `(\\d+\\.?|\\d*\\.\\d{1,${decimalCount}})` : '\\d+';
  const pattern = new RegExp(`^${sign}${digits}$`);
  return {
    parse: (text) => (pattern.test(text) ? checkRange(Number(text), range) : rejectEntry('FORMAT ERROR')),
    format: (value) => value.toFixed(decimalCount) + suffix,
  };
}

/** Parses "A/B", "A" or "/B". The half that is left out is undefined. */
export function parsePair<First, Second>(
  text: string,
  first: Pick<EntryFormat<First>, 'parse'>,
  second: Pick<EntryFormat<Second>, 'parse'>,
): [First | undefined, Second | undefined] {
  const [firstText, secondText] = matchEntry(text, /^([^/]*)(?:\/([^/]*))?$/);
  if (!firstText && !secondText) rejectEntry('FORMAT ERROR');
  return [firstText ? first.parse(firstText) : undefined, secondText ? second.parse(secondText) : undefined];
}

/** Parses "A/B", with both halves required. */
export function parseCompletePair<First, Second>(
  text: string,
  first: Pick<EntryFormat<First>, 'parse'>,
  second: Pick<EntryFormat<Second>, 'parse'>,
): [First, Second] {
  const [firstText = '', secondText = ''] = matchEntry(text, /^([^/]+)\/([^/]+)$/);
  return [first.parse(firstText), second.parse(secondText)];
}
