import { clampValue } from '../../../../domain/geometry/clampValue';

const MAX_SIDESLIP_G = 0.3;
const UNITS_PER_G = 190;

export function getPitchMarkHalfWidth(markDeg: number): number {
  if (markDeg % 10 === 0) return 36;
  return markDeg % 5 === 0 ? 18 : 10;
}

export function getSideslipOffset(lateralAccelerationG: number): number {
  return clampValue(lateralAccelerationG, -MAX_SIDESLIP_G, MAX_SIDESLIP_G) * UNITS_PER_G;
}
