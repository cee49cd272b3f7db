import { getAirwayFixIdents, getByIdent, getFix } from './databaseQueries';
import { joinLegs, setLeadingDiscontinuity } from './joinLegs';
import type { Airport, Airway, CompanyRoute, Fix, NavigationDatabase } from './navigationDatabase';
import { createDestinationLeg, createRoute, getLeg, type Leg, type Route, type Segment } from './route';

/** The segment of a leg that the crew inserts after a leg of each segment. */
const INSERTED_SEGMENTS: Record<Segment, Segment> = {
  origin: 'enroute',
  departure: 'enroute',
  enroute: 'enroute',
  arrival: 'arrival',
  approach: 'approach',
  destination: 'missedApproach',
  missedApproach: 'missedApproach',
};

export function updateLeg(route: Route, legIndex: number, changes: Partial<Leg>): Route {
  return {
    ...route,
    legs: route.legs.map((leg, index) => (index === legIndex ? { ...leg, ...changes } : leg)),
  };
}

/** Inserts `fixes` after `legIndex`. If the last one is further down the route, the legs up to it are dropped. */
export function insertFixes(route: Route, legIndex: number, fixes: Fix[], viaIdent?: string): Route {
  const segment = INSERTED_SEGMENTS[getLeg(route, legIndex).segment];
  const head = [...route.legs.slice(0, legIndex + 1), ...fixes.map((fix) => ({ ...fix, segment, viaIdent }))];
  return { ...route, legs: joinLegs(head, route.legs.slice(legIndex + 1)) };
}

export function deleteLeg(route: Route, legIndex: number): Route {
  const laterLegs = setLeadingDiscontinuity(route.legs.slice(legIndex + 1));
  return { ...route, legs: [...route.legs.slice(0, legIndex), ...laterLegs] };
}

export function clearDiscontinuity(route: Route, legIndex: number): Route {
  return updateLeg(route, legIndex, { isAfterDiscontinuity: false, viaIdent: undefined });
}

/** Follows `airway` from the fix at `legIndex` to `toIdent`. Returns undefined unless both are on it. */
export function insertAirway(
  database: NavigationDatabase,
  route: Route,
  { legIndex, airway, toIdent }: { legIndex: number; airway: Airway; toIdent: string },
): { route: Route; endIndex: number } | undefined {
  const fixIdents = getAirwayFixIdents(airway, getLeg(route, legIndex).ident, toIdent);
  if (fixIdents.length === 0) return undefined;
  const fixes = fixIdents.map((ident) => getFix(database, ident));
  return { route: insertFixes(route, legIndex, fixes, airway.ident), endIndex: legIndex + fixes.length };
}

/** Drops everything after `legIndex` and ends the route at `destination`. */
export function setDestination(route: Route, legIndex: number, destination: Airport): Route {
  return {
    ...route,
    destination,
    alternate: undefined,
    companyRouteIdent: undefined,
    arrival: {},
    legs: [
      ...route.legs
        .slice(0, legIndex + 1)
        .map((leg): Leg =>
          ['origin', 'departure'].includes(leg.segment) ? leg : { ...leg, segment: 'enroute' },
        ),
      createDestinationLeg(destination),
    ],
  };
}

export function loadCompanyRoute(database: NavigationDatabase, companyRoute: CompanyRoute): Route {
  const origin = getByIdent(database.airports, companyRoute.originIdent);
  const destination = getByIdent(database.airports, companyRoute.destinationIdent);
  const firstFix = getFix(database, companyRoute.firstFixIdent);
  let result = { route: insertFixes(createRoute(origin, destination), 0, [firstFix]), endIndex: 1 };

  for (const { airwayIdent, toIdent } of companyRoute.segments) {
    const airway = getByIdent(database.airways, airwayIdent);
    const nextResult = insertAirway(database, result.route, { legIndex: result.endIndex, airway, toIdent });
    if (!nextResult) throw new Error(`airwayIdent "${airwayIdent}" does not lead to "${toIdent}"`);
    result = nextResult;
  }
  return { ...result.route, companyRouteIdent: companyRoute.ident };
}
