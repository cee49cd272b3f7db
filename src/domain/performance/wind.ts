import { findInterval, interpolateValue } from './interpolation';
import { clampValue } from '../geometry/clampValue';
import { normalizeAngle } from '../geometry/polar';
import { RADIANS_PER_DEGREE } from '../navigation/coordinates';

export interface Wind {
  /** The direction that the wind blows from. */
  directionDeg: number;
  speedKt: number;
}

export interface WindLevel extends Wind {
  altitudeFt: number;
}

const MEAN_DESCENT_TRUE_AIRSPEED_KT = 360;

export const CALM_WIND: Wind = { directionDeg: 0, speedKt: 0 };

/** Returns a negative value for a tailwind. */
export function getHeadwindKt(wind: Wind, trackDeg: number): number {
  return wind.speedKt * Math.cos((wind.directionDeg - trackDeg) * RADIANS_PER_DEGREE);
}

/** Returns the ground distance of a descent as a multiple of its distance in still air. */
export function getDescentWindFactor(headwindKt: number): number {
  return clampValue(1 - headwindKt / MEAN_DESCENT_TRUE_AIRSPEED_KT, 0.75, 1.5);
}

/** Interpolates `levels`, which ascend. The wind fades to calm at sea level and is constant above the top. */
export function interpolateWind(levels: WindLevel[], altitudeFt: number): Wind {
  const profile = [{ ...CALM_WIND, altitudeFt: 0 }, ...levels];
  const { lower, upper, fraction } = findInterval(profile, (level) => level.altitudeFt, altitudeFt);
  const getComponentKt = (axisDeg: number): number =>
    interpolateValue(
      getHeadwindKt(lower, axisDeg),
      getHeadwindKt(upper, axisDeg),
      clampValue(fraction, 0, 1),
    );
  const northKt = getComponentKt(0);
  const eastKt = getComponentKt(90);
  return {
    directionDeg: normalizeAngle(Math.atan2(eastKt, northKt) / RADIANS_PER_DEGREE),
    speedKt: Math.hypot(eastKt, northKt),
  };
}
