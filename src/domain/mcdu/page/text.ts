import { SCREEN_SYMBOLS, type McduColor, type McduRun } from '../screen';

export type Span = Omit<McduRun, 'column'>;

/** A bare string is white: small on a label row and large elsewhere. Undefined takes no space. */
export type Text = string | Span | undefined | Text[];

export function large(color: McduColor, text: string): Span {
  return { text, size: 'large', color };
}

export function small(color: McduColor, text: string): Span {
  return { text, size: 'small', color };
}

/** Returns the amber boxes of a mandatory entry, one for each # in `mask`. */
export function drawBoxes(mask: string): Span {
  return large('amber', mask.replace(/#/g, SCREEN_SYMBOLS.box));
}

/** Returns the cyan brackets of an optional entry, `width` columns wide. */
export function drawBrackets(width: number): Span {
  return large('cyan', `[${' '.repeat(width - 2)}]`);
}

/** Draws a value that the crew can change: large once entered, and small while it is a default. */
export function drawEditable(text: string, isEntered: boolean): Span {
  return isEntered ? large('cyan', text) : small('cyan', text);
}

/** Returns `text` in `color`, with its sizes unchanged. Bare strings stay white. */
export function recolorText(text: Text, color: McduColor): Text {
  if (Array.isArray(text)) return text.map((part) => recolorText(part, color));
  return typeof text === 'object' ? { ...text, color } : text;
}
