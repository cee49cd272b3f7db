import * as fc from 'fast-check';

import { mcdu } from './mcduFixture';
import { MCDU_SCENARIOS } from '../../../src/domain/mcdu/createMcdu';
import { FLIGHT_PHASES, type FlightPhase } from '../../../src/domain/mcdu/flight';
import { ARROW_KEYS, LINE_SELECT_KEYS, MCDU_KEYS, PAGE_KEYS } from '../../../src/domain/mcdu/keys';
import { parseKeySequence, type KeyToken } from '../../../src/domain/mcdu/keySequence';
import { clearScratchpad } from '../../../src/domain/mcdu/scratchpad';
import {
  dumpMcduScreen,
  SCREEN_COLUMN_COUNT,
  SCREEN_ROW_COUNT,
  SCREEN_SYMBOLS,
} from '../../../src/domain/mcdu/screen';
import { MCDU_PAGE_IDS, type McduState } from '../../../src/domain/mcdu/state';

const ENTRIES =
  `XAVN/XBRK XBRK/XBRK XCLM/XAVN XCLM XAVN XBRK XBRK27 AVNBRK2 ABCDEFGH MDW DARUN LUNDA CF27 TOLKA T-P PPOS
  UL12 UN45 UP3 MDW/090/999 MDW-090/NRH-150 8959.9S/17959.9E 0 1 30 90 140 350 398 999 010 3000 39000 1013 29.92 370/SOLBI
  250/DARUN /-99 390/99 35/8 62.5/50 0.1 7.2 18.9 /15 /90 .15 .82/90 90/390 250/5000 /+FL390 /-1000 270/250/100
  090/250/350 360/250 HD250 TL250 3/DN5 1000/39000 L NO /99.9 9.9 IBRW 108.15 BW 1750`.split(/\s+/);

// Key sequences that open the pages which single keys rarely reach.
const SHORTCUTS = [
  'F_PLN L1 L1',
  'F_PLN L1 L1 L3 L2',
  'F_PLN L6 R1',
  'F_PLN L6 R1 L4 L2',
  'F_PLN L6 R1 UP UP L3',
  'F_PLN L3 L3',
  'F_PLN L1 L3',
  'F_PLN L3 R5',
  'F_PLN L4',
  'F_PLN R3',
  'F_PLN R3 R5',
  'F_PLN R6',
  'F_PLN RIGHT',
  'F_PLN AIRPORT',
  'DIR L4',
  'DIR L5 R3 R6',
  'INIT RIGHT',
  'INIT R3',
  'INIT R4',
  'INIT R4 R5',
  'INIT X A V N / X B R K R1',
  'DATA L1',
  'DATA L4',
  'DATA L5',
  'PERF R6',
  'PERF R6 R6 R6 R6',
  'PERF L6 L6',
  'SEC_F_PLN L1',
  'SEC_F_PLN L2 L6 R1',
  'SEC_F_PLN R1',
  'SEC_F_PLN R2',
  'SEC_F_PLN L6',
].map((keys) => keys.split(' ') as KeyToken[]);

type Action = KeyToken[] | FlightPhase;

const lineSelectKey = fc.constantFrom(...LINE_SELECT_KEYS);
const action = fc.oneof<fc.WeightedArbitrary<Action>[]>(
  { weight: 2, arbitrary: fc.array(fc.constantFrom(...MCDU_KEYS), { maxLength: 6 }) },
  { weight: 3, arbitrary: fc.tuple(fc.constantFrom(...PAGE_KEYS, ...ARROW_KEYS, 'UP', 'UP', 'UP')) },
  { weight: 6, arbitrary: fc.tuple(lineSelectKey) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('CLR' as const), lineSelectKey) },
  { weight: 5, arbitrary: fc.constantFrom(...SHORTCUTS) },
  { weight: 1, arbitrary: fc.constantFrom(...FLIGHT_PHASES) },
  {
    // A rejected entry is tried on further keys, so that many entries find a field that accepts them.
    weight: 10,
    arbitrary: fc
      .tuple(fc.constantFrom(...ENTRIES), fc.array(lineSelectKey, { minLength: 3, maxLength: 5 }))
      .map(([text, keys]) => [{ type: text }, ...keys.flatMap((key): KeyToken[] => [key, 'CLR'])]),
  },
);
const session = fc.tuple(
  fc.constantFrom(...MCDU_SCENARIOS),
  fc.array(action, { minLength: 40, maxLength: 60 }),
);
const RUN_OPTIONS = { seed: 320, numRuns: 120 };

function freezeDeeply<Value>(value: Value): Value {
  if (typeof value === 'object' && value !== null && !Object.isFrozen(value)) {
    Object.values(Object.freeze(value)).forEach(freezeDeeply);
  }
  return value;
}

/** Returns each state that differs in more than its typed text. A mutation throws, because all are frozen. */
function replaySession([scenario, actions]: [(typeof MCDU_SCENARIOS)[number], Action[]]): McduState[] {
  let state = freezeDeeply(mcdu.createMcduState(scenario));
  const states = [state];
  function record(next: McduState): void {
    if (next.flight !== state.flight || next.page !== state.page || next.scratchpad.message)
      states.push(next);
    state = freezeDeeply(next);
  }
  for (const step of actions) {
    if (typeof step === 'string') record(mcdu.moveToPhase(state, step));
    else for (const key of parseKeySequence(step)) record(mcdu.reduceMcdu(state, key));
    state = clearScratchpad(state);
  }
  return states;
}

const DRAWABLE_TEXT = new RegExp(`^[ -\`${Object.values(SCREEN_SYMBOLS).join('')}]+$`);

function findScreenError(state: McduState): string | undefined {
  const screen = mcdu.renderMcduScreen(state);
  const isValid =
    screen.length === SCREEN_ROW_COUNT &&
    screen.every((runs) =>
      runs.every(
        ({ column, text }, index) =>
          // Lower case is not drawable, which also catches NaN, undefined and Infinity.
          DRAWABLE_TEXT.test(text) &&
          column >= 0 &&
          column + text.length <= (runs[index + 1]?.column ?? SCREEN_COLUMN_COUNT),
      ),
    );
  return isValid ? undefined : dumpMcduScreen(screen);
}

function hasOnlyFiniteNumbers(value: unknown): boolean {
  if (typeof value === 'number') return Number.isFinite(value);
  return typeof value !== 'object' || value === null || Object.values(value).every(hasOnlyFiniteNumbers);
}

describe('random key sequences', () => {
  let states: McduState[];
  beforeAll(async () => {
    states = (await fc.sample(session, RUN_OPTIONS)).flatMap(replaySession);
  });

  it('reach every page without throwing or mutating a state', () => {
    expect(new Set(states.map(({ page }) => page.id))).toEqual(new Set(MCDU_PAGE_IDS));
  });

  it('give screens of drawable runs that fit the grid and never overlap', () => {
    expect(states.map(findScreenError).find(Boolean)).toBeUndefined();
  });

  it('give navigation pictures with finite numbers', () => {
    const pictures = new Set(states.map(mcdu.selectNavigationPicture));
    expect([...pictures].find((picture) => !hasOnlyFiniteNumbers(picture))).toBeUndefined();
  });
});
