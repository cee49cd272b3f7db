import type { Point } from './rect';

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngle(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shorter turn from `fromDeg` to `toDeg` in [-180, 180), positive clockwise. */
export function getTurnAngleDeg(fromDeg: number, toDeg: number): number {
  return normalizeAngle(toDeg - fromDeg + 180) - 180;
}

/** `angleDeg` is clockwise from 12 o'clock. */
export function getPolarPoint({ x, y }: Point, radius: number, angleDeg: number): Point {
  const angleRad = convertToRadians(angleDeg);
  return { x: x + radius * Math.sin(angleRad), y: y - radius * Math.cos(angleRad) };
}

/** Returns the direction from `center` to `point`, clockwise from 12 o'clock. */
export function getPolarAngleDeg(center: Point, point: Point): number {
  return convertToDegrees(Math.atan2(point.x - center.x, center.y - point.y));
}
