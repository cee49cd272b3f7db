import { getBearingDeg } from './coordinates';
import { findByIdent, getAirportFix } from './databaseQueries';
import type { Airport, AltitudeConstraint, Approach, Fix, PublishedHold, Runway } from './navigationDatabase';

export type Segment =
  'origin' | 'departure' | 'enroute' | 'arrival' | 'approach' | 'destination' | 'missedApproach';

export interface Hold extends Omit<PublishedHold, 'fixIdent'> {
  legLength: { unit: 'min' | 'nm'; value: number };
  source: 'computed' | 'database' | 'crew';
  isExitArmed?: boolean;
}

/** A straight leg that ends at its fix. */
export interface Leg extends Fix {
  segment: Segment;
  /** The airway or procedure that the leg belongs to. */
  viaIdent?: string;
  isAfterDiscontinuity?: boolean;
  isOverfly?: boolean;
  altitudeConstraint?: AltitudeConstraint;
  speedConstraintKt?: number;
  stepAltitudeFt?: number;
  hold?: Hold;
}

export interface ProcedureSelection {
  runwayIdent?: string;
  /** The SID or STAR. */
  procedureIdent?: string;
  transitionIdent?: string;
}

export interface ArrivalSelection extends ProcedureSelection {
  approachIdent?: string;
  viaIdent?: string;
}

export interface Route {
  origin: Airport;
  destination: Airport;
  alternate?: Airport;
  companyRouteIdent?: string;
  departure: ProcedureSelection;
  arrival: ArrivalSelection;
  /** Starts with the origin and has exactly one destination leg, which comes after `fromIndex`. */
  legs: Leg[];
  /** The index of the FROM waypoint. Earlier legs have been flown. */
  fromIndex: number;
}

export function createDestinationLeg(airport: Airport, runway?: Runway): Leg {
  return { ...getAirportFix(airport, runway), segment: 'destination', isAfterDiscontinuity: !runway };
}

export function createRoute(origin: Airport, destination: Airport): Route {
  return {
    origin,
    destination,
    departure: {},
    arrival: {},
    legs: [{ ...getAirportFix(origin), segment: 'origin' }, createDestinationLeg(destination)],
    fromIndex: 0,
  };
}

export function getLeg({ legs }: Pick<Route, 'legs'>, legIndex: number): Leg {
  const leg = legs[legIndex];
  if (!leg) throw new Error(`legIndex ${legIndex} is outside a route of ${legs.length} legs`);
  return leg;
}

export function getToLeg(route: Route): Leg {
  return getLeg(route, route.fromIndex + 1);
}

export function getDestinationIndex(route: Route): number {
  return route.legs.findIndex((leg) => leg.segment === 'destination');
}

export function getLegTrackDeg(route: Route, legIndex: number): number {
  return getBearingDeg(getLeg(route, legIndex - 1).position, getLeg(route, legIndex).position);
}

export function findApproach({ destination, arrival }: Route): Approach | undefined {
  return findByIdent(destination.approaches, arrival.approachIdent);
}

export function findDepartureRunway({ origin, departure }: Route): Runway | undefined {
  return findByIdent(origin.runways, departure.runwayIdent);
}

export function findArrivalRunway({ destination, arrival }: Route): Runway | undefined {
  return findByIdent(destination.runways, arrival.runwayIdent);
}
