import { Vector3 } from 'three';

import type { Coordinates } from './surface';
import { listRoundedRectPoints, type Trim } from './trim';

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
  /** `x` and `y` are millimetres from the centre: aft or outboard, and up. */
  getPoint: (x: number, y: number) => Vector3;
}

const CENTER_POST: Pillar = { sill: [0, -345, -1060], header: [0, 235, -550] };
const FRONT_PILLAR: Pillar = { sill: [-910, -345, -720], header: [-770, 235, -330] };
const MIDDLE_PILLAR: Pillar = { sill: [-1110, -330, 110], header: [-880, 235, 170] };
const REAR_PILLAR: Pillar = { sill: [-1190, -240, 660], header: [-950, 215, 560] };

/** The left side, from the centre line aft. */
export const PILLARS = [CENTER_POST, FRONT_PILLAR, MIDDLE_PILLAR, REAR_PILLAR];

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
  return { center: getPoint(0, 0), width, height, outwardNormal: across.cross(upward).normalize(), getPoint };
}

/** The left windscreen, sliding window and fixed window. */
export const WINDOW_BAYS = [
  createBay(CENTER_POST, FRONT_PILLAR),
  createBay(FRONT_PILLAR, MIDDLE_PILLAR),
  createBay(MIDDLE_PILLAR, REAR_PILLAR),
];

export function createWindowFrames(): Trim[] {
  return WINDOW_BAYS.flatMap(({ width, height, outwardNormal, getPoint }) =>
    FRAME_BANDS.map(({ color, profile }) => ({
      color,
      isClosed: true,
      rows: profile.map(([inset, depth, radius]) =>
        listRoundedRectPoints(width - 2 * inset, height - 2 * inset, radius).map(({ x, y }) =>
          getPoint(x, y).addScaledVector(outwardNormal, depth),
        ),
      ),
    })),
  );
}
