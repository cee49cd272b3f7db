import { getPressureRatio, getTemperatureRatio } from './atmosphere';
import { interpolateValue } from './interpolation';
import type { LimitLookup } from '../content/limit';
import { clampValue } from '../geometry/clampValue';

export type FlightStage = 'climb' | 'cruise' | 'descent';

/** The aircraft flies the slower of the two. */
export interface SpeedSchedule {
  airspeedKt: number;
  mach: number;
}

export interface EconomyCondition {
  weightKg: number;
  costIndex: number;
  headwindKt: number;
}

export interface FlightCondition {
  weightKg: number;
  altitudeFt: number;
  isaDeviationC: number;
}

/** Illustrative A320 figures: believable in size and trend, and not for flight planning. */
export interface PerformanceModel {
  limits: { vmoKt: number; mmo: number; maxAltitudeFt: number; maxZeroFuelWeightKg: number };
  idleFuelFlowKgPerHour: number;
  getEconomySpeed: (stage: FlightStage, condition: EconomyCondition) => SpeedSchedule;
  getOptimumAltitudeFt: (weightKg: number) => number;
  getMaximumAltitudeFt: (weightKg: number) => number;
  getClimbRateFtPerMin: (condition: FlightCondition, speed: SpeedSchedule) => number;
  getClimbFuelFlowKgPerHour: (altitudeFt: number, airspeedKt: number) => number;
  getLevelFuelFlowKgPerHour: (condition: FlightCondition, mach: number) => number;
  /** Returns the idle descent gradient in still air. */
  getDescentGradientFtPerNm: (weightKg: number, airspeedKt: number) => number;
}

const REFERENCE_WEIGHT_KG = 64000;
const WING_AREA_M2 = 122.6;
const SEA_LEVEL_PRESSURE_PA = 101325;
const GRAVITY_M_PER_S2 = 9.81;

/** The economy speeds at cost index 0 and the reference weight. They rise toward the managed maximum. */
const MINIMUM_FUEL_SPEEDS: Record<FlightStage, SpeedSchedule> = {
  climb: { airspeedKt: 270, mach: 0.76 },
  cruise: { airspeedKt: 262, mach: 0.76 },
  descent: { airspeedKt: 250, mach: 0.76 },
};
const MANAGED_SPEED_MARGIN: SpeedSchedule = { airspeedKt: 10, mach: 0.02 };

function getExcessWeightTonnes(weightKg: number): number {
  return (weightKg - REFERENCE_WEIGHT_KG) / 1000;
}

function getUnlimitedOptimumAltitudeFt(weightKg: number): number {
  return 36700 - 310 * getExcessWeightTonnes(weightKg);
}

function getClimbRateFtPerMin(
  { weightKg, altitudeFt, isaDeviationC }: FlightCondition,
  { airspeedKt, mach }: SpeedSchedule,
): number {
  const ceilingFt = getUnlimitedOptimumAltitudeFt(weightKg) + 2500;
  const seaLevelRateFtPerMin = (3550 * REFERENCE_WEIGHT_KG) / weightKg;
  const temperatureFactor = clampValue(1 - 0.01 * isaDeviationC, 0.6, 1.1);
  const speedFactor = 1 - Math.max(0, (airspeedKt - 270) / 300, (mach - 0.76) * 3);
  const rateFtPerMin = interpolateValue(seaLevelRateFtPerMin, 420, Math.min(1, altitudeFt / ceilingFt));
  return rateFtPerMin * temperatureFactor * speedFactor;
}

/** Multiplies the drag of a parabolic polar with a wave drag term by a specific fuel consumption. */
function getLevelFuelFlowKgPerHour(condition: FlightCondition, mach: number): number {
  const { weightKg, altitudeFt, isaDeviationC } = condition;
  const dynamicPressurePa = 0.7 * SEA_LEVEL_PRESSURE_PA * getPressureRatio(altitudeFt) * mach ** 2;
  const liftCoefficient = Math.min(1.5, (weightKg * GRAVITY_M_PER_S2) / (dynamicPressurePa * WING_AREA_M2));
  const criticalMach = 0.8 - 0.2 * liftCoefficient;
  const dragCoefficient = 0.019 + 0.039 * liftCoefficient ** 2 + 20 * Math.max(0, mach - criticalMach) ** 4;
  const consumptionPerHour = (0.49 + 0.29 * mach) * Math.sqrt(getTemperatureRatio(altitudeFt, isaDeviationC));
  return ((weightKg * dragCoefficient) / liftCoefficient) * consumptionPerHour;
}

export function createPerformanceModel(getLimit: LimitLookup): PerformanceModel {
  const limits = {
    vmoKt: getLimit('vmo').value,
    mmo: getLimit('mmo').value,
    maxAltitudeFt: getLimit('max-altitude').value,
    maxZeroFuelWeightKg: getLimit('max-zero-fuel-weight').value,
  };

  function getEconomySpeed(stage: FlightStage, condition: EconomyCondition): SpeedSchedule {
    const { weightKg, costIndex, headwindKt } = condition;
    const costFraction = 1 - Math.exp(-costIndex / 55);
    const fraction = clampValue(
      costFraction + getExcessWeightTonnes(weightKg) / 100 + headwindKt / 500,
      0,
      1,
    );
    const { airspeedKt, mach } = MINIMUM_FUEL_SPEEDS[stage];
    return {
      airspeedKt: interpolateValue(airspeedKt, limits.vmoKt - MANAGED_SPEED_MARGIN.airspeedKt, fraction),
      mach: interpolateValue(mach, limits.mmo - MANAGED_SPEED_MARGIN.mach, fraction),
    };
  }

  return {
    limits,
    idleFuelFlowKgPerHour: 650,
    getEconomySpeed,
    getOptimumAltitudeFt: (weightKg) =>
      Math.min(limits.maxAltitudeFt, getUnlimitedOptimumAltitudeFt(weightKg)),
    getMaximumAltitudeFt: (weightKg) =>
      Math.min(limits.maxAltitudeFt, getUnlimitedOptimumAltitudeFt(weightKg) + 1800),
    getClimbRateFtPerMin,
    getClimbFuelFlowKgPerHour: (altitudeFt, airspeedKt) =>
      (7100 - 0.115 * altitudeFt) * (1 + (airspeedKt - 280) / 500),
    getLevelFuelFlowKgPerHour,
    getDescentGradientFtPerNm: (weightKg, airspeedKt) =>
      320 + 0.9 * (airspeedKt - 280) - 2 * getExcessWeightTonnes(weightKg),
  };
}
