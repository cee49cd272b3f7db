import { isPhaseAfter } from './flight';
import { getForecast, getGrossWeightKg } from './forecast';
import type { McduMessage } from './messages';
import { createPlanContext, type McduEnvironment, type PlanContext } from './planContext';
import { findPlannedLocalizer } from './radioTuning';
import type { McduState } from './state';
import { getMinimumTakeoffSpeeds } from '../performance/characteristicSpeeds';
import { findPseudoWaypoint } from '../performance/prediction';

const DESTINATION_DATA_DISTANCE_NM = 180;
const STEP_AHEAD_DISTANCE_NM = 20;

function areTakeoffSpeedsOutOfOrder({ plan: { v1Kt, vrKt, v2Kt }, phase }: PlanContext): boolean {
  if (phase !== 'preflight' || v1Kt === undefined || vrKt === undefined || v2Kt === undefined) return false;
  return v1Kt > vrKt || vrKt > v2Kt;
}

function isTakeoffSpeedTooLow(context: PlanContext): boolean {
  const { plan, phase } = context;
  const weightKg = getGrossWeightKg(context);
  if (phase !== 'preflight' || weightKg === undefined || plan.takeoffFlaps === undefined) return false;
  const minimums = getMinimumTakeoffSpeeds(weightKg, plan.takeoffFlaps);
  return (['v1Kt', 'vrKt', 'v2Kt'] as const).some((speed) => (plan[speed] ?? Infinity) < minimums[speed]);
}

function isCruiseAboveMaximum(context: PlanContext): boolean {
  const forecast = getForecast(context);
  if (!forecast) return false;
  const { input, prediction } = forecast;
  const { fuelKg } = findPseudoWaypoint(prediction, 'T/C') ?? prediction.start;
  return input.cruiseAltitudeFt > context.model.getMaximumAltitudeFt(input.zeroFuelWeightKg + fuelKg);
}

function isStepAboveMaximum(context: PlanContext): boolean {
  return [...(getForecast(context)?.prediction.stepStatusesByLegIndex.values() ?? [])].includes(
    'aboveMaximum',
  );
}

function isStepAhead(context: PlanContext): boolean {
  return (getForecast(context)?.prediction.pseudoWaypoints ?? []).some(
    ({ ident, point }) => (ident === 'S/C' || ident === 'S/D') && point.distanceNm <= STEP_AHEAD_DISTANCE_NM,
  );
}

export function isDestinationFuelBelowMinimum(context: PlanContext): boolean {
  const forecast = getForecast(context);
  return (
    forecast !== undefined && forecast.prediction.destination.fuelKg < forecast.fuel.minimumDestinationFuelKg
  );
}

function isMinimumFuelBelowReserves(context: PlanContext): boolean {
  const fuel = getForecast(context)?.fuel;
  return (
    fuel !== undefined && fuel.minimumDestinationFuelKg < fuel.alternate.fuelKg + fuel.finalReserve.fuelKg
  );
}

export function isDestinationDataDue(context: PlanContext): boolean {
  const distanceNm = getForecast(context)?.prediction.destination.distanceNm ?? Infinity;
  return isPhaseAfter(context.phase, 'climb') && distanceNm <= DESTINATION_DATA_DISTANCE_NM;
}

function isDestinationDataMissing(context: PlanContext): boolean {
  const { arrivalQnh, arrivalTemperatureC, arrivalWind } = context.plan;
  return isDestinationDataDue(context) && [arrivalQnh, arrivalTemperatureC, arrivalWind].includes(undefined);
}

function isLocalizerMismatched(context: PlanContext): boolean {
  const tuned = context.flight.tunings.landingSystem;
  const planned = findPlannedLocalizer(context);
  return tuned !== undefined && planned !== undefined && tuned.frequency !== planned.frequency;
}

/** In order of priority. */
const ALERTS: [McduMessage, (context: PlanContext) => boolean][] = [
  ['V1/VR/V2 DISAGREE', areTakeoffSpeedsOutOfOrder],
  ['TO SPEED TOO LOW', isTakeoffSpeedTooLow],
  ['DEST EFOB BELOW MIN', isDestinationFuelBelowMinimum],
  ['RWY/LS MISMATCH', isLocalizerMismatched],
  ['ENTER DEST DATA', isDestinationDataMissing],
  ['CRZ FL ABOVE MAX FL', isCruiseAboveMaximum],
  ['STEP ABOVE MAX FL', isStepAboveMaximum],
  ['STEP AHEAD', isStepAhead],
  ['CHECK MIN DEST FOB', isMinimumFuelBelowReserves],
];

/** Shows the first alert whose condition became true between `previous` and `next`. */
export function raiseAlert(environment: McduEnvironment, previous: McduState, next: McduState): McduState {
  if (next.flight === previous.flight) return next;
  // All conditions of one flight are evaluated together, because its route caches a single forecast.
  const findAlerts = ({ flight }: McduState): McduMessage[] => {
    const context = createPlanContext(environment, flight);
    return ALERTS.filter(([, isActive]) => isActive(context)).map(([message]) => message);
  };
  const previousAlerts = findAlerts(previous);
  const message = findAlerts(next).find((alert) => !previousAlerts.includes(alert));
  return message ? { ...next, scratchpad: { ...next.scratchpad, message } } : next;
}
