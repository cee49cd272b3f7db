import type { PageContext, PageView } from './pageView';
import { createMemo } from '../memoize';
import { createAircraftStatusPage } from '../pages/data/aircraftStatus';
import { createClosestAirportsPage } from '../pages/data/closestAirports';
import { createDataIndexPage } from '../pages/data/dataIndex';
import { createPositionMonitorPage } from '../pages/data/positionMonitor';
import { createFlightPlanAPage } from '../pages/flightPlan/flightPlanA';
import { createFlightPlanBPage } from '../pages/flightPlan/flightPlanB';
import { createFuelPredictionPage } from '../pages/fuel/fuelPrediction';
import { createInitBPage } from '../pages/fuel/initB';
import { createInitAPage } from '../pages/init/initA';
import { createIrsInitPage } from '../pages/init/irsInit';
import { createRouteSelectionPage } from '../pages/init/routeSelection';
import { createAirwaysPage } from '../pages/lateral/airways';
import { createApproachViasPage } from '../pages/lateral/approachVias';
import { createArrivalPage } from '../pages/lateral/arrival';
import { createDeparturePage } from '../pages/lateral/departure';
import { createDirectToPage } from '../pages/lateral/directTo';
import { createHoldPage } from '../pages/lateral/hold';
import { createLateralRevisionPage } from '../pages/lateral/lateralRevision';
import { createMcduMenuPage } from '../pages/mcduMenu';
import { createPerfApproachPage } from '../pages/perf/perfApproach';
import { createPerfClimbPage } from '../pages/perf/perfClimb';
import { createPerfCruisePage } from '../pages/perf/perfCruise';
import { createPerfDescentPage } from '../pages/perf/perfDescent';
import { createPerfGoAroundPage } from '../pages/perf/perfGoAround';
import { createPerfTakeoffPage } from '../pages/perf/perfTakeoff';
import { createProgressPage } from '../pages/progress';
import { createRadioNavigationPage } from '../pages/radioNavigation';
import { createSecondaryIndexPage } from '../pages/secondaryIndex';
import { createStepAltitudesPage } from '../pages/vertical/stepAltitudes';
import { createVerticalRevisionPage } from '../pages/vertical/verticalRevision';
import { createWindPage } from '../pages/vertical/wind';
import { createPlanContext, type McduEnvironment } from '../planContext';
import type { McduPageId, McduState } from '../state';

const PAGE_FACTORIES: Record<McduPageId, (context: PageContext) => PageView> = {
  mcduMenu: createMcduMenuPage,
  dataIndex: createDataIndexPage,
  aircraftStatus: createAircraftStatusPage,
  positionMonitor: createPositionMonitorPage,
  closestAirports: createClosestAirportsPage,
  initA: createInitAPage,
  routeSelection: createRouteSelectionPage,
  irsInit: createIrsInitPage,
  initB: createInitBPage,
  fuelPrediction: createFuelPredictionPage,
  flightPlanA: createFlightPlanAPage,
  flightPlanB: createFlightPlanBPage,
  lateralRevision: createLateralRevisionPage,
  departure: createDeparturePage,
  arrival: createArrivalPage,
  approachVias: createApproachViasPage,
  airways: createAirwaysPage,
  hold: createHoldPage,
  directTo: createDirectToPage,
  verticalRevision: createVerticalRevisionPage,
  stepAltitudes: createStepAltitudesPage,
  perfTakeoff: createPerfTakeoffPage,
  perfClimb: createPerfClimbPage,
  perfCruise: createPerfCruisePage,
  perfDescent: createPerfDescentPage,
  perfApproach: createPerfApproachPage,
  perfGoAround: createPerfGoAroundPage,
  progress: createProgressPage,
  radioNavigation: createRadioNavigationPage,
  secondaryIndex: createSecondaryIndexPage,
  climbWind: (context) => createWindPage(context, 'climb'),
  cruiseWind: (context) => createWindPage(context, 'cruise'),
  descentWind: (context) => createWindPage(context, 'descent'),
};

export function createPageContext(environment: McduEnvironment, { flight, page }: McduState): PageContext {
  const context = createPlanContext(environment, flight, page.planId);
  const temporaryRoute = page.planId === 'active' ? flight.temporaryRoute : undefined;
  return {
    ...context,
    page,
    route: temporaryRoute ?? context.plan.route,
    isTemporary: temporaryRoute !== undefined,
  };
}

const memoizeView = createMemo<PageView>();

export function getPageView(environment: McduEnvironment, state: McduState): PageView {
  return memoizeView(state.page, [state.flight, environment.database, environment.model], () =>
    PAGE_FACTORIES[state.page.id](createPageContext(environment, state)),
  );
}
