import type { Point } from '../../../domain/geometry/rect';

/** `angleDeg` runs clockwise from 12 o'clock. */
export function getPolarPoint(center: Point, radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}

export function getRectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function getCirclePath({ x, y }: Point, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

/** The arc runs clockwise, so `endAngleDeg` is greater than `startAngleDeg`. */
export function getArcPath(
  center: Point,
  radius: number,
  startAngleDeg: number,
  endAngleDeg: number,
): string {
  const start = getPolarPoint(center, radius, startAngleDeg);
  const end = getPolarPoint(center, radius, endAngleDeg);
  const largeArcFlag = endAngleDeg - startAngleDeg > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export function getRadialPath(
  center: Point,
  angleDeg: number,
  innerRadius: number,
  outerRadius: number,
): string {
  const start = getPolarPoint(center, innerRadius, angleDeg);
  const end = getPolarPoint(center, outerRadius, angleDeg);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}
