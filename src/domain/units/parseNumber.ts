/**
 * Returns each number that `text` can stand for as people type it, the usual reading first.
 * Spaces are ignored, and there is no sign. A comma or point is a decimal separator ("29,92", "0.500").
 * Where it groups three digits ("6,200", "6.200") it is more often a thousands separator.
 */
export function listNumberReadings(text: string): number[] {
  const compactText = text.replace(/[\s'’]/g, '');
  const readings: number[] = [];
  const groupedMatch = /^([1-9]\d{0,2})[.,](\d{3})(?:[.,](\d{1,2}))?$/.exec(compactText);
  if (groupedMatch) readings.push(Number(`${groupedMatch[1]}${groupedMatch[2]}.${groupedMatch[3] ?? 0}`));
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(compactText)) readings.push(Number(compactText.replace(',', '.')));
  return readings;
}

/** Returns the usual reading of `text`, or undefined if it is not a number. */
export function parseNumber(text: string): number | undefined {
  return listNumberReadings(text)[0];
}

/** Parses a number that may be followed by `unit`. Any other suffix returns undefined. */
export function parseQuantity(text: string, unit: string): number | undefined {
  return parseNumber(text.trim().replace(new RegExp(`${unit}s?$`, 'i'), ''));
}
