import type { Point, Rect } from './rect';

export function offsetPoint<Shape extends Point>(shape: Shape, deltaX: number, deltaY: number): Shape {
  return { ...shape, x: shape.x + deltaX, y: shape.y + deltaY };
}

export function createCenteredRect({ x, y }: Point, width: number, height: number): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}
