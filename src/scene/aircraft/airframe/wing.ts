import { loftAerofoil, type AerofoilSection } from './aerofoil';
import { FINISHES } from './finishes';
import { loftPod, mapVertices, type Detail, type PodSection, type Surface } from './surface';
import { findInterval, interpolateValue } from '../../../domain/performance/interpolation';
import { getLiveryUv, LIVERY_REGIONS } from '../liveryAtlas';

export const WING_KINK_M = 6.35;

const TIP_SECTION: AerofoilSection = [16.9, 4.15, 20.3, 1.55, 0.11, 8];

const WING_SECTIONS: AerofoilSection[] = [
  [1.2, 2.68, 12.15, 6.7, 0.15, 0],
  [2.3, 2.8, 12.8, 6.03, 0.145, 3],
  [WING_KINK_M, 3.2, 14.88, 3.9, 0.12, 5],
  [11.5, 3.66, 17.53, 2.75, 0.11, 5],
  TIP_SECTION,
];

const SHARKLET_SECTIONS: AerofoilSection[] = [
  TIP_SECTION,
  [17.22, 4.24, 20.55, 1.4, 0.1, 28],
  [17.48, 4.46, 20.88, 1.22, 0.1, 54],
  [17.63, 4.85, 21.27, 1.05, 0.09, 76],
  [17.87, 6.42, 22.5, 0.52, 0.09, 82],
  [17.9, 6.58, 22.82, 0.28, 0.01, 82],
];

const FLAP_TRACKS = [
  { rightM: 6.1, lengthM: 3.7 },
  { rightM: 8.9, lengthM: 3.3 },
  { rightM: 12.1, lengthM: 2.8 },
];

/** The heights are relative to the wing's chord line. */
const FLAP_TRACK_SHAPE: [lengthFraction: number, bottomM: number, topM: number, halfWidthM: number][] = [
  [0, -0.18, -0.14, 0.01],
  [0.12, -0.38, -0.05, 0.12],
  [0.3, -0.55, 0, 0.19],
  [0.55, -0.62, 0, 0.21],
  [0.75, -0.56, -0.04, 0.17],
  [0.9, -0.47, -0.2, 0.09],
  [1, -0.39, -0.37, 0.01],
];

export interface WingChord {
  heightM: number;
  leadingStationM: number;
  chordM: number;
}

export function getWingChord(rightM: number): WingChord {
  const { lower, upper, fraction } = findInterval(WING_SECTIONS, (section) => section[0], rightM);
  return {
    heightM: interpolateValue(lower[1], upper[1], fraction),
    leadingStationM: interpolateValue(lower[2], upper[2], fraction),
    chordM: interpolateValue(lower[3], upper[3], fraction),
  };
}

function createFlapTrackFairing(rightM: number, lengthM: number, detail: Detail): Surface {
  const { heightM, leadingStationM, chordM } = getWingChord(rightM);
  const startStationM = leadingStationM + chordM - 0.72 * lengthM;
  const sections = FLAP_TRACK_SHAPE.map(([lengthFraction, bottomM, topM, halfWidthM]): PodSection => [
    startStationM + lengthFraction * lengthM,
    heightM + bottomM,
    heightM + topM,
    halfWidthM,
  ]);
  return loftPod({ rightM, sections, squareness: 0 }, 10 * detail, FINISHES.greyPaint);
}

export function createRightWing(detail: Detail): Surface[] {
  const skin = mapVertices(loftAerofoil(WING_SECTIONS, detail, FINISHES.wingLivery), ({ position }) => ({
    position,
    uv: getLiveryUv(LIVERY_REGIONS.wing, position[0], position[2]),
  }));
  return [
    skin,
    loftAerofoil(SHARKLET_SECTIONS, detail, FINISHES.cyanPaint),
    ...FLAP_TRACKS.map(({ rightM, lengthM }) => createFlapTrackFairing(rightM, lengthM, detail)),
  ];
}
