import { drawDetailPath } from './drawParts';
import { createLocalSpace } from './localSpace';
import { expandRect, getCenter, type Rect } from '../../../domain/geometry/rect';
import { createRectPath } from '../../paths';
import { drawBezel } from '../controls/drawButtons';
import { isLegendLit, type ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText } from '../text';

const UNLIT_ALPHA_HEX = '80';

function drawLens(rect: Rect, color = PANEL_COLORS.blackFace): PanelShape[] {
  return [...drawBezel(rect), fillPath(LAYERS.face, color, createRectPath(expandRect(rect, -1.3), 0.8))];
}

/** Prints the legend of the control's one light, a word on each line. */
export function drawAttentionLight(state: ControlState): PanelShape[] {
  const { frame, control } = state;
  return control.lights.flatMap(({ legend, color }) => {
    const isLit = isLegendLit(state, legend);
    return [
      ...drawLens(frame, isLit ? LIT_COLORS[color] : undefined),
      ...drawText(legend.replace(' ', '\n'), getCenter(frame), {
        layer: LAYERS.detail,
        color: isLit ? PANEL_COLORS.black : LIT_COLORS[color] + UNLIT_ALPHA_HEX,
        size: 4.2,
      }),
    ];
  });
}

/** The arrow points to the other pilot. */
export function drawPriorityLight({ frame, isMirrored }: ControlState): PanelShape[] {
  const { toPoint, toPolygonPath } = createLocalSpace(frame, 20, isMirrored);
  const arrowPath = toPolygonPath([4, 5.6], [11, 5.6], [11, 3.4], [16, 6.6], [11, 9.8], [11, 7.6], [4, 7.6]);
  return [
    ...drawLens(frame),
    fillPath(LAYERS.detail, LIT_COLORS.red + UNLIT_ALPHA_HEX, arrowPath),
    ...drawText(isMirrored ? 'F/O' : 'CAPT', toPoint(10, 14), {
      layer: LAYERS.detail,
      color: LIT_COLORS.green + UNLIT_ALPHA_HEX,
      size: 4.2,
    }),
  ];
}

/** Shows all three legs locked down. */
export function drawGearIndicator({ frame }: ControlState): PanelShape[] {
  const { toPoint, toRect, toPolygonPath } = createLocalSpace(frame, 62);
  return [0, 21, 42].flatMap((x) => [
    ...drawLens(toRect(x, 0, 20, 20)),
    ...drawText('UNLK', toPoint(x + 10, 6), { layer: LAYERS.detail, color: PANEL_COLORS.unlitLegend }),
    drawDetailPath(toPolygonPath([x + 5, 11.4], [x + 15, 11.4], [x + 10, 16.4]), LIT_COLORS.green),
  ]);
}
