import { drawBezel } from './drawButtons';
import { drawPrintedLabels } from './drawPrintedLabels';
import type { ReadoutAppearance } from '../../../domain/flightDeck/appearance';
import { expandRect } from '../../../domain/geometry/rect';
import { createRectPath } from '../../paths';
import { drawSegments } from '../console/drawSegmentWindow';
import type { ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

const UNIT_WIDTH = 4;

export function drawReadout(appearance: ReadoutAppearance, state: ControlState): PanelShape[] {
  const { x, y, width, height } = expandRect(state.frame, -3.2);
  const digits = drawSegments(appearance.value, { x, y, width: width - UNIT_WIDTH, height });
  const unitCenter = { x: x + width - UNIT_WIDTH / 2, y: y + height / 4 };
  return [
    ...drawBezel(state.frame),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, createRectPath(expandRect(state.frame, -1), 0.5)),
    digits,
    ...drawText(appearance.unit, unitCenter, { layer: LAYERS.detail, color: digits.color, size: UNIT_WIDTH }),
    ...drawPrintedLabels(appearance, state),
  ];
}
