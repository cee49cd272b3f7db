import { findInterval, interpolateValue } from './interpolation';
import type { FlightStage, SpeedSchedule } from './performanceModel';
import type { Wind, WindLevel } from './wind';
import type { Coordinates } from '../navigation/coordinates';
import type { PathLeg } from '../navigation/path';
import type { Route } from '../navigation/route';

export interface SpeedLimit {
  speedKt: number;
  belowAltitudeFt: number;
}

export interface Progress {
  distanceNm: number;
  altitudeFt: number;
  timeMin: number;
  fuelKg: number;
}

export interface Speeds {
  airspeedKt: number;
  mach: number;
  isMachLimited: boolean;
  trueAirspeedKt: number;
  groundSpeedKt: number;
  wind: Wind;
}

export interface FlightPoint extends Progress {
  speeds: Speeds;
}

export interface PredictionInput {
  route: Route;
  start: Omit<Progress, 'distanceNm'> & { position: Coordinates; stage: FlightStage };
  zeroFuelWeightKg: number;
  costIndex: number;
  cruiseAltitudeFt: number;
  isaDeviationC: number;
  winds: Record<FlightStage, WindLevel[]>;
  /** An average tailwind for the whole trip. It applies where `winds` has no level. */
  tripWindKt: number;
  /** Speeds that replace the economy speeds. */
  selectedSpeeds: Partial<Record<FlightStage, Partial<SpeedSchedule>>>;
  climbSpeedLimits: SpeedLimit[];
  descentSpeedLimits: SpeedLimit[];
  getApproachSpeedKt: (weightKg: number) => number;
}

export interface PseudoWaypoint {
  ident: 'T/C' | 'T/D' | 'S/C' | 'S/D' | 'LIM' | 'DECEL';
  point: FlightPoint;
}

export type StepStatus = 'accepted' | 'ignored' | 'aboveMaximum';

export interface Prediction {
  path: PathLeg[];
  /** Every integration point, in order of distance. */
  points: FlightPoint[];
  start: FlightPoint;
  destination: FlightPoint;
  pointsByLegIndex: Map<number, FlightPoint>;
  stepStatusesByLegIndex: Map<number, StepStatus>;
  pseudoWaypoints: PseudoWaypoint[];
  /** The height of the start above the descent profile. */
  verticalDeviationFt: number;
}

export function getPointAt(points: FlightPoint[], distanceNm: number): FlightPoint {
  const { lower, upper, fraction } = findInterval(points, (point) => point.distanceNm, distanceNm);
  return {
    distanceNm,
    altitudeFt: interpolateValue(lower.altitudeFt, upper.altitudeFt, fraction),
    timeMin: interpolateValue(lower.timeMin, upper.timeMin, fraction),
    fuelKg: interpolateValue(lower.fuelKg, upper.fuelKg, fraction),
    speeds: lower.speeds,
  };
}

/** Finds the first point at which the flight reaches `altitudeFt` in the direction of `stage`. */
export function findAltitudeCrossing(
  points: FlightPoint[],
  altitudeFt: number,
  stage: 'climb' | 'descent',
): FlightPoint | undefined {
  const isReached = (point: FlightPoint): boolean =>
    stage === 'climb' ? point.altitudeFt >= altitudeFt : point.altitudeFt <= altitudeFt;
  for (const [index, point] of points.entries()) {
    const previous = points[index - 1];
    if (previous && !isReached(previous) && isReached(point)) {
      const fraction = (altitudeFt - previous.altitudeFt) / (point.altitudeFt - previous.altitudeFt);
      const crossing = getPointAt(points, interpolateValue(previous.distanceNm, point.distanceNm, fraction));
      return { ...crossing, altitudeFt, speeds: (stage === 'climb' ? previous : point).speeds };
    }
  }
  return undefined;
}

export function findPseudoWaypoint(
  prediction: Prediction | undefined,
  ident: PseudoWaypoint['ident'],
): FlightPoint | undefined {
  return prediction?.pseudoWaypoints.find((waypoint) => waypoint.ident === ident)?.point;
}
