import type { NavigationPicture, PathPoint } from '../../domain/mcdu/navigationPicture';
import type { MapPosition, NdProps, PseudoWaypoint, RoutePoint } from '../displays/efis/nd/ndProps';

const ORIGIN: MapPosition = { eastNm: 0, northNm: 0 };
const PSEUDO_WAYPOINT_KINDS: Record<string, PseudoWaypoint['kind']> = {
  'T/D': 'topOfDescent',
  DECEL: 'deceleration',
};

export interface NdOptions {
  mode: 'arc' | 'plan';
  rangeNm: NdProps['rangeNm'];
  /** The centre of the map in PLAN mode. By default, the aircraft. */
  planCenter?: MapPosition;
}

export function createNdProps(
  picture: NavigationPicture,
  { mode, rangeNm, planCenter = ORIGIN }: NdOptions,
): NdProps {
  const center = mode === 'plan' ? planCenter : ORIGIN;
  const shift = ({ eastNm, northNm }: MapPosition): MapPosition => ({
    eastNm: eastNm - center.eastNm,
    northNm: northNm - center.northNm,
  });
  const convertPoint = ({ ident, isAfterDiscontinuity, hold, ...position }: PathPoint): RoutePoint => ({
    ...shift(position),
    ident,
    isAfterDiscontinuity,
    hold: hold && {
      inboundCourseDeg: hold.inboundCourseDeg,
      turnDirection: hold.turnDirection === 'L' ? 'left' : 'right',
    },
  });

  const flightPlan = {
    paths: [
      { style: 'active' as const, points: picture.activePath.map(convertPoint) },
      { style: 'temporary' as const, points: picture.temporaryPath.map(convertPoint) },
      { style: 'secondary' as const, points: picture.secondaryPath.map(convertPoint) },
      { style: 'missedApproach' as const, points: picture.missedApproachPath.map(convertPoint) },
    ].filter(({ points }) => points.length > 0),
    toWaypoint: picture.toWaypoint,
    pseudoWaypoints: picture.pseudoWaypoints.map((waypoint) => ({
      ...shift(waypoint),
      kind: PSEUDO_WAYPOINT_KINDS[waypoint.ident] ?? 'levelOff',
    })),
  };

  return {
    view: mode === 'plan' ? { mode, flightPlan, aircraftPosition: shift(ORIGIN) } : { mode, flightPlan },
    rangeNm,
    headingDeg: picture.trackDeg,
    trackDeg: picture.trackDeg,
    groundSpeedKt: picture.groundSpeedKt,
    trueAirspeedKt: picture.trueAirspeedKt || undefined,
    wind:
      picture.wind.speedKt > 0
        ? { fromDeg: picture.wind.directionDeg, speedKt: picture.wind.speedKt }
        : undefined,
  };
}
