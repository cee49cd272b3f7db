export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner; y grows downward. */
export interface Rect extends Point, Size {}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Rectangles that only touch do not overlap. */
export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getBoundingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns `point` itself when it lies inside `rect`. */
export function getNearestPoint(rect: Rect, point: Point): Point {
  return {
    x: Math.min(Math.max(point.x, rect.x), rect.x + rect.width),
    y: Math.min(Math.max(point.y, rect.y), rect.y + rect.height),
  };
}

export function getDistanceToRect(rect: Rect, point: Point): number {
  const nearestPoint = getNearestPoint(rect, point);
  return Math.hypot(nearestPoint.x - point.x, nearestPoint.y - point.y);
}

/** Grows `rect` around its centre until it is at least `minSize` wide and high. */
export function growRect(rect: Rect, minSize: number): Rect {
  const { x, y } = getCenter(rect);
  const width = Math.max(rect.width, minSize);
  const height = Math.max(rect.height, minSize);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Returns the index of the rectangle nearest to `point` within `tolerance`, or -1. The smaller one wins a tie. */
export function findNearestRectIndex(rects: Rect[], point: Point, tolerance: number): number {
  const [nearest] = rects
    .map((rect, index) => ({
      index,
      distance: getDistanceToRect(rect, point),
      area: rect.width * rect.height,
    }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area);
  return nearest?.index ?? -1;
}
