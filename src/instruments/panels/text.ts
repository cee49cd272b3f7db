import { PANEL_COLORS } from './panelColors';
import { LAYERS, type TextShape } from './shapes';
import type { Point, Rect } from '../../domain/geometry/rect';

export const LABEL_SIZE = 3.4;

// Ratios to the font size.
export const CAP_HEIGHT = 0.73;
export const LINE_HEIGHT = 1.08;
export const MONOSPACE_ADVANCE = 0.65;
const DEFAULT_ADVANCE = 0.66;

/** The advance widths of Inter semibold, in groups of similar width. */
const ADVANCE_GROUPS: [characters: string, advance: number][] = [
  [' I', 0.26],
  ['.,:/()', 0.35],
  ['1-', 0.44],
  ['EFJL', 0.59],
  ['ACDGHKNOQUVXY', 0.74],
  ['M', 0.92],
  ['W', 1.02],
];
const ADVANCES = new Map(
  ADVANCE_GROUPS.flatMap(([characters, advance]) => [...characters].map((character) => [character, advance])),
);

export function measureTextWidth(text: string, size: number): number {
  let width = 0;
  for (const character of text) {
    width += ADVANCES.get(character) ?? DEFAULT_ADVANCE;
  }
  return width * size;
}

/** The distance from the top of the first line's capitals to the baseline of the last. */
export function measureTextHeight(lineCount: number, size: number): number {
  return ((lineCount - 1) * LINE_HEIGHT + CAP_HEIGHT) * size;
}

export function getTextRect({ x, y, text, size, anchor, isMonospace, isVertical }: TextShape): Rect {
  const lineWidth = isMonospace ? text.length * MONOSPACE_ADVANCE * size : measureTextWidth(text, size);
  const width = isVertical ? DEFAULT_ADVANCE * size : lineWidth;
  const height = measureTextHeight(isVertical ? text.length : 1, size);
  const anchorOffset = { start: 0, middle: width / 2, end: width }[anchor ?? 'middle'];
  return { x: x - anchorOffset, y: y - height / 2, width, height };
}

export type TextStyle = Partial<Omit<TextShape, 'x' | 'y' | 'text'>>;

/** Returns one shape for each line of `text`, centred vertically on `center`. The default style is a printed label. */
export function drawText(text: string, center: Point, style: TextStyle = {}): TextShape[] {
  const { layer = LAYERS.print, color = PANEL_COLORS.print, size = LABEL_SIZE } = style;
  const lines = text === '' ? [] : text.split('\n');
  return lines.map((line, index) => ({
    ...style,
    layer,
    color,
    size,
    text: line,
    x: center.x,
    y: center.y + (index - (lines.length - 1) / 2) * LINE_HEIGHT * size,
  }));
}
