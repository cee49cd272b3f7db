import type { Page } from 'playwright-core';

import { contentManifest } from '../../../src/content/manifest.generated';
import { getKeyName } from '../../../src/domain/mcdu/keyNames';
import { parseKeySequence, type KeyToken } from '../../../src/domain/mcdu/keySequence';
import { LARGE_KEYPAD } from '../../../src/instruments/mcdu/keyLayouts';
import { getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

/** On the large keypad, opens the tab of each key first. */
async function pressKeys(page: Page, tokens: KeyToken[]): Promise<void> {
  await getControl(page, /^1L key/).waitFor();
  for (const key of parseKeySequence(tokens)) {
    const control = getControl(page, getKeyName(key)).or(getControl(page, `${getKeyName(key)}, next`));
    const tab = Object.entries(LARGE_KEYPAD).find(([, rows]) => rows.flat().some((tabKey) => tabKey === key));
    if (tab && !(await control.isVisible())) await pressControls(page, tab[0]);
    await control.click();
  }
}

export const captureWalkthrough: Scenario = async (page, capture) => {
  const walkthrough = contentManifest.loadWalkthroughs().find(({ id }) => id === 'flight-plan-entry');
  if (!walkthrough) throw new Error('Unknown walkthroughId "flight-plan-entry"');
  const tokens = walkthrough.steps.flatMap((step) => step.keys);

  await pressControls(page, 'FMGC/MCDU');
  await capture('walkthrough-list');
  await pressControls(page, /^The screen/);
  await capture('guide-mcdu-screen');
  await pressControls(page, 'Back', /^The keys/);
  await capture('guide-mcdu-keys');
  await pressControls(page, 'Back', new RegExp(`^${walkthrough.title},`));
  await capture('walkthrough');
  await pressControls(page, 'Next', 'Next', 'Next', 'Next', 'Next', 'Show the navigation display');
  await capture('walkthrough-nd');
  await pressControls(page, 'Try it');
  await capture('try-it');
  await pressKeys(page, ['L3']);
  await capture('try-it-wrong-key');
  await pressKeys(page, tokens.slice(0, 1));
  await pressControls(page, /^Hint/);
  await capture('try-it-hint');
  await pressKeys(page, tokens.slice(1));
  await capture('try-it-result');
};

export const captureFreePractice: Scenario = async (page, capture) => {
  await pressControls(page, 'FMGC/MCDU', 'Free practice');
  await capture('free-practice');
  await pressControls(page, 'Cruise');
  if (await getControl(page, 'Large keypad').isVisible()) await pressControls(page, 'Large keypad');
  await pressKeys(page, ['PROG', { type: 'ABC' }]);
  await capture('free-practice-large-keypad');
  await pressKeys(page, ['CLR', 'CLR', 'CLR', 'DIR', 'L4']);
  await pressControls(page, 'Show the navigation display');
  await capture('free-practice-nd');
};

export const captureApproaches: Scenario = async (page, capture) => {
  async function captureSection(title: string, stateName: string): Promise<void> {
    await page.getByText(title, { exact: true }).evaluate((heading) => heading.scrollIntoView());
    await capture(stateName);
  }

  await pressControls(page, 'Approaches');
  await capture('approach-list');
  await pressControls(page, /^ILS CAT II,/);
  await capture('approach');
  await captureSection('FLIGHT-MANAGEMENT SETUP', 'approach-setup');
  await pressControls(page, 'Fly');
  await captureSection('FMA SEQUENCE', 'approach-fma');
  await captureSection('GO AROUND IF', 'approach-go-around');
  await pressControls(page, 'Back', /^Circling/, 'Fly');
  await capture('approach-circling');
};
