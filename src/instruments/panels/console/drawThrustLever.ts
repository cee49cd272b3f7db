import { drawActionCue, drawGrip, drawPrintedPath, GRIP_TEXT_STYLE } from './drawParts';
import { createLocalSpace, type LocalSpace } from './localSpace';
import type { ThrustLeverAppearance } from '../../../domain/flightDeck/consoleAppearance';
import { createSeries } from '../../../domain/geometry/series';
import type { ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

// The left lever, in a frame 60 units wide. The right lever is its mirror image.
const STOPS = { toga: 26, 'flx-mct': 50, cl: 74, part: 106, idle: 138, 'rev-idle': 164, 'rev-max': 188 };

/** By position id. The autothrust is disconnected from the climb detent. */
const HANDLE_STOPS: Record<string, number> = { ...STOPS, disconnect: STOPS.cl };

const DETENTS: [label: string, y: number][] = [
  ['TO\nGA', STOPS.toga],
  ['FLX\nMCT', STOPS['flx-mct']],
  ['CL', STOPS.cl],
  ['0', STOPS.idle],
];

function drawDetentScale({ toPoint, toLinePath, toPolygonPath }: LocalSpace): PanelShape[] {
  const reverseStyle = { color: LIT_COLORS.amber, size: 4.2 };
  const hatchPath = createSeries(STOPS.idle + 12, STOPS['rev-max'] - 4, 8)
    .map((y) => toLinePath([11, y + 4], [16, y]))
    .join('');
  return [
    ...DETENTS.flatMap(([label, y]) => [
      ...drawText(label, toPoint(6, y), { size: 4.2 }),
      fillPath(LAYERS.print, PANEL_COLORS.print, toPolygonPath([13, y - 2], [16.5, y], [13, y + 2])),
    ]),
    drawPrintedPath(toLinePath([13, STOPS['flx-mct']], [13, STOPS.idle])),
    ...drawText('A/THR', toPoint(7, STOPS.part), { size: 5.6, isVertical: true }),
    drawPrintedPath(hatchPath, LIT_COLORS.amber),
    ...drawText('REV', toPoint(6, STOPS['rev-idle'] + 4), { ...reverseStyle, isVertical: true }),
    ...drawText('FULL', toPoint(8.5, STOPS['rev-max'] + 5), reverseStyle),
  ];
}

export function drawThrustLever(
  { side }: ThrustLeverAppearance,
  { frame, position }: ControlState,
): PanelShape[] {
  const space = createLocalSpace(frame, 60, side === 'right');
  const { toPoint, toRect, toRectPath } = space;
  const y = HANDLE_STOPS[position?.id ?? ''] ?? STOPS.idle;
  const isLatchLifted = y > STOPS.idle;
  const buttonPath = toRectPath(17.5, y - 6, 5, 12, 2);
  return [
    ...drawDetentScale(space),
    fillPath(LAYERS.base, PANEL_COLORS.black, toRectPath(28, 4, 24, 200, 3)),
    fillPath(LAYERS.body, PANEL_COLORS.blackFace, toRectPath(31, 7, 18, 194, 2)),
    fillPath(
      LAYERS.face,
      isLatchLifted ? PANEL_COLORS.metal : PANEL_COLORS.metalShade,
      toRectPath(30, y - (isLatchLifted ? 27 : 22), 20, 20, 3),
    ),
    fillPath(LAYERS.detail, PANEL_COLORS.red, buttonPath),
    ...drawGrip(toRect(21, y - 15, 39, 30), 6),
    fillPath(
      LAYERS.handleDetail,
      PANEL_COLORS.blackEdge,
      toRectPath(25, y - 11, 31, 3, 1.5) + toRectPath(25, y + 10, 31, 1),
    ),
    ...drawText(side === 'left' ? '1' : '2', toPoint(40.5, y + 1), { ...GRIP_TEXT_STYLE, size: 9 }),
    ...(position?.id === 'disconnect' ? [drawActionCue(toRectPath(16, y - 7.5, 7, 15, 3))] : []),
  ];
}
