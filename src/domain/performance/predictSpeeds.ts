import { convertAirspeedToMach, convertMachToAirspeedKt, getTrueAirspeedKt } from './atmosphere';
import type { FlightStage, PerformanceModel, SpeedSchedule } from './performanceModel';
import type { PredictionInput, Progress, Speeds } from './prediction';
import { getHeadwindKt, interpolateWind, type Wind } from './wind';
import { normalizeAngle } from '../geometry/polar';

/** The distance before the threshold at which the deceleration to VAPP begins. */
export const DECELERATION_DISTANCE_NM = 15;
const STABILISED_DISTANCE_NM = 3;
const DECELERATION_KT_PER_NM = 7;
const MIN_GROUND_SPEED_KT = 50;

interface SpeedCondition {
  stage: FlightStage;
  progress: Progress;
  trackDeg: number;
  maxSpeedKt: number;
  distanceToGoNm: number;
}

export function getWeightKg(
  { zeroFuelWeightKg }: Pick<PredictionInput, 'zeroFuelWeightKg'>,
  fuelKg: number,
): number {
  return zeroFuelWeightKg + Math.max(0, fuelKg);
}

/** Uses the winds of `stage`, or else the cruise winds, or else the trip wind. */
export function predictWind(
  { winds, tripWindKt }: PredictionInput,
  stage: FlightStage,
  altitudeFt: number,
  trackDeg: number,
): Wind {
  const levels = winds[stage].length > 0 ? winds[stage] : winds.cruise;
  if (levels.length > 0) return interpolateWind(levels, altitudeFt);
  return {
    directionDeg: normalizeAngle(trackDeg + (tripWindKt > 0 ? 180 : 0)),
    speedKt: Math.abs(tripWindKt),
  };
}

/** Returns the economy speeds, overridden by the selected ones. */
export function getSpeedSchedule(
  model: PerformanceModel,
  { costIndex, selectedSpeeds }: PredictionInput,
  stage: FlightStage,
  { weightKg, headwindKt }: { weightKg: number; headwindKt: number },
): SpeedSchedule {
  const economySpeed = model.getEconomySpeed(stage, { weightKg, costIndex, headwindKt });
  const selectedSpeed = selectedSpeeds[stage];
  if (!selectedSpeed) return economySpeed;
  // A selected cruise speed stands alone. In climb and descent it is one half of a speed and Mach pair.
  const defaults =
    stage === 'cruise' ? { airspeedKt: model.limits.vmoKt, mach: model.limits.mmo } : economySpeed;
  return {
    airspeedKt: selectedSpeed.airspeedKt ?? defaults.airspeedKt,
    mach: selectedSpeed.mach ?? defaults.mach,
  };
}

export function getScheduledMach({ airspeedKt, mach }: SpeedSchedule, altitudeFt: number): number {
  return Math.min(mach, convertAirspeedToMach(airspeedKt, altitudeFt));
}

function getSpeedLimitKt(input: PredictionInput, condition: SpeedCondition): number {
  const { stage, progress, distanceToGoNm } = condition;
  let limitKt = condition.maxSpeedKt;
  for (const { speedKt, belowAltitudeFt } of stage === 'descent'
    ? input.descentSpeedLimits
    : input.climbSpeedLimits) {
    if (progress.altitudeFt < belowAltitudeFt) limitKt = Math.min(limitKt, speedKt);
  }
  if (distanceToGoNm > DECELERATION_DISTANCE_NM) return limitKt;

  const excessKt = DECELERATION_KT_PER_NM * Math.max(0, distanceToGoNm - STABILISED_DISTANCE_NM);
  return Math.min(limitKt, input.getApproachSpeedKt(getWeightKg(input, progress.fuelKg)) + excessKt);
}

export function predictSpeeds(
  model: PerformanceModel,
  input: PredictionInput,
  condition: SpeedCondition,
): Speeds {
  const { stage, progress, trackDeg } = condition;
  const { altitudeFt } = progress;
  const wind = predictWind(input, stage, altitudeFt, trackDeg);
  const headwindKt = getHeadwindKt(wind, trackDeg);
  const schedule = getSpeedSchedule(model, input, stage, {
    weightKg: getWeightKg(input, progress.fuelKg),
    headwindKt,
  });

  const targetAirspeedKt = Math.min(schedule.airspeedKt, getSpeedLimitKt(input, condition));
  const mach = getScheduledMach({ airspeedKt: targetAirspeedKt, mach: schedule.mach }, altitudeFt);
  const isMachLimited = mach === schedule.mach;
  const trueAirspeedKt = getTrueAirspeedKt(mach, altitudeFt, input.isaDeviationC);
  return {
    airspeedKt: isMachLimited ? convertMachToAirspeedKt(mach, altitudeFt) : targetAirspeedKt,
    mach,
    isMachLimited,
    trueAirspeedKt,
    groundSpeedKt: Math.max(MIN_GROUND_SPEED_KT, trueAirspeedKt - headwindKt),
    wind,
  };
}
