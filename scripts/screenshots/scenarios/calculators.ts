import type { Page } from 'playwright-core';

import { fillFields, getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

async function scrollToText(page: Page, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

async function scrollToDrawing(page: Page): Promise<void> {
  const drawing = page.getByRole('img').filter({ visible: true }).last();
  await drawing.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

const captureLoading: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance', /^Weight and balance, Load/);
  await capture('calculator-loading');
  await fillFields(page, { 'Rows 1 to 6': '0', 'Hold 1, forward': '0', 'Takeoff fuel': '18,5' });
  await scrollToDrawing(page);
  await capture('calculator-loading-exceeded');
  await scrollToText(page, 'WEIGHTS');
  await capture('calculator-loading-tables');
  await fillFields(page, { 'Hold 1, forward': '2', 'Hold 3, aft': '9000' });
  await getControl(page, 'Hold 1, forward').evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('calculator-invalid');
  await scrollToText(page, 'ASSUMPTIONS');
  await capture('calculator-assumptions');
  await pressControls(page, 'Reset to the example');
  // The browser has no keyboard, so the app is given only the height that one would leave.
  await page.locator('#root').evaluate((root) => (root.style.maxHeight = '55%'));
  await scrollToText(page, 'Takeoff fuel');
  await capture('calculator-keyboard');
};

const captureApproach: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance', /^Speeds and VAPP,/);
  await capture('calculator-speeds');
  await pressControls(page, 'Back', /^Wind components,/);
  await capture('calculator-wind');
  await fillFields(page, { Runway: '09L', Wind: '33025G42KT' });
  await pressControls(page, 'Autoland');
  await scrollToDrawing(page);
  await capture('calculator-wind-exceeded');
  await scrollToText(page, 'COMPONENTS, KT');
  await capture('calculator-wind-tables');
  await fillFields(page, { Wind: 'VRB05' });
  await scrollToDrawing(page);
  await capture('calculator-wind-variable');
  await pressControls(page, 'Back', /^Top of descent,/);
  await capture('calculator-descent');
  await scrollToText(page, 'ON THE WAY DOWN');
  await capture('calculator-descent-table');
  await fillFields(page, { 'Cruise altitude': 'FL390', 'Target altitude': 'FL370', 'Mean wind': '90' });
  await pressControls(page, 'Head');
  await scrollToDrawing(page);
  await capture('calculator-descent-short');
};

const captureTables: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance', /^Takeoff table,/, 'CONF 2');
  await scrollToDrawing(page);
  await capture('calculator-takeoff');
  await scrollToText(page, 'MINIMUM V2, KT');
  await capture('calculator-takeoff-table');
  await fillFields(page, { 'Takeoff weight': '43' });
  await scrollToDrawing(page);
  await capture('calculator-takeoff-light');
  await pressControls(page, 'Back', /^Cruise table,/);
  await capture('calculator-cruise');
  await fillFields(page, { Weight: '77', 'Cost index': '999' });
  await scrollToDrawing(page);
  await capture('calculator-cruise-heavy');
  await pressControls(
    page,
    'Back',
    'Back',
    'Settings',
    'lb',
    'Back',
    'Limits & Performance',
    /^Cruise table,/,
  );
  await scrollToText(page, 'AT THIS WEIGHT');
  await capture('calculator-cruise-table-pounds');
};

export const CALCULATOR_SCENARIOS: Record<string, Scenario> = {
  calculatorLoading: captureLoading,
  calculatorApproach: captureApproach,
  calculatorTables: captureTables,
};
