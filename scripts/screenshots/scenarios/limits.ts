import type { Page } from 'playwright-core';

import { typeQuery } from './search';
import { getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

async function scrollToTop(page: Page, label: RegExp): Promise<void> {
  await getControl(page, label).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openTopic(page: Page, title: string): Promise<void> {
  await pressControls(page, new RegExp(`^${title}, \\d+ limits`));
}

const captureReferenceHub: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance');
  await capture('reference');
  await scrollToTop(page, /^Hydraulics, Fail/);
  await capture('reference-tools');
  await scrollToTop(page, /^Cruise table,/);
  await capture('reference-articles');
};

const captureLimitTables: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance');
  await openTopic(page, 'Speeds');
  await capture('limits-speeds');
  await pressControls(page, 'A321');
  await capture('limits-speeds-a321');
  await scrollToTop(page, /^Minimum control speed for landing/);
  await capture('limits-unknown-and-sources');
  await pressControls(page, 'Back');
  await openTopic(page, 'Fuel');
  await capture('limits-fuel-a321');
  await pressControls(page, 'A319', 'Back', 'Back', 'Settings', 'lb', 'Back', 'Limits & Performance');
  await openTopic(page, 'Weights');
  await capture('limits-weights-a319-lb');
};

const captureLimitDrawings: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance');
  await openTopic(page, 'Envelope and wind');
  await capture('limits-wind');
  await pressControls(page, 'Back');
  await openTopic(page, 'Flight controls');
  await capture('limits-bank');
  await pressControls(page, 'Back');
  await openTopic(page, 'APU');
  await capture('limits-apu');
  await pressControls(page, 'A321', 'Back');
  await openTopic(page, 'Dimensions');
  await capture('limits-dimensions-a321');
  await pressControls(page, 'Back');
  await openTopic(page, 'Autopilot and autoland');
  await scrollToTop(page, /^Wind envelope/);
  await capture('limits-autoland-a321');
};

const captureLinkedLimit: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance', 'Search');
  await typeQuery(page, 'maximum crosswind on dry or wet snow');
  await pressControls(page, /^Maximum crosswind on dry or wet snow/);
  await capture('limits-linked-row');
  await pressControls(page, 'A320neo');
  await capture('limits-linked-row-a320neo');
};

export const LIMIT_SCENARIOS: Record<string, Scenario> = {
  referenceHub: captureReferenceHub,
  limitTables: captureLimitTables,
  limitDrawings: captureLimitDrawings,
  limitLink: captureLinkedLimit,
};
