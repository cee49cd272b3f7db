import { getPolarPoint } from '../../../domain/geometry/polar';
import type { Point } from '../../../domain/geometry/rect';
import { createArcPath, createLinePath, createPolygonPath, createRadialPath } from '../../paths';

export function createTicksPath(
  center: Point,
  startRadius: number,
  endRadius: number,
  anglesDeg: number[],
): string {
  return anglesDeg.map((angleDeg) => createRadialPath(center, angleDeg, startRadius, endRadius)).join('');
}

/** An open chevron whose tip points along `angleDeg`. */
export function createChevronPath(tip: Point, length: number, angleDeg: number): string {
  return createLinePath([
    getPolarPoint(tip, length, angleDeg + 145),
    tip,
    getPolarPoint(tip, length, angleDeg - 145),
  ]);
}

/** A clockwise arc that ends in a chevron. */
export function createArcArrowPath(
  center: Point,
  radius: number,
  startAngleDeg: number,
  endAngleDeg: number,
): string {
  const tip = getPolarPoint(center, radius, endAngleDeg);
  return (
    createArcPath(center, radius, startAngleDeg, endAngleDeg) + createChevronPath(tip, 2, endAngleDeg + 84)
  );
}

/** The outline of a knob with `fluteCount` grooves. */
export function createFlutedPath(center: Point, radius: number, fluteCount: number): string {
  const pointCount = fluteCount * 4;
  const points = Array.from({ length: pointCount }, (_, index) =>
    getPolarPoint(center, index % 4 < 2 ? radius : radius * 0.88, ((index - 0.5) * 360) / pointCount),
  );
  return createPolygonPath(points);
}
