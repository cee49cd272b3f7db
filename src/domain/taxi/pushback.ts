import { moveToward, NOSE_WHEEL_RATE_DEG_PER_S, STEP_S, type Motion } from './motion';
import type { Pose, Stand } from '../airport/airport';
import { STANDS, TAXILANE_Y } from '../airport/layout';
import {
  createCorner,
  createCurve,
  getLength,
  getPoseAt,
  getSegments,
  type Segment,
} from '../airport/polyline';
import { getHeadingDeg, getOffset, getOffsetPoint } from '../airport/pose';
import { convertToDegrees, convertToRadians, getTurnAngleDeg, normalizeAngle } from '../geometry/polar';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

const TOW_SPEED_MPS = 2.3;
const TOW_ACCELERATION = 0.5;
const MIN_TOW_SPEED_MPS = 0.2;
const TOW_RADIUS_M = 22;
const TOW_STRAIGHT_M = 8;
const MAX_YAW_RATE_DEG_PER_S = 8;
/** The heading follows a chord of twice this length, which smooths the path's vertices. */
const HALF_CHORD_M = 3;
const STAND_TOLERANCE = { forwardM: 28, rightM: 10, headingDeg: 30 };

export interface Pushback {
  /** The path of the main gear. */
  segments: Segment[];
  distanceM: number;
}

/** Returns the stand at which `pose` is nose-in. */
export function findStand(pose: Pose): Stand | undefined {
  return STANDS.find((stand) => {
    if (Math.abs(getTurnAngleDeg(stand.headingDeg, pose.headingDeg)) > STAND_TOLERANCE.headingDeg)
      return false;
    const { forwardM, rightM } = getOffset(stand, pose.position);
    return Math.abs(forwardM) < STAND_TOLERANCE.forwardM && Math.abs(rightM) < STAND_TOLERANCE.rightM;
  });
}

/** Plans a tow that ends on the taxilane with the heading `finalHeadingDeg`. */
export function planPushback({ position }: Pose, finalHeadingDeg: number): Pushback {
  const junction = { position: { x: position.x, y: TAXILANE_Y }, headingDeg: finalHeadingDeg };
  const end = getOffsetPoint(junction, -TOW_RADIUS_M - TOW_STRAIGHT_M);
  const curve = createCurve(createCorner(position, junction.position, end), TOW_RADIUS_M);
  return { segments: getSegments([position, ...curve, end]), distanceM: 0 };
}

/** `pushback` is undefined once the tow has ended. */
export function stepPushback(
  motion: Motion,
  { segments, distanceM }: Pushback,
): { motion: Motion; pushback?: Pushback } {
  const remainingM = getLength(segments) - distanceM;
  if (remainingM <= 0) return { motion: { ...motion, speedMps: 0, noseWheelDeg: 0 } };

  const towSpeedMps = Math.min(
    TOW_SPEED_MPS,
    Math.max(Math.sqrt(2 * TOW_ACCELERATION * Math.min(distanceM, remainingM)), MIN_TOW_SPEED_MPS),
  );
  const stepM = towSpeedMps * STEP_S;
  const nextDistanceM = distanceM + stepM;
  const pathHeadingDeg = getHeadingDeg(
    getPoseAt(segments, nextDistanceM + HALF_CHORD_M).position,
    getPoseAt(segments, nextDistanceM - HALF_CHORD_M).position,
  );
  const yawDeg = moveToward(
    0,
    getTurnAngleDeg(motion.headingDeg, pathHeadingDeg),
    MAX_YAW_RATE_DEG_PER_S * STEP_S,
  );
  const noseWheelDeg = -convertToDegrees(
    Math.atan((convertToRadians(yawDeg) / stepM) * AIRCRAFT_GEOMETRY.wheelbaseM),
  );
  return {
    motion: {
      position: getPoseAt(segments, nextDistanceM).position,
      headingDeg: normalizeAngle(motion.headingDeg + yawDeg),
      speedMps: -towSpeedMps,
      noseWheelDeg: moveToward(motion.noseWheelDeg, noseWheelDeg, NOSE_WHEEL_RATE_DEG_PER_S * STEP_S),
      engineThrust: 0,
    },
    pushback: { segments, distanceM: nextDistanceM },
  };
}
