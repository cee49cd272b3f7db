import { getPolarPoint } from './angles';
import type { Point, Rect } from '../../../../domain/geometry/rect';

export const ORIGIN: Point = { x: 0, y: 0 };

export function createPolylinePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function createPolygonPath(points: Point[]): string {
  return points.length === 0 ? '' : `${createPolylinePath(points)}Z`;
}

export function createRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

/** A clockwise arc of at most 180 degrees, symmetrical about the top of the circle. */
export function createArcPath(center: Point, radius: number, halfAngleDeg: number): string {
  const start = getPolarPoint(center, radius, -halfAngleDeg);
  const end = getPolarPoint(center, radius, halfAngleDeg);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

export function createDiamondPath({ x, y }: Point, halfWidth: number, halfHeight: number): string {
  return `M${x - halfWidth} ${y}L${x} ${y - halfHeight}L${x + halfWidth} ${y}L${x} ${y + halfHeight}Z`;
}

export function createRadialPath(
  center: Point,
  angleDeg: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return createPolylinePath(
    [innerRadius, outerRadius].map((radius) => getPolarPoint(center, radius, angleDeg)),
  );
}
