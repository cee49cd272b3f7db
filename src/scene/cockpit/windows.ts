import { Vector3 } from 'three';

import type { Coordinates } from './surface';
import { listRoundedRectPoints, type Trim } from './trim';
import { getPolarPoint } from '../../domain/geometry/polar';
import { createSeries } from '../../domain/geometry/series';

interface Pillar {
  sill: Coordinates;
  header: Coordinates;
}

/** The opening between two pillars. */
export interface WindowBay {
  center: Vector3;
  width: number;
  height: number;
  outwardNormal: Vector3;
  /** From the middle of one edge to the middle of the opposite one. */
  across: Vector3;
  upward: Vector3;
  /** `x` and `y` are millimetres from the centre: aft or outboard, and up. */
  getPoint: (x: number, y: number) => Vector3;
}

const CENTER_POST: Pillar = { sill: [0, -372, -1082], header: [0, 235, -550] };
const FRONT_PILLAR: Pillar = { sill: [-915, -372, -738], header: [-770, 235, -330] };
const MIDDLE_PILLAR: Pillar = { sill: [-1110, -330, 110], header: [-880, 235, 170] };
const REAR_PILLAR: Pillar = { sill: [-1190, -240, 660], header: [-950, 215, 560] };

/** The left side, from the centre line aft. */
export const PILLARS = [CENTER_POST, FRONT_PILLAR, MIDDLE_PILLAR, REAR_PILLAR];

const CORNER_STEP_COUNT = 6;
/** Each band runs from the lining to the glass, as [inset from the bay's edge, depth, corner radius]. */
const FRAME_BANDS: { color: Trim['color']; profile: Coordinates[] }[] = [
  {
    color: 'frame',
    profile: [
      [-3, 0, 0],
      [16, -6, 50],
      [25, -3, 56],
      [30, 6, 58],
      [31, 22, 58],
    ],
  },
  {
    color: 'padding',
    profile: [
      [30, 20, 58],
      [41, 22, 52],
      [43, 27, 50],
    ],
  },
  {
    color: 'black',
    profile: [
      [42, 26, 50],
      [47, 28, 48],
      [47, 36, 48],
    ],
  },
];

const SCREW = { inset: 35.5, depth: 19.5, radius: 3 };
const SCREW_ANGLES_DEG = createSeries(0, 360, 7).slice(1);

function createBay(first: Pillar, second: Pillar): WindowBay {
  const firstSill = new Vector3(...first.sill);
  const secondSill = new Vector3(...second.sill);
  const firstHeader = new Vector3(...first.header);
  const secondHeader = new Vector3(...second.header);
  const across = secondSill.clone().add(secondHeader).sub(firstSill).sub(firstHeader).divideScalar(2);
  const upward = firstHeader.clone().add(secondHeader).sub(firstSill).sub(secondSill).divideScalar(2);
  const width = across.length();
  const height = upward.length();
  function getPoint(x: number, y: number): Vector3 {
    const headerPoint = firstHeader.clone().lerp(secondHeader, x / width + 0.5);
    return firstSill
      .clone()
      .lerp(secondSill, x / width + 0.5)
      .lerp(headerPoint, y / height + 0.5);
  }
  return {
    center: getPoint(0, 0),
    width,
    height,
    across,
    upward,
    outwardNormal: across.clone().cross(upward).normalize(),
    getPoint,
  };
}

/** The left windscreen, sliding window and fixed window. */
export const WINDOW_BAYS = [
  createBay(CENTER_POST, FRONT_PILLAR),
  createBay(FRONT_PILLAR, MIDDLE_PILLAR),
  createBay(MIDDLE_PILLAR, REAR_PILLAR),
];

/** The screw heads along the two pillars of each frame. */
export function createWindowScrews(): Trim[] {
  return WINDOW_BAYS.flatMap(({ width, height, outwardNormal, getPoint }) =>
    [SCREW.inset - width / 2, width / 2 - SCREW.inset].flatMap((x) =>
      createSeries(-0.36 * height, 0.36 * height, 6).map((y): Trim => {
        const createRing = (radius: number, depth: number): Vector3[] =>
          SCREW_ANGLES_DEG.map((angleDeg) => getPolarPoint({ x, y }, radius, angleDeg)).map((point) =>
            getPoint(point.x, point.y).addScaledVector(outwardNormal, depth),
          );
        return {
          color: 'frame',
          isClosed: true,
          rows: [createRing(SCREW.radius, SCREW.depth), createRing(0, SCREW.depth - 2)],
        };
      }),
    ),
  );
}

export function createWindowFrames(): Trim[] {
  return WINDOW_BAYS.flatMap(({ width, height, outwardNormal, getPoint }) =>
    FRAME_BANDS.map(({ color, profile }) => ({
      color,
      isClosed: true,
      rows: profile.map(([inset, depth, radius]) =>
        listRoundedRectPoints(width - 2 * inset, height - 2 * inset, radius, CORNER_STEP_COUNT).map(
          ({ x, y }) => getPoint(x, y).addScaledVector(outwardNormal, depth),
        ),
      ),
    })),
  );
}
