import { FINISHES, type Finish } from './finishes';
import {
  loftPod,
  mapVertices,
  revolveProfile,
  type AirframePoint,
  type Detail,
  type PodSection,
  type RevolvedProfile,
  type Surface,
} from './surface';
import { getLiveryUv, LIVERY_REGIONS } from '../liveryAtlas';

export const RIGHT_INTAKE_CENTER: AirframePoint = [5.75, 1.74, 11.15];

// Axial distances are from the intake lip.
// prettier-ignore
const NACELLE_PARTS: [Finish, RevolvedProfile][] = [
  [FINISHES.intakeLiner, [[1, 0.88], [0.5, 0.84], [0.2, 0.82]]],
  [FINISHES.polishedMetal, [[0.2, 0.82], [0.06, 0.845], [0, 0.91], [0.06, 0.98], [0.22, 1.035]]],
  [FINISHES.navyPaint, [[0.22, 1.035], [0.5, 1.095], [0.95, 1.15], [1.5, 1.175], [2.1, 1.16]]],
  [FINISHES.cyanPaint, [[2.1, 1.16], [2.26, 1.148]]],
  [FINISHES.navyPaint, [[2.26, 1.148], [2.8, 1.07], [3.35, 0.94]]],
  [FINISHES.cavity, [[3.35, 0.94], [2.9, 0.7]]],
  [FINISHES.exhaustMetal, [[2.9, 0.74], [3.4, 0.72], [3.9, 0.6], [4.45, 0.43]]],
  [FINISHES.cavity, [[4.45, 0.43], [4.2, 0.25]]],
  [FINISHES.exhaustMetal, [[4.2, 0.29], [4.55, 0.25], [5.15, 0]]],
];

// prettier-ignore
const FAN_PROFILE: RevolvedProfile = [[0.5, 0], [0.66, 0.16], [0.95, 0.31], [0.97, 0.89]];

const PYLON_SECTIONS: PodSection[] = [
  [11.9, 2.7, 2.84, 0.02],
  [12.4, 2.6, 3.03, 0.17],
  [13.4, 2.4, 3.17, 0.24],
  [14.6, 2.2, 3.24, 0.25],
  [15.6, 2.2, 3.15, 0.23],
  [16.6, 2.55, 3.1, 0.16],
  [17.7, 2.95, 3.05, 0.02],
];

export function createRightEngine(detail: Detail): Surface[] {
  const axis = { origin: RIGHT_INTAKE_CENTER, direction: [0, 0, 1] satisfies AirframePoint };
  const pylon = { rightM: RIGHT_INTAKE_CENTER[0], sections: PYLON_SECTIONS, squareness: 0.4 };
  return [
    ...NACELLE_PARTS.map(([finish, profile]) => revolveProfile(profile, axis, 32 * detail, finish)),
    loftPod(pylon, 12 * detail, FINISHES.whitePaint),
  ];
}

export function createFan(intakeCenter: AirframePoint, detail: Detail): Surface {
  const disc = revolveProfile(
    FAN_PROFILE,
    { origin: intakeCenter, direction: [0, 0, 1] },
    32 * detail,
    FINISHES.fanLivery,
  );
  return mapVertices(disc, ({ position }) => ({
    position,
    uv: getLiveryUv(LIVERY_REGIONS.fan, position[0] - intakeCenter[0], position[1] - intakeCenter[1]),
  }));
}
