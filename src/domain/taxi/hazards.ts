import type { Pose } from '../airport/airport';
import { getAirport } from '../airport/getAirport';
import { BUILDINGS, JET_BRIDGES, STANDS } from '../airport/layout';
import { createRange } from '../airport/polyline';
import { getOffsetPoint } from '../airport/pose';
import { expandRect, getBoundingRect, getDistanceToRect, type Point, type Rect } from '../geometry/rect';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

const { wheelbaseM, trackM, noseForwardM } = AIRCRAFT_GEOMETRY;
const TAIL_AFT_M = 20;
const HALF_SPAN_M = 18;
const OUTLINE_RADIUS_M = 22;

export type Hazard = 'offPavement' | 'obstacle';

type Offset = [forwardM: number, rightM: number];

const WHEEL_OFFSETS: Offset[] = [
  [wheelbaseM, 0],
  [0, -trackM / 2],
  [0, trackM / 2],
];

/** The fuselage and the swept leading edges, sampled more finely than any obstacle is wide. */
const OUTLINE_OFFSETS: Offset[] = [
  ...createRange(-noseForwardM, TAIL_AFT_M, 2.5).map<Offset>((aftM) => [-aftM, 0]),
  ...createRange(-HALF_SPAN_M, HALF_SPAN_M, 2).map<Offset>((rightM) => [5 - Math.abs(rightM) / 2, rightM]),
];

/** The fuselage, wings and tailplane of an aircraft that faces north. */
function getParkedRects({ x, y }: Point): Rect[] {
  return [
    { x: x - 2, y: y - TAIL_AFT_M, width: 4, height: TAIL_AFT_M + noseForwardM },
    { x: x - HALF_SPAN_M, y: y - 6, width: 2 * HALF_SPAN_M, height: 12 },
    { x: x - 6, y: y - TAIL_AFT_M, width: 12, height: 5 },
  ];
}

const OBSTACLE_RECTS: Rect[] = [
  ...BUILDINGS.map(({ rect }) => expandRect(rect, 2)),
  ...JET_BRIDGES.map(({ rotunda, cab }) =>
    expandRect(getBoundingRect([rotunda, cab].map((point) => ({ ...point, width: 0, height: 0 }))), 1.5),
  ),
  ...STANDS.filter(({ isOccupied }) => isOccupied).flatMap(({ position }) => getParkedRects(position)),
];
const OBSTACLE_BOUNDS = getBoundingRect(OBSTACLE_RECTS);

function touchesObstacle(pose: Pose): boolean {
  const isInReach = (rect: Rect): boolean => getDistanceToRect(rect, pose.position) < OUTLINE_RADIUS_M;
  const rects = isInReach(OBSTACLE_BOUNDS) ? OBSTACLE_RECTS.filter(isInReach) : [];
  if (rects.length === 0) return false;
  return OUTLINE_OFFSETS.some((offset) => {
    const point = getOffsetPoint(pose, ...offset);
    return rects.some((rect) => getDistanceToRect(rect, point) === 0);
  });
}

export function findHazard(pose: Pose): Hazard | undefined {
  const { isOnPavement } = getAirport();
  if (!WHEEL_OFFSETS.every((offset) => isOnPavement(getOffsetPoint(pose, ...offset)))) return 'offPavement';
  return touchesObstacle(pose) ? 'obstacle' : undefined;
}
