import { getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

const captureSchematics: Scenario = async (page, capture) => {
  await pressControls(page, 'Limits & Performance', /^Hydraulics, Fail/);
  await capture('schematic-hydraulic');
  await page.getByTestId('touch-area-engine1').click();
  await capture('schematic-hydraulic-engine-out');
  await pressControls(page, 'Green + yellow');
  await capture('schematic-hydraulic-dual');
  await getControl(page, /^How the system works/).scrollIntoViewIfNeeded();
  await capture('schematic-links');

  await pressControls(page, 'Back', /^Electrics, Fail/, 'APU takes over');
  await capture('schematic-electrical-apu');
  await pressControls(page, 'AC BUS 1 fault', 'AC ESS FEED ALTN');
  await capture('schematic-electrical-bus-fault');
  await pressControls(page, 'Emergency');
  await capture('schematic-electrical-emergency');
  await pressControls(page, 'On batteries');
  await capture('schematic-electrical-batteries');

  await pressControls(page, 'Back', /^Fuel, Fail/, 'One centre pump');
  await capture('schematic-fuel-centre-pump');
  await pressControls(page, 'Gravity feed', 'X FEED ON');
  await capture('schematic-fuel-crossfeed');
};

export const SCHEMATIC_SCENARIOS: Record<string, Scenario> = { schematics: captureSchematics };
