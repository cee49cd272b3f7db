import type { Flight } from './flight';
import { getForecast } from './forecast';
import { createMemo } from './memoize';
import { createPlanContext, getPresentPosition, type McduEnvironment } from './planContext';
import {
  getBearingDeg,
  getDistanceNm,
  getOffset,
  type Coordinates,
  type Offset,
} from '../navigation/coordinates';
import { getHoldLegLengthNm } from '../navigation/hold';
import { getPositionAt } from '../navigation/path';
import {
  findApproach,
  findDepartureRunway,
  getDestinationIndex,
  getToLeg,
  type Hold,
  type Route,
} from '../navigation/route';
import type { PseudoWaypoint } from '../performance/prediction';
import { CALM_WIND, type Wind } from '../performance/wind';

export interface PathPoint extends Offset {
  ident: string;
  /** No line joins this point to the one before it. */
  isAfterDiscontinuity: boolean;
  hold?: Pick<Hold, 'inboundCourseDeg' | 'turnDirection'> & { legLengthNm: number };
}

/** What the ND shows. Offsets are from the aircraft, and a plan that does not exist is an empty path. */
export interface NavigationPicture {
  position: Coordinates;
  trackDeg: number;
  groundSpeedKt: number;
  trueAirspeedKt: number;
  wind: Wind;
  approachIdent?: string;
  toWaypoint?: { ident: string; bearingDeg: number; distanceNm: number; utcMin?: number };
  /** From the FROM waypoint to the destination, as are the temporary and secondary paths. */
  activePath: PathPoint[];
  temporaryPath: PathPoint[];
  secondaryPath: PathPoint[];
  /** Starts at the runway. */
  missedApproachPath: PathPoint[];
  pseudoWaypoints: (Offset & Pick<PseudoWaypoint, 'ident'>)[];
}

function createPathPoints(legs: Route['legs'], position: Coordinates): PathPoint[] {
  return legs.map(({ ident, isAfterDiscontinuity = false, hold, ...leg }, index) => ({
    ident,
    ...getOffset(position, leg.position),
    isAfterDiscontinuity: isAfterDiscontinuity && index > 0,
    hold: hold && {
      inboundCourseDeg: hold.inboundCourseDeg,
      turnDirection: hold.turnDirection,
      legLengthNm: getHoldLegLengthNm(hold),
    },
  }));
}

function createPicture(environment: McduEnvironment, flight: Flight): NavigationPicture {
  const context = createPlanContext(environment, flight);
  const { route } = flight.active;
  const position = getPresentPosition(context);
  const prediction = getForecast(context)?.prediction;
  const airbornePrediction = flight.aircraft && prediction;
  const { groundSpeedKt = 0, trueAirspeedKt = 0, wind = CALM_WIND } = airbornePrediction?.start.speeds ?? {};
  const createPath = (of: Route | undefined): PathPoint[] =>
    of ? createPathPoints(of.legs.slice(of.fromIndex, getDestinationIndex(of) + 1), position) : [];
  const missedApproachLegs = route?.legs.slice(getDestinationIndex(route)) ?? [];

  return {
    position,
    trackDeg: flight.aircraft?.trackDeg ?? (route && findDepartureRunway(route)?.courseDeg) ?? 0,
    groundSpeedKt,
    trueAirspeedKt,
    wind,
    approachIdent: route && findApproach(route)?.ident,
    toWaypoint: route && {
      ident: getToLeg(route).ident,
      bearingDeg: getBearingDeg(position, getToLeg(route).position),
      distanceNm: getDistanceNm(position, getToLeg(route).position),
      utcMin: airbornePrediction?.pointsByLegIndex.get(route.fromIndex + 1)?.timeMin,
    },
    activePath: createPath(route),
    temporaryPath: createPath(flight.temporaryRoute),
    secondaryPath: createPath(flight.secondary?.route),
    missedApproachPath: missedApproachLegs.length > 1 ? createPathPoints(missedApproachLegs, position) : [],
    pseudoWaypoints:
      prediction?.pseudoWaypoints.map(({ ident, point }) => ({
        ident,
        ...getOffset(position, getPositionAt(prediction.path, point.distanceNm)),
      })) ?? [],
  };
}

const memoizePicture = createMemo<NavigationPicture>();

export function getNavigationPicture(environment: McduEnvironment, flight: Flight): NavigationPicture {
  return memoizePicture(flight, [environment.database, environment.model], () =>
    createPicture(environment, flight),
  );
}
