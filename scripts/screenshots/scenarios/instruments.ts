import type { Page } from 'playwright-core';

import { fillFields, getControl, pressCheck, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

async function pickControl(
  page: Page,
  ...path: [area: string, panel: string, control: string]
): Promise<void> {
  await pressControls(page, 'Choose a control from a list', ...path);
}

export const captureDisplayGuides: Scenario = async (page, capture) => {
  await pressControls(page, 'Instruments');
  await capture('instrument-list');
  await pressControls(page, /^Primary flight/i);
  await capture('guide-pfd');
  await pressControls(page, /^ILS/, 'Start the tour', 'Next', 'Next');
  await capture('guide-pfd-callout');
  await pressControls(page, 'List view');
  await capture('guide-list-view');
  await pressControls(page, 'Back', /^Navigation display/i);
  await capture('guide-nd');
  await pressControls(page, 'Back', /^Engine.*warning/i);
  await capture('guide-ewd');
  await pressControls(page, 'Back', /^HYD/i, 'Start the tour');
  await capture('guide-hydraulic-page');
};

export const capturePanelGuides: Scenario = async (page, capture) => {
  await pressControls(page, 'Instruments', 'Overhead');
  await capture('instrument-list-panels');
  await pressControls(page, /^Electrical,/);
  await capture('guide-panel');
  await pressControls(page, 'Start the tour', 'Next', 'Next');
  await capture('guide-panel-control');
  await getControl(page, /^Cockpit preparation flow/).scrollIntoViewIfNeeded();
  await capture('guide-panel-uses');
  await pressControls(page, 'Back', 'Glareshield', /^Flight control unit/);
  await capture('guide-fcu');
  await pressControls(page, 'Back', 'Pedestal', /^Thrust levers/, 'Start the tour');
  await capture('guide-thrust-levers');
};

export const captureDeckMap: Scenario = async (page, capture) => {
  await pressControls(page, 'Instruments', 'Flight deck map');
  await capture('deck-map');
  await pressControls(page, 'Zoom to Overhead');
  await capture('deck-map-overhead');
  await pressControls(page, 'Zoom to Pedestal');
  await capture('deck-map-pedestal');
  await pressControls(page, 'Choose a control from a list', 'Overhead');
  await capture('control-picker');
  await pressControls(page, 'Fire', 'ENG 1 FIRE');
  await capture('deck-map-control');
};

export const captureShowOnPanel: Scenario = async (page, capture) => {
  await pressControls(page, 'Normal', /^Before start checklist/);
  await pressCheck(page, 3);
  await pressControls(page, 'Show on panel');
  await capture('show-on-panel');
  await pressControls(page, 'Close', 'Abnormal procedures');
  await fillFields(page, { 'Search procedures': 'eng fire' });
  await pressControls(page, /^Engine fire in flight/, 'Check', 'Show on panel');
  await capture('show-on-panel-abnormal');
};

export const captureFlowPractice: Scenario = async (page, capture) => {
  await pressControls(page, 'Flow practice');
  await capture('practice-list');
  await pressControls(page, /^After start,/);
  await capture('practice-guided');
  await pressControls(page, 'Back', 'Test', 'Abnormal', /^APU fire,/);
  await capture('practice-test');
  await pickControl(page, 'Overhead', 'APU', 'APU MASTER SW');
  await capture('practice-selection');
  await pressControls(page, 'OFF');
  await capture('practice-error');
  for (const [panel, control, position] of [
    ['Fire', 'APU FIRE', 'PUSH'],
    ['Fire', 'APU AGENT', 'DISCH'],
    ['APU', 'APU MASTER SW', 'OFF'],
  ] as const) {
    await pickControl(page, 'Overhead', panel, control);
    await pressControls(page, position);
  }
  await capture('practice-condition');
  await pressControls(page, 'In flight');
  await capture('practice-debrief');
};
