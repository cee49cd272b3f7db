import {
  findIntersection,
  getAlongTrackDistanceNm,
  getBearingDeg,
  getDistanceNm,
  projectPosition,
  type Coordinates,
  type Ray,
} from './coordinates';
import { findLegIndex, setLeadingDiscontinuity } from './joinLegs';
import type { Fix } from './navigationDatabase';
import type { Route } from './route';
import { insertFixes, updateLeg } from './routeEdits';

export interface DirectTo {
  fix: Fix;
  hasAbeamPoints?: boolean;
  inboundRadialDeg?: number;
}

const INBOUND_LEG_LENGTH_NM = 20;

/** Adds a FROM waypoint named `ident` at `position`, followed by a discontinuity and the legs from `nextIndex`. */
export function restartRoute(route: Route, { ident, position }: Fix, nextIndex = route.fromIndex + 1): Route {
  return {
    ...route,
    fromIndex: route.fromIndex + 1,
    legs: [
      ...route.legs.slice(0, route.fromIndex + 1),
      { ident, position, segment: 'enroute' },
      ...setLeadingDiscontinuity(route.legs.slice(nextIndex)),
    ],
  };
}

/** Projects each bypassed waypoint onto the direct leg. */
function createAbeamFixes(route: Route, position: Coordinates, target: Fix): Fix[] {
  const remainingLegs = route.legs.slice(route.fromIndex + 1);
  const directRay = { position, bearingDeg: getBearingDeg(position, target.position) };
  return remainingLegs
    .slice(0, Math.max(0, findLegIndex(remainingLegs, target.ident)))
    .map((leg) => ({ ident: leg.ident, distanceNm: getAlongTrackDistanceNm(directRay, leg.position) }))
    .filter(({ distanceNm }) => distanceNm > 0 && distanceNm < getDistanceNm(position, target.position))
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .map(({ ident, distanceNm }) => ({
      ident: `AB${ident}`.slice(0, 7),
      position: projectPosition(position, directRay.bearingDeg, distanceNm),
    }));
}

/** `track` is the aircraft's position and track. A radial that it never crosses follows a discontinuity. */
export function applyDirectTo(route: Route, track: Ray, directTo: DirectTo): Route {
  const { fix, hasAbeamPoints, inboundRadialDeg } = directTo;
  const restartedRoute = restartRoute(route, { ident: 'T-P', position: track.position });
  const routeThrough = (fixes: Fix[]): Route =>
    insertFixes(restartedRoute, restartedRoute.fromIndex, [...fixes, fix]);

  if (inboundRadialDeg === undefined) {
    return routeThrough(hasAbeamPoints ? createAbeamFixes(route, track.position, fix) : []);
  }
  const intercept = findIntersection(track, { position: fix.position, bearingDeg: inboundRadialDeg });
  if (intercept) return routeThrough([{ ident: 'INTCPT', position: intercept }]);

  const position = projectPosition(fix.position, inboundRadialDeg, INBOUND_LEG_LENGTH_NM);
  const inboundRoute = routeThrough([{ ident: 'IN-BND', position }]);
  return updateLeg(inboundRoute, inboundRoute.fromIndex + 1, { isAfterDiscontinuity: true });
}
