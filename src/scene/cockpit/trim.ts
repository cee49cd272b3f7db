import { type BufferGeometry, Color, Float32BufferAttribute, Vector3 } from 'three';

import {
  type Coordinates,
  createPoints,
  createSurfaceGeometry,
  subdivideRows,
  type Surface,
} from './surface';
import { convertToRadians } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import { createSeries } from '../../domain/geometry/series';

const TRIM_COLORS = {
  lining: '#AAB6BD',
  frame: '#6A7B85',
  structure: '#4B6370',
  padding: '#262B30',
  black: '#16191D',
  carpet: '#343C48',
  fabric: '#3A4658',
  metal: '#B4BABE',
  white: '#F0F0EA',
  red: '#D3282C',
};

/** An untextured surface. */
export interface Trim extends Surface {
  color: keyof typeof TRIM_COLORS;
}

export type TubeNode = [x: number, y: number, z: number, radius: number];

const SHEET_STEP_COUNT = 3;
const TUBE_ANGLES_RAD = createSeries(0, 2 * Math.PI, 9).slice(1);
/** Oblique, so that no tube runs parallel to it. */
const TUBE_REFERENCE_AXIS = new Vector3(0.7, 0.1, 0.7).normalize();
const BOX_CORNER_STEP_COUNT = 2;
const CORNER_SIGNS = [
  [1, 1],
  [-1, 1],
  [-1, -1],
  [1, -1],
] as const;

/** Returns the outline of a rounded rectangle that is centred on the origin. */
export function listRoundedRectPoints(
  width: number,
  height: number,
  radius: number,
  cornerStepCount: number,
): Point[] {
  return CORNER_SIGNS.flatMap(([signX, signY], quadrant) =>
    createSeries((quadrant * Math.PI) / 2, ((quadrant + 1) * Math.PI) / 2, cornerStepCount + 1).map(
      (angleRad) => ({
        x: signX * (width / 2 - radius) + radius * Math.cos(angleRad),
        y: signY * (height / 2 - radius) + radius * Math.sin(angleRad),
      }),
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
    return listRoundedRectPoints(
      width - 2 * inset,
      depth - 2 * inset,
      radius - inset / 2,
      BOX_CORNER_STEP_COUNT,
    ).map((point) => {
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
