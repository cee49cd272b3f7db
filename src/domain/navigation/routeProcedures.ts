import { projectPosition } from './coordinates';
import { findByIdent, getAirportFix, getFix } from './databaseQueries';
import { appendProcedure, joinLegs } from './joinLegs';
import type { NavigationDatabase, Transition } from './navigationDatabase';
import {
  createDestinationLeg,
  findApproach,
  findArrivalRunway,
  findDepartureRunway,
  getDestinationIndex,
  type ArrivalSelection,
  type Leg,
  type ProcedureSelection,
  type Route,
  type Segment,
} from './route';

const CENTRE_LINE_FIX = { distanceNm: 5, heightFt: 1500 };

function createLegs(
  database: NavigationDatabase,
  procedure: Transition | undefined,
  segment: Segment,
): Leg[] {
  return (procedure?.legs ?? []).map(({ fixIdent, ...constraints }) => ({
    ...getFix(database, fixIdent),
    ...constraints,
    segment,
    viaIdent: procedure?.ident,
  }));
}

/** Returns the legs after the SID. The SID's last fix stays if an airway leaves from it. */
function getLegsAfterDeparture({ legs }: Route): Leg[] {
  const laterLegs = legs.filter((leg) => leg.segment !== 'origin' && leg.segment !== 'departure');
  const exitLeg = legs.filter((leg) => leg.segment === 'departure').at(-1);
  if (!exitLeg || laterLegs[0]?.isAfterDiscontinuity) return laterLegs;
  return [{ ident: exitLeg.ident, position: exitLeg.position, segment: 'enroute' }, ...laterLegs];
}

export function selectDeparture(
  database: NavigationDatabase,
  route: Route,
  departure: ProcedureSelection,
): Route {
  const revisedRoute = { ...route, departure };
  const sid = findByIdent(route.origin.sids, departure.procedureIdent);
  const departureLegs: Leg[] = [
    { ...getAirportFix(route.origin, findDepartureRunway(revisedRoute)), segment: 'origin' },
    ...createLegs(database, sid, 'departure'),
    ...createLegs(database, findByIdent(sid?.transitions ?? [], departure.transitionIdent), 'departure'),
  ];
  return { ...revisedRoute, legs: joinLegs(departureLegs, getLegsAfterDeparture(route)) };
}

function createStarLegs(database: NavigationDatabase, { destination, arrival }: Route): Leg[] {
  const star = findByIdent(destination.stars, arrival.procedureIdent);
  return [
    ...createLegs(database, findByIdent(star?.transitions ?? [], arrival.transitionIdent), 'arrival'),
    ...createLegs(database, star, 'arrival'),
  ];
}

/** Returns the via and the approach or, for a runway selected on its own, a fix on its centre line. */
function createApproachLegs(database: NavigationDatabase, route: Route): Leg[] {
  const approach = findApproach(route);
  if (approach) {
    const via = findByIdent(approach.vias, route.arrival.viaIdent);
    return [...createLegs(database, via, 'approach'), ...createLegs(database, approach, 'approach')];
  }

  const runway = findArrivalRunway(route);
  if (!runway) return [];
  const altitudeFt = route.destination.elevationFt + CENTRE_LINE_FIX.heightFt;
  const position = projectPosition(runway.position, runway.courseDeg + 180, CENTRE_LINE_FIX.distanceNm);
  return [{ ident: 'CF', position, segment: 'approach', altitudeConstraint: { type: 'at', altitudeFt } }];
}

/** Ends `head` with the approach, runway and missed approach that `route` has selected. */
function appendApproach(database: NavigationDatabase, route: Route, head: Leg[]): Leg[] {
  const missedApproachLegs = findApproach(route)?.missedApproachLegs ?? [];
  return [
    ...appendProcedure(head, createApproachLegs(database, route), route.fromIndex),
    createDestinationLeg(route.destination, findArrivalRunway(route)),
    ...createLegs(database, { ident: '', legs: missedApproachLegs }, 'missedApproach'),
  ];
}

/** Replaces the approach, and the STAR if it changed. In flight, the active leg stays. */
export function selectArrival(
  database: NavigationDatabase,
  route: Route,
  arrival: ArrivalSelection,
  isAirborne: boolean,
): Route {
  const revisedRoute = { ...route, arrival };
  const isSameStar =
    arrival.procedureIdent === route.arrival.procedureIdent &&
    arrival.transitionIdent === route.arrival.transitionIdent;
  const replacedSegments: Segment[] = isSameStar ? ['approach'] : ['arrival', 'approach'];
  const lastFixedIndex = route.fromIndex + (isAirborne ? 1 : 0);
  const keptLegs = route.legs
    .slice(0, getDestinationIndex(route))
    .filter((leg, index) => index <= lastFixedIndex || !replacedSegments.includes(leg.segment));
  const head = isSameStar
    ? keptLegs
    : appendProcedure(keptLegs, createStarLegs(database, revisedRoute), route.fromIndex);
  return { ...revisedRoute, legs: appendApproach(database, revisedRoute, head) };
}

/** Makes the runway the FROM waypoint, activates the missed approach and strings the approach after it. */
export function activateMissedApproach(database: NavigationDatabase, route: Route): Route {
  const fromIndex = getDestinationIndex(route);
  const head = route.legs.map((leg, index): Leg =>
    index < fromIndex ? leg : { ...leg, segment: 'enroute' },
  );
  const revisedRoute = { ...route, fromIndex };
  return { ...revisedRoute, legs: appendApproach(database, revisedRoute, head) };
}
