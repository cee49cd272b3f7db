import envelopeLimits from '../../../content/limits/envelope.json';
import speedLimits from '../../../content/limits/speeds.json';
import weightLimits from '../../../content/limits/weights.json';
import databaseJson from '../../../content/navigation/database.json';
import { createLimitLookup, type Limit } from '../../../src/domain/content/limit';
import { createMcdu, type McduScenario } from '../../../src/domain/mcdu/createMcdu';
import { parseKeySequence, type KeyToken } from '../../../src/domain/mcdu/keySequence';
import { dumpMcduScreen, getRowText, type McduRun } from '../../../src/domain/mcdu/screen';
import type { McduState } from '../../../src/domain/mcdu/state';
import type { NavigationDatabase } from '../../../src/domain/navigation/navigationDatabase';
import { createPerformanceModel } from '../../../src/domain/performance/performanceModel';

export const database = databaseJson as NavigationDatabase;
export const model = createPerformanceModel(
  createLimitLookup([...envelopeLimits.limits, ...speedLimits.limits, ...weightLimits.limits] as Limit[]),
);
export const mcdu = createMcdu(database, model);

export function pressKeys(start: McduScenario | McduState, ...tokens: KeyToken[]): McduState {
  const state = typeof start === 'string' ? mcdu.createMcduState(start) : start;
  return parseKeySequence(tokens).reduce(mcdu.reduceMcdu, state);
}

/** Returns the tokens that type `text` and press `key`. */
export function enterText(text: string, key: KeyToken): KeyToken[] {
  return [{ type: text }, key];
}

export function dumpScreen(state: McduState): string {
  return dumpMcduScreen(mcdu.renderMcduScreen(state));
}

/** Returns the data row beside the keys of `line`. Line 0 is the title, and line 6.5 the scratchpad. */
export function getLineText(state: McduState, line: number): string {
  return getRowText(mcdu.renderMcduScreen(state)[2 * line] ?? []).trim();
}

export function findRun(state: McduState, text: string): McduRun | undefined {
  return mcdu
    .renderMcduScreen(state)
    .flat()
    .find((run) => run.text === text);
}

/** Returns the idents of the active plan from the FROM waypoint to the destination, with | for a discontinuity. */
export function describePath(
  state: McduState,
  path: 'activePath' | 'temporaryPath' | 'secondaryPath' = 'activePath',
): string {
  return mcdu
    .selectNavigationPicture(state)
    [path].map(({ ident, isAfterDiscontinuity }) => (isAfterDiscontinuity ? `| ${ident}` : ident))
    .join(' ');
}
