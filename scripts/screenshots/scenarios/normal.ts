import type { Page } from 'playwright-core';

import { getControl, pressCheck, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

async function completeChecklist(page: Page): Promise<void> {
  await getControl(page, 'Check').waitFor();
  while (await getControl(page, 'Check').isVisible()) await pressCheck(page, 1);
}

export const captureChecklist: Scenario = async (page, capture) => {
  await capture('home-first-launch');
  await pressControls(page, 'Normal');
  await capture('normal-list-empty');
  await pressControls(page, /^Cockpit preparation checklist/);
  await capture('checklist-app-original');
  await completeChecklist(page);
  await capture('checklist-complete');
  await pressControls(page, 'Next phase');
  await pressCheck(page, 3);
  await capture('checklist-in-progress');
  await pressControls(page, 'Back');
  await capture('normal-list-in-progress');
  await pressControls(page, 'New flight');
  await capture('new-flight-dialog');
  await pressControls(page, 'Cancel', 'Back');
  await capture('home-resume');
  await pressControls(page, /^RESUME/, 'Skip', 'Check', 'Read aloud');
  await capture('checklist-skipped-reading');
  await pressControls(page, 'Pause', 'Reset');
  await capture('checklist-reset-dialog');
  await pressControls(page, 'Cancel', 'Run options', /^Glance mode/);
  await capture('run-options');
  await pressControls(page, 'Close');
  await capture('checklist-glance');
};

export const captureFlow: Scenario = async (page, capture) => {
  await pressControls(page, /^START/);
  await capture('flow-not-started');
  await pressCheck(page, 20);
  await capture('flow-in-progress');
  await pressControls(page, 'Back', 'Normal', /^Landing checklist/, 'Skip');
  await capture('checklist-landing');
  await pressControls(page, 'Go-around');
  await capture('go-around');
};

export const captureSector: Scenario = async (page, capture) => {
  await pressControls(page, 'Normal', /^Cruise checklist/);
  await completeChecklist(page);
  await pressControls(page, 'Back', 'Back');
  await capture('home-up-next');
  await pressControls(page, 'Normal', /^Securing checklist/);
  await completeChecklist(page);
  await capture('checklist-flight-complete');
  await pressControls(page, 'Back', 'Back');
  await capture('home-flight-complete');
};
