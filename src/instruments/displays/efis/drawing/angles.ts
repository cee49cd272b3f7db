import type { Point } from '../../../../domain/geometry/rect';

export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns the equivalent bearing in [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `referenceDeg` to `bearingDeg` in [-180, 180), positive clockwise. */
export function getRelativeBearing(bearingDeg: number, referenceDeg: number): number {
  return normalizeBearing(bearingDeg - referenceDeg + 180) - 180;
}

export function formatBearing(bearingDeg: number): string {
  return String(normalizeBearing(Math.round(bearingDeg))).padStart(3, '0');
}

/** A compass label is the bearing in tens of degrees. */
export function formatCompassLabel(bearingDeg: number): string {
  return String(normalizeBearing(bearingDeg) / 10);
}

/** Returns an SVG transform that moves the origin to `origin` and turns the axes clockwise. */
export function createTransform(origin: Point, angleDeg = 0): string {
  return `translate(${origin.x} ${origin.y}) rotate(${angleDeg})`;
}
