import { raiseAlert } from './alerts';
import { ARROW_KEYS, CHARACTER_KEYS, isKeyOf, PAGE_KEYS, type LineSelectKey, type McduKey } from './keys';
import { RejectedEntryError, rejectEntry } from './messages';
import { createPageContext, getPageView } from './page/getPageView';
import type { Update } from './page/pageView';
import { pressPageKey } from './pageKeys';
import type { McduEnvironment } from './planContext';
import { EMPTY_SCRATCHPAD, pressClear, typeCharacter } from './scratchpad';
import type { McduState, Scratchpad } from './state';
import type { NavigationDatabase } from '../navigation/navigationDatabase';
import type { PerformanceModel } from '../performance/performanceModel';

export type McduReducer = (state: McduState, key: McduKey) => McduState;

function applyUpdate(
  state: McduState,
  update: Update | undefined,
  scratchpad: Scratchpad = state.scratchpad,
): McduState {
  if (!update) return state;
  const { flight = state.flight, page = state.page, message } = update;
  return { flight, page, scratchpad: message ? { ...scratchpad, message } : scratchpad };
}

function pressLineSelectKey(environment: McduEnvironment, state: McduState, key: LineSelectKey): McduState {
  const { onPress, onEnter, onClear } = getPageView(environment, state).fields[key] ?? {};
  const { text, isClearArmed, message } = state.scratchpad;
  if (message || (text === '' && !isClearArmed)) return applyUpdate(state, onPress?.());
  if (isClearArmed)
    return applyUpdate(state, onClear ? onClear() : rejectEntry('NOT ALLOWED'), EMPTY_SCRATCHPAD);
  if (onEnter) return applyUpdate(state, onEnter(text), EMPTY_SCRATCHPAD);
  return applyUpdate(state, onPress ? onPress() : rejectEntry('NOT ALLOWED'));
}

function pressKey(environment: McduEnvironment, state: McduState, key: McduKey): McduState {
  if (key === 'CLR') return { ...state, scratchpad: pressClear(state.scratchpad) };
  if (isKeyOf(CHARACTER_KEYS, key)) return { ...state, scratchpad: typeCharacter(state.scratchpad, key) };
  if (isKeyOf(PAGE_KEYS, key))
    return applyUpdate(state, pressPageKey(createPageContext(environment, state), key));
  if (isKeyOf(ARROW_KEYS, key)) return applyUpdate(state, getPageView(environment, state).arrows?.[key]);
  return pressLineSelectKey(environment, state, key);
}

export function createMcduReducer(database: NavigationDatabase, model: PerformanceModel): McduReducer {
  const environment = { database, model };
  return (state, key) => {
    try {
      return raiseAlert(environment, state, pressKey(environment, state, key));
    } catch (error) {
      if (!(error instanceof RejectedEntryError)) throw error;
      return applyUpdate(state, { message: error.scratchpadMessage });
    }
  };
}
