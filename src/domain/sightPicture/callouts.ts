import type { LowVisibilityMinimum } from './lowVisibility';

/** A callout stays current for this much further descent, about three seconds. */
const CALLOUT_BAND_FT = 40;

/** Airbus's basic set of radio altitude callouts. Operators select others. */
const HEIGHT_CALLOUTS: Record<number, string> = {
  2500: 'Two thousand five hundred',
  1000: 'One thousand',
  400: 'Four hundred',
  50: 'Fifty',
  40: 'Forty',
  30: 'Thirty',
  20: 'Twenty',
  10: 'Ten',
  5: 'Five',
};

/** Returns the words of the callout that is current at `heightFt`, to the nearest foot. */
export function findCallout(heightFt: number, minimum?: LowVisibilityMinimum): string | undefined {
  const retardHeightFt = minimum?.isAutoland ? 10 : 20;
  const callouts = { ...HEIGHT_CALLOUTS, [retardHeightFt]: `${HEIGHT_CALLOUTS[retardHeightFt]}, retard` };
  if (minimum?.decisionHeightFt !== undefined) {
    callouts[minimum.decisionHeightFt + 100] = 'Hundred above';
    callouts[minimum.decisionHeightFt] = 'Minimum';
  }
  // Integer keys are listed in ascending order, so the first match is the latest callout.
  const roundedHeightFt = Math.round(heightFt);
  const [calloutHeightFt, words] =
    Object.entries(callouts).find(([key]) => Number(key) >= roundedHeightFt) ?? [];
  return Number(calloutHeightFt) - roundedHeightFt < CALLOUT_BAND_FT ? words : undefined;
}
