import { getProfileAltitudeFt, type RestrictedLeg } from './legRestrictions';
import type { FlightCondition, FlightStage, PerformanceModel } from './performanceModel';
import type { FlightPoint, PredictionInput, Progress } from './prediction';
import { getWeightKg } from './predictSpeeds';
import { clampValue } from '../geometry/clampValue';

const LEVEL_INCREMENT_NM = 50;
const MAX_CLIMB_GRADIENT_FT_PER_NM = 650;
const MAX_DESCENT_GRADIENT_FT_PER_NM = 500;
const FINAL_APPROACH_LENGTH_NM = 10;
/** A descent steeper than this needs no thrust, except against the drag of the final approach. */
const IDLE_GRADIENT_FT_PER_NM = 200;
const STEP_DESCENT_RATE_FT_PER_MIN = 1000;

export interface Guidance {
  stage: FlightStage;
  cruiseAltitudeFt: number;
  leg: RestrictedLeg;
}

interface Movement {
  lengthNm: number;
  endAltitudeFt: number;
  reachesTopOfDescent?: boolean;
}

/** Increments are shortest near the ground, where the speed changes fastest. */
function getIncrementNm(point: Progress, leg: RestrictedLeg, isLevel: boolean): number {
  return Math.min(leg.endNm - point.distanceNm, isLevel ? LEVEL_INCREMENT_NM : 2 + point.altitudeFt / 3000);
}

function followProfile(point: Progress, leg: RestrictedLeg): Movement {
  const lengthNm = getIncrementNm(point, leg, false);
  const profileFt = getProfileAltitudeFt(leg, point.distanceNm + lengthNm);
  const lowestFt = point.altitudeFt - MAX_DESCENT_GRADIENT_FT_PER_NM * lengthNm;
  return { lengthNm, endAltitudeFt: clampValue(profileFt, lowestFt, point.altitudeFt) };
}

function moveToCruiseAltitude(point: FlightPoint, guidance: Guidance, climbRateFtPerMin: number): Movement {
  const { cruiseAltitudeFt, leg } = guidance;
  const targetFt = Math.min(cruiseAltitudeFt, Math.max(point.altitudeFt, leg.climbCeilingFt));
  const heightFt = targetFt - point.altitudeFt;
  const lengthNm = getIncrementNm(point, leg, heightFt === 0);
  if (heightFt === 0) return { lengthNm, endAltitudeFt: targetFt };

  const rateFtPerMin = heightFt > 0 ? climbRateFtPerMin : -STEP_DESCENT_RATE_FT_PER_MIN;
  const gradientFtPerNm = Math.min(
    MAX_CLIMB_GRADIENT_FT_PER_NM,
    (rateFtPerMin * 60) / point.speeds.groundSpeedKt,
  );
  const levelOffNm = heightFt / gradientFtPerNm;
  return levelOffNm <= lengthNm
    ? { lengthNm: levelOffNm, endAltitudeFt: targetFt }
    : { lengthNm, endAltitudeFt: point.altitudeFt + gradientFtPerNm * lengthNm };
}

/** Cuts `movement` short where it meets the descent profile. */
function stopAtProfile(point: Progress, leg: RestrictedLeg, movement: Movement): Movement {
  const endMarginFt =
    getProfileAltitudeFt(leg, point.distanceNm + movement.lengthNm) - movement.endAltitudeFt;
  if (endMarginFt >= 0) return movement;
  const startMarginFt = Math.max(0, getProfileAltitudeFt(leg, point.distanceNm) - point.altitudeFt);
  const fraction = startMarginFt / (startMarginFt - endMarginFt);
  return {
    lengthNm: movement.lengthNm * fraction,
    endAltitudeFt: point.altitudeFt + (movement.endAltitudeFt - point.altitudeFt) * fraction,
    reachesTopOfDescent: true,
  };
}

/** Advances `point` by one integration increment, which never passes the end of the leg. */
export function flyIncrement(
  model: PerformanceModel,
  input: PredictionInput,
  point: FlightPoint,
  guidance: Guidance,
): { progress: Progress; reachesTopOfDescent?: boolean } {
  const { altitudeFt, speeds } = point;
  const weightKg = getWeightKg(input, point.fuelKg);
  const condition: FlightCondition = { weightKg, altitudeFt, isaDeviationC: input.isaDeviationC };
  const { lengthNm, endAltitudeFt, reachesTopOfDescent } =
    guidance.stage === 'descent'
      ? followProfile(point, guidance.leg)
      : stopAtProfile(
          point,
          guidance.leg,
          moveToCruiseAltitude(point, guidance, model.getClimbRateFtPerMin(condition, speeds)),
        );

  function getFuelFlowKgPerHour(): number {
    if (endAltitudeFt > altitudeFt) return model.getClimbFuelFlowKgPerHour(altitudeFt, speeds.airspeedKt);
    const { leg, endNm } = guidance.leg;
    const isOnFinal = leg.segment === 'destination' && endNm - point.distanceNm <= FINAL_APPROACH_LENGTH_NM;
    const isIdle = altitudeFt - endAltitudeFt > IDLE_GRADIENT_FT_PER_NM * lengthNm && !isOnFinal;
    return isIdle ? model.idleFuelFlowKgPerHour : model.getLevelFuelFlowKgPerHour(condition, speeds.mach);
  }

  const durationHours = lengthNm / speeds.groundSpeedKt;
  const progress = {
    distanceNm: point.distanceNm + lengthNm,
    altitudeFt: endAltitudeFt,
    timeMin: point.timeMin + durationHours * 60,
    fuelKg: point.fuelKg - getFuelFlowKgPerHour() * durationHours,
  };
  return { progress, reachesTopOfDescent };
}
