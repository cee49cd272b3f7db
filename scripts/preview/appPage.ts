import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';

const ACTION_TIMEOUT_MS = 20_000;

/** Opens the app in a new browser context, which has an empty database. */
export async function openApp(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, ...options });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript({ path: 'scripts/preview/browserFakes.js' });
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/** Finds a control of the top screen or dialog by its accessibility label. */
export function getControl(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export async function pressControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await getControl(page, label).click();
}

export async function pressCheck(page: Page, pressCount: number): Promise<void> {
  await pressControls(page, ...Array<string>(pressCount).fill('Check'));
}

/** Presses an option of the question on screen. */
export async function chooseOption(page: Page, index: number): Promise<void> {
  await getControl(page, 'Answers').getByRole('radio').nth(index).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) await getControl(page, label).fill(value);
}

/** Sets a failure flag that browserFakes.js reads. */
export async function simulateFailure(page: Page, flag: 'hasNoVoices' | 'isDatabaseBroken'): Promise<void> {
  await page.evaluate(`localStorage.setItem('${flag}', 'true')`);
}

/** Opens the dev panel, presses the keys with `labels`, such as "Store: offline", and closes it. */
export async function pressDevPanelKeys(page: Page, ...labels: string[]): Promise<void> {
  await page.keyboard.press('F2');
  await pressControls(page, ...labels);
  await page.keyboard.press('F2');
}
