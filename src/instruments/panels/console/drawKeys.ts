import { drawActionCue } from './drawParts';
import type {
  KeyAppearance,
  KeyIndicator,
  KeypadAppearance,
} from '../../../domain/flightDeck/consoleAppearance';
import { createCenteredRect, offsetPoint } from '../../../domain/geometry/offsets';
import { expandRect, getCenter, type Rect } from '../../../domain/geometry/rect';
import { createSeries } from '../../../domain/geometry/series';
import { createCirclePath, createRectPath } from '../../paths';
import { drawPrintedLabels } from '../controls/drawPrintedLabels';
import { getPositionIndex, isOperated, type ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';
import { drawText, LABEL_SIZE, measureTextHeight, measureTextWidth } from '../text';

const CHARACTER_SIZE = 4.8;
const CLEAR_GUARD_COLOR = 'rgba(214,232,242,0.22)';

interface Keycap {
  rect: Rect;
  legend: string;
  indicator?: KeyIndicator;
  isLit: boolean;
  isPressed: boolean;
  isRed?: boolean;
  isRound?: boolean;
}

function drawIndicator({ rect, indicator, isLit }: Keycap): PanelShape[] {
  const center = getCenter(rect);
  const litColor = indicator === 'bar' ? LIT_COLORS.white : LIT_COLORS.green;
  const color = isLit ? litColor : PANEL_COLORS.blackEdge;
  const createBarPath = (top: number, height: number): string =>
    createRectPath(createCenteredRect({ x: center.x, y: rect.y + top }, rect.width * 0.55, height));
  switch (indicator) {
    case undefined:
      return [];
    case 'bars':
      return [fillPath(LAYERS.detail, color, [1.9, 3, 4.1].map((top) => createBarPath(top, 0.65)).join(''))];
    case 'bar':
      return [fillPath(LAYERS.detail, color, createBarPath(2.6, 1.7))];
    case 'lamp':
      return [fillPath(LAYERS.detail, color, createCirclePath({ x: rect.x - 1.9, y: center.y }, 1.3))];
  }
}

function drawLegend({ rect, legend, indicator }: Keycap): PanelShape[] {
  const indicatorHeight = indicator === 'bars' || indicator === 'bar' ? 3.8 : 0;
  const lines = legend.split('\n');
  const size = Math.min(
    legend.length === 1 ? CHARACTER_SIZE : LABEL_SIZE,
    ...lines.map((line) => (rect.width - 2) / measureTextWidth(line, 1)),
    (rect.height - indicatorHeight - 2.4) / measureTextHeight(lines.length, 1),
  );
  return drawText(legend, offsetPoint(getCenter(rect), 0, indicatorHeight / 2), {
    layer: LAYERS.detail,
    size,
  });
}

function drawKeycap(keycap: Keycap): PanelShape[] {
  const { rect, isPressed, isRed, isRound } = keycap;
  const cornerRadius = isRound ? rect.width / 2 : 1.4;
  const face = expandRect(rect, -0.7);
  return [
    fillPath(LAYERS.shadow, PANEL_COLORS.shadow, createRectPath(offsetPoint(rect, 0.4, 0.8), cornerRadius)),
    fillPath(LAYERS.base, PANEL_COLORS.black, createRectPath(rect, cornerRadius)),
    fillPath(
      LAYERS.body,
      PANEL_COLORS.blackEdge,
      createRectPath(offsetPoint(face, -0.2, -0.35), cornerRadius),
    ),
    fillPath(
      LAYERS.face,
      isRed ? PANEL_COLORS.redShade : PANEL_COLORS.blackFace,
      createRectPath(face, cornerRadius),
    ),
    ...drawIndicator(keycap),
    ...drawLegend(keycap),
    ...(isPressed ? [drawActionCue(createRectPath(expandRect(rect, 0.3), cornerRadius + 0.3))] : []),
  ];
}

/** An open guard stands on its hinge, so only its edge shows. */
function drawClearGuard(frame: Rect, isOpen: boolean): PanelShape[] {
  const cover = expandRect(frame, 1.4);
  const hinge = { ...cover, y: cover.y - 1.2, height: 1.6 };
  return [
    fillPath(LAYERS.handleBody, CLEAR_GUARD_COLOR, isOpen ? '' : createRectPath(cover, 1)),
    fillPath(LAYERS.handleFace, PANEL_COLORS.metal, createRectPath(hinge, 0.6)),
  ];
}

export function drawKey(appearance: KeyAppearance, state: ControlState): PanelShape[] {
  const { frame, position } = state;
  return [
    ...drawKeycap({
      ...appearance,
      rect: frame,
      isLit: position?.litLegends !== undefined,
      isPressed: position?.isMomentary ?? false,
    }),
    ...(appearance.hasClearGuard ? drawClearGuard(frame, isOperated(state)) : []),
    ...drawPrintedLabels(appearance, state),
  ];
}

export function drawKeypad(appearance: KeypadAppearance, state: ControlState): PanelShape[] {
  const { rows, keyWidth, keyHeight, keyIndexes, indicator, isRound } = appearance;
  const { frame, position } = state;
  const selectedKeyIndex = keyIndexes?.[getPositionIndex(state)];
  const rowTops = createSeries(frame.y, frame.y + frame.height - keyHeight, rows.length);
  const keys = rowTops.flatMap((y, rowIndex) => {
    const legends = rows[rowIndex] ?? [];
    return createSeries(frame.x, frame.x + frame.width - keyWidth, legends.length).map((x, columnIndex) => ({
      rect: { x, y, width: keyWidth, height: keyHeight },
      legend: legends[columnIndex] ?? null,
    }));
  });
  return keys.flatMap(({ rect, legend }, keyIndex) => {
    const isLit = keyIndex === selectedKeyIndex;
    const isPressed = isLit && position?.isMomentary === true;
    return legend === null ? [] : drawKeycap({ rect, legend, indicator, isRound, isLit, isPressed });
  });
}
