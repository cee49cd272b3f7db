// Usage: npm run screenshots [-- SCENARIO_PATTERN [PROFILE_PATTERN]]
// Writes dist/screenshots/<profile>/<state>.png.
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../chromium';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { getControl, openApp, pressControls } from '../preview/appPage';
import { startPreviewServer } from '../preview/startPreviewServer';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_TIME_MS = 500;

const PROFILES = [
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark', textSize: '100%' },
  { name: 'light', width: 390, height: 844, colorScheme: 'light', textSize: '100%' },
  { name: 'small-dark', width: 320, height: 568, colorScheme: 'dark', textSize: '150%' },
  { name: 'small-light', width: 320, height: 568, colorScheme: 'light', textSize: '150%' },
  { name: 'tablet', width: 820, height: 1180, colorScheme: 'light', textSize: '100%' },
  { name: 'landscape', width: 844, height: 390, colorScheme: 'dark', textSize: '100%' },
] as const;

type Profile = (typeof PROFILES)[number];

async function runScenario(
  browser: Browser,
  url: string,
  scenario: Scenario,
  profile: Profile,
): Promise<void> {
  const { name, width, height, colorScheme, textSize } = profile;
  const page = await openApp(browser, url, {
    viewport: { width, height },
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => {
    // expo-sqlite's worker set-up leaves the simulated failure unhandled.
    if (error.message !== 'Simulated database failure') pageErrors.push(error);
  });

  async function capture(stateName: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_TIME_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${stateName}.png` });
  }

  try {
    await getControl(page, 'Accept').waitFor();
    if (scenario === SCENARIOS.settings) await capture('disclaimer-gate');
    await pressControls(page, 'Accept');
    if (textSize !== '100%') await pressControls(page, 'Settings', textSize, 'Back');
    await scenario(page, capture);
    if (pageErrors[0]) throw pageErrors[0];
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots([scenarioPattern = '', profilePattern = '']: string[]): Promise<void> {
  if (scenarioPattern === '') rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const profiles = PROFILES.filter(({ name }) => new RegExp(profilePattern).test(name));
  const jobs = Object.entries(SCENARIOS)
    .filter(([scenarioName]) => new RegExp(scenarioPattern).test(scenarioName))
    .flatMap(([scenarioName, scenario]) => profiles.map((profile) => ({ scenarioName, scenario, profile })));
  if (jobs.length === 0) {
    throw new Error(
      `No scenario matches "${scenarioPattern}" in a profile matching "${profilePattern}". Scenarios: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const server = await startPreviewServer();
  const browser = await launchChromium();

  async function runJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      try {
        await runScenario(browser, server.url, job.scenario, job.profile);
      } catch (error) {
        console.error(`Scenario "${job.scenarioName}" failed in profile "${job.profile.name}":`, error);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runJobs));
  await browser.close();
  await server.close();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots(process.argv.slice(2));
