import { convertToMapPoint } from './mapGeometry';
import type { Pose } from '../../domain/airport/airport';
import { getOffsetPoint } from '../../domain/airport/pose';
import type { Point } from '../../domain/geometry/rect';
import { createPolygonPath } from '../paths';

export const AIRCRAFT_LENGTH_M = 38;

/** The right half, from nose to tail, in metres from the main gear. The fuselage is widened to stay legible. */
const HALF_OUTLINE: [forwardM: number, rightM: number][] = [
  [18, 0.6],
  [15, 2.6],
  [6, 2.6],
  [-3.5, 18],
  [-6.5, 18],
  [-2.5, 2.6],
  [-13, 2],
  [-17.5, 7],
  [-20, 7],
  [-18.5, 0.3],
];

export function createAircraftPath(pose: Pose, magnification = 1): string {
  const createSide = (side: number): Point[] =>
    HALF_OUTLINE.map(([forwardM, rightM]) =>
      convertToMapPoint(getOffsetPoint(pose, forwardM * magnification, side * rightM * magnification)),
    );
  return createPolygonPath([...createSide(1), ...createSide(-1).reverse()]);
}
