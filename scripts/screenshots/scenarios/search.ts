import type { Page } from 'playwright-core';

import { fillFields, getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

export async function typeQuery(page: Page, query: string): Promise<void> {
  await fillFields(page, { 'Search the guide': query });
}

const captureSearch: Scenario = async (page, capture) => {
  await pressControls(page, 'Search');
  await capture('search-empty');
  await typeQuery(page, 'vfe flaps 2');
  await capture('search-limits');
  await typeQuery(page, 'hydralic');
  await capture('search-typo');
  await pressControls(page, 'Notes');
  await capture('search-none-in-category');
  await pressControls(page, 'Search everything');
  await typeQuery(page, 'qwxz');
  await capture('search-none');
  await typeQuery(page, 'engine fire in flight agent 2');
  await pressControls(page, /^AGENT 2, .*Engine fire in flight$/i);
  await capture('search-opened-branch-item');
  await pressControls(page, 'Back');
  await typeQuery(page, 'before start checklist beacon');
  await pressControls(page, /^Beacon, .*Before start checklist$/i);
  await capture('search-opened-item');
  await pressControls(page, 'Add note on Beacon');
  await fillFields(page, {
    Note: 'Our instructor waits for the ground crew to confirm that the PTU is clear.',
  });
  await pressControls(page, 'Save');
  await getControl(page, 'Edit note on Beacon').waitFor();
  await pressControls(page, 'Back');
  await typeQuery(page, 'ptu');
  await capture('search-with-note');
};

const captureStartHere: Scenario = async (page, capture) => {
  await pressControls(page, 'Start here');
  await capture('start-here-1');
  for (let legNumber = 2; legNumber <= 8; legNumber++) {
    await pressControls(page, 'Next');
    await capture(`start-here-${legNumber}`);
  }
};

export const SEARCH_SCENARIOS: Record<string, Scenario> = {
  search: captureSearch,
  startHere: captureStartHere,
};
