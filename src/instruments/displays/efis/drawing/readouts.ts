import { listTickValues } from './scales';
import type { TextSpan } from './TextRun';
import type { DisplayColor } from '../../displayDrawing';

export const MIN_AIRSPEED_KT = 30;
const SMALL_TEXT_RATIO = 0.78;
const MIN_DISPLAYED_MACH = 0.5;
const MIN_WHOLE_DISTANCE_NM = 20;

/** The displays print the decimals of a number smaller than its integer part. */
export function createDecimalSpans(text: string, size: number, color: DisplayColor): TextSpan[] {
  const [integerPart = '', decimals] = text.split('.');
  const integerSpan = { text: integerPart, size, color };
  return decimals
    ? [integerSpan, { text: `.${decimals}`, size: size * SMALL_TEXT_RATIO, color }]
    : [integerSpan];
}

export function createDistanceSpans(distanceNm: number, size: number, color: DisplayColor): TextSpan[] {
  const text = distanceNm.toFixed(distanceNm < MIN_WHOLE_DISTANCE_NM ? 1 : 0);
  return [
    ...createDecimalSpans(text, size, color),
    { text: ' NM', size: size * SMALL_TEXT_RATIO, color: 'cyan' },
  ];
}

/** Returns undefined for a Mach number too low to be displayed. */
export function formatMach(mach: number | undefined, decimalCount: number): string | undefined {
  if (mach === undefined || mach <= MIN_DISPLAYED_MACH) return undefined;
  return mach.toFixed(decimalCount).replace(/^0/, '');
}

/** An altitude tape is labelled in hundreds of feet. */
export function formatAltitudeLabel(altitudeFt: number): string {
  return String(Math.round(Math.abs(altitudeFt) / 100)).padStart(3, '0');
}

export function getDrumReading(altitudeFt: number): { hundreds: string; drumValuesFt: number[] } {
  const nearestStepFt = Math.round(altitudeFt / 20) * 20;
  return {
    hundreds: String(Math.floor(Math.abs(nearestStepFt) / 100)),
    drumValuesFt: listTickValues(altitudeFt, 38, 20),
  };
}

/** Returns the baseline that centres capitals and digits of `size` on `centerY`. */
export function getCenteredBaseline(centerY: number, size: number): number {
  return centerY + size * 0.375;
}
