import type { Aircraft, Flight, FlightPhase, Plan } from './flight';
import { getForecast } from './forecast';
import { createPlanContext, hasCommonActiveLeg, type McduEnvironment } from './planContext';
import { projectPosition } from '../navigation/coordinates';
import { getPathLegAt, getPositionAt } from '../navigation/path';
import { findArrivalRunway, getDestinationIndex, getLeg, type Route } from '../navigation/route';
import { activateMissedApproach } from '../navigation/routeProcedures';
import { interpolateValue } from '../performance/interpolation';
import { findPseudoWaypoint, getPointAt, type Prediction } from '../performance/prediction';

const TAKEOFF_UTC_MIN = 10 * 60;
const GO_AROUND = { distanceNm: 1, heightFt: 1000, defaultHeightFt: 3000 };

function getPhaseDistanceNm(prediction: Prediction, phase: FlightPhase): number {
  const lengthNm = prediction.destination.distanceNm;
  const topOfDescentNm = findPseudoWaypoint(prediction, 'T/D')?.distanceNm ?? lengthNm;
  const topOfClimbNm = findPseudoWaypoint(prediction, 'T/C')?.distanceNm ?? topOfDescentNm;
  const distancesNm: Record<FlightPhase, number> = {
    preflight: 0,
    takeoff: Math.min(2, lengthNm),
    climb: 0.25 * topOfClimbNm,
    cruise: interpolateValue(topOfClimbNm, topOfDescentNm, 0.1),
    descent: interpolateValue(topOfDescentNm, lengthNm, 0.1),
    approach: Math.max(topOfDescentNm, lengthNm - 16),
    goAround: lengthNm,
  };
  return distancesNm[phase];
}

function setFromIndex(plan: Plan, fromIndex: number): Plan {
  return { ...plan, route: plan.route && { ...plan.route, fromIndex } };
}

/** Sequences `secondary` to the active leg if it has that leg, and to its origin otherwise. */
function sequenceSecondary(secondary: Plan, activeRoute: Route | undefined): Plan {
  const { route } = secondary;
  if (!route) return secondary;
  const fromIndex = route.legs
    .slice(0, getDestinationIndex(route))
    .findIndex((_, index) => hasCommonActiveLeg({ ...route, fromIndex: index }, activeRoute));
  return setFromIndex(secondary, Math.max(0, fromIndex));
}

/** Makes each step that lies behind the aircraft the cruise altitude. */
function applyFlownSteps(plan: Plan, route: Route, prediction: Prediction, fromIndex: number): Plan {
  const flownStep = route.legs
    .filter((_, index) => index <= fromIndex && prediction.stepStatusesByLegIndex.get(index) === 'accepted')
    .at(-1);
  if (!flownStep) return plan;
  const legs = route.legs.map((leg, index) =>
    index <= fromIndex ? { ...leg, stepAltitudeFt: undefined } : leg,
  );
  return { ...plan, route: { ...route, legs }, cruiseAltitudeFt: flownStep.stepAltitudeFt };
}

function startGoAround(
  { database }: McduEnvironment,
  flight: Flight,
  route: Route,
  aircraft: Aircraft,
): Flight {
  const { elevationFt } = route.destination;
  const trackDeg = findArrivalRunway(route)?.courseDeg ?? aircraft.trackDeg;
  const finalLeg = route.legs.filter(({ segment }) => segment === 'missedApproach').at(-1);
  return {
    ...flight,
    planBeforeGoAround: flight.active,
    active: {
      ...flight.active,
      route: activateMissedApproach(database, route),
      cruiseAltitudeFt: finalLeg?.altitudeConstraint?.altitudeFt ?? elevationFt + GO_AROUND.defaultHeightFt,
      cruiseTemperatureC: undefined,
    },
    aircraft: {
      ...aircraft,
      position: projectPosition(aircraft.position, trackDeg, GO_AROUND.distanceNm),
      trackDeg,
      altitudeFt: elevationFt + GO_AROUND.heightFt,
    },
  };
}

/** Flies `groundFlight` from takeoff to the point of its own predictions that stands for `phase`. */
function flyToPhase(environment: McduEnvironment, groundFlight: Flight, phase: FlightPhase): Flight {
  const forecast = getForecast(createPlanContext(environment, groundFlight));
  if (!forecast) throw new Error(`The flight lacks the entries to predict phase "${phase}"`);
  const { input, prediction } = forecast;
  const distanceNm = getPhaseDistanceNm(prediction, phase);
  const { legIndex, trackDeg } = getPathLegAt(prediction.path, distanceNm);
  const { altitudeFt, fuelKg, timeMin } = getPointAt(prediction.points, distanceNm);
  const passedIndex = phase === 'goAround' ? legIndex : legIndex - 1;
  const passedPoint = prediction.pointsByLegIndex.get(passedIndex) ?? prediction.start;
  const aircraft: Aircraft = {
    position: getPositionAt(prediction.path, distanceNm),
    trackDeg,
    altitudeFt,
    fuelKg: Math.max(0, fuelKg),
    utcMin: TAKEOFF_UTC_MIN + timeMin,
    overflight: {
      ident: getLeg(input.route, passedIndex).ident,
      point: { ...passedPoint, timeMin: TAKEOFF_UTC_MIN + passedPoint.timeMin },
    },
  };
  const plan = applyFlownSteps(groundFlight.active, input.route, prediction, legIndex - 1);
  const flight = {
    ...groundFlight,
    phase,
    aircraft,
    isIrsAligned: true,
    active: setFromIndex(plan, legIndex - 1),
  };
  return phase === 'goAround' ? startGoAround(environment, flight, input.route, aircraft) : flight;
}

/** Takes from `defaults` the entries without which there are no predictions. */
function completeFlight(flight: Flight, defaults: Flight): Flight {
  const { active, load } = flight;
  return {
    ...flight,
    active: {
      ...active,
      route: active.route ?? defaults.active.route,
      costIndex: active.costIndex ?? defaults.active.costIndex,
      cruiseAltitudeFt: active.cruiseAltitudeFt ?? defaults.active.cruiseAltitudeFt,
    },
    load: {
      ...load,
      zeroFuelWeightKg: load.zeroFuelWeightKg ?? defaults.load.zeroFuelWeightKg,
      zeroFuelCgPercent: load.zeroFuelCgPercent ?? defaults.load.zeroFuelCgPercent,
      blockFuelKg: load.blockFuelKg ?? defaults.load.blockFuelKg,
    },
  };
}

/** Moves `flight` forward or back to `phase`. It erases the temporary plan. */
export function moveFlight(
  environment: McduEnvironment,
  flight: Flight,
  phase: FlightPhase,
  defaults: Flight,
): Flight {
  const groundFlight: Flight = {
    ...flight,
    phase: 'preflight',
    aircraft: undefined,
    active: setFromIndex(flight.planBeforeGoAround ?? flight.active, 0),
    temporaryRoute: undefined,
    planBeforeGoAround: undefined,
  };
  const movedFlight =
    phase === 'preflight'
      ? groundFlight
      : flyToPhase(environment, completeFlight(groundFlight, defaults), phase);
  return {
    ...movedFlight,
    secondary: flight.secondary && sequenceSecondary(flight.secondary, movedFlight.active.route),
  };
}
