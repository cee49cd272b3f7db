import { raiseAlert } from './alerts';
import { DEFAULT_TAXI_FUEL_KG, EMPTY_PLAN, type Flight, type FlightPhase } from './flight';
import { parseKeySequence, type KeyToken } from './keySequence';
import { moveFlight } from './moveFlight';
import { getNavigationPicture, type NavigationPicture } from './navigationPicture';
import { createMcduReducer, type McduReducer } from './reducer';
import { renderScreen } from './renderScreen';
import { EMPTY_SCRATCHPAD } from './scratchpad';
import type { McduScreen } from './screen';
import { APPROACH_DATA_KEYS, PERFORMANCE_KEYS, ROUTE_KEYS } from './standardFlight';
import { createPageState, type McduPageId, type McduState } from './state';
import type { NavigationDatabase } from '../navigation/navigationDatabase';
import type { PerformanceModel } from '../performance/performanceModel';

export const MCDU_SCENARIOS = [
  'cold',
  'preflightEmpty',
  'preflightRoute',
  'preflightComplete',
  'takeoff',
  'climb',
  'cruise',
  'descent',
  'approach',
  'goAround',
] as const;
export type McduScenario = (typeof MCDU_SCENARIOS)[number];

export interface Mcdu {
  reduceMcdu: McduReducer;
  renderMcduScreen: (state: McduState) => McduScreen;
  createMcduState: (scenario: McduScenario) => McduState;
  /** Keeps the user's entries, and takes those that predictions need and lack from the standard flight. */
  moveToPhase: (state: McduState, phase: FlightPhase) => McduState;
  /** The result keeps its identity while only the scratchpad or the page changes. */
  selectNavigationPicture: (state: McduState) => NavigationPicture;
}

const COLD_FLIGHT: Flight = {
  phase: 'preflight',
  isIrsAligned: false,
  active: EMPTY_PLAN,
  load: { taxiFuelKg: DEFAULT_TAXI_FUEL_KG },
  tunings: {},
};

function showPage(flight: Flight, pageId: McduPageId): McduState {
  return { flight, page: createPageState(pageId), scratchpad: EMPTY_SCRATCHPAD };
}

export function createMcdu(database: NavigationDatabase, model: PerformanceModel): Mcdu {
  const environment = { database, model };
  const reduceMcdu = createMcduReducer(database, model);
  const statesByScenario = new Map<McduScenario, McduState>();

  function enterKeys(scenario: McduScenario, tokens: KeyToken[]): Flight {
    return parseKeySequence(tokens).reduce(reduceMcdu, createMcduState(scenario)).flight;
  }

  function showPhase(flight: Flight, phase: FlightPhase): McduState {
    const standardFlight = createMcduState('preflightComplete').flight;
    return showPage(moveFlight(environment, flight, phase, standardFlight), 'flightPlanA');
  }

  function buildScenario(scenario: McduScenario): McduState {
    switch (scenario) {
      case 'cold':
        return showPage(COLD_FLIGHT, 'mcduMenu');
      case 'preflightEmpty':
        return showPage({ ...COLD_FLIGHT, isIrsAligned: true }, 'initA');
      case 'preflightRoute':
        return showPage(enterKeys('preflightEmpty', ROUTE_KEYS), 'flightPlanA');
      case 'preflightComplete':
        return showPage(enterKeys('preflightRoute', PERFORMANCE_KEYS), 'flightPlanA');
      case 'approach':
      case 'goAround':
        return showPhase(enterKeys('preflightComplete', APPROACH_DATA_KEYS), scenario);
      default:
        return showPhase(createMcduState('preflightComplete').flight, scenario);
    }
  }

  function createMcduState(scenario: McduScenario): McduState {
    const state = statesByScenario.get(scenario) ?? buildScenario(scenario);
    statesByScenario.set(scenario, state);
    return state;
  }

  return {
    reduceMcdu,
    createMcduState,
    renderMcduScreen: (state) => renderScreen(environment, state),
    moveToPhase: (state, phase) => raiseAlert(environment, state, showPhase(state.flight, phase)),
    selectNavigationPicture: (state) => getNavigationPicture(environment, state.flight),
  };
}
