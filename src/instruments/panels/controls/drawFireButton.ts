import { drawBezel } from './drawButtons';
import { drawFireGuard, drawGuard } from './drawGuard';
import { drawPrintedLabels } from './drawPrintedLabels';
import type { FireButtonAppearance } from '../../../domain/flightDeck/appearance';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { expandRect, getCenter } from '../../../domain/geometry/rect';
import { createCirclePath, createRectPath } from '../../paths';
import { isLegendLit, isOperated, type ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

const UNLIT_COLORS = { edge: '#7A4543', lens: '#4A2626', legend: '#A5706B' };
const LIT_LENS_COLORS = { edge: '#FF9C8F', lens: LIT_COLORS.red, legend: '#FFF1E8' };

export function drawFireButton(appearance: FireButtonAppearance, state: ControlState): PanelShape[] {
  const { frame } = state;
  const isReleased = isOperated(state);
  const colors = isLegendLit(state, appearance.legend) ? LIT_LENS_COLORS : UNLIT_COLORS;
  const lens = offsetPoint(expandRect(frame, isReleased ? -1.8 : -4), 0, isReleased ? 1.2 : 0.2);
  const center = getCenter(lens);
  const rivetsPath = [-1, 1]
    .map((side) => createCirclePath(offsetPoint(center, side * (lens.width / 2 - 3), 0), 1.2))
    .join('');
  const textStyle = { layer: LAYERS.detail, color: colors.legend };
  return [
    ...drawBezel(frame),
    fillPath(
      LAYERS.shadow,
      PANEL_COLORS.shadow,
      createRectPath(offsetPoint(frame, 1.2, isReleased ? 3 : 1.8), 2),
    ),
    fillPath(LAYERS.body, colors.edge, createRectPath(offsetPoint(expandRect(lens, 0.3), -0.1, -0.2), 2)),
    fillPath(LAYERS.face, colors.lens, createRectPath(lens, 1.8)),
    fillPath(LAYERS.detail, PANEL_COLORS.copper, rivetsPath),
    ...drawText(appearance.legend, offsetPoint(center, 0, -2.6), { ...textStyle, size: 8 }),
    ...drawText('PUSH', offsetPoint(center, 0, 4.6), { ...textStyle, size: 4 }),
    ...(isReleased ? drawGuard('redCage', frame, true) : drawFireGuard(frame)),
    ...drawPrintedLabels(appearance, state),
  ];
}
