import { drawBezel } from './drawButtons';
import { drawPrintedLabels } from './drawPrintedLabels';
import type { ReadoutAppearance } from '../../../domain/flightDeck/appearance';
import { expandRect, getCenter } from '../../../domain/geometry/rect';
import type { ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { createRectPath } from '../paths';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText, MONOSPACE_ADVANCE } from '../text';

export function drawReadout(appearance: ReadoutAppearance, state: ControlState): PanelShape[] {
  const { text, color = 'white' } = appearance;
  const glass = expandRect(state.frame, -1);
  const size = Math.min(glass.height * 0.75, (glass.width - 2) / (text.length * MONOSPACE_ADVANCE));
  return [
    ...drawBezel(state.frame),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, createRectPath(glass, 0.5)),
    ...drawText(text, getCenter(glass), {
      layer: LAYERS.detail,
      color: LIT_COLORS[color],
      size,
      isMonospace: true,
    }),
    ...drawPrintedLabels(appearance, state),
  ];
}
