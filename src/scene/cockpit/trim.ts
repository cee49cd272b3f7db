import { type BufferGeometry, Color, Float32BufferAttribute, Vector2, Vector3 } from 'three';

import {
  type Coordinates,
  createPoints,
  createRange,
  createSurfaceGeometry,
  subdivideRows,
  type Surface,
} from './surface';
import { convertToRadians } from '../../domain/geometry/polar';

export const TRIM_COLORS = {
  lining: '#9AA6AD',
  frame: '#66757F',
  structure: '#4B6370',
  padding: '#2B3138',
  black: '#16191D',
  carpet: '#343C48',
  fabric: '#3B4763',
  metal: '#B4BABE',
  white: '#F0F0EA',
  red: '#D3282C',
};

/** An untextured surface. */
export interface Trim extends Surface {
  color: keyof typeof TRIM_COLORS;
}

export type TubeNode = [x: number, y: number, z: number, radius: number];

const SHEET_STEP_COUNT = 4;
const TUBE_ANGLES_RAD = createRange(0, 2 * Math.PI, 10).slice(1);
/** Oblique, so that no tube runs parallel to it. */
const TUBE_REFERENCE_AXIS = new Vector3(0.7, 0.1, 0.7).normalize();
const CORNER_DIRECTIONS = [0, 1, 2, 3].map((quadrant) =>
  createRange(0, 90, 3).map((angleDeg) =>
    new Vector2(1, 0).rotateAround(new Vector2(), convertToRadians(quadrant * 90 + angleDeg)),
  ),
);
const CORNER_SIGNS = [new Vector2(1, 1), new Vector2(-1, 1), new Vector2(-1, -1), new Vector2(1, -1)];

/** Returns the outline of a rounded rectangle that is centred on the origin. */
export function listRoundedRectPoints(width: number, height: number, radius: number): Vector2[] {
  const cornerCenter = new Vector2(width / 2 - radius, height / 2 - radius);
  return CORNER_SIGNS.flatMap((signs, quadrant) =>
    (CORNER_DIRECTIONS[quadrant] ?? []).map((direction) =>
      cornerCenter.clone().multiply(signs).addScaledVector(direction, radius),
    ),
  );
}

/** A sheet that is stretched between lines of equally many points. */
export function createSheet(color: Trim['color'], ...lines: Coordinates[][]): Trim {
  const rows = lines.map((line) => createPoints(...line));
  return { color, rows: subdivideRows(rows, SHEET_STEP_COUNT) };
}

/** A tube through `nodes`, with domed ends. */
export function createTube(color: Trim['color'], ...nodes: TubeNode[]): Trim {
  const rows = nodes.flatMap(([x, y, z, radius], index) => {
    const center = new Vector3(x, y, z);
    const tangent = new Vector3()
      .fromArray(nodes[index + 1] ?? [x, y, z])
      .sub(new Vector3().fromArray(nodes[index - 1] ?? [x, y, z]))
      .normalize();
    const side = tangent.clone().cross(TUBE_REFERENCE_AXIS).normalize();
    const up = tangent.clone().cross(side);
    const createRing = (scale: number, advance: number): Vector3[] =>
      TUBE_ANGLES_RAD.map((angleRad) =>
        center
          .clone()
          .addScaledVector(side, Math.cos(angleRad) * radius * scale)
          .addScaledVector(up, Math.sin(angleRad) * radius * scale)
          .addScaledVector(tangent, advance * radius),
      );
    return [
      ...(index === 0 ? [createRing(0, -0.5), createRing(0.7, -0.4)] : []),
      createRing(1, 0),
      ...(index === nodes.length - 1 ? [createRing(0.7, 0.4), createRing(0, 0.5)] : []),
    ];
  });
  return { color, rows, isClosed: true };
}

/** A box with rounded edges. A positive `tiltDeg` leans its top aft. */
export function createRoundedBox(
  color: Trim['color'],
  center: Coordinates,
  [width, height, depth]: Coordinates,
  radius: number,
  tiltDeg = 0,
): Trim {
  const origin = new Vector3(...center);
  const cosine = Math.cos(convertToRadians(tiltDeg));
  const sine = Math.sin(convertToRadians(tiltDeg));
  function createRing(y: number, inset: number, scale = 1): Vector3[] {
    return listRoundedRectPoints(width - 2 * inset, depth - 2 * inset, radius - inset / 2).map((point) => {
      const z = point.y * scale;
      return new Vector3(point.x * scale, y * cosine - z * sine, y * sine + z * cosine).add(origin);
    });
  }
  const createHalf = (sign: number): Vector3[][] => [
    createRing(sign * (height / 2 - radius), 0),
    createRing(sign * (height / 2 - 0.3 * radius), 0.3 * radius),
    createRing((sign * height) / 2, radius),
    createRing((sign * height) / 2, radius, 0),
  ];
  return { color, rows: [...createHalf(-1).reverse(), ...createHalf(1)], isClosed: true };
}

export function createTrimGeometry(trims: Trim[]): BufferGeometry {
  const albedos = trims.flatMap(({ color, rows }) => {
    const albedo = new Color(TRIM_COLORS[color]).toArray();
    return rows.flat().flatMap(() => albedo);
  });
  return createSurfaceGeometry(trims).setAttribute('albedo', new Float32BufferAttribute(albedos, 3));
}
