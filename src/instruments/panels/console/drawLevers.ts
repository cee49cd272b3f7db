import { drawGrip, drawPrintedPath, GRIP_TEXT_STYLE, STROKE_WIDTHS } from './drawParts';
import { createLocalSpace } from './localSpace';
import type {
  EngineMasterAppearance,
  SlotLeverAppearance,
} from '../../../domain/flightDeck/consoleAppearance';
import { createCenteredRect, offsetPoint } from '../../../domain/geometry/offsets';
import { getCenter } from '../../../domain/geometry/rect';
import { createSeries } from '../../../domain/geometry/series';
import { createCirclePath, createLinePath, createRectPath } from '../../paths';
import { drawPrintedLabels } from '../controls/drawPrintedLabels';
import { getPositionIndex, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';
import { drawText } from '../text';

const SLOT_WIDTH = 11;
const UNLIT_ARROW_COLOR = '#4A2626';

const SLOT_HANDLES = {
  flaps: { width: 36, height: 19, legend: 'FLAPS' },
  speedBrake: { width: 26, height: 19, legend: 'SPEED\nBRAKE' },
};

/** A white collar shows around the handle in the position "arm". */
export function drawSlotLever(
  { handle, stops, positionLabels }: SlotLeverAppearance,
  state: ControlState,
): PanelShape[] {
  const { frame, position } = state;
  const { width, height, legend } = SLOT_HANDLES[handle];
  const center = getCenter(frame);
  const handleCenter = { x: center.x, y: frame.y + (stops[getPositionIndex(state)] ?? 0) };
  const collar = createCenteredRect(offsetPoint(handleCenter, 0, height / 2), SLOT_WIDTH + 4, 10);
  const scale = stops.flatMap((stop, index) => {
    const text = positionLabels[index] ?? '';
    return (text === '' ? [] : [-1, 1]).flatMap((side) => {
      const tickEnd = { x: center.x + side * (width / 2 + 2), y: frame.y + stop };
      return [
        drawPrintedPath(createLinePath([{ ...tickEnd, x: center.x + side * (SLOT_WIDTH / 2 + 2) }, tickEnd])),
        ...drawText(text, offsetPoint(tickEnd, side * 1.2, 0), {
          anchor: side < 0 ? 'end' : 'start',
          size: 4.2,
        }),
      ];
    });
  });
  return [
    ...scale,
    fillPath(
      LAYERS.base,
      PANEL_COLORS.black,
      createRectPath(createCenteredRect(center, SLOT_WIDTH, frame.height - 8), SLOT_WIDTH / 2),
    ),
    ...(position?.id === 'arm'
      ? [fillPath(LAYERS.face, PANEL_COLORS.knob, createRectPath(collar, 1.5))]
      : []),
    ...drawGrip(createCenteredRect(handleCenter, width, height), 5),
    ...drawText(legend, handleCenter, { ...GRIP_TEXT_STYLE, color: PANEL_COLORS.metal, size: 4.2 }),
  ];
}

/** The handle is a pair of wheels, at the top of the slot in the position "up". */
export function drawGearLever({ frame, position }: ControlState): PanelShape[] {
  const { toRect, toRectPath, toLinePath, toPolygonPath, toPoint } = createLocalSpace(frame, 56);
  const handleY = position?.id === 'up' ? 2 : 56;
  const treadsPath = createSeries(handleY + 6, handleY + 28, 7)
    .map((y) => toLinePath([5, y], [11, y]) + toLinePath([19, y], [25, y]))
    .join('');
  const createArrowPath = (tailY: number, neckY: number, tipY: number): string =>
    toPolygonPath(
      [42, tailY],
      [42, neckY],
      [38.5, neckY],
      [44.5, tipY],
      [50.5, neckY],
      [47, neckY],
      [47, tailY],
    );
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, toRectPath(9, 8, 12, 76, 3)),
    fillPath(LAYERS.face, PANEL_COLORS.metal, toRectPath(12.5, Math.min(handleY + 10, 42), 5, 40, 1.5)),
    ...drawGrip(toRect(2, handleY, 12, 34), 4.5),
    ...drawGrip(toRect(16, handleY, 12, 34), 4.5),
    strokePath(LAYERS.handleDetail, PANEL_COLORS.metalShade, STROKE_WIDTHS.regular, treadsPath),
    fillPath(LAYERS.inlay, UNLIT_ARROW_COLOR, createArrowPath(58, 70, 82)),
    drawPrintedPath(createArrowPath(36, 22, 10) + createArrowPath(46, 70, 82)),
    ...drawText('UP', toPoint(44.5, 5), { size: 4.2 }),
    ...drawText('DOWN', toPoint(44.5, 87), { size: 4.2 }),
  ];
}

/** The handle leans forward in the position "on". */
export function drawEngineMaster(appearance: EngineMasterAppearance, state: ControlState): PanelShape[] {
  const { frame, position } = state;
  const center = getCenter(frame);
  const throwLength = frame.height / 2 - 8;
  const handleCenter = offsetPoint(center, 0, position?.id === 'on' ? -throwLength : throwLength);
  const side = appearance.positionLabelSide === 'left' ? -1 : 1;
  const drawPositionLabel = (text: string, deltaY: number): PanelShape[] =>
    drawText(text, offsetPoint(center, side * (frame.width / 2 + 0.5), deltaY), {
      anchor: side < 0 ? 'end' : 'start',
    });
  return [
    drawPrintedPath(createCirclePath(center, frame.width / 2 - 0.4)),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, frame.width / 2 - 1.6)),
    fillPath(LAYERS.face, PANEL_COLORS.metalShade, createCirclePath(center, 5)),
    ...drawGrip(createCenteredRect(handleCenter, 17, 16), 2),
    ...drawText(appearance.legend, handleCenter, { ...GRIP_TEXT_STYLE, size: 5.6 }),
    ...drawPositionLabel('ON', -throwLength - 2),
    ...drawPositionLabel('OFF', throwLength + 2),
    ...drawPrintedLabels(appearance, state),
  ];
}
