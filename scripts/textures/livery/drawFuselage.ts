import { getSkinAngleDeg, mirrorToRightSide, projectOpening, projectOutline } from './fuselageProjection';
import { drawPolygon, drawPolyline, drawRegion, formatStroke, sampleCurve, type Outline } from './svgShapes';
import { LIVERY_COLORS, LIVERY_REGIONS } from '../../../src/scene/aircraft/liveryAtlas';

const TITLE = { text: 'crosscheck', centerStationM: 11.6, baselineHeightM: 4.78, sizeM: 1.3 };
const DEGREES_PER_SKIN_M = 28.3;
const WINDOW_HEIGHT_M = 4.36;
const GLASS_COLOR = '#15171A';
const PANEL_LINE = formatStroke('#00000022', 1.2);
const DOOR_LINE = `fill="none" ${formatStroke('#8A8F96', 2.6)}`;

const DOOR_STATIONS_M = [5.04, 29.53];
const OVERWING_EXIT_STATIONS_M = [14.43, 15.28];
const CARGO_DOOR_STATIONS_M = [8.16, 23.4];
const JOINT_STATIONS_M = [3.9, 6.1, 9.4, 12.6, 16.9, 21.2, 24.4, 27.6, 31, 35.4];
const LAP_JOINT_ANGLES_DEG = [22, 56, 98, 132];
const CABIN_WINDOW_STATIONS_M = [
  ...Array.from({ length: 15 }, (_, index) => 6.3 + 0.533 * index),
  ...OVERWING_EXIT_STATIONS_M,
  ...Array.from({ length: 24 }, (_, index) => 15.95 + 0.533 * index),
];

// prettier-ignore
const COCKPIT_WINDOWS: Outline[] = [
  [[1.55, 4.34], [2.1, 4.27], [2.56, 4.84], [2.2, 4.89]],
  [[2.2, 4.26], [2.92, 4.22], [3.02, 4.83], [2.66, 4.84]],
  [[3.02, 4.22], [3.54, 4.3], [3.68, 4.56], [3.48, 4.81], [3.12, 4.83]],
];

/** Fills the skin below a line that runs along the belly and sweeps up over the tail. */
function drawSweep(raiseM: number, leadM: number, color: string): string {
  const edge = sampleCurve((fraction) => {
    const stationM = 38 * fraction;
    const heightM = 2.05 + raiseM + 0.02 * stationM + 3.6 * (Math.max(stationM + leadM - 15, 0) / 15.5) ** 3;
    return [stationM, getSkinAngleDeg(stationM, heightM)];
  });
  return drawPolygon([...edge, [38, 184], [0, 184]], `fill="${color}"`);
}

function drawPanelLines(): string[] {
  return [
    `<path d="M1.15 0V184" ${formatStroke('#00000055', 1.5)}/>`,
    ...JOINT_STATIONS_M.map((stationM) => `<path d="M${stationM} 0V184" ${PANEL_LINE}/>`),
    ...LAP_JOINT_ANGLES_DEG.map((angleDeg) => `<path d="M3.9 ${angleDeg}H35.4" ${PANEL_LINE}/>`),
  ];
}

function drawDoors(): string[] {
  return [
    ...DOOR_STATIONS_M.flatMap((stationM) => [
      drawPolygon(projectOpening(stationM, 4.33, 0.88, 1.88), DOOR_LINE),
      drawPolygon(projectOpening(stationM, 4.55, 0.14, 0.2), `fill="${GLASS_COLOR}"`),
      drawPolygon(projectOpening(stationM, 4.15, 0.3, 0.06), 'fill="#8A8F96"'),
    ]),
    ...OVERWING_EXIT_STATIONS_M.map((stationM) =>
      drawPolygon(projectOpening(stationM, 4.25, 0.56, 1.05), DOOR_LINE),
    ),
  ];
}

function drawCabinWindows(attributes: string): string[] {
  return CABIN_WINDOW_STATIONS_M.map((stationM) =>
    drawPolygon(projectOpening(stationM, WINDOW_HEIGHT_M, 0.24, 0.35), attributes),
  );
}

function drawCockpitWindows(): string[] {
  const panes = COCKPIT_WINDOWS.map(projectOutline);
  const centerPost: Outline = [
    [1.62, 0],
    [2.3, 0],
  ];
  return [
    ...panes.map((pane) => drawPolygon(pane, `fill="${GLASS_COLOR}" ${formatStroke('#55585C', 3)}`)),
    drawPolyline(centerPost, formatStroke('#C9CCD0', 10)),
  ];
}

/** `side` is 1 for the left and -1 for the right, where the text runs towards the nose. */
function drawTitle(side: number): string {
  const { text, centerStationM, baselineHeightM, sizeM } = TITLE;
  const angleDeg = side * getSkinAngleDeg(centerStationM, baselineHeightM);
  const scale = sizeM / 100;
  return `<text transform="translate(${centerStationM} ${angleDeg}) scale(${side * scale} ${side * scale * DEGREES_PER_SKIN_M}) skewX(-10)"
    font-family="Inter" font-size="100" text-anchor="middle" fill="${LIVERY_COLORS.navy}">${text}</text>`;
}

export function drawFuselage(): string {
  const leftSide = [
    drawSweep(0.16, 1.7, LIVERY_COLORS.cyan),
    drawSweep(0.06, 0.8, LIVERY_COLORS.blue),
    drawSweep(0, 0, LIVERY_COLORS.navy),
    '<rect x="36.7" y="0" width="2" height="184" fill="#96928E"/>',
    ...drawPanelLines(),
    ...drawDoors(),
    ...drawCabinWindows(`fill="${GLASS_COLOR}" ${formatStroke('#A9ACB0', 1.5)}`),
    ...drawCockpitWindows(),
  ].join('');
  const cargoDoors = CARGO_DOOR_STATIONS_M.map((stationM) =>
    drawPolygon(projectOpening(stationM, 2.75, 1.82, 1.24), DOOR_LINE),
  );
  return drawRegion(LIVERY_REGIONS.fuselage, LIVERY_COLORS.white, [
    leftSide,
    mirrorToRightSide(leftSide + cargoDoors.join('')),
    drawTitle(1),
    drawTitle(-1),
  ]);
}

/** White where the cabin's light shines out. */
export function drawCabinLightMask(): string {
  const leftSide = drawCabinWindows('fill="#FFFFFF"').join('');
  return drawRegion(LIVERY_REGIONS.fuselage, '#000000', [leftSide, mirrorToRightSide(leftSide)]);
}
