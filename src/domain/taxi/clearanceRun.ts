import type { TaxiClearance } from './clearances';
import { getSpeedKt, STEP_S, type Motion } from './motion';
import { findStand } from './pushback';
import { createRoute, type Route } from './route';
import { projectPoint } from '../airport/polyline';
import { getDistance, getOffsetPoint } from '../airport/pose';
import type { Point } from '../geometry/rect';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

export const CENTER_LINE_TOLERANCE_M = 3;
export const ROUTE_TOLERANCE_M = 30;
const FINISH_TOLERANCE_M = 10;

/** The progress along a clearance's route, and what its debrief reports. */
export interface ClearanceRun {
  clearance: TaxiClearance;
  route: Route;
  /** Of the nose wheel: along the route, and away from it. */
  distanceM: number;
  deviationM: number;
  drivenDistanceM: number;
  centeredDistanceM: number;
  maxDeviationM: number;
  maxSpeedKt: number;
  maxTurnSpeedKt: number;
  isFinished: boolean;
}

function getNoseWheel(motion: Pick<Motion, 'position' | 'headingDeg'>): Point {
  return getOffsetPoint(motion, AIRCRAFT_GEOMETRY.wheelbaseM);
}

export function createClearanceRun(clearance: TaxiClearance): ClearanceRun {
  const route = createRoute(clearance);
  return {
    clearance,
    route,
    distanceM: projectPoint(route.segments, getNoseWheel(route.startPose)).distanceM,
    deviationM: 0,
    drivenDistanceM: 0,
    centeredDistanceM: 0,
    maxDeviationM: 0,
    maxSpeedKt: 0,
    maxTurnSpeedKt: 0,
    isFinished: false,
  };
}

/** The route of a clearance that starts at a stand begins on the taxilane, after the pushback. */
export function isAtStartStand({ route }: ClearanceRun, motion: Motion): boolean {
  const stand = findStand(motion);
  return stand !== undefined && getDistance(stand.position, route.startPose.position) === 0;
}

export function stepClearanceRun(run: ClearanceRun, motion: Motion): ClearanceRun {
  if (isAtStartStand(run, motion)) return run;
  const { segments, turns, end } = run.route;
  const { distanceM, deviationM } = projectPoint(segments, getNoseWheel(motion));
  const speedKt = getSpeedKt(motion);
  const stepM = motion.speedMps * STEP_S;
  const isInSharpTurn = turns.some(
    (turn) => turn.isSharp && distanceM > turn.startDistanceM && distanceM < turn.endDistanceM,
  );
  return {
    clearance: run.clearance,
    route: run.route,
    distanceM,
    deviationM,
    drivenDistanceM: run.drivenDistanceM + stepM,
    centeredDistanceM: run.centeredDistanceM + (deviationM <= CENTER_LINE_TOLERANCE_M ? stepM : 0),
    maxDeviationM: Math.max(run.maxDeviationM, deviationM),
    maxSpeedKt: Math.max(run.maxSpeedKt, speedKt),
    maxTurnSpeedKt: Math.max(run.maxTurnSpeedKt, isInSharpTurn ? speedKt : 0),
    isFinished:
      speedKt === 0 && deviationM < FINISH_TOLERANCE_M && distanceM >= end.distanceM - end.shortToleranceM,
  };
}
