import type { Page } from 'playwright-core';

import { startScene, waitForScene } from './taxi';
import { getControl, pressControls, pressDevPanelKeys } from '../../preview/appPage';
import type { Scenario } from '../scenario';

async function openUpgrade(page: Page): Promise<void> {
  await pressControls(page, 'Settings', /^Upgrade to Pro/);
}

async function unlockPro(page: Page): Promise<void> {
  await openUpgrade(page);
  await pressControls(page, /^Buy for/);
  await getControl(page, 'See the controls').waitFor();
  await pressControls(page, 'Back', 'Back');
}

const captureUpgrade: Scenario = async (page, capture) => {
  await openUpgrade(page);
  await capture('upgrade');
  await pressControls(page, 'Restore');
  await capture('upgrade-nothing-to-restore');
  for (const result of ['cancelled', 'declined', 'notAllowed', 'duplicate', 'unknown', 'pending']) {
    await pressDevPanelKeys(page, `Buy result: ${result}`);
    await pressControls(page, /^Buy for/);
    await capture(`upgrade-${result}`);
  }
  await pressDevPanelKeys(page, 'Account: owned');
  await capture('upgrade-success');
  await pressControls(page, 'Back', 'Pro, Unlocked');
  await capture('upgrade-owned');
  await pressControls(page, 'Back', 'Restore purchases');
  await page.getByText('Purchase restored').scrollIntoViewIfNeeded();
  await capture('settings-restored');
};

const captureStoreFailure: Scenario = async (page, capture) => {
  await pressDevPanelKeys(page, 'Store: slow');
  await openUpgrade(page);
  await capture('upgrade-loading');
  await getControl(page, 'Try again').waitFor();
  await capture('upgrade-timeout');
  for (const connection of ['offline', 'unavailable']) {
    await pressDevPanelKeys(page, `Store: ${connection}`);
    await pressControls(page, 'Try again');
    await capture(`upgrade-${connection}`);
  }
};

const captureController: Scenario = async (page, capture) => {
  await pressControls(page, 'Settings', /^Controller,/);
  await capture('controller-none');
  await pressDevPanelKeys(page, 'Controller: connected');
  await capture('controller-without-pro');
  await pressControls(page, 'Back', 'Back', 'Normal', /^Before start checklist,/);
  await capture('run-pro-banner');
  await pressControls(page, 'Back', 'Back');
  await unlockPro(page);
  await pressControls(page, 'Normal', /^Before start checklist,/);
  await pressDevPanelKeys(page, 'Button: A');
  await getControl(page, /^1 of \d+ done$/).waitFor();
  await pressControls(page, 'Back', 'Back', '3D Cockpit');
  await capture('scene-setup-controller');
  await pressControls(page, /^Wireless Controller,/);
  await pressDevPanelKeys(page, 'leftStickX: -1', 'rightTrigger: 0.5');
  await capture('controller-live');
  await pressControls(page, 'Checklists');
  await capture('controller-checklists');
  await page.keyboard.press('F2');
  await capture('dev-panel');
};

const captureTaxiController: Scenario = async (page, capture) => {
  await pressDevPanelKeys(page, 'Controller: connected');
  await pressControls(page, '3D Cockpit');
  await capture('scene-setup-pro-banner');
  await pressControls(page, 'Holding point 09', 'Reduced');
  await startScene(page);
  await waitForScene(page);
  await capture('taxi-pro-banner');
  await pressDevPanelKeys(page, 'Account: owned', 'leftStickX: 1', 'rightTrigger: 0.5');
  await capture('taxi-controller');
  await pressDevPanelKeys(page, 'Controller: disconnected');
  await capture('taxi-controller-disconnected');
};

export const PRO_SCENARIOS: Record<string, Scenario> = {
  proUpgrade: captureUpgrade,
  proStoreFailure: captureStoreFailure,
  proController: captureController,
  proTaxi: captureTaxiController,
};
