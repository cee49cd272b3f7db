import { RUNWAY_LENGTH_M } from '../airport/layout';
import { clampValue } from '../geometry/clampValue';
import { convertToDegrees, convertToRadians } from '../geometry/polar';
import { GLIDE_PATH_DEG, THRESHOLD_CROSSING_HEIGHT_FT } from '../navigation/navigationDatabase';
import { findInterval, interpolateValue } from '../performance/interpolation';
import { MPS_PER_KT } from '../taxi/motion';

// Distances are before the threshold of runway 09, and negative beyond it. Heights are those of the main wheels.

export const METRES_PER_FT = 0.3048;
export const METRES_PER_NM = 1852;

/** A straight descent, then a flare. */
export interface FlightPath {
  angleDeg: number;
  /** Where the straight descent, extended if necessary, crosses the threshold. */
  crossingHeightFt: number;
  flareHeightFt: number;
}

export interface FlightState {
  distanceM: number;
  heightFt: number;
  pitchDeg: number;
  groundSpeedKt: number;
  descentRateFpm: number;
}

export const ON_PROFILE_PATH: FlightPath = {
  angleDeg: GLIDE_PATH_DEG,
  crossingHeightFt: THRESHOLD_CROSSING_HEIGHT_FT,
  flareHeightFt: 30,
};

const APPROACH_PITCH_DEG = 2.5;
const GLIDESLOPE_DOT_DEG = 0.4;
const TOUCHDOWN_TOLERANCE_M = 0.1;
/** Over `lengthM` the pitch rises by `pitchGainDeg`, and the path flattens evenly to `finalAngleDeg`. */
const FLARE = { lengthM: 300, pitchGainDeg: 4, finalAngleDeg: 0.5 };
/** An illustrative decelerated approach in still air. */
const SPEED_SCHEDULE = [
  { distanceNm: 3.3, speedKt: 140 },
  { distanceNm: 5, speedKt: 160 },
  { distanceNm: 10, speedKt: 190 },
];

function getGradient(angleDeg: number): number {
  return Math.tan(convertToRadians(angleDeg));
}

function getGroundSpeedKt(distanceM: number): number {
  const { lower, upper, fraction } = findInterval(
    SPEED_SCHEDULE,
    (row) => row.distanceNm,
    distanceM / METRES_PER_NM,
  );
  return interpolateValue(lower.speedKt, upper.speedKt, clampValue(fraction, 0, 1));
}

/** Returns the distance at which the straight descent of `path` passes `heightFt`. */
export function getDescentDistanceM(path: FlightPath, heightFt: number): number {
  return ((heightFt - path.crossingHeightFt) * METRES_PER_FT) / getGradient(path.angleDeg);
}

/** The height is negative beyond the touchdown. */
export function getFlightState(path: FlightPath, distanceM: number): FlightState {
  const descentGradient = getGradient(path.angleDeg);
  const pastFlareStartM = Math.max(getDescentDistanceM(path, path.flareHeightFt) - distanceM, 0);
  const flareFraction = Math.min(pastFlareStartM / FLARE.lengthM, 1);
  const gradient = interpolateValue(descentGradient, getGradient(FLARE.finalAngleDeg), flareFraction);
  // The integral of the gradient that the flare has removed.
  const flareGainM = (descentGradient - gradient) * (pastFlareStartM - (flareFraction * FLARE.lengthM) / 2);
  const groundSpeedKt = getGroundSpeedKt(distanceM);
  // The attitude changes ahead of the path, so most of the pitch comes early in the flare.
  const flarePitchDeg = FLARE.pitchGainDeg * flareFraction * (2 - flareFraction);
  return {
    distanceM,
    heightFt: path.crossingHeightFt + (distanceM * descentGradient + flareGainM) / METRES_PER_FT,
    pitchDeg: APPROACH_PITCH_DEG + GLIDE_PATH_DEG - path.angleDeg + flarePitchDeg,
    groundSpeedKt,
    descentRateFpm: (groundSpeedKt * MPS_PER_KT * gradient * 60) / METRES_PER_FT,
  };
}

/** Returns the distance at which the main wheels reach the ground, by bisection. */
export function findTouchdownDistanceM(path: FlightPath): number {
  let airborneM = getDescentDistanceM(path, path.flareHeightFt);
  let groundedM = airborneM - RUNWAY_LENGTH_M;
  while (airborneM - groundedM > TOUCHDOWN_TOLERANCE_M) {
    const middleM = (airborneM + groundedM) / 2;
    if (getFlightState(path, middleM).heightFt > 0) airborneM = middleM;
    else groundedM = middleM;
  }
  return airborneM;
}

/** Returns the height above the on-profile path, which is level beyond its touchdown. */
export function getHeightOffsetFt({ distanceM, heightFt }: FlightState): number {
  return heightFt - Math.max(getFlightState(ON_PROFILE_PATH, distanceM).heightFt, 0);
}

/** Positive where the beam is above the aircraft, as on the PFD. */
export function getGlideslopeDots({ distanceM, heightFt }: FlightState): number {
  const fromOriginM = distanceM - getDescentDistanceM(ON_PROFILE_PATH, 0);
  return (
    (GLIDE_PATH_DEG - convertToDegrees(Math.atan2(heightFt * METRES_PER_FT, fromOriginM))) /
    GLIDESLOPE_DOT_DEG
  );
}
