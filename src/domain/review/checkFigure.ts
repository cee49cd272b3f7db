import type { Limit } from '../content/limit';
import { parseNumber } from '../units/parseNumber';
import { convertFromKg, type WeightUnit } from '../units/weight';

const KG_PER_TONNE = 1000;
/** Published weights in pounds are rounded, unlike the converted figure. */
const POUND_TOLERANCE_FRACTION = 0.002;

/** An optional Mach prefix and sign, the number, then an optional unit. */
const FIGURE_PATTERN = /^(?:m(?:ach)?)?\s*([-−–+]?)([\d\s.,'’]+)[^\d]*$/i;

/** Parses a figure as it is typed or copied from a table: "200", "200 kt", "M.82", "-43 °C". */
export function parseFigure(text: string): number | undefined {
  const [, sign = '', digits = ''] = FIGURE_PATTERN.exec(text.trim()) ?? [];
  const magnitude = parseNumber(digits);
  return magnitude !== undefined && /[-−–]/.test(sign) ? -magnitude : magnitude;
}

/** A weight is given in `weightUnit`, and in kilograms may also be given in tonnes. */
export function isFigureCorrect(figure: number, { value, unit }: Limit, weightUnit: WeightUnit): boolean {
  if (unit !== 'kg') return figure === value;
  if (weightUnit === 'kg') return figure === value || figure === value / KG_PER_TONNE;
  const valueLb = convertFromKg(value, 'lb');
  return Math.abs(figure - valueLb) <= POUND_TOLERANCE_FRACTION * valueLb;
}
