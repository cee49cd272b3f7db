import { interpolatePoint } from '../../domain/geometry/offsets';
import {
  convertToRadians,
  getPolarAngleDeg,
  getPolarPoint,
  getTurnAngleDeg,
} from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';

const CURVE_STEP_COUNT = 16;

function sampleCurve(getPoint: (fraction: number) => Point): Point[] {
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, index) => getPoint(index / CURVE_STEP_COUNT));
}

export function sampleQuadraticCurve(start: Point, control: Point, end: Point): Point[] {
  return sampleCurve((fraction) =>
    interpolatePoint(
      interpolatePoint(start, control, fraction),
      interpolatePoint(control, end, fraction),
      fraction,
    ),
  );
}

/** Replaces each inner corner by a circular arc that is tangent to both of its legs. */
export function roundCorners(corners: Point[], radius: number): Point[] {
  return corners.flatMap((corner, index) => {
    const previousCorner = corners[index - 1];
    const nextCorner = corners[index + 1];
    if (!previousCorner || !nextCorner) return [corner];
    const inboundDeg = getPolarAngleDeg(previousCorner, corner);
    const turnDeg = getTurnAngleDeg(inboundDeg, getPolarAngleDeg(corner, nextCorner));
    const leadDistance = radius * Math.tan(convertToRadians(Math.abs(turnDeg) / 2));
    const centerBearingDeg = inboundDeg + 90 * Math.sign(turnDeg);
    const center = getPolarPoint(getPolarPoint(corner, -leadDistance, inboundDeg), radius, centerBearingDeg);
    return sampleCurve((fraction) => getPolarPoint(center, -radius, centerBearingDeg + turnDeg * fraction));
  });
}
