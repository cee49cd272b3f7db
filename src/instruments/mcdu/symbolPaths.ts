import { SCREEN_SYMBOLS } from '../../domain/mcdu/screen';

/** Returns the outline of a symbol of `height`, centred on `x` and standing on the baseline `y`. */
type SymbolPath = (x: number, y: number, height: number) => string;

function createHorizontalArrow(direction: 1 | -1): SymbolPath {
  return (x, y, height) =>
    `M${x - 10 * direction} ${y - height / 2}h${20 * direction}m${-8 * direction} -8l${8 * direction} 8l${-8 * direction} 8`;
}

function createVerticalArrow(direction: 1 | -1): SymbolPath {
  return (x, y, height) =>
    `M${x} ${y - height / 2 - (height / 2) * direction}v${height * direction}m-7 ${-8 * direction}l7 ${8 * direction}l7 ${-8 * direction}`;
}

function createParenthesis(direction: 1 | -1): SymbolPath {
  return (x, y, height) =>
    `M${x - 3 * direction} ${y + 3}q${13 * direction} ${-height / 2 - 3} 0 ${-height - 6}`;
}

/** The characters that B612 Mono lacks, and its parentheses, which look like the unit's brackets. */
export const SYMBOL_PATHS: Record<string, SymbolPath | undefined> = {
  [SCREEN_SYMBOLS.box]: (x, y, height) => `M${x - 8.5} ${y}v${-height}h17v${height}z`,
  [SCREEN_SYMBOLS.overfly]: (x, y, height) => `M${x - 9} ${y}l9 ${-height}l9 ${height}z`,
  [SCREEN_SYMBOLS.arrowLeft]: createHorizontalArrow(-1),
  [SCREEN_SYMBOLS.arrowRight]: createHorizontalArrow(1),
  [SCREEN_SYMBOLS.arrowUp]: createVerticalArrow(-1),
  [SCREEN_SYMBOLS.arrowDown]: createVerticalArrow(1),
  '(': createParenthesis(-1),
  ')': createParenthesis(1),
};
