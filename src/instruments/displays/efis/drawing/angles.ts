import { normalizeAngle } from '../../../../domain/geometry/polar';
import type { Point } from '../../../../domain/geometry/rect';

export const ORIGIN: Point = { x: 0, y: 0 };

export function formatBearing(bearingDeg: number): string {
  return String(normalizeAngle(Math.round(bearingDeg))).padStart(3, '0');
}

/** A compass label is the bearing in tens of degrees. */
export function formatCompassLabel(bearingDeg: number): string {
  return String(normalizeAngle(bearingDeg) / 10);
}

/** Returns an SVG transform that moves the origin to `origin` and turns the axes clockwise. */
export function createTransform(origin: Point, angleDeg = 0): string {
  return `translate(${origin.x} ${origin.y}) rotate(${angleDeg})`;
}
