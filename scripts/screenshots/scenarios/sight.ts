import type { Page, Route } from 'playwright-core';

import { DRILL_QUESTION_COUNT } from '../../../src/domain/sightPicture/drill';
import { getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

/** Software rendering takes this long to build the scene on a loaded machine. */
const SCENE_TIMEOUT_MS = 300_000;
const REDUCE_QUALITY = ['3D Cockpit', 'Reduced', 'Back'];

async function openLiveView(page: Page, label: RegExp): Promise<void> {
  page.setDefaultTimeout(SCENE_TIMEOUT_MS);
  await pressControls(page, label);
  await getControl(page, '3D view of the approach').waitFor();
  await page.getByText('Preparing the approach').waitFor({ state: 'hidden' });
}

async function tapSlider(page: Page, label: string, fraction: number): Promise<void> {
  const track = page.getByTestId(`${label} track`);
  const { width = 0, height = 0 } = (await track.boundingBox()) ?? {};
  await track.click({ position: { x: width * fraction, y: height / 2 } });
}

const captureFrames: Scenario = async (page, capture) => {
  await pressControls(page, 'Sight Picture');
  await capture('sight-10-nm');
  await pressControls(page, '3 NM', 'High');
  await capture('sight-3-nm-high');
  await pressControls(page, 'Flare');
  await capture('sight-flare-early');
  await pressControls(page, 'Threshold', 'Low');
  await getControl(page, /^Configuration/).scrollIntoViewIfNeeded();
  await capture('sight-threshold-low');
  await pressControls(page, '1 NM', 'Horizon', 'Aiming point');
  await page.getByText(/^The solid line/).scrollIntoViewIfNeeded();
  await capture('sight-facts');
};

const captureDrill: Scenario = async (page, capture) => {
  await pressControls(page, 'Sight Picture', /^Drill/);
  await capture('sight-drill-question');
  await pressControls(page, 'High');
  await capture('sight-drill-answer');
  for (let index = 1; index < DRILL_QUESTION_COUNT; index++) await pressControls(page, 'Next', 'High');
  await pressControls(page, 'See result');
  await capture('sight-drill-debrief');
};

const captureLiveView: Scenario = async (page, capture) => {
  await pressControls(page, ...REDUCE_QUALITY, 'Sight Picture');
  await openLiveView(page, /^Live view/);
  await tapSlider(page, 'Distance', 0.55);
  await tapSlider(page, 'Height offset', 0.7);
  await pressControls(page, 'Magnify the runway');
  await capture('sight-live');
  await tapSlider(page, 'Distance', 0.99);
  await page.getByText(/^Touchdown/).waitFor();
  await capture('sight-live-touchdown');
};

const captureMinimum: Scenario = async (page, capture) => {
  await pressControls(page, ...REDUCE_QUALITY, 'Approaches', /^ILS CAT II,/);
  await getControl(page, /^See it at the minimum/).scrollIntoViewIfNeeded();
  await capture('approach-live-link');
  await openLiveView(page, /^See it at the minimum/);
  await capture('sight-live-minimum');
  await page.getByText(/^Speeds and the flare/).scrollIntoViewIfNeeded();
  await capture('sight-live-conditions');
};

const captureLiveFailure: Scenario = async (page, capture) => {
  const textureRoutes: Route[] = [];
  await page.route('**/*.png', (route) => void textureRoutes.push(route));
  await pressControls(page, 'Sight Picture', /^Live view/);
  await capture('sight-live-loading');
  await Promise.all(textureRoutes.map((route) => route.abort()));
  await page.getByText('3D view not supported on this device').waitFor();
  await capture('sight-live-unsupported');
};

export const SIGHT_SCENARIOS: Record<string, Scenario> = {
  sightFrames: captureFrames,
  sightDrill: captureDrill,
  sightLive: captureLiveView,
  sightMinimum: captureMinimum,
  sightFailure: captureLiveFailure,
};
