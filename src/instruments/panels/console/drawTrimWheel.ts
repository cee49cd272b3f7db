import { drawDetailPath, drawGrip } from './drawParts';
import { createLocalSpace, type LocalSpace } from './localSpace';
import type { TrimWheelAppearance } from '../../../domain/flightDeck/consoleAppearance';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { convertToRadians } from '../../../domain/geometry/polar';
import { createSeries } from '../../../domain/geometry/series';
import { getPositionIndex, type ControlState } from '../controlState';
import { PANEL_COLORS, PRINT_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

// The left wheel, in a frame 42 units wide and 240 high. The scale moves past a fixed index.
const UNIT_COUNT = 42;
const INDEX_Y = 120;
const UNITS_PER_DEGREE = 28;
const VISIBLE_RANGE_DEG = 3.3;

/** The green band, and the CG at its nose-up and nose-down ends. */
const TAKEOFF_RANGE_DEG = 2.5;
const FORWARD_CG_PERCENT = 17;
const AFT_CG_PERCENT = 40;

function getTrimForCg(cgPercent: number): number {
  return (
    TAKEOFF_RANGE_DEG * (1 - (2 * (cgPercent - FORWARD_CG_PERCENT)) / (AFT_CG_PERCENT - FORWARD_CG_PERCENT))
  );
}

function formatTrim(angleDeg: number): string {
  return angleDeg === 0 ? '0' : `${Math.abs(angleDeg)}\n${angleDeg > 0 ? 'UP' : 'DN'}`;
}

function drawScale(
  { toPoint, toRectPath, toLinePath, toPolygonPath }: LocalSpace,
  trimDeg: number,
): PanelShape[] {
  const getY = (angleDeg: number): number => INDEX_Y - (angleDeg - trimDeg) * UNITS_PER_DEGREE;
  const marks = [
    ...createSeries(4, -4, 9).map((angleDeg) => ({
      angleDeg,
      text: formatTrim(angleDeg),
      x: 34,
      tickX: 30.5,
    })),
    ...createSeries(20, 40, 5).map((cg) => ({
      angleDeg: getTrimForCg(cg),
      text: `CG\n${cg}`,
      x: 24,
      tickX: 27.5,
    })),
  ].filter(({ angleDeg }) => Math.abs(angleDeg - trimDeg) <= VISIBLE_RANGE_DEG);
  const bandTop = getY(Math.min(TAKEOFF_RANGE_DEG, trimDeg + VISIBLE_RANGE_DEG));
  const bandBottom = getY(Math.max(-TAKEOFF_RANGE_DEG, trimDeg - VISIBLE_RANGE_DEG));
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, toRectPath(14, 20, 26, 200, 4)),
    fillPath(LAYERS.detail, PRINT_COLORS.green, toRectPath(37.6, bandTop, 1.8, bandBottom - bandTop)),
    fillPath(
      LAYERS.detail,
      PANEL_COLORS.print,
      toPolygonPath([38.5, INDEX_Y], [43, INDEX_Y - 2.4], [43, INDEX_Y + 2.4]),
    ),
    drawDetailPath(toLinePath([29, 24], [29, 216])),
    ...marks.flatMap(({ angleDeg, text, x, tickX }) => [
      drawDetailPath(toLinePath([29, getY(angleDeg)], [tickX, getY(angleDeg)])),
      ...drawText(text, toPoint(x, getY(angleDeg)), { layer: LAYERS.detail }),
    ]),
  ];
}

/** The rim is seen from above, so its white marks are foreshortened towards each end. */
function drawRim({ toRect, toRectPath }: LocalSpace, trimDeg: number): PanelShape[] {
  const getY = (angleDeg: number): number => INDEX_Y + 116 * Math.sin(convertToRadians(angleDeg));
  const marksPath = createSeries(-180, 180, 9)
    .map((angleDeg) => angleDeg + 22.5 + trimDeg * 14)
    .filter((angleDeg) => Math.abs(angleDeg) < 72)
    .map((angleDeg) => toRectPath(3.5, getY(angleDeg - 8), 13, getY(angleDeg + 8) - getY(angleDeg - 8), 2))
    .join('');
  return [...drawGrip(toRect(0, 0, 20, 240), 9), fillPath(LAYERS.handleDetail, PANEL_COLORS.knob, marksPath)];
}

export function drawTrimWheel(
  { trimAngles, secondWheelOffset }: TrimWheelAppearance,
  state: ControlState,
): PanelShape[] {
  const trimDeg = trimAngles[getPositionIndex(state)] ?? 0;
  const spaces = [
    createLocalSpace(state.frame, UNIT_COUNT),
    createLocalSpace(offsetPoint(state.frame, secondWheelOffset, 0), UNIT_COUNT, true),
  ];
  return spaces.flatMap((space) => [...drawScale(space, trimDeg), ...drawRim(space, trimDeg)]);
}
