import { screen } from '@testing-library/react-native';

import {
  launchAtHome,
  openAbnormal,
  openNormal,
  press,
  relaunchApp,
  typeText,
} from '../../fixtures/appDriver';
import { CHECKLIST_ID, openChecklistWith } from '../../fixtures/runDriver';
import { createItem, replaceSteps } from '../../fixtures/testContent';

const BARO_STEPS = [createItem('baro', { flightDataFields: ['departureQnh'] })];

async function saveFlightData(valuesByLabel) {
  await press('Flight data');
  for (const [label, value] of Object.entries(valuesByLabel)) await typeText(label, value);
  await press('Save');
}

describe('flight data', () => {
  it('fills a response on screen', async () => {
    await openChecklistWith(BARO_STEPS);
    await saveFlightData({ 'Departure QNH': '1013' });
    expect(screen.getByText('QNH 1013 SET')).toBeOnTheScreen();
  });

  it('fills a response in speech', async () => {
    const { services } = await openChecklistWith(BARO_STEPS);
    await saveFlightData({ 'Departure QNH': '1013' });
    await press('Read aloud');
    expect(services.speech.getSpokenTexts()).toEqual(['Baro: Q N H 1 0 1 3 set']);
  });

  it('survives a restart', async () => {
    const app = await launchAtHome();
    await saveFlightData({ 'Takeoff runway': '9 l' });
    await relaunchApp(app);
    await press('Flight data');
    expect(screen.getByLabelText('Takeoff runway')).toHaveDisplayValue('09L');
  });

  it('refuses an out-of-range value with its range and stores nothing', async () => {
    const { database } = await launchAtHome();
    await saveFlightData({ V1: '1420', FLEX: '55' });
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 90 to 200 kt.');
    expect(database.query('SELECT * FROM flightData')).toEqual([]);
  });

  it('asks before discarding typed values', async () => {
    await launchAtHome();
    await press('Flight data');
    await typeText('V1', '142');
    await press('Back', 'Keep editing');
    expect(screen.getByLabelText('V1')).toHaveDisplayValue('142');
  });

  it('shows fuel and weight limits in pounds after the setting changes', async () => {
    const steps = [
      createItem('fuel', { flightDataFields: ['fuel'], explanation: 'At least {{limit:min-takeoff-fuel}}.' }),
    ];
    await launchAtHome({ manifest: replaceSteps(CHECKLIST_ID, steps) });
    await saveFlightData({ 'Fuel on board': '6200' });
    await press('Settings', 'lb', 'Back');
    await openNormal('Before start checklist');
    expect(screen.getByText('13,669 LB SET')).toBeOnTheScreen();
    expect(screen.getByText('At least 3,307 lb.')).toBeOnTheScreen();
  });
});

describe('New flight', () => {
  it('clears the phases and the flight data, and keeps abnormal runs', async () => {
    const { database } = await launchAtHome();
    await saveFlightData({ V1: '142' });
    await openAbnormal('APU fire');
    await press('Check', 'Back', 'Back');
    await openNormal('Climb checklist');
    await press('Check', 'Flow', 'Check', 'Back', 'New flight', 'Clear and start');

    expect(database.query('SELECT checklistId FROM checklistRuns')).toEqual([{ checklistId: 'apu-fire' }]);
    expect(database.query('SELECT * FROM flightData')).toEqual([]);
  });
});
