import type { Route } from '../../navigation/route';
import type { Plan } from '../flight';

/** Returns the transition altitude of the departure if `isClimb`, and of the arrival otherwise. */
export function getTransitionAltitudeFt(plan: Plan, route: Route, isClimb: boolean): number {
  return isClimb
    ? (plan.departureTransitionAltitudeFt ?? route.origin.transitionAltitudeFt)
    : (plan.arrivalTransitionAltitudeFt ?? route.destination.transitionAltitudeFt);
}
