import type { Coordinates } from '../../../domain/flightDeck/appearance';
import type { Point, Rect } from '../../../domain/geometry/rect';
import { createCirclePath, createLinePath, createPolygonPath, createRectPath } from '../../paths';

/** Converts a drawing's own units, measured from the top left corner of its frame, to deck coordinates. */
export interface LocalSpace {
  /** Millimetres in one unit. */
  scale: number;
  toPoint: (x: number, y: number) => Point;
  toRect: (x: number, y: number, width: number, height: number) => Rect;
  toRectPath: (x: number, y: number, width: number, height: number, cornerRadius?: number) => string;
  toCirclePath: (x: number, y: number, radius: number) => string;
  toLinePath: (...points: Coordinates[]) => string;
  toPolygonPath: (...points: Coordinates[]) => string;
}

/** `frame` is `unitCount` units wide. */
export function createLocalSpace(frame: Rect, unitCount: number, isMirrored = false): LocalSpace {
  const scale = frame.width / unitCount;
  const toPoint = (x: number, y: number): Point => ({
    x: frame.x + (isMirrored ? unitCount - x : x) * scale,
    y: frame.y + y * scale,
  });
  const toRect = (x: number, y: number, width: number, height: number): Rect => ({
    ...toPoint(isMirrored ? x + width : x, y),
    width: width * scale,
    height: height * scale,
  });
  return {
    scale,
    toPoint,
    toRect,
    toRectPath: (x, y, width, height, cornerRadius = 0) =>
      createRectPath(toRect(x, y, width, height), cornerRadius * scale),
    toCirclePath: (x, y, radius) => createCirclePath(toPoint(x, y), radius * scale),
    toLinePath: (...points) => createLinePath(points.map(([x, y]) => toPoint(x, y))),
    toPolygonPath: (...points) => createPolygonPath(points.map(([x, y]) => toPoint(x, y))),
  };
}
