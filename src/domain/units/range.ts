import { formatNumber, formatQuantity } from './formatNumber';
import { parseQuantity } from './parseNumber';
import { convertFromKg, type WeightUnit } from './weight';

export interface Range {
  min: number;
  max: number;
  /** Empty for a bare number. */
  unit: string;
}

export function createWeightRange(minKg: number, maxKg: number, unit: WeightUnit): Range {
  return { min: convertFromKg(minKg, unit), max: convertFromKg(maxKg, unit), unit };
}

export function formatRange({ min, max, unit }: Range): string {
  return `${formatNumber(min)} to ${formatQuantity(max, unit).trim()}`;
}

export function isInRange(value: number | undefined, { min, max }: Range): value is number {
  return value !== undefined && value >= min && value <= max;
}

/** The error is a message for the user that names `range`. */
export function parseWholeNumber(text: string, range: Range): { value: number } | { error: string } {
  const value = parseQuantity(text, range.unit);
  if (!isInRange(value, range)) return { error: `Enter ${formatRange(range)}.` };
  if (!Number.isInteger(value)) return { error: `Enter a whole number, ${formatRange(range)}.` };
  return { value };
}
