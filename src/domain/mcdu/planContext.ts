import { EMPTY_PLAN, type Aircraft, type Flight, type FlightPhase, type Plan } from './flight';
import type { PlanId } from './state';
import type { Coordinates } from '../navigation/coordinates';
import type { NavigationDatabase } from '../navigation/navigationDatabase';
import { getLeg, getToLeg, type Route } from '../navigation/route';
import type { PerformanceModel } from '../performance/performanceModel';

export interface McduEnvironment {
  database: NavigationDatabase;
  model: PerformanceModel;
}

/** One plan of a flight. A secondary plan that lacks the active leg has no aircraft and is in preflight. */
export interface PlanContext extends McduEnvironment {
  flight: Flight;
  planId: PlanId;
  plan: Plan;
  phase: FlightPhase;
  aircraft?: Aircraft;
}

export function hasCommonActiveLeg(route: Route | undefined, otherRoute: Route | undefined): boolean {
  if (!route || !otherRoute) return false;
  const getActiveLegName = (of: Route): string => `${getLeg(of, of.fromIndex).ident} ${getToLeg(of).ident}`;
  return getActiveLegName(route) === getActiveLegName(otherRoute);
}

export function createPlanContext(
  { database, model }: McduEnvironment,
  flight: Flight,
  planId: PlanId = 'active',
): PlanContext {
  const plan = flight[planId] ?? EMPTY_PLAN;
  const isFlown = planId === 'active' || hasCommonActiveLeg(plan.route, flight.active.route);
  const aircraft = isFlown ? flight.aircraft : undefined;
  return { database, model, flight, planId, plan, aircraft, phase: isFlown ? flight.phase : 'preflight' };
}

/** Before takeoff, the aircraft is at the start of the route or at the first airport of the database. */
export function getPresentPosition({ database, flight }: PlanContext): Coordinates {
  const location = flight.aircraft ?? flight.active.route?.legs[0] ?? database.airports[0];
  if (!location) throw new Error('database has no airports');
  return location.position;
}
