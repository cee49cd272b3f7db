import * as abnormalScenarios from './abnormal';
import * as normalScenarios from './normal';
import * as userDataScenarios from './userData';

export const SCENARIOS = {
  checklist: normalScenarios.captureChecklist,
  flow: normalScenarios.captureFlow,
  sector: normalScenarios.captureSector,
  abnormalList: abnormalScenarios.captureAbnormalList,
  abnormalRun: abnormalScenarios.captureAbnormalRun,
  flightData: userDataScenarios.captureFlightData,
  notes: userDataScenarios.captureNotes,
  settings: userDataScenarios.captureSettings,
  failures: userDataScenarios.captureFailures,
};
