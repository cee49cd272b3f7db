import { getBoundingRect, type Point, type Rect } from '../../domain/geometry/rect';
import { createLinePath } from '../paths';

// Map coordinates are airport metres with y negated, so that north is up in an Svg.

/** From this many pixels per metre, the map shows markings and stands. */
export const DETAIL_SCALE = 0.28;

export function convertToMapPoint({ x, y }: Point): Point {
  return { x, y: -y };
}

export function convertToMapRect({ x, y, width, height }: Rect): Rect {
  return { x, y: -y - height, width, height };
}

export function createMapLinePath(points: readonly Point[]): string {
  return createLinePath(points.map(convertToMapPoint));
}

/** Returns the map rectangle around `points`, which are in airport coordinates. */
export function getPointsMapRect(points: readonly Point[]): Rect {
  return getBoundingRect(points.map((point) => ({ ...convertToMapPoint(point), width: 0, height: 0 })));
}
