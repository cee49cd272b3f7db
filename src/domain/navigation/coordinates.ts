import { normalizeAngle } from '../geometry/polar';

export interface Coordinates {
  latitudeDeg: number;
  longitudeDeg: number;
}

export interface Offset {
  eastNm: number;
  northNm: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_NM = 3440.065;

/** Returns the great-circle distance. */
export function getDistanceNm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.latitudeDeg - from.latitudeDeg) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitudeDeg * RADIANS_PER_DEGREE) *
      Math.cos(to.latitudeDeg * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing. Magnetic variation is zero, so it is both true and magnetic. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitude = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDifference = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDifference) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDifference);
  return normalizeAngle(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function projectPosition(from: Coordinates, bearingDeg: number, distanceNm: number): Coordinates {
  const arc = distanceNm / EARTH_RADIUS_NM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const fromLatitude = from.latitudeDeg * RADIANS_PER_DEGREE;
  const latitudeSine =
    Math.sin(fromLatitude) * Math.cos(arc) + Math.cos(fromLatitude) * Math.sin(arc) * Math.cos(bearing);
  const longitudeDifference = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLatitude),
    Math.cos(arc) - Math.sin(fromLatitude) * latitudeSine,
  );
  return {
    latitudeDeg: Math.asin(latitudeSine) / RADIANS_PER_DEGREE,
    longitudeDeg: normalizeAngle(from.longitudeDeg + longitudeDifference / RADIANS_PER_DEGREE + 180) - 180,
  };
}

/** Returns `position` in an azimuthal equidistant projection centred on `origin`. */
export function getOffset(origin: Coordinates, position: Coordinates): Offset {
  const distanceNm = getDistanceNm(origin, position);
  const bearing = getBearingDeg(origin, position) * RADIANS_PER_DEGREE;
  return { eastNm: distanceNm * Math.sin(bearing), northNm: distanceNm * Math.cos(bearing) };
}

export interface Ray {
  position: Coordinates;
  bearingDeg: number;
}

/** Returns how far along `ray` the point abeam `position` lies. It is negative behind the ray's origin. */
export function getAlongTrackDistanceNm(ray: Ray, position: Coordinates): number {
  const angle = (getBearingDeg(ray.position, position) - ray.bearingDeg) * RADIANS_PER_DEGREE;
  return getDistanceNm(ray.position, position) * Math.cos(angle);
}

const MAX_INTERSECTION_DISTANCE_NM = 500;

/** Returns where two rays cross, by a plane triangle on their baseline, or undefined if they diverge. */
export function findIntersection(first: Ray, second: Ray): Coordinates | undefined {
  const firstAngle = (first.bearingDeg - getBearingDeg(first.position, second.position)) * RADIANS_PER_DEGREE;
  const secondAngle =
    (getBearingDeg(second.position, first.position) - second.bearingDeg) * RADIANS_PER_DEGREE;
  const scaleNm = getDistanceNm(first.position, second.position) / Math.sin(firstAngle + secondAngle);
  const firstDistanceNm = scaleNm * Math.sin(secondAngle);
  const secondDistanceNm = scaleNm * Math.sin(firstAngle);
  const isAhead = firstDistanceNm > 0 && secondDistanceNm > 0;
  return isAhead && firstDistanceNm < MAX_INTERSECTION_DISTANCE_NM
    ? projectPosition(first.position, first.bearingDeg, firstDistanceNm)
    : undefined;
}

/** Returns a copy of `items`, nearest to `position` first. */
export function sortByDistance<Item extends { position: Coordinates }>(
  items: Item[],
  position: Coordinates,
): Item[] {
  return [...items].sort((a, b) => getDistanceNm(position, a.position) - getDistanceNm(position, b.position));
}
