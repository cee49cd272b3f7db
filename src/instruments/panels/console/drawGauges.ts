import { createChevronPath, createTicksPath } from './dialPaths';
import { drawDetailPath, STROKE_WIDTHS } from './drawParts';
import { drawSegments } from './drawSegmentWindow';
import { createLocalSpace } from './localSpace';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import type { Point } from '../../../domain/geometry/rect';
import { createSeries } from '../../../domain/geometry/series';
import { createArcPath, createCapsulePath, createCirclePath } from '../../paths';
import type { ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';
import { drawText } from '../text';

const DIAL_TEXT_STYLE = { layer: LAYERS.detail };
const BRAKE_SCALE_RADIUS = 15;

type Sweep = [startAngleDeg: number, endAngleDeg: number];

function drawPressureScale(
  pivot: Point,
  sweep: Sweep,
  greenSweep: Sweep,
  needleAngleDeg: number,
): PanelShape[] {
  const radius = BRAKE_SCALE_RADIUS;
  const needlePath = createCapsulePath(
    getPolarPoint(pivot, 4, needleAngleDeg),
    getPolarPoint(pivot, radius - 1.2, needleAngleDeg),
    1.3,
    0.4,
  );
  return [
    drawDetailPath(
      createArcPath(pivot, radius, ...sweep) +
        createTicksPath(pivot, radius, radius + 1.6, createSeries(...sweep, 5)),
    ),
    strokePath(
      LAYERS.handleBase,
      LIT_COLORS.green,
      STROKE_WIDTHS.bold,
      createArcPath(pivot, radius + 0.5, ...greenSweep),
    ),
    fillPath(LAYERS.handleFace, PANEL_COLORS.knob, needlePath),
  ];
}

/** Shows a full accumulator and the parking brake's pressure. */
export function drawBrakeIndicator({ frame }: ControlState): PanelShape[] {
  const { toPoint, toRectPath, toCirclePath } = createLocalSpace(frame, 64);
  const labels: [text: string, x: number, y: number][] = [
    ['ACCU', 19.5, 14],
    ['PRESS', 45, 14],
    ['0', 19.5, 21],
    ['4', 44.5, 21],
    ['3', 13, 27.5],
    ['3', 51, 27.5],
    ['1', 28.6, 30.6],
    ['1', 35.4, 30.6],
    ['0', 32, 46.5],
    ['BRAKES', 32, 51.5],
  ];
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, toRectPath(0, 0, 64, 64, 14)),
    fillPath(LAYERS.body, PANEL_COLORS.plateShade, toRectPath(1, 1, 62, 62, 13)),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, toCirclePath(32, 32, 29)),
    ...drawPressureScale(toPoint(32, 10), [142, 218], [149, 161], 156),
    ...drawPressureScale(toPoint(14, 44), [8, 88], [49, 87], 28),
    ...drawPressureScale(toPoint(50, 44), [272, 352], [273, 311], 332),
    ...labels.flatMap(([text, x, y]) => drawText(text, toPoint(x, y), DIAL_TEXT_STYLE)),
    ...drawText('PSI x 1000', toPoint(32, 55.8), { ...DIAL_TEXT_STYLE, color: LIT_COLORS.blue, size: 2.8 }),
  ];
}

function drawCompassCard(center: Point): PanelShape[] {
  const doubleNeedlePath = [-1.3, 1.3]
    .map((offset) => createTicksPath(getPolarPoint(center, offset, 30), -17, 17, [300]))
    .join('');
  return [
    fillPath(LAYERS.face, PANEL_COLORS.black, createCirclePath(center, 33)),
    drawDetailPath(createTicksPath(center, 29, 32, createSeries(0, 350, 36))),
    ...createSeries(0, 330, 12).flatMap((angleDeg) =>
      drawText(String(angleDeg / 10), getPolarPoint(center, 25, angleDeg), { ...DIAL_TEXT_STYLE, size: 4.2 }),
    ),
    drawDetailPath(doubleNeedlePath + createChevronPath(getPolarPoint(center, 20.5, 300), 6, 300)),
    strokePath(
      LAYERS.handleDetail,
      PANEL_COLORS.print,
      STROKE_WIDTHS.bold,
      createTicksPath(center, -20, 20, [45]) + createChevronPath(getPolarPoint(center, 20, 45), 4, 45),
    ),
  ];
}

export function drawDdrmi({ frame }: ControlState): PanelShape[] {
  const { toPoint, toRect, toRectPath, toCirclePath, toPolygonPath } = createLocalSpace(frame, 82);
  const sides = [
    { windowX: 7, knobX: 11, label: 'DME-1', distance: '12.4' },
    { windowX: 43, knobX: 71, label: 'DME-2', distance: '38.0' },
  ];
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, toRectPath(0, 0, 82, 102, 9)),
    fillPath(LAYERS.body, PANEL_COLORS.blackEdge, toRectPath(1, 1, 80, 100, 8)),
    ...drawCompassCard(toPoint(41, 58)),
    fillPath(LAYERS.handleDetail, LIT_COLORS.amber, toPolygonPath([38.5, 23], [43.5, 23], [41, 28])),
    ...sides.flatMap(({ windowX, knobX, label, distance }) => [
      fillPath(
        LAYERS.face,
        PANEL_COLORS.black,
        toRectPath(windowX, 5, 32, 12, 1.2) + toCirclePath(knobX, 91, 6.5),
      ),
      drawSegments(distance, toRect(windowX, 7.2, 32, 7.6)),
      ...drawText(label, toPoint(windowX + 16, 20.5), DIAL_TEXT_STYLE),
      drawDetailPath(createTicksPath(toPoint(knobX, 91), 0, 5.5, [0])),
      ...drawText('VOR', offsetPoint(toPoint(knobX, 81.5), Math.sign(knobX - 41) * 2.5, 0), DIAL_TEXT_STYLE),
      ...drawText('ADF', offsetPoint(toPoint(knobX, 95.5), Math.sign(41 - knobX) * 11.5, 0), DIAL_TEXT_STYLE),
    ]),
  ];
}
