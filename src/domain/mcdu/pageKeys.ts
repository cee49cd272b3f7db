import type { PageKey } from './keys';
import { rejectEntry } from './messages';
import type { PageContext, Update } from './page/pageView';
import { getNextAirportScrollIndex } from './pages/flightPlan/lines';
import { PERF_PAGE_IDS } from './pages/perf/phasePrompts';
import { createPageState, type McduPageId } from './state';

const FIXED_PAGE_IDS = {
  PROG: 'progress',
  INIT: 'initA',
  DATA: 'dataIndex',
  F_PLN: 'flightPlanA',
  RAD_NAV: 'radioNavigation',
  FUEL_PRED: 'fuelPrediction',
  SEC_F_PLN: 'secondaryIndex',
  MCDU_MENU: 'mcduMenu',
} satisfies Partial<Record<PageKey, McduPageId>>;

export function pressPageKey(context: PageContext, key: PageKey): Update {
  const { flight, page } = context;
  switch (key) {
    case 'ATC_COMM':
      return rejectEntry('NOT ALLOWED');
    case 'PERF':
      return { page: createPageState(PERF_PAGE_IDS[flight.phase]) };
    case 'DIR':
      if (page.id === 'directTo') return {};
      return flight.temporaryRoute
        ? rejectEntry('TEMPORARY F-PLN EXISTS')
        : { page: createPageState('directTo') };
    case 'AIRPORT':
      return {
        page: {
          ...createPageState('flightPlanA'),
          planId: page.planId,
          scrollIndex: getNextAirportScrollIndex(context),
        },
      };
    default:
      return { page: createPageState(FIXED_PAGE_IDS[key]) };
  }
}
