import type { TaxiClearance } from './clearances';
import { findStand, planPushback } from './pushback';
import type { Pose } from '../airport/airport';
import { getAirport, getStartPosition } from '../airport/getAirport';
import { createCenterLine, getTurnRadius } from '../airport/graph';
import { getNode, RUNWAY_09, TAXIWAY_PLANS, type TaxiwayPlan } from '../airport/layout';
import {
  createCorner,
  createCurve,
  getCornerAngleDeg,
  getLength,
  getPoseAt,
  getSegments,
  projectPoint,
  type Segment,
} from '../airport/polyline';
import { movePose } from '../airport/pose';
import { getTurnAngleDeg } from '../geometry/polar';
import type { Point } from '../geometry/rect';

const MIN_SHARP_TURN_DEG = 80;
/** From the nose wheel to the stop bar, which is then still in view from the cockpit. */
const HOLD_SHORT_DISTANCE_M = 20;
const LINE_UP_DISTANCE_M = 35;
/** The line continues past its last node, so that an overrun can be measured. */
const OVERRUN_LENGTH_M = 40;

// Distances are those of the nose wheel along `Route.segments`.

export interface RouteTurn {
  startDistanceM: number;
  endDistanceM: number;
  isSharp: boolean;
  instruction: string;
}

export interface RouteEnd {
  distanceM: number;
  shortToleranceM: number;
  overrunToleranceM: number;
  instruction: string;
}

export interface Route {
  startPose: Pose;
  /** The heading along the first leg, which is also the heading after a pushback. */
  initialHeadingDeg: number;
  segments: Segment[];
  /** From the start to the end, for a map. */
  points: Point[];
  turns: RouteTurn[];
  /** The stop bar on the way to the runway. */
  stopBar?: { id: string; taxiwayName: string; distanceM: number };
  end: RouteEnd;
}

function findPlan(firstId: string, secondId: string): TaxiwayPlan {
  const plan = TAXIWAY_PLANS.find(({ nodeIds }) => nodeIds.includes(firstId) && nodeIds.includes(secondId));
  if (!plan) throw new Error(`No taxiway joins nodes "${firstId}" and "${secondId}"`);
  return plan;
}

function describeTurn(from: TaxiwayPlan, to: TaxiwayPlan, angleDeg: number): string {
  const side = angleDeg < 0 ? 'left' : 'right';
  if (from === to) return `Follow ${to.name} to the ${side}`;
  if (from.kind === 'runway') return `Vacate ${side} onto ${to.name}`;
  if (to.kind === 'runway') return `Turn ${side} onto runway ${RUNWAY_09.designator}`;
  return `Turn ${side} onto ${to.kind === 'stand' ? 'stand ' : ''}${to.name}`;
}

function createTurns(nodeIds: string[], segments: Segment[]): RouteTurn[] {
  return nodeIds.flatMap((nodeId, index) => {
    const previousId = nodeIds[index - 1];
    const nextId = nodeIds[index + 1];
    if (!previousId || !nextId) return [];
    const corner = createCorner(getNode(previousId), getNode(nodeId), getNode(nextId));
    const angleDeg = getCornerAngleDeg(corner);
    const distancesM = createCurve(corner, getTurnRadius(nodeId, corner)).map(
      (point) => projectPoint(segments, point).distanceM,
    );
    return {
      startDistanceM: Math.min(...distancesM),
      endDistanceM: Math.max(...distancesM),
      isSharp: Math.abs(angleDeg) >= MIN_SHARP_TURN_DEG,
      instruction: describeTurn(findPlan(previousId, nodeId), findPlan(nodeId, nextId), angleDeg),
    };
  });
}

function findStopBar(segments: Segment[]): Route['stopBar'] {
  for (const { id, taxiwayName, position, headingDeg } of getAirport().stopBars) {
    const { distanceM, deviationM } = projectPoint(segments, position);
    const angleDeg = getTurnAngleDeg(getPoseAt(segments, distanceM).headingDeg, headingDeg);
    if (deviationM < 1 && Math.abs(angleDeg) < 90) return { id, taxiwayName, distanceM };
  }
  return undefined;
}

function createEnd(
  { id, end }: TaxiClearance,
  route: Pick<Route, 'segments' | 'turns' | 'stopBar'>,
): RouteEnd {
  if (end === 'stand') {
    const distanceM = getLength(route.segments) - OVERRUN_LENGTH_M;
    return { distanceM, shortToleranceM: 4, overrunToleranceM: 4, instruction: 'Stop on the stand' };
  }
  const lastTurn = route.turns.at(-1);
  if (!route.stopBar || !lastTurn)
    throw new Error(`The route of clearance "${id}" does not lead to the runway`);
  if (end === 'lineUp') {
    const distanceM = lastTurn.endDistanceM + LINE_UP_DISTANCE_M;
    return { distanceM, shortToleranceM: 25, overrunToleranceM: 100, instruction: 'Line up and stop' };
  }
  return {
    distanceM: route.stopBar.distanceM - HOLD_SHORT_DISTANCE_M,
    shortToleranceM: 25,
    overrunToleranceM: 15,
    instruction: `Stop at holding point ${route.stopBar.taxiwayName}`,
  };
}

export function createRoute(clearance: TaxiClearance): Route {
  const { start, nodeIds } = clearance;
  const centerLine = createCenterLine(nodeIds);
  const lineSegments = getSegments(centerLine);
  const overrun = getPoseAt(lineSegments, getLength(lineSegments) + OVERRUN_LENGTH_M);
  const segments = getSegments([...centerLine, overrun.position]);
  const turns = createTurns(nodeIds, segments);
  const stopBar = findStopBar(segments);
  const end = createEnd(clearance, { segments, turns, stopBar });

  const startPose =
    start.kind === 'runway' ? movePose(RUNWAY_09, start.thresholdDistanceM) : getStartPosition(start.startId);
  const initialHeadingDeg = getPoseAt(segments, 0).headingDeg;
  const towEnd = findStand(startPose) && planPushback(startPose, initialHeadingDeg).segments.at(-1)?.end;
  const startDistanceM = projectPoint(segments, towEnd ?? startPose.position).distanceM;
  const points = [
    getPoseAt(segments, startDistanceM).position,
    ...segments
      .filter((segment) => segment.startDistanceM > startDistanceM && segment.startDistanceM < end.distanceM)
      .map((segment) => segment.start),
    getPoseAt(segments, end.distanceM).position,
  ];
  return { startPose, initialHeadingDeg, segments, points, turns, stopBar, end };
}
