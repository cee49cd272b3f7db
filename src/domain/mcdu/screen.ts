export const SCREEN_COLUMN_COUNT = 24;
export const SCREEN_ROW_COUNT = 14;

/** The characters that a screen uses in addition to printable ASCII. Each fills one cell. */
export const SCREEN_SYMBOLS = {
  box: '☐',
  degree: '°',
  overfly: 'Δ',
  arrowLeft: '←',
  arrowRight: '→',
  arrowUp: '↑',
  arrowDown: '↓',
} as const;

export type McduColor = 'white' | 'cyan' | 'green' | 'amber' | 'magenta' | 'yellow';

export interface McduRun {
  /** From 0. */
  column: number;
  text: string;
  size: 'large' | 'small';
  color: McduColor;
}

/** Row 0 is the title, rows 2n - 1 and 2n are the label and data of line n, and row 13 is the scratchpad. */
export type McduScreen = McduRun[][];

/** Returns the characters of `row`, padded to the width of the screen. */
export function getRowText(row: McduRun[]): string {
  return row.reduce((line, { column, text }) => line.padEnd(column) + text, '').padEnd(SCREEN_COLUMN_COUNT);
}

/** Returns the screen as framed text, with the number of each line select key beside its row. */
export function dumpMcduScreen(screen: McduScreen): string {
  return screen
    .map((row, rowIndex) => `${rowIndex > 0 && rowIndex % 2 === 0 ? rowIndex / 2 : ' '}|${getRowText(row)}|`)
    .join('\n');
}
