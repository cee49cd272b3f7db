import { CubicInterpolant } from 'three';

import { loftAerofoil, THIN_PLATE_DETAIL } from './aerofoil';
import { FINISHES } from './finishes';
import {
  getFractions,
  loftPod,
  revolveProfile,
  type Detail,
  type PodSection,
  type Surface,
  type Vertex,
} from './surface';
import { convertToRadians } from '../../../domain/geometry/polar';
import { getLiveryUv, LIVERY_REGIONS } from '../liveryAtlas';

export const FUSELAGE_LENGTH_M = 37.57;
const NOSE_END_STATION_M = 7;
const TAIL_START_STATION_M = 22.5;

const SECTIONS: PodSection[] = [
  [0, 3.15, 3.15, 0],
  [0.1, 2.86, 3.44, 0.32],
  [0.3, 2.65, 3.65, 0.55],
  [0.7, 2.41, 3.9, 0.84],
  [1.2, 2.21, 4.13, 1.1],
  [1.55, 2.11, 4.29, 1.24],
  [2, 2.01, 4.66, 1.41],
  [2.4, 1.94, 4.99, 1.53],
  [3, 1.86, 5.32, 1.68],
  [4, 1.79, 5.64, 1.86],
  [5, 1.76, 5.81, 1.94],
  [6, 1.75, 5.87, 1.97],
  [NOSE_END_STATION_M, 1.75, 5.89, 1.975],
  [8, 1.75, 5.89, 1.975],
  [21.5, 1.75, 5.89, 1.975],
  [TAIL_START_STATION_M, 1.75, 5.89, 1.975],
  [24, 1.78, 5.89, 1.975],
  [26, 1.98, 5.89, 1.94],
  [28, 2.35, 5.88, 1.82],
  [31, 3.03, 5.8, 1.45],
  [34, 3.77, 5.58, 0.95],
  [36, 4.25, 5.35, 0.58],
  [FUSELAGE_LENGTH_M, 4.6, 5.12, 0.26],
];

// Over the square root of the station the blunt nose is nearly linear, so the spline does not overshoot.
const SECTION_SPLINE = new CubicInterpolant(
  new Float64Array(SECTIONS.map(([stationM]) => Math.sqrt(stationM))),
  new Float64Array(SECTIONS.flatMap(([, ...dimensions]) => dimensions)),
  3,
);

const BELLY_FAIRING: PodSection[] = [
  [10.4, 1.85, 2.5, 0.5],
  [11, 1.68, 2.8, 1.3],
  [11.8, 1.54, 3.1, 1.82],
  [12.8, 1.46, 3.35, 2.08],
  [14.5, 1.42, 3.45, 2.14],
  [18, 1.42, 3.3, 2.14],
  [19.5, 1.47, 3.15, 2.05],
  [20.8, 1.58, 2.95, 1.75],
  [21.8, 1.7, 2.7, 1.25],
  [22.6, 1.85, 2.5, 0.5],
];

const ANTENNA_STATIONS_M = [7.4, 21.6];

export interface FuselageSection {
  centerHeightM: number;
  halfHeightM: number;
  halfWidthM: number;
}

export function getFuselageSection(stationM: number): FuselageSection {
  const [bottomM = 0, topM = 0, halfWidthM = 0] = SECTION_SPLINE.evaluate(Math.sqrt(stationM));
  return { centerHeightM: (topM + bottomM) / 2, halfHeightM: (topM - bottomM) / 2, halfWidthM };
}

function getRingStations(detail: Detail): number[] {
  const tailLengthM = FUSELAGE_LENGTH_M - TAIL_START_STATION_M;
  return [
    ...getFractions(34 * detail).map((fraction) => NOSE_END_STATION_M * fraction ** 2),
    NOSE_END_STATION_M + 1,
    TAIL_START_STATION_M - 1,
    ...getFractions(18 * detail).map((fraction) => TAIL_START_STATION_M + tailLengthM * fraction),
  ];
}

function loftSkin(detail: Detail): Surface {
  const anglesDeg = getFractions(48 * detail).map((fraction) => 360 * fraction - 180);
  const rings = getRingStations(detail).map((stationM) => {
    const { centerHeightM, halfHeightM, halfWidthM } = getFuselageSection(stationM);
    return anglesDeg.map((angleDeg): Vertex => {
      const angleRad = convertToRadians(angleDeg);
      return {
        position: [
          -halfWidthM * Math.sin(angleRad),
          centerHeightM + halfHeightM * Math.cos(angleRad),
          stationM,
        ],
        uv: getLiveryUv(LIVERY_REGIONS.fuselage, stationM, angleDeg),
      };
    });
  });
  return { rings, finish: FINISHES.livery, isClosed: false };
}

function createApuExhaust(detail: Detail): Surface {
  const { centerHeightM, halfWidthM } = getFuselageSection(FUSELAGE_LENGTH_M);
  return revolveProfile(
    [
      [0, halfWidthM],
      [-0.2, 0],
    ],
    { origin: [0, centerHeightM, FUSELAGE_LENGTH_M], direction: [0, 0, 1] },
    16 * detail,
    FINISHES.cavity,
  );
}

function createBladeAntenna(stationM: number): Surface {
  const { centerHeightM, halfHeightM } = getFuselageSection(stationM);
  const crownHeightM = centerHeightM + halfHeightM;
  return loftAerofoil(
    [
      [0, crownHeightM - 0.02, stationM, 0.42, 0.12, 90],
      [0, crownHeightM + 0.36, stationM + 0.3, 0.2, 0.02, 90],
    ],
    THIN_PLATE_DETAIL,
    FINISHES.whitePaint,
  );
}

export function createFuselage(detail: Detail): Surface[] {
  return [
    loftSkin(detail),
    loftPod({ rightM: 0, sections: BELLY_FAIRING, squareness: 0.35 }, 28 * detail, FINISHES.greyPaint),
    createApuExhaust(detail),
    ...ANTENNA_STATIONS_M.map(createBladeAntenna),
  ];
}
