import type { Page, Route } from 'playwright-core';

import { getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

/** Software rendering draws a few frames a second, and the model's time runs slow with it. */
const SCENE_TIMEOUT_MS = 300_000;

/** The taxi view locks a phone to landscape, which a browser cannot do. */
export async function startScene(page: Page): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  page.setDefaultTimeout(SCENE_TIMEOUT_MS);
  await page.setViewportSize({ width: Math.max(width, height), height: Math.min(width, height) });
  await pressControls(page, 'Start');
  await page.getByText('Preparing the airport').waitFor();
}

export async function waitForScene(page: Page): Promise<void> {
  await page.getByText('Preparing the airport').waitFor({ state: 'hidden' });
}

async function startRolling(page: Page): Promise<void> {
  await pressControls(page, 'Release the parking brake');
  await getControl(page, 'Thrust').click({ position: { x: 32, y: 4 } });
}

export const captureTaxi: Scenario = async (page, capture) => {
  await pressControls(page, '3D Cockpit');
  await capture('scene-setup');
  await pressControls(page, 'Holding point 09', 'Dusk', 'Reduced');
  await startScene(page);
  await waitForScene(page);
  await capture('taxi-cockpit');
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  // The captain's warning lights, whose position follows the height of the view.
  await page.mouse.click(width / 2 + height * 0.3, height * 0.695);
  await capture('taxi-control');
  await pressControls(page, 'Outside view');
  await startRolling(page);
  await page.getByText('You crossed a lit stop bar').waitFor();
  await capture('taxi-stop-bar');
  await page.getByText('Off the taxiway, reset?').waitFor();
  await capture('taxi-off-pavement');
};

export const captureTaxiClearance: Scenario = async (page, capture) => {
  await pressControls(page, '3D Cockpit', 'Follow a clearance', /^Stand 1 to/);
  await capture('scene-setup-clearance');
  await pressControls(page, 'Reduced');
  await startScene(page);
  await waitForScene(page);
  await capture('taxi-clearance');
  await pressControls(page, 'End and see the debrief');
  await capture('taxi-debrief');
};

export const captureSceneFailure: Scenario = async (page, capture) => {
  const textureRoutes: Route[] = [];
  await page.route('**/*.png', (route) => void textureRoutes.push(route));
  await pressControls(page, '3D Cockpit');
  await startScene(page);
  await capture('taxi-loading');
  await Promise.all(textureRoutes.map((route) => route.abort()));
  await page.getByText('3D view not supported on this device').waitFor();
  await capture('taxi-unsupported');
};
