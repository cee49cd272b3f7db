/**
 * Parses an unsigned number as people type it, or returns undefined.
 * Spaces are ignored. A comma or point is a thousands separator where it groups three digits
 * ("6,200", "6.200"), and a decimal separator otherwise ("29,92", "0.500").
 */
export function parseNumber(text: string): number | undefined {
  const compactText = text.replace(/[\s'’]/g, '');
  const groupedMatch = /^([1-9]\d{0,2})[.,](\d{3})(?:[.,](\d{1,2}))?$/.exec(compactText);
  if (groupedMatch) return Number(`${groupedMatch[1]}${groupedMatch[2]}.${groupedMatch[3] ?? 0}`);
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(compactText) ? Number(compactText.replace(',', '.')) : undefined;
}
