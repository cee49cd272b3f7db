import type { PrintedLabels } from '../../../domain/flightDeck/appearance';
import { getBoundingRect, getCenter, type Rect } from '../../../domain/geometry/rect';
import type { ControlState } from '../controlState';
import type { TextShape } from '../shapes';
import { drawText, getTextRect, LABEL_SIZE, measureTextHeight } from '../text';

const LABEL_GAP = 1.5;
const SIDE_LABEL_OFFSET = 3.4;

function getLabelOffset(text: string): number {
  return LABEL_GAP + measureTextHeight(text.split('\n').length, LABEL_SIZE) / 2;
}

export function drawTextAbove(text: string, rect: Rect): TextShape[] {
  return drawText(text, { x: getCenter(rect).x, y: rect.y - getLabelOffset(text) });
}

export function drawTextBelow(text: string, rect: Rect): TextShape[] {
  return drawText(text, { x: getCenter(rect).x, y: rect.y + rect.height + getLabelOffset(text) });
}

export function drawSideLabel(text: string, { frame, isMirrored }: ControlState): TextShape[] {
  const x = isMirrored ? frame.x - SIDE_LABEL_OFFSET : frame.x + frame.width + SIDE_LABEL_OFFSET;
  return drawText(text, { x, y: getCenter(frame).y }, { isVertical: true });
}

/** Returns `positionTexts`, and the control's labels placed above and below them. */
export function drawPrintedLabels(
  { label = '', labelBelow = '', sideLabel = '' }: PrintedLabels,
  state: ControlState,
  positionTexts: TextShape[] = [],
): TextShape[] {
  const { y, height } = getBoundingRect([state.frame, ...positionTexts.map(getTextRect)]);
  const occupiedRect = { ...state.frame, y, height };
  return [
    ...positionTexts,
    ...drawTextAbove(label, occupiedRect),
    ...drawTextBelow(labelBelow, occupiedRect),
    ...drawSideLabel(sideLabel, state),
  ];
}
