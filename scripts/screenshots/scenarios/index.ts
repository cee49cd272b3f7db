import * as abnormalScenarios from './abnormal';
import * as instrumentScenarios from './instruments';
import * as mcduScenarios from './mcdu';
import * as normalScenarios from './normal';
import * as taxiScenarios from './taxi';
import * as userDataScenarios from './userData';

export const SCENARIOS = {
  checklist: normalScenarios.captureChecklist,
  flow: normalScenarios.captureFlow,
  sector: normalScenarios.captureSector,
  abnormalList: abnormalScenarios.captureAbnormalList,
  abnormalRun: abnormalScenarios.captureAbnormalRun,
  displayGuides: instrumentScenarios.captureDisplayGuides,
  panelGuides: instrumentScenarios.capturePanelGuides,
  deckMap: instrumentScenarios.captureDeckMap,
  showOnPanel: instrumentScenarios.captureShowOnPanel,
  flowPractice: instrumentScenarios.captureFlowPractice,
  walkthrough: mcduScenarios.captureWalkthrough,
  freePractice: mcduScenarios.captureFreePractice,
  approaches: mcduScenarios.captureApproaches,
  taxi: taxiScenarios.captureTaxi,
  taxiClearance: taxiScenarios.captureTaxiClearance,
  sceneFailure: taxiScenarios.captureSceneFailure,
  flightData: userDataScenarios.captureFlightData,
  notes: userDataScenarios.captureNotes,
  settings: userDataScenarios.captureSettings,
  failures: userDataScenarios.captureFailures,
};
