import { createArcArrowPath } from './dialPaths';
import { drawActionCue, drawGrip, drawPrintedPath, GRIP_TEXT_STYLE } from './drawParts';
import { createLocalSpace } from './localSpace';
import { createCenteredRect } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import { getCenter } from '../../../domain/geometry/rect';
import { createArcPath, createCirclePath, createPolygonPath } from '../../paths';
import { isOperated, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

/** The pointer turns from OFF at 12 o'clock to ON at 3 o'clock in the position "on". */
export function drawParkingBrake({ frame, position }: ControlState): PanelShape[] {
  const center = getCenter(frame);
  const radius = frame.width / 2 - 3;
  const isOn = position?.id === 'on';
  const angleDeg = isOn ? 90 : 0;
  const pointerPath = createPolygonPath([
    getPolarPoint(center, 13, angleDeg - 65),
    getPolarPoint(center, 13, angleDeg - 18),
    getPolarPoint(center, radius - 1, angleDeg),
    getPolarPoint(center, 13, angleDeg + 18),
    getPolarPoint(center, 13, angleDeg + 65),
  ]);
  const grip = isOn
    ? createCenteredRect(center, 15, frame.height - 4)
    : createCenteredRect(center, frame.width - 4, 15);
  return [
    drawPrintedPath(createArcPath(center, radius, 0, 90)),
    ...drawText('OFF', getPolarPoint(center, radius + 5, 0), { size: 4.2 }),
    ...drawText('ON', getPolarPoint(center, radius + 6, 90), { size: 4.2 }),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, 13)),
    fillPath(LAYERS.face, PANEL_COLORS.knobSkirt, pointerPath),
    ...drawGrip(grip, 2.5),
    ...drawText('PARK BRK', center, { ...GRIP_TEXT_STYLE, size: 5.6, isVertical: isOn }),
  ];
}

/** The crank lies folded aft in its default position, and stands out to the side in any other. */
export function drawGravityCrank(state: ControlState): PanelShape[] {
  const { toPoint, toRect, toRectPath, toCirclePath } = createLocalSpace(state.frame, 56);
  const hub = [
    fillPath(LAYERS.base, PANEL_COLORS.black, toCirclePath(28, 28, 28)),
    fillPath(LAYERS.body, PANEL_COLORS.blackFace, toCirclePath(28, 28, 26.5)),
  ];
  const textStyle = { layer: LAYERS.detail, size: 4.2 };
  if (isOperated(state)) {
    return [
      ...hub,
      fillPath(LAYERS.face, PANEL_COLORS.red, toRectPath(2, 17, 46, 22, 3)),
      ...drawText('GRAVITY\nGEAR EXTN', toPoint(19, 28), textStyle),
      ...drawGrip(toRect(36, 18, 20, 20), 10),
      drawActionCue(
        createArcArrowPath(toPoint(28, 28), 22, -50, 50) + createArcArrowPath(toPoint(28, 28), 22, 130, 230),
      ),
    ];
  }
  return [
    ...hub,
    fillPath(LAYERS.face, PANEL_COLORS.red, toRectPath(16, 14, 24, 52, 3)),
    ...drawText('GRAVITY\nGEAR\nEXTN', toPoint(28, 26), textStyle),
    ...drawText('PULL\n&\nTURN', toPoint(28, 48), textStyle),
    ...drawGrip(toRect(0, 61, 56, 14), 6),
  ];
}
