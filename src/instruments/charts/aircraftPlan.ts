import type { Point } from '../../domain/geometry/rect';
import { createPolygonPath } from '../paths';

type PlanPoint = [aftM: number, rightM: number];

interface AircraftSize {
  lengthM: number;
  spanM: number;
}

/** Measured from the nose. */
const NOSE_OUTLINE: PlanPoint[] = [
  [0, 0],
  [0.25, 0.5],
  [1, 1],
  [2.2, 1.5],
  [3.6, 1.85],
  [5.2, 2],
];
/** The leading edge with its engine, and the trailing edge, measured from the middle of the length. */
const LEADING_EDGE: PlanPoint[] = [
  [-6.6, 2],
  [-5.2, 4.7],
  [-8, 4.6],
  [-8.2, 5.75],
  [-8, 6.9],
  [-4.2, 6.75],
];
const TRAILING_EDGE: PlanPoint[] = [
  [-0.4, 6.4],
  [-0.4, 2],
];
/** Measured from the tail. */
const TAIL_OUTLINE: PlanPoint[] = [
  [-11, 2],
  [-8, 1.65],
  [-6, 1.25],
  [-2.3, 6.2],
  [-1, 6.2],
  [-2.2, 0.7],
  [0, 0.25],
];

/**
 * The outline of an A320 family aircraft from above. Its length changes ahead of and behind the wing.
 * `project` takes metres from the aircraft's centre.
 */
export function createAircraftPlanPath(
  { lengthM, spanM }: AircraftSize,
  project: (aftM: number, rightM: number) => Point,
): string {
  const halfOutline: PlanPoint[] = [
    ...NOSE_OUTLINE.map(([aftM, rightM]): PlanPoint => [aftM - lengthM / 2, rightM]),
    ...LEADING_EDGE,
    [1.1, spanM / 2 - 0.5],
    [2.4, spanM / 2],
    [3, spanM / 2],
    ...TRAILING_EDGE,
    ...TAIL_OUTLINE.map(([aftM, rightM]): PlanPoint => [aftM + lengthM / 2, rightM]),
  ];
  const createSide = (side: number): Point[] =>
    halfOutline.map(([aftM, rightM]) => project(aftM, side * rightM));
  return createPolygonPath([...createSide(1), ...createSide(-1).reverse()]);
}
