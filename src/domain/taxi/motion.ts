import type { Pose } from '../airport/airport';
import { getOffsetPoint } from '../airport/pose';
import { clampValue } from '../geometry/clampValue';
import { convertToDegrees, convertToRadians, normalizeAngle } from '../geometry/polar';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

export const STEP_S = 1 / 60;
export const MPS_PER_KT = 1852 / 3600;
export const MAX_SPEED_KT = 30;
const FULL_AUTHORITY_SPEED_KT = 20;
export const MAX_NOSE_WHEEL_DEG = 75;
export const NOSE_WHEEL_RATE_DEG_PER_S = 25;

const SPOOL_TIME_CONSTANT_S = 1.8;
// Accelerations in m/s². Idle thrust keeps the aircraft rolling at about 9 kt, but does not start it.
const IDLE_ACCELERATION = 0.15;
const THRUST_ACCELERATION = 0.9;
const BREAKAWAY_RESISTANCE = 0.24;
const ROLLING_RESISTANCE = 0.12;
const TYRE_SCRUB_RESISTANCE = 0.08;
const BRAKE_DECELERATION = 2.2;
const MAX_LATERAL_ACCELERATION = 2.5;
const DRAG_PER_SPEED_SQUARED = 0.0014;

export interface TaxiControls {
  /** From -1, full left, to 1. */
  tiller: number;
  /** From 0, idle, to 1. */
  thrust: number;
  /** From 0 to 1. */
  brake: number;
}

/** `position` is the point between the main wheels. */
export interface Motion extends Pose {
  /** Of the nose wheel, and negative during pushback. */
  speedMps: number;
  noseWheelDeg: number;
  /** Follows the thrust lever with a lag. */
  engineThrust: number;
}

export function createMotion({ position, headingDeg }: Pose): Motion {
  return { position, headingDeg, speedMps: 0, noseWheelDeg: 0, engineThrust: 0 };
}

export function getSpeedKt({ speedMps }: Motion): number {
  return Math.abs(speedMps) / MPS_PER_KT;
}

export function moveToward(value: number, target: number, maxChange: number): number {
  return value + clampValue(target - value, -maxChange, maxChange);
}

/** The response is quadratic, for fine control near the centre of a short slider. */
function getCommandedNoseWheelDeg(motion: Motion, tiller: number): number {
  const authority = clampValue(
    (MAX_SPEED_KT - getSpeedKt(motion)) / (MAX_SPEED_KT - FULL_AUTHORITY_SPEED_KT),
    0,
    1,
  );
  return tiller * Math.abs(tiller) * authority * MAX_NOSE_WHEEL_DEG;
}

function calculateSpeed({ speedMps, noseWheelDeg, engineThrust }: Motion, brake: number): number {
  const resistance =
    (speedMps === 0 ? BREAKAWAY_RESISTANCE : ROLLING_RESISTANCE) +
    TYRE_SCRUB_RESISTANCE * (Math.abs(noseWheelDeg) / MAX_NOSE_WHEEL_DEG) +
    DRAG_PER_SPEED_SQUARED * speedMps * speedMps +
    BRAKE_DECELERATION * brake;
  const acceleration = IDLE_ACCELERATION + THRUST_ACCELERATION * engineThrust - resistance;
  return clampValue(speedMps + acceleration * STEP_S, 0, MAX_SPEED_KT * MPS_PER_KT);
}

/** A bicycle model: the main gear rolls straight ahead, and the nose tyres skid beyond their grip. */
export function stepMotion(motion: Motion, { tiller, thrust, brake }: TaxiControls): Motion {
  const speedMps = calculateSpeed(motion, brake);
  const noseWheelDeg = moveToward(
    motion.noseWheelDeg,
    getCommandedNoseWheelDeg(motion, tiller),
    NOSE_WHEEL_RATE_DEG_PER_S * STEP_S,
  );
  const { wheelbaseM } = AIRCRAFT_GEOMETRY;
  const maxSine = (MAX_LATERAL_ACCELERATION * wheelbaseM) / (speedMps * speedMps);
  const sine = clampValue(Math.sin(convertToRadians(noseWheelDeg)), -maxSine, maxSine);
  const distanceM = speedMps * STEP_S;
  return {
    position: getOffsetPoint(motion, distanceM * Math.sqrt(1 - sine * sine)),
    headingDeg: normalizeAngle(motion.headingDeg + convertToDegrees((distanceM * sine) / wheelbaseM)),
    speedMps,
    noseWheelDeg,
    engineThrust: motion.engineThrust + ((thrust - motion.engineThrust) * STEP_S) / SPOOL_TIME_CONSTANT_S,
  };
}
