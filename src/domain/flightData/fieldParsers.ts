import { parseNumber, parseQuantity } from '../units/parseNumber';
import { createWeightRange, formatRange, isInRange, parseWholeNumber, type Range } from '../units/range';
import { convertToKg, type WeightUnit } from '../units/weight';

/** The normalised text of a field, or a message for the user that names the accepted range. */
export type ParseResult = { value: string } | { error: string };

export const TRIM_REFERENCES = ['UP', 'DN', 'CG'] as const;
export const MINIMUMS_REFERENCES = ['BARO', 'RADIO'] as const;
export type TrimReference = (typeof TRIM_REFERENCES)[number];
export type MinimumsReference = (typeof MINIMUMS_REFERENCES)[number];

// Trim, QNH and RADIO follow the MCDU's entry ranges. The others are bounds against typing errors.
const SPEED_RANGE: Range = { min: 90, max: 200, unit: 'kt' };
const FLEX_RANGE: Range = { min: 0, max: 80, unit: '°C' };
const HPA_RANGE: Range = { min: 745, max: 1050, unit: 'hPa' };
const INHG_RANGE: Range = { min: 22, max: 31, unit: 'inHg' };
const FUEL_RANGE: Range = { min: 1500, max: 20000, unit: 'kg' };
const TRIM_RANGES: Record<TrimReference, Range> = {
  UP: { min: 0, max: 7, unit: 'up' },
  DN: { min: 0, max: 5, unit: 'down' },
  CG: { min: 8, max: 50, unit: '% MAC' },
};
const MINIMUMS_RANGES: Record<MinimumsReference, Range> = {
  BARO: { min: 0, max: 15000, unit: 'ft' },
  RADIO: { min: 0, max: 700, unit: 'ft' },
};

function parseInteger(text: string, range: Range, prefix = ''): ParseResult {
  const result = parseWholeNumber(text, range);
  return 'error' in result ? result : { value: `${prefix}${result.value}` };
}

export function parseSpeed(text: string): ParseResult {
  return parseInteger(text, SPEED_RANGE);
}

export function parseFlex(text: string): ParseResult {
  return parseInteger(text, FLEX_RANGE);
}

export function parseMinimums(text: string, reference: MinimumsReference): ParseResult {
  return parseInteger(text, MINIMUMS_RANGES[reference], `${reference} `);
}

export function parseTrim(text: string, reference: TrimReference): ParseResult {
  const range = TRIM_RANGES[reference];
  const value = reference === 'CG' ? parseQuantity(text, '%') : parseNumber(text);
  if (!isInRange(value, range)) return { error: `Enter ${formatRange(range)}.` };
  return { value: `${reference} ${value.toFixed(1)}` };
}

/** Accepts hPa ("1013") and inHg with or without its decimal separator ("29.92", "2992"). */
export function parseQnh(text: string): ParseResult {
  const pressureHpa = parseQuantity(text, HPA_RANGE.unit);
  if (isInRange(pressureHpa, HPA_RANGE)) return parseInteger(text, HPA_RANGE);

  const value = parseQuantity(text, INHG_RANGE.unit);
  const pressureInHg = value !== undefined && value >= 1000 ? value / 100 : value;
  if (isInRange(pressureInHg, INHG_RANGE)) return { value: pressureInHg.toFixed(2) };
  return { error: `Enter ${formatRange(HPA_RANGE)} or ${formatRange(INHG_RANGE)}.` };
}

/** A value below 100 is in thousands of `weightUnit`, as on the MCDU. The result is in kg. */
export function parseFuel(text: string, weightUnit: WeightUnit): ParseResult {
  const value = parseQuantity(text, weightUnit);
  const weight = value === undefined ? undefined : Math.round(value < 100 ? value * 1000 : value);
  const range = createWeightRange(FUEL_RANGE.min, FUEL_RANGE.max, weightUnit);
  if (!isInRange(weight, range)) return { error: `Enter ${formatRange(range)}.` };
  // Two decimals of a kilogram convert back to the same whole number of pounds.
  return { value: String(Number(convertToKg(weight, weightUnit).toFixed(2))) };
}

export function parseRunway(text: string): ParseResult {
  const match = /^(?:RWY|RW)?(0?[1-9]|[12]\d|3[0-6])([LCR]?)$/.exec(text.replace(/\s/g, '').toUpperCase());
  if (!match) return { error: 'Enter 01 to 36, with L, C or R if needed.' };
  const [, designator = '', side] = match;
  return { value: `${designator.padStart(2, '0')}${side}` };
}
