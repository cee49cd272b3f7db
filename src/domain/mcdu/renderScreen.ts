import { LINE_SELECT_KEYS } from './keys';
import { createMemo } from './memoize';
import { MESSAGE_COLORS } from './messages';
import { getPageView } from './page/getPageView';
import type { Cell, PageView } from './page/pageView';
import { large, type Span, type Text } from './page/text';
import type { McduEnvironment } from './planContext';
import { SCREEN_COLUMN_COUNT, SCREEN_ROW_COUNT, type McduRun, type McduScreen } from './screen';
import type { McduState } from './state';

const SCRATCHPAD_ROW = SCREEN_ROW_COUNT - 1;

function flattenText(text: Text, defaultSize: Span['size']): Span[] {
  if (Array.isArray(text)) return text.flatMap((part) => flattenText(part, defaultSize));
  if (text === undefined) return [];
  return [typeof text === 'string' ? { text, size: defaultSize, color: 'white' } : text];
}

function layOutCell({ row, column, text }: Cell): McduRun[] {
  const isLabelRow = row % 2 === 1 && row !== SCRATCHPAD_ROW;
  const spans = flattenText(text, isLabelRow ? 'small' : 'large');
  const freeColumnCount = spans.reduce((count, span) => count - span.text.length, SCREEN_COLUMN_COUNT);
  const startColumns = { right: freeColumnCount, center: Math.floor(freeColumnCount / 2) };
  let nextColumn = typeof column === 'number' ? column : startColumns[column];

  return spans.flatMap((span) => {
    const run = { ...span, column: nextColumn + span.text.search(/\S/), text: span.text.trim() };
    nextColumn += span.text.length;
    return run.text === '' ? [] : [run];
  });
}

function getCells({ title, fields, cells = [], arrows = {} }: PageView): Cell[] {
  const fieldCells = LINE_SELECT_KEYS.flatMap((key): Cell[] => {
    const row = 2 * Number(key[1]);
    const column = key.startsWith('L') ? 0 : 'right';
    return [
      { row: row - 1, column, text: fields[key]?.label },
      { row, column, text: fields[key]?.value },
    ];
  });
  return [
    { row: 0, column: 'center', text: title },
    { row: 0, column: 'right', text: arrows.RIGHT && '←→' },
    { row: SCRATCHPAD_ROW, column: 'right', text: [arrows.DOWN && '↓', arrows.UP ? '↑' : ' '] },
    ...fieldCells,
    ...cells,
  ];
}

function layOutPage(view: PageView): McduScreen {
  const rows: McduScreen = Array.from({ length: SCREEN_ROW_COUNT }, () => []);
  for (const cell of getCells(view)) rows[cell.row]?.push(...layOutCell(cell));
  return rows.map((runs) => runs.sort((a, b) => a.column - b.column));
}

function getScratchpadText({ scratchpad: { text, isClearArmed, message } }: McduState, view: PageView): Text {
  if (message) return large(MESSAGE_COLORS[message], message);
  if (isClearArmed) return '     CLR';
  return text === '' ? view.scratchpadPrompt : text;
}

const memoizeLayout = createMemo<McduScreen>();

/** Rows 0 to 12 keep their identity while only the scratchpad changes. */
export function renderScreen(environment: McduEnvironment, state: McduState): McduScreen {
  const view = getPageView(environment, state);
  const scratchpadRuns = layOutCell({ row: SCRATCHPAD_ROW, column: 0, text: getScratchpadText(state, view) });
  return memoizeLayout(view, [], () => layOutPage(view)).map((runs, row) =>
    row === SCRATCHPAD_ROW ? [...scratchpadRuns, ...runs] : runs,
  );
}
