import { createTicksPath } from './dialPaths';
import { drawActionCue, drawDetailPath, drawDirectionCue, GRIP_TEXT_STYLE } from './drawParts';
import type { PedalsAppearance } from '../../../domain/flightDeck/consoleAppearance';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import { expandRect, getCenter } from '../../../domain/geometry/rect';
import { createSeries } from '../../../domain/geometry/series';
import { createCapsulePath, createCirclePath, createRectPath } from '../../paths';
import type { ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

const TILLER_ANGLES_DEG: Record<string, number> = { left: -40, right: 40 };
const TILLER_SCALE_DEG = [-75, -50, -25, 0, 25, 50, 75];
const PEDAL_WIDTH = 92;
const PEDAL_RIB_PITCH = 9;

/** By position id: whether the left and the right pedal are pressed. */
const PRESSED_PEDALS: Record<string, [boolean, boolean]> = {
  left: [true, false],
  right: [false, true],
  press: [true, true],
  'full-travel': [true, true],
};

export function drawTiller({ frame, position }: ControlState): PanelShape[] {
  const center = getCenter(frame);
  const angleDeg = TILLER_ANGLES_DEG[position?.id ?? ''] ?? 0;
  const gripRadius = frame.width / 2 - 12;
  const createHandlePath = (inset: number): string =>
    createSeries(-55, 45, 11)
      .map((offsetDeg) =>
        createCapsulePath(
          getPolarPoint(center, gripRadius, angleDeg + offsetDeg),
          getPolarPoint(center, gripRadius, angleDeg + offsetDeg + 10),
          11 - inset,
        ),
      )
      .join('') +
    createCapsulePath(center, getPolarPoint(center, gripRadius, angleDeg - 55), 25 - inset, 11 - inset) +
    createCapsulePath(center, getPolarPoint(center, 30, angleDeg + 180), 12 - inset, 1.8 - inset);
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, 46)),
    fillPath(LAYERS.body, PANEL_COLORS.blackEdge, createCirclePath(center, 44.5)),
    drawDetailPath(createTicksPath(center, -32, -36, TILLER_SCALE_DEG)),
    ...TILLER_SCALE_DEG.flatMap((scaleDeg) =>
      drawText(String(Math.abs(scaleDeg)), getPolarPoint(center, -40, scaleDeg), {
        layer: LAYERS.detail,
        size: 4.2,
      }),
    ),
    fillPath(LAYERS.handleBase, PANEL_COLORS.black, createHandlePath(0)),
    fillPath(LAYERS.handleBody, PANEL_COLORS.blackFace, createHandlePath(1.6)),
    fillPath(LAYERS.handleFace, PANEL_COLORS.blackEdge, createCirclePath(center, 13)),
    ...drawText('PEDAL\nDISC', center, { ...GRIP_TEXT_STYLE, size: 5.6 }),
    ...(position?.id === 'pedal-disconnect' ? [drawActionCue(createCirclePath(center, 14))] : []),
  ];
}

/** One pad at each end of the frame. */
export function drawPedals({ part }: PedalsAppearance, { frame, position }: ControlState): PanelShape[] {
  const cornerRadius = part === 'brake' ? 16 : 8;
  return [frame.x, frame.x + frame.width - PEDAL_WIDTH].flatMap((x, index) => {
    const isPressed = PRESSED_PEDALS[position?.id ?? '']?.[index] ?? false;
    const pad = expandRect({ ...frame, x, width: PEDAL_WIDTH }, isPressed ? -4 : 0);
    const ribCount = Math.floor((pad.height - 16) / PEDAL_RIB_PITCH);
    const ribsPath = createSeries(pad.y + 12, pad.y + pad.height - 15, ribCount)
      .map((y) => createRectPath({ x: pad.x + 12, y, width: pad.width - 24, height: 3 }, 1.5))
      .join('');
    return [
      fillPath(LAYERS.body, PANEL_COLORS.knobShade, createRectPath(pad, cornerRadius)),
      fillPath(LAYERS.face, PANEL_COLORS.metalShade, createRectPath(expandRect(pad, -2.5), cornerRadius - 2)),
      fillPath(LAYERS.detail, PANEL_COLORS.blackEdge, ribsPath),
      ...(isPressed
        ? [
            drawDirectionCue(offsetPoint(getCenter(pad), 0, -5), 0),
            drawActionCue(createRectPath(pad, cornerRadius)),
          ]
        : []),
    ];
  });
}
