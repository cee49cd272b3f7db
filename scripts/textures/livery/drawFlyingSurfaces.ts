import { drawPolygon, drawPolyline, drawRegion, formatStroke, type Outline } from './svgShapes';
import { getWingChord, WING_KINK_M } from '../../../src/scene/aircraft/airframe/wing';
import { LIVERY_COLORS, LIVERY_REGIONS } from '../../../src/scene/aircraft/liveryAtlas';

type Range = [start: number, end: number];

const PANEL_LINE = formatStroke('#5E6064', 1.3);

// prettier-ignore
const WING_PANELS: { spansM: Range[]; chord: Range; color: string }[] = [
  // The wing box, slats, flaps, aileron and spoilers.
  { spansM: [[1, 16.2]], chord: [0.2, 0.58], color: '#A3A5A8' },
  { spansM: [[2.7, 5.3], [6.3, 8.8], [8.8, 11.3], [11.3, 13.8], [13.8, 16.4]], chord: [-0.1, 0.13], color: '#DADCDF' },
  { spansM: [[2.1, WING_KINK_M], [WING_KINK_M, 13.2]], chord: [0.78, 1.1], color: '#C8CACD' },
  { spansM: [[13.3, 16.2]], chord: [0.72, 1.1], color: '#C8CACD' },
  { spansM: [[4.3, 6.2], [6.6, 8.2], [8.2, 9.8], [9.8, 11.3], [11.3, 12.8]], chord: [0.66, 0.84], color: '#B6B8BB' },
];

function getWingPoint(rightM: number, chordFraction: number): [number, number] {
  const { leadingStationM, chordM } = getWingChord(rightM);
  return [rightM, leadingStationM + chordFraction * chordM];
}

function getWingPanelOutline([innerM, outerM]: Range, [front, rear]: Range): Outline {
  const spanPositionsM =
    innerM < WING_KINK_M && outerM > WING_KINK_M ? [innerM, WING_KINK_M, outerM] : [innerM, outerM];
  return [
    ...spanPositionsM.map((rightM) => getWingPoint(rightM, front)),
    ...spanPositionsM.map((rightM) => getWingPoint(rightM, rear)).reverse(),
  ];
}

export function drawWing(): string {
  const panels = WING_PANELS.flatMap(({ spansM, chord, color }) =>
    spansM.map((spanM) => drawPolygon(getWingPanelOutline(spanM, chord), `fill="${color}" ${PANEL_LINE}`)),
  );
  const escapeRoute = drawPolyline(
    [getWingPoint(2, 0.22), getWingPoint(3.4, 0.2), getWingPoint(3.4, 0.76)],
    formatStroke('#2A2A2A', 2.5),
  );
  return drawRegion(LIVERY_REGIONS.wing, LIVERY_COLORS.wingGrey, [...panels, escapeRoute]);
}

/** The emblem is an attitude indicator in a banked climb. */
export function drawFin(): string {
  const { navy, blue, cyan, white } = LIVERY_COLORS;
  return drawRegion(LIVERY_REGIONS.fin, navy, [
    `<path d="M27 5.1H28.6Q30.6 6 31.2 7.2L35.2 12.1H27Z" fill="${blue}"/>`,
    `<path d="M27 5.1H27.6Q30 6 30.6 6.9L35.1 12.1H27Z" fill="${cyan}"/>`,
    `<g transform="translate(33.85 8.2) scale(1 -1)">
      <path transform="rotate(-16)" d="M-1.3 0A1.3 1.3 0 0 1 1.3 0Z" fill="${cyan}"/>
      <path transform="rotate(-16)" d="M-1.3 0A1.3 1.3 0 0 0 1.3 0Z" fill="${blue}"/>
      <circle r="1.34" fill="none" stroke="${white}" stroke-width="0.14"/>
      <path d="M-0.95 0H-0.38L0 -0.34L0.38 0H0.95" fill="none" stroke="${white}" stroke-width="0.2"
        stroke-linejoin="round" stroke-linecap="round"/>
    </g>`,
    `<path d="M35.6 6.2H33.7L35.85 11.8" fill="none" ${formatStroke('#00000055', 1.5)}/>`,
  ]);
}
