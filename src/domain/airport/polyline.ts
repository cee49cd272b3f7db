import type { Pose } from './airport';
import { getDistance, getHeadingDeg, movePose } from './pose';
import { clampValue } from '../geometry/clampValue';
import { interpolatePoint } from '../geometry/offsets';
import { convertToRadians, getTurnAngleDeg } from '../geometry/polar';
import type { Point } from '../geometry/rect';

const CURVE_SEGMENT_COUNT = 12;

export interface Segment {
  start: Point;
  end: Point;
  headingDeg: number;
  lengthM: number;
  /** The distance along the polyline at `start`. */
  startDistanceM: number;
}

export interface Corner {
  position: Point;
  inboundDeg: number;
  outboundDeg: number;
}

/** Returns `first`, `first + step` and so on, up to and including `last`. */
export function createRange(first: number, last: number, step: number): number[] {
  const values = [];
  for (let index = 0; first + index * step <= last + 1e-6; index += 1) values.push(first + index * step);
  return values;
}

/** Omits segments without length. */
export function getSegments(points: Point[]): Segment[] {
  const segments: Segment[] = [];
  let startDistanceM = 0;
  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const lengthM = getDistance(start, end);
    if (lengthM < 1e-6) return;
    segments.push({ start, end, headingDeg: getHeadingDeg(start, end), lengthM, startDistanceM });
    startDistanceM += lengthM;
  });
  return segments;
}

export function getLength(segments: Segment[]): number {
  const lastSegment = segments.at(-1);
  return lastSegment ? lastSegment.startDistanceM + lastSegment.lengthM : 0;
}

/** Extrapolates where `distanceM` lies beyond either end. */
export function getPoseAt(segments: Segment[], distanceM: number): Pose {
  const segment =
    segments.find(({ startDistanceM, lengthM }) => distanceM <= startDistanceM + lengthM) ?? segments.at(-1);
  if (!segment) throw new Error(`No pose at distanceM ${distanceM}: segments is empty`);
  const fraction = (distanceM - segment.startDistanceM) / segment.lengthM;
  return { position: interpolatePoint(segment.start, segment.end, fraction), headingDeg: segment.headingDeg };
}

/** Returns evenly spaced poses, both ends included, at most `maxSpacingM` apart. */
export function samplePolyline(points: Point[], maxSpacingM: number): Pose[] {
  const segments = getSegments(points);
  const lengthM = getLength(segments);
  return createRange(0, lengthM, lengthM / Math.ceil(lengthM / maxSpacingM)).map((distanceM) =>
    getPoseAt(segments, distanceM),
  );
}

/** Returns the fraction of `segment`, from 0 to 1, at which it is nearest to `point`. */
function getNearestFraction({ start, end, lengthM }: Segment, point: Point): number {
  const dotProduct = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return clampValue(dotProduct / (lengthM * lengthM), 0, 1);
}

export function getDistanceToSegment(segment: Segment, point: Point): number {
  return getDistance(point, interpolatePoint(segment.start, segment.end, getNearestFraction(segment, point)));
}

/** Returns the distance along `segments` at which they are nearest to `point`, and how near that is. */
export function projectPoint(segments: Segment[], point: Point): { distanceM: number; deviationM: number } {
  let distanceM = 0;
  let deviationM = Infinity;
  for (const segment of segments) {
    const segmentDeviationM = getDistanceToSegment(segment, point);
    if (segmentDeviationM >= deviationM) continue;
    deviationM = segmentDeviationM;
    distanceM = segment.startDistanceM + getNearestFraction(segment, point) * segment.lengthM;
  }
  return { distanceM, deviationM };
}

/** Shifts each vertex by `rightM` at right angles to the mean heading of its two segments. */
export function offsetPolyline(points: Point[], rightM: number): Point[] {
  return points.map((position, index) => {
    const headingDeg = getHeadingDeg(points[index - 1] ?? position, points[index + 1] ?? position);
    return movePose({ position, headingDeg }, 0, rightM).position;
  });
}

export function createCorner(previous: Point, position: Point, next: Point): Corner {
  return {
    position,
    inboundDeg: getHeadingDeg(previous, position),
    outboundDeg: getHeadingDeg(position, next),
  };
}

export function getCornerAngleDeg({ inboundDeg, outboundDeg }: Corner): number {
  return getTurnAngleDeg(inboundDeg, outboundDeg);
}

/** Returns the distance from `corner` to either end of its curve. */
export function getTangentLength(corner: Corner, radiusM: number): number {
  return radiusM * Math.tan(convertToRadians(Math.abs(getCornerAngleDeg(corner))) / 2);
}

/** Returns the circular arc that is tangent to both legs of `corner`. */
export function createCurve(corner: Corner, radiusM: number): Point[] {
  const angleDeg = getCornerAngleDeg(corner);
  const insideM = Math.sign(angleDeg) * radiusM;
  const inboundPose = { position: corner.position, headingDeg: corner.inboundDeg };
  const { position } = movePose(inboundPose, -getTangentLength(corner, radiusM), insideM);
  return createRange(0, 1, 1 / CURVE_SEGMENT_COUNT).map(
    (fraction) =>
      movePose({ position, headingDeg: corner.inboundDeg + angleDeg * fraction }, 0, -insideM).position,
  );
}

/** Shifts the legs of `corner` toward the inside of the turn, each by its own distance. */
export function insetCorner(corner: Corner, inboundInsetM: number, outboundInsetM: number): Corner {
  const sine = Math.sin(convertToRadians(Math.abs(getCornerAngleDeg(corner))));
  const { position } = movePose(
    { position: corner.position, headingDeg: corner.inboundDeg },
    -outboundInsetM / sine,
  );
  return {
    ...corner,
    position: movePose({ position, headingDeg: corner.outboundDeg }, inboundInsetM / sine).position,
  };
}
