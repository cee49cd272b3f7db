import { ARROW_KEYS, isKeyOf, LINE_SELECT_KEYS, PAGE_KEYS, type LineSelectKey, type McduKey } from './keys';
import { SCREEN_COLUMN_COUNT, type McduScreen } from './screen';

const ARROW_LEGENDS = { LEFT: '←', UP: '↑', RIGHT: '→', DOWN: '↓' };
const KEY_EFFECTS: Partial<Record<McduKey, string>> = {
  CLR: 'clears the scratchpad, or deletes a field',
  SP: 'types a space',
  OVFY: 'marks a waypoint to overfly',
  '+/-': 'types a sign',
  LEFT: 'turns the page',
  RIGHT: 'turns the page',
  UP: 'scrolls the page',
  DOWN: 'scrolls the page',
  AIRPORT: 'scrolls the flight plan to the next airport',
};

/** Returns the name by which pilots know `key`: "1R", "F-PLN", "↑". */
export function getKeyLegend(key: McduKey): string {
  if (isKeyOf(LINE_SELECT_KEYS, key)) return `${key[1]}${key[0]}`;
  if (isKeyOf(ARROW_KEYS, key)) return ARROW_LEGENDS[key];
  return key.replace('F_PLN', 'F-PLN').replaceAll('_', ' ');
}

/** Returns a name for `key` that can be spoken. */
export function getKeyName(key: McduKey): string {
  if (isKeyOf(ARROW_KEYS, key)) return `${key.toLowerCase()} arrow key`;
  return `${getKeyLegend(key)} key`;
}

/** Returns the label beside `key`, or else the data there. */
function findTextBeside(key: LineSelectKey, screen: McduScreen): string | undefined {
  const dataRowIndex = 2 * Number(key[1]);
  const [run] = [dataRowIndex - 1, dataRowIndex].flatMap((rowIndex) =>
    (screen[rowIndex] ?? []).filter(
      ({ column }) => key[0] === (column < SCREEN_COLUMN_COUNT / 2 ? 'L' : 'R'),
    ),
  );
  return run?.text.replace(/[<>*←→]/g, '').trim();
}

/** Says what `key` does on `screen`: "1R is beside FROM/TO". */
export function describeKey(key: McduKey, screen: McduScreen): string {
  const legend = getKeyLegend(key);
  const effect = KEY_EFFECTS[key];
  if (effect) return `${legend} ${effect}`;
  if (isKeyOf(PAGE_KEYS, key)) return `${legend} opens its own page`;
  if (!isKeyOf(LINE_SELECT_KEYS, key)) return `${legend} types into the scratchpad`;
  const text = findTextBeside(key, screen);
  return text ? `${legend} is beside ${text}` : `${legend} has nothing beside it`;
}
