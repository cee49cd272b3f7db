import type { Flight } from './flight';
import type { McduMessage } from './messages';
import type { DirectTo } from '../navigation/directTo';

export const MCDU_PAGE_IDS = [
  'mcduMenu',
  'dataIndex',
  'aircraftStatus',
  'positionMonitor',
  'closestAirports',
  'initA',
  'routeSelection',
  'irsInit',
  'initB',
  'fuelPrediction',
  'flightPlanA',
  'flightPlanB',
  'lateralRevision',
  'departure',
  'arrival',
  'approachVias',
  'airways',
  'hold',
  'directTo',
  'verticalRevision',
  'stepAltitudes',
  'climbWind',
  'cruiseWind',
  'descentWind',
  'perfTakeoff',
  'perfClimb',
  'perfCruise',
  'perfDescent',
  'perfApproach',
  'perfGoAround',
  'progress',
  'radioNavigation',
  'secondaryIndex',
] as const;

export type McduPageId = (typeof MCDU_PAGE_IDS)[number];
export type PlanId = 'active' | 'secondary';

export interface PageState {
  id: McduPageId;
  planId: PlanId;
  scrollIndex: number;
  /** The waypoint under revision. */
  legIndex: number;
  /** Where the F-PLN page was when the revision began. */
  flightPlanScrollIndex: number;
  returnPageId?: McduPageId;
  /** A prompt that needs two presses has had its first. */
  isConfirming?: boolean;
  /** DEPARTURE and ARRIVAL list SIDs or STARs in place of runways or approaches. */
  isProcedureList?: boolean;
  airwayEntries?: { airwayIdent: string; toIdent?: string; endIndex: number }[];
  directTo?: DirectTo;
  predictionAltitudeFt?: number;
}

export interface Scratchpad {
  text: string;
  /** CLR was pressed on an empty scratchpad: the next line select key deletes its field. */
  isClearArmed?: boolean;
  /** Covers `text` until it is cleared. */
  message?: McduMessage;
}

/** `flight` and `page` keep their identity while only the scratchpad changes. */
export interface McduState {
  flight: Flight;
  page: PageState;
  scratchpad: Scratchpad;
}

export function createPageState(id: McduPageId): PageState {
  return { id, planId: 'active', scrollIndex: 0, legIndex: 0, flightPlanScrollIndex: 0 };
}
