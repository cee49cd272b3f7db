import { Quaternion, Vector3 } from 'three';

import type { Finish } from './finishes';
import type { Point } from '../../../domain/geometry/rect';
import { BLANK_UV } from '../liveryAtlas';

/** Metres: to the right of the centre line, above the ground, and aft of the nose. */
export type AirframePoint = [rightM: number, heightM: number, stationM: number];

export interface Vertex {
  position: AirframePoint;
  uv: Point;
}

/** A skin over rings that have the same number of vertices. */
export interface Surface {
  rings: Vertex[][];
  finish: Finish;
  /** True when the last vertex of each ring joins the first. */
  isClosed: boolean;
}

/** Scales the number of segments: 1 is the full model. */
export type Detail = number;

export type RevolvedProfile = [axialM: number, radiusM: number][];

export interface Axis {
  origin: AirframePoint;
  direction: AirframePoint;
}

const AFT = new Vector3(0, 0, 1);

/** Returns the `segmentCount + 1` values that divide the range from 0 to 1 evenly. */
export function getFractions(segmentCount: number): number[] {
  const roundedCount = Math.ceil(segmentCount);
  return Array.from({ length: roundedCount + 1 }, (_, index) => index / roundedCount);
}

/** Returns the angles of a closed ring's vertices, in radians. */
function getRingAngles(segmentCount: number): number[] {
  return getFractions(segmentCount)
    .slice(1)
    .map((fraction) => fraction * 2 * Math.PI);
}

export function mapVertices(surface: Surface, mapVertex: (vertex: Vertex) => Vertex): Surface {
  return { ...surface, rings: surface.rings.map((ring) => ring.map(mapVertex)) };
}

/** Returns `surfaces` together with their mirror images across the centre line. */
export function addMirrorImages(surfaces: Surface[]): Surface[] {
  const mirrorVertex = ({ position, uv }: Vertex): Vertex => ({
    position: [-position[0], position[1], position[2]],
    uv,
  });
  return [...surfaces, ...surfaces.map((surface) => mapVertices(surface, mirrorVertex))];
}

export function revolveProfile(
  profile: RevolvedProfile,
  axis: Axis,
  segmentCount: number,
  finish: Finish,
): Surface {
  const rotation = new Quaternion().setFromUnitVectors(AFT, new Vector3(...axis.direction).normalize());
  const origin = new Vector3(...axis.origin);
  const angles = getRingAngles(segmentCount);
  const point = new Vector3();
  const rings = profile.map(([axialM, radiusM]) =>
    angles.map((angleRad): Vertex => {
      point.set(radiusM * Math.sin(angleRad), radiusM * Math.cos(angleRad), axialM);
      point.applyQuaternion(rotation).add(origin);
      return { position: [point.x, point.y, point.z], uv: BLANK_UV };
    }),
  );
  return { rings, finish, isClosed: true };
}

/** One elliptical cross-section of a streamlined body. */
export type PodSection = [stationM: number, bottomM: number, topM: number, halfWidthM: number];

/** A `squareness` of 0 gives ellipses; towards 1 the sections approach rectangles. */
export interface PodShape {
  rightM: number;
  sections: PodSection[];
  squareness: number;
}

export function loftPod(shape: PodShape, segmentCount: number, finish: Finish): Surface {
  const squareOff = (value: number): number => Math.sign(value) * Math.abs(value) ** (1 - shape.squareness);
  const angles = getRingAngles(4 * Math.ceil(segmentCount / 4));
  const rings = shape.sections.map(([stationM, bottomM, topM, halfWidthM]) =>
    angles.map((angleRad): Vertex => {
      const rightM = shape.rightM + halfWidthM * squareOff(Math.sin(angleRad));
      const heightM = (topM + bottomM + (topM - bottomM) * squareOff(Math.cos(angleRad))) / 2;
      return { position: [rightM, heightM, stationM], uv: BLANK_UV };
    }),
  );
  return { rings, finish, isClosed: true };
}
