import type { Text } from './text';
import type { Route } from '../../navigation/route';
import type { Flight } from '../flight';
import type { ArrowKey, LineSelectKey } from '../keys';
import type { McduMessage } from '../messages';
import type { PlanContext } from '../planContext';
import type { PageState } from '../state';

export interface PageContext extends PlanContext {
  page: PageState;
  /** The temporary route while one exists, and the plan's route otherwise. */
  route?: Route;
  isTemporary: boolean;
}

/** The parts of the state that a key press replaces. */
export interface Update {
  flight?: Flight;
  page?: PageState;
  message?: McduMessage;
}

/** What is drawn beside a line select key, and what that key does. A handler may call `rejectEntry`. */
export interface Field {
  label?: Text;
  value?: Text;
  onPress?: () => Update;
  onEnter?: (text: string) => Update;
  onClear?: () => Update;
}

export type Fields = Partial<Record<LineSelectKey, Field>>;

/** Text that belongs to no key. */
export interface Cell {
  row: number;
  column: number | 'center' | 'right';
  text: Text;
}

export interface PageView {
  title: Text;
  fields: Fields;
  cells?: Cell[];
  arrows?: Partial<Record<ArrowKey, Update>>;
  /** Shown while the scratchpad is empty. */
  scratchpadPrompt?: string;
}

/** Returns the cells of a label and its value on `line`, from 1 to 6. */
export function placeCells(line: number, column: Cell['column'], label: Text, value?: Text): Cell[] {
  return [
    { row: 2 * line - 1, column, text: label },
    { row: 2 * line, column, text: value },
  ];
}

/** Assigns `fields` to consecutive keys of one side, from `firstLine`. */
export function placeFields(side: 'L' | 'R', firstLine: number, fields: (Field | undefined)[]): Fields {
  return Object.fromEntries(fields.map((field, index) => [`${side}${firstLine + index}`, field]));
}

/** Returns the route on a page that only opens from a route. */
export function requireRoute({ route, page }: PageContext): Route {
  if (!route) throw new Error(`Page "${page.id}" is open without a route`);
  return route;
}
