import type { Pose, StopBar } from '../airport/airport';
import { getAirport } from '../airport/getAirport';
import { getDistance, getOffset, getOffsetPoint } from '../airport/pose';
import { getTurnAngleDeg } from '../geometry/polar';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

const REQUEST_RANGE_M = 75;
const REQUEST_MAX_ANGLE_DEG = 60;
/** The main gear is this far past the bar when the tail has cleared it. */
const RELIGHT_DISTANCE_M = 25;
const ABANDON_DISTANCE_M = 130;

function getNoseOffset(stopBar: StopBar, pose: Pose): ReturnType<typeof getOffset> {
  return getOffset(stopBar, getOffsetPoint(pose, AIRCRAFT_GEOMETRY.noseForwardM));
}

function findLitStopBar(
  clearedIds: readonly string[],
  isMatch: (stopBar: StopBar) => boolean,
): StopBar | undefined {
  return getAirport().stopBars.find((stopBar) => !clearedIds.includes(stopBar.id) && isMatch(stopBar));
}

export function findLitStopBarAhead(pose: Pose, clearedIds: readonly string[]): StopBar | undefined {
  return findLitStopBar(clearedIds, (stopBar) => {
    const { forwardM, rightM } = getNoseOffset(stopBar, pose);
    return (
      forwardM < 0 &&
      forwardM > -REQUEST_RANGE_M &&
      Math.abs(rightM) < stopBar.widthM &&
      Math.abs(getTurnAngleDeg(pose.headingDeg, stopBar.headingDeg)) < REQUEST_MAX_ANGLE_DEG
    );
  });
}

/** Tests the nose, and only toward the runway: a vacating aircraft needs no clearance. */
export function findCrossedStopBar(
  previous: Pose,
  next: Pose,
  clearedIds: readonly string[],
): StopBar | undefined {
  return findLitStopBar(clearedIds, (stopBar) => {
    const { forwardM, rightM } = getNoseOffset(stopBar, next);
    return (
      forwardM >= 0 && Math.abs(rightM) < stopBar.widthM && getNoseOffset(stopBar, previous).forwardM < 0
    );
  });
}

/** Relights the bars that the aircraft has passed or left. Returns `clearedIds` itself if there are none. */
export function relightStopBars({ position }: Pose, clearedIds: readonly string[]): readonly string[] {
  const stillCleared = getAirport().stopBars.filter(
    (stopBar) =>
      clearedIds.includes(stopBar.id) &&
      getOffset(stopBar, position).forwardM < RELIGHT_DISTANCE_M &&
      getDistance(stopBar.position, position) < ABANDON_DISTANCE_M,
  );
  return stillCleared.length === clearedIds.length ? clearedIds : stillCleared.map(({ id }) => id);
}
