import type { PageContext, Update } from './pageView';
import type { Route } from '../../navigation/route';
import type { Flight, Load, Plan } from '../flight';
import { rejectEntry } from '../messages';
import type { McduPageId, PageState } from '../state';

const MAX_LEG_COUNT = 200;

/** Opens `id` for the same plan and waypoint. */
export function openPage({ page }: PageContext, id: McduPageId, changes?: Partial<PageState>): Update {
  const { planId, legIndex, flightPlanScrollIndex, returnPageId } = page;
  return { page: { id, planId, legIndex, flightPlanScrollIndex, returnPageId, scrollIndex: 0, ...changes } };
}

export function returnToFlightPlan(context: PageContext): Update {
  return openPage(context, 'flightPlanA', { scrollIndex: context.page.flightPlanScrollIndex });
}

export function updatePage({ page }: PageContext, changes: Partial<PageState>): Update {
  return { page: { ...page, ...changes } };
}

export function updateFlight({ flight }: PageContext, changes: Partial<Flight>): Update {
  return { flight: { ...flight, ...changes } };
}

export function updatePlan(context: PageContext, changes: Partial<Plan>): Update {
  return updateFlight(context, { [context.planId]: { ...context.plan, ...changes } });
}

export function updateLoad(context: PageContext, changes: Partial<Load>): Update {
  return updateFlight(context, { load: { ...context.flight.load, ...changes } });
}

/** Makes `route` the plan's route, and erases the entries that belonged to the old runway or approach. */
export function commitRoute(context: PageContext, route: Route): Update {
  const { plan, planId, flight } = context;
  const getRunwayName = (of?: Route): string => `${of?.origin.ident} ${of?.departure.runwayIdent}`;
  const getApproachName = (of?: Route): string => `${of?.destination.ident} ${of?.arrival.approachIdent}`;
  const areTakeoffSpeedsStale =
    getRunwayName(route) !== getRunwayName(plan.route) && (plan.v1Kt ?? plan.vrKt ?? plan.v2Kt) !== undefined;
  const revisedPlan: Plan = {
    ...plan,
    route,
    ...(areTakeoffSpeedsStale && { v1Kt: undefined, vrKt: undefined, v2Kt: undefined }),
    ...(getApproachName(route) !== getApproachName(plan.route) && {
      baroMinimumFt: undefined,
      radioMinimum: undefined,
    }),
    ...(route.destination !== plan.route?.destination && {
      arrivalQnh: undefined,
      arrivalTemperatureC: undefined,
      arrivalWind: undefined,
    }),
  };
  if (planId === 'secondary') return { flight: { ...flight, secondary: revisedPlan } };
  return {
    flight: { ...flight, active: revisedPlan, temporaryRoute: undefined },
    message: areTakeoffSpeedsStale ? 'CHECK TAKE OFF DATA' : undefined,
  };
}

/** A lateral revision goes into the temporary plan, except in the secondary plan. */
export function reviseRoute(context: PageContext, route: Route): Update {
  if (route.legs.length > MAX_LEG_COUNT) rejectEntry('F-PLN FULL');
  return context.planId === 'secondary'
    ? commitRoute(context, route)
    : updateFlight(context, { temporaryRoute: route });
}

/** A vertical revision changes the route on display, and opens no temporary plan. */
export function amendRoute(context: PageContext, route: Route): Update {
  return context.isTemporary
    ? updateFlight(context, { temporaryRoute: route })
    : updatePlan(context, { route });
}
