import { getHeightOffsetFt, METRES_PER_NM, type FlightState } from './flightPath';
import { formatQuantity } from '../units/formatNumber';

/** A shorter distance is given in metres. */
const SHORT_FINAL_M = METRES_PER_NM / 2;

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function formatRounded(value: number, step: number, unit: string): string {
  return formatQuantity(roundToStep(value, step), unit);
}

export function formatHeight(heightFt: number): string {
  return formatRounded(heightFt, heightFt < 100 ? 1 : 10, 'ft');
}

export function formatDescentRate({ descentRateFpm }: FlightState): string {
  return formatRounded(descentRateFpm, 10, 'ft/min');
}

/** Returns "3.0 NM out", "870 m out" or "260 m in". */
export function formatDistance({ distanceM }: FlightState): string {
  if (distanceM >= SHORT_FINAL_M) return `${(distanceM / METRES_PER_NM).toFixed(1)}\u00A0NM out`;
  if (Math.abs(distanceM) < 5) return 'Threshold';
  return `${formatRounded(Math.abs(distanceM), 10, 'm')} ${distanceM > 0 ? 'out' : 'in'}`;
}

/** Returns "On profile", "250 ft high" or "30 ft low". */
export function formatHeightOffset(state: FlightState): string {
  const offsetFt = getHeightOffsetFt(state);
  if (Math.abs(offsetFt) < 0.5) return 'On profile';
  return `${formatHeight(Math.abs(offsetFt))} ${offsetFt > 0 ? 'high' : 'low'}`;
}

/** Says where the aircraft is: "1.5 dots high". `glideslopeDots` is positive where the beam is above it. */
export function formatGlideslope(glideslopeDots: number): string {
  const dotCount = Math.abs(glideslopeDots);
  if (dotCount < 0.05) return 'Centred';
  return `${dotCount > 2 ? 'Over 2' : dotCount.toFixed(1)} dots ${glideslopeDots > 0 ? 'low' : 'high'}`;
}
