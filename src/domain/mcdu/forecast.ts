import type { FlightPhase, Plan } from './flight';
import { createMemo } from './memoize';
import type { PlanContext } from './planContext';
import { clampValue } from '../geometry/clampValue';
import { findArrivalRunway, getLeg, type Route } from '../navigation/route';
import { getStandardTemperatureC } from '../performance/atmosphere';
import { getGreenDotKt, getVappKt, getVlsKt } from '../performance/characteristicSpeeds';
import { planFuel, type FuelPlan } from '../performance/fuelPlan';
import type { FlightStage } from '../performance/performanceModel';
import { predictFlight } from '../performance/predictFlight';
import type { Prediction, PredictionInput, SpeedLimit } from '../performance/prediction';
import { CALM_WIND, getHeadwindKt } from '../performance/wind';

export interface Forecast {
  input: PredictionInput;
  prediction: Prediction;
  fuel: FuelPlan;
}

export const PHASE_STAGES: Record<FlightPhase, FlightStage> = {
  preflight: 'climb',
  takeoff: 'climb',
  climb: 'climb',
  cruise: 'cruise',
  descent: 'descent',
  approach: 'descent',
  goAround: 'climb',
};

/** The default height of thrust reduction and acceleration. */
export const CLIMB_OUT_HEIGHT_FT = 1500;
const MAX_ISA_DEVIATION_C = 40;

export function getGrossWeightKg({ flight: { load, aircraft } }: PlanContext): number | undefined {
  if (load.zeroFuelWeightKg === undefined || load.blockFuelKg === undefined) return undefined;
  return load.zeroFuelWeightKg + (aircraft?.fuelKg ?? Math.max(0, load.blockFuelKg - load.taxiFuelKg));
}

/** Returns the entered VAPP, or else the one computed from the wind along the runway. */
export function getApproachSpeedKt(plan: Plan, weightKg: number): number {
  const runway = plan.route && findArrivalRunway(plan.route);
  const headwindKt = runway ? getHeadwindKt(plan.arrivalWind ?? CALM_WIND, runway.courseDeg) : 0;
  return plan.vappKt ?? getVappKt(getVlsKt(weightKg, plan.landingConfiguration), headwindKt);
}

function getIsaDeviationC({ cruiseTemperatureC, tropopauseFt }: Plan, altitudeFt: number): number {
  const temperatureC = cruiseTemperatureC ?? getStandardTemperatureC(altitudeFt, tropopauseFt);
  return clampValue(
    temperatureC - getStandardTemperatureC(altitudeFt),
    -MAX_ISA_DEVIATION_C,
    MAX_ISA_DEVIATION_C,
  );
}

function getSpeedLimits(
  context: PlanContext,
  route: Route,
): Pick<PredictionInput, 'climbSpeedLimits' | 'descentSpeedLimits'> {
  const { plan, phase, aircraft } = context;
  const phaseLimits: SpeedLimit[] = [];
  if (plan.v2Kt !== undefined && (phase === 'preflight' || phase === 'takeoff')) {
    const belowAltitudeFt =
      plan.takeoffAltitudes.accelerationFt ?? route.origin.elevationFt + CLIMB_OUT_HEIGHT_FT;
    phaseLimits.push({ speedKt: plan.v2Kt + 10, belowAltitudeFt });
  }
  if (aircraft && (phase === 'approach' || phase === 'goAround')) {
    phaseLimits.push({ speedKt: getGreenDotKt(getGrossWeightKg(context) ?? 0), belowAltitudeFt: Infinity });
  }
  // The crew's limit comes first, because the first limit is the one that gets a pseudo waypoint.
  const noLimit: SpeedLimit = { speedKt: Infinity, belowAltitudeFt: -Infinity };
  return {
    climbSpeedLimits: [plan.climbSpeedLimit ?? noLimit, ...phaseLimits],
    descentSpeedLimits: [
      plan.descentSpeedLimit ?? noLimit,
      ...(aircraft && phase !== 'takeoff' ? phaseLimits : []),
    ],
  };
}

function createPredictionInput(context: PlanContext, route: Route): PredictionInput | undefined {
  const { plan, aircraft, phase } = context;
  const { costIndex, cruiseAltitudeFt } = plan;
  const { zeroFuelWeightKg, blockFuelKg, taxiFuelKg } = context.flight.load;
  if (costIndex === undefined || cruiseAltitudeFt === undefined) return undefined;
  if (zeroFuelWeightKg === undefined || blockFuelKg === undefined) return undefined;
  if (!aircraft && route.fromIndex > 0) return undefined;

  return {
    route,
    start: {
      position: (aircraft ?? getLeg(route, 0)).position,
      altitudeFt: aircraft?.altitudeFt ?? route.origin.elevationFt,
      fuelKg: aircraft?.fuelKg ?? blockFuelKg - taxiFuelKg,
      timeMin: aircraft?.utcMin ?? 0,
      stage: PHASE_STAGES[phase],
    },
    zeroFuelWeightKg,
    costIndex,
    cruiseAltitudeFt,
    isaDeviationC: getIsaDeviationC(plan, cruiseAltitudeFt),
    winds: plan.winds,
    tripWindKt: plan.tripWindKt ?? 0,
    selectedSpeeds: plan.selectedSpeeds,
    ...getSpeedLimits(context, route),
    getApproachSpeedKt: (weightKg) => getApproachSpeedKt(plan, weightKg),
  };
}

const memoizeForecast = createMemo<Forecast | undefined>();

/** Returns undefined until the route, cost index, cruise level, zero fuel weight and block fuel are entered. */
export function getForecast(context: PlanContext, route = context.plan.route): Forecast | undefined {
  if (!route) return undefined;
  const { model, plan, phase, aircraft, flight } = context;
  return memoizeForecast(route, [model, plan, phase, aircraft, flight.load], () => {
    const input = createPredictionInput(context, route);
    if (!input) return undefined;
    const prediction = predictFlight(model, input);
    return { input, prediction, fuel: planFuel(model, input, prediction, flight.load) };
  });
}
