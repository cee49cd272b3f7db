import { convertAirspeedToMach } from './atmosphere';
import { getGreenDotKt } from './characteristicSpeeds';
import type { PerformanceModel } from './performanceModel';
import { predictFlight } from './predictFlight';
import type { Prediction, PredictionInput } from './prediction';
import { getWeightKg } from './predictSpeeds';
import { getDistanceNm } from '../navigation/coordinates';
import { createRoute } from '../navigation/route';

export interface FuelQuantity {
  fuelKg: number;
  durationMin: number;
}

/** The crew's entries. Each replaces a default or computed value. */
export interface FuelPolicy {
  routeReserve?: { fuelKg: number } | { percent: number };
  alternateFuelKg?: number;
  finalReserve?: { fuelKg: number } | { durationMin: number };
  minimumDestinationFuelKg?: number;
}

export interface FuelPlan {
  trip: FuelQuantity;
  routeReserve: { fuelKg: number; percent: number };
  alternate: FuelQuantity;
  finalReserve: FuelQuantity;
  minimumDestinationFuelKg: number;
  /** Negative if the fuel on board does not cover the trip and its reserves. */
  extra: FuelQuantity;
  startWeightKg: number;
  landingWeightKg: number;
}

export const DEFAULT_ROUTE_RESERVE = { percent: 5 };
export const DEFAULT_FINAL_RESERVE = { durationMin: 30 };
const HOLDING_ALTITUDE_FT = 1500;

function measureTrip({ start, destination }: Prediction): FuelQuantity {
  return { fuelKg: start.fuelKg - destination.fuelKg, durationMin: destination.timeMin - start.timeMin };
}

/** Predicts a direct flight from the destination to the alternate, at cost index 0 in still air. */
function predictDiversion(model: PerformanceModel, input: PredictionInput, fuelKg: number): FuelQuantity {
  const { destination, alternate } = input.route;
  if (!alternate) return { fuelKg: 0, durationMin: 0 };
  const { position, elevationFt } = destination;
  return measureTrip(
    predictFlight(model, {
      ...input,
      route: createRoute(destination, alternate),
      start: { position, altitudeFt: elevationFt, timeMin: 0, fuelKg, stage: 'climb' },
      costIndex: 0,
      cruiseAltitudeFt: getDistanceNm(position, alternate.position) < 200 ? 22000 : 31000,
      winds: { climb: [], cruise: [], descent: [] },
      tripWindKt: 0,
      selectedSpeeds: {},
      climbSpeedLimits: input.climbSpeedLimits.slice(0, 1),
      descentSpeedLimits: input.descentSpeedLimits.slice(0, 1),
    }),
  );
}

function getHoldingFuelKgPerMin(model: PerformanceModel, weightKg: number): number {
  const mach = convertAirspeedToMach(getGreenDotKt(weightKg), HOLDING_ALTITUDE_FT);
  return (
    model.getLevelFuelFlowKgPerHour({ weightKg, altitudeFt: HOLDING_ALTITUDE_FT, isaDeviationC: 0 }, mach) /
    60
  );
}

export function planFuel(
  model: PerformanceModel,
  input: PredictionInput,
  prediction: Prediction,
  policy: FuelPolicy,
): FuelPlan {
  const { routeReserve = DEFAULT_ROUTE_RESERVE, finalReserve = DEFAULT_FINAL_RESERVE } = policy;
  const trip = measureTrip(prediction);
  const destinationFuelKg = prediction.destination.fuelKg;
  const landingWeightKg = getWeightKg(input, destinationFuelKg);
  const holdingKgPerMin = getHoldingFuelKgPerMin(model, landingWeightKg);
  const toHoldingQuantity = (fuelKg: number): FuelQuantity => ({
    fuelKg,
    durationMin: fuelKg / holdingKgPerMin,
  });

  const diversion = predictDiversion(model, input, destinationFuelKg);
  const alternateKg = policy.alternateFuelKg ?? diversion.fuelKg;
  const routeReserveKg =
    'fuelKg' in routeReserve ? routeReserve.fuelKg : (trip.fuelKg * routeReserve.percent) / 100;
  const finalKg = 'fuelKg' in finalReserve ? finalReserve.fuelKg : finalReserve.durationMin * holdingKgPerMin;
  const minimumDestinationFuelKg = policy.minimumDestinationFuelKg ?? alternateKg + finalKg;
  return {
    trip,
    routeReserve: {
      fuelKg: routeReserveKg,
      percent: trip.fuelKg > 0 ? (100 * routeReserveKg) / trip.fuelKg : 0,
    },
    alternate: { ...diversion, fuelKg: alternateKg },
    finalReserve: toHoldingQuantity(finalKg),
    minimumDestinationFuelKg,
    extra: toHoldingQuantity(destinationFuelKg - routeReserveKg - minimumDestinationFuelKg),
    startWeightKg: getWeightKg(input, prediction.start.fuelKg),
    landingWeightKg,
  };
}
