import * as abnormalScenarios from './abnormal';
import { ARTICLE_SCENARIOS } from './articles';
import { CALCULATOR_SCENARIOS } from './calculators';
import * as instrumentScenarios from './instruments';
import { LIMIT_SCENARIOS } from './limits';
import * as mcduScenarios from './mcdu';
import * as normalScenarios from './normal';
import { PRO_SCENARIOS } from './pro';
import { QUIZ_SCENARIOS } from './quiz';
import { SCHEMATIC_SCENARIOS } from './schematics';
import { SEARCH_SCENARIOS } from './search';
import { SIGHT_SCENARIOS } from './sight';
import { STORAGE_SCENARIOS } from './storage';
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
  ...SIGHT_SCENARIOS,
  ...LIMIT_SCENARIOS,
  ...CALCULATOR_SCENARIOS,
  ...SCHEMATIC_SCENARIOS,
  ...ARTICLE_SCENARIOS,
  ...SEARCH_SCENARIOS,
  ...PRO_SCENARIOS,
  ...QUIZ_SCENARIOS,
  ...STORAGE_SCENARIOS,
  flightData: userDataScenarios.captureFlightData,
  notes: userDataScenarios.captureNotes,
  settings: userDataScenarios.captureSettings,
  failures: userDataScenarios.captureFailures,
};
