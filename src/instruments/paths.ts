import { getPolarAngleDeg, getPolarPoint } from '../domain/geometry/polar';
import type { Point, Rect } from '../domain/geometry/rect';

// Every closed path runs clockwise: in a merged path, opposite windings would cancel where they overlap.

function round(length: number): number {
  return Math.round(length * 100) / 100;
}

export function createRectPath({ x, y, width, height }: Rect, cornerRadius = 0): string {
  if (cornerRadius === 0) {
    return `M${round(x)} ${round(y)}h${round(width)}v${round(height)}h${-round(width)}z`;
  }
  const radius = round(Math.min(cornerRadius, width / 2, height / 2));
  const edgeX = round(width - 2 * radius);
  const edgeY = round(height - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1 `;
  return (
    `M${round(x + radius)} ${round(y)}h${edgeX}${arc}${radius} ${radius}v${edgeY}${arc}${-radius} ${radius}` +
    `h${-edgeX}${arc}${-radius} ${-radius}v${-edgeY}${arc}${radius} ${-radius}z`
  );
}

export function createCirclePath({ x, y }: Point, exactRadius: number): string {
  const radius = round(exactRadius);
  const arc = `a${radius} ${radius} 0 0 1 `;
  return `M${round(x - radius)} ${round(y)}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
}

/** An open arc, clockwise from `startAngleDeg` to `endAngleDeg`. */
export function createArcPath(
  center: Point,
  radius: number,
  startAngleDeg: number,
  endAngleDeg: number,
): string {
  const start = getPolarPoint(center, radius, startAngleDeg);
  const end = getPolarPoint(center, radius, endAngleDeg);
  const largeArcFlag = endAngleDeg - startAngleDeg > 180 ? 1 : 0;
  return `${createLinePath([start])}A${round(radius)} ${round(radius)} 0 ${largeArcFlag} 1 ${round(end.x)} ${round(end.y)}`;
}

export function createLinePath(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${round(x)} ${round(y)}`).join('');
}

export function createRadialPath(
  center: Point,
  angleDeg: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return createLinePath([innerRadius, outerRadius].map((radius) => getPolarPoint(center, radius, angleDeg)));
}

/** Accepts `points` in either winding. */
export function createPolygonPath(points: Point[]): string {
  if (points.length === 0) return '';
  const signedArea = points.reduce((sum, point, index) => {
    const nextPoint = points[index + 1] ?? points[0] ?? point;
    return sum + point.x * nextPoint.y - nextPoint.x * point.y;
  }, 0);
  return `${createLinePath(signedArea < 0 ? [...points].reverse() : points)}z`;
}

export function createDiamondPath({ x, y }: Point, halfWidth: number, halfHeight: number): string {
  return createPolygonPath([
    { x: x - halfWidth, y },
    { x, y: y - halfHeight },
    { x: x + halfWidth, y },
    { x, y: y + halfHeight },
  ]);
}

/** A bar with round ends, centred on `start` and `end`, that may taper. */
export function createCapsulePath(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius = startRadius,
): string {
  const angleDeg = getPolarAngleDeg(start, end);
  const sides = createPolygonPath([
    getPolarPoint(start, startRadius, angleDeg - 90),
    getPolarPoint(end, endRadius, angleDeg - 90),
    getPolarPoint(end, endRadius, angleDeg + 90),
    getPolarPoint(start, startRadius, angleDeg + 90),
  ]);
  return sides + createCirclePath(start, startRadius) + createCirclePath(end, endRadius);
}
