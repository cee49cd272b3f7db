import type { Finish } from './finishes';
import { getFractions, type Detail, type Surface, type Vertex } from './surface';
import { convertToRadians } from '../../../domain/geometry/polar';
import { BLANK_UV } from '../liveryAtlas';

/** Starts with the position of the leading edge. `cantDeg` is 0 on a level surface and 90 on an upright one. */
export type AerofoilSection = [
  rightM: number,
  heightM: number,
  stationM: number,
  chordM: number,
  thicknessRatio: number,
  cantDeg: number,
];

/** Enough for a door or an antenna. */
export const THIN_PLATE_DETAIL: Detail = 0.2;

/** The NACA four-digit thickness distribution, for a chord and a thickness of 1. */
function getHalfThickness(chordFraction: number): number {
  const x = chordFraction;
  return 5 * (0.2969 * Math.sqrt(x) - 0.126 * x - 0.3516 * x ** 2 + 0.2843 * x ** 3 - 0.1036 * x ** 4);
}

/** Each ring runs from the trailing edge around the leading edge and back. */
export function loftAerofoil(sections: AerofoilSection[], detail: Detail, finish: Finish): Surface {
  const outline = getFractions(2 * Math.ceil(11 * detail)).map((fraction) => {
    const signedDistance = 2 * fraction - 1;
    const chordFraction = signedDistance ** 2;
    return { chordFraction, offset: Math.sign(signedDistance) * getHalfThickness(chordFraction) };
  });
  const rings = sections.map(([rightM, heightM, stationM, chordM, thicknessRatio, cantDeg]) => {
    const cantRad = convertToRadians(cantDeg);
    return outline.map(({ chordFraction, offset }): Vertex => {
      const offsetM = offset * chordM * thicknessRatio;
      return {
        position: [
          rightM - offsetM * Math.sin(cantRad),
          heightM + offsetM * Math.cos(cantRad),
          stationM + chordM * chordFraction,
        ],
        uv: BLANK_UV,
      };
    });
  });
  return { rings, finish, isClosed: false };
}
