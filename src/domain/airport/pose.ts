import type { Pose } from './airport';
import { convertToDegrees, convertToRadians, normalizeAngle } from '../geometry/polar';
import type { Point } from '../geometry/rect';

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getHeadingDeg(start: Point, end: Point): number {
  return normalizeAngle(convertToDegrees(Math.atan2(end.x - start.x, end.y - start.y)));
}

export function reversePose({ position, headingDeg }: Pose): Pose {
  return { position, headingDeg: normalizeAngle(headingDeg + 180) };
}

export function getOffsetPoint({ position, headingDeg }: Pose, forwardM: number, rightM = 0): Point {
  const headingRad = convertToRadians(headingDeg);
  const east = Math.sin(headingRad);
  const north = Math.cos(headingRad);
  return {
    x: position.x + forwardM * east + rightM * north,
    y: position.y + forwardM * north - rightM * east,
  };
}

export function movePose(pose: Pose, forwardM: number, rightM = 0): Pose {
  return { position: getOffsetPoint(pose, forwardM, rightM), headingDeg: pose.headingDeg };
}

/** The inverse of `getOffsetPoint`. */
export function getOffset(
  { position, headingDeg }: Pose,
  point: Point,
): { forwardM: number; rightM: number } {
  const headingRad = convertToRadians(headingDeg);
  const east = Math.sin(headingRad);
  const north = Math.cos(headingRad);
  const deltaX = point.x - position.x;
  const deltaY = point.y - position.y;
  return { forwardM: deltaX * east + deltaY * north, rightM: deltaX * north - deltaY * east };
}
