import { drawGrip, GRIP_TEXT_STYLE } from './drawParts';
import { createLocalSpace, type LocalSpace } from './localSpace';
import { isOperated, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

function drawClosedDoors({ toPoint, toRectPath }: LocalSpace): PanelShape[] {
  const textStyle = { layer: LAYERS.detail, size: 7 };
  return [
    fillPath(LAYERS.face, PANEL_COLORS.plate, toRectPath(3, 3, 56, 104, 4) + toRectPath(61, 3, 56, 104, 4)),
    ...drawText('OXYGEN', toPoint(31, 30), textStyle),
    ...drawText('MASK', toPoint(89, 30), textStyle),
  ];
}

function drawFacepiece({ toRectPath, toPolygonPath }: LocalSpace): PanelShape[] {
  return [
    fillPath(
      LAYERS.body,
      PANEL_COLORS.plateShade,
      toRectPath(3, 3, 5, 104, 2) + toRectPath(112, 3, 5, 104, 2),
    ),
    fillPath(
      LAYERS.body,
      PANEL_COLORS.blackEdge,
      toRectPath(18, 8, 84, 46, 20) + toPolygonPath([24, 42], [96, 42], [80, 84], [40, 84]),
    ),
    fillPath(LAYERS.face, PANEL_COLORS.plateHighlight, toRectPath(24, 14, 72, 32, 15)),
  ];
}

/** The box is open in every position but the default one, and the regulator shows the position's label. */
export function drawOxygenMask(state: ControlState): PanelShape[] {
  const space = createLocalSpace(state.frame, 120);
  const { toPoint, toRect, toRectPath } = space;
  const isOpen = isOperated(state);
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, toRectPath(0, 0, 120, 110, 6)),
    ...(isOpen ? drawFacepiece(space) : drawClosedDoors(space)),
    ...drawGrip(toRect(33, 58, 54, 47), 10),
    fillPath(
      LAYERS.handleDetail,
      PANEL_COLORS.red,
      toRectPath(45, 63, 12, 24, 3) + toRectPath(63, 63, 12, 24, 3),
    ),
    ...drawText(isOpen ? (state.position?.label ?? '') : '100%', toPoint(60, 95), {
      ...GRIP_TEXT_STYLE,
      size: 5.6,
    }),
  ];
}
