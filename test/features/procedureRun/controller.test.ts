import { screen } from '@testing-library/react-native';

import { getTickedChallenges, press } from '../../fixtures/appDriver';
import { createConnectedController, grantPro, pressButtons } from '../../fixtures/proDriver';
import { openChecklistWith, THREE_ITEMS } from '../../fixtures/runDriver';
import { createCondition, createItem } from '../../fixtures/testContent';

function openWithController(steps = THREE_ITEMS) {
  return openChecklistWith(steps, { controller: createConnectedController() });
}

async function openWithPro(steps) {
  const app = await openWithController(steps);
  await grantPro(app);
  return app;
}

describe('a controller with Pro', () => {
  it.each([
    ['checks the current item with A', ['a', 'a'], ['Alpha', 'Bravo']],
    ['skips the current item with X', ['x', 'a'], ['Bravo']],
    ['unticks the last item with B', ['a', 'a', 'b'], ['Alpha']],
    ['ignores RB before the run is complete', ['a', 'rightShoulder'], ['Alpha']],
  ])('%s', async (_name, buttons, expectedChallenges) => {
    await pressButtons(await openWithPro(), ...buttons);
    expect(getTickedChallenges()).toEqual(expectedChallenges);
  });

  it('answers a condition with the d-pad', async () => {
    const app = await openWithPro([createCondition('smoke', [createItem('mask')], [createItem('land')])]);
    await pressButtons(app, 'dpadLeft', 'dpadRight', 'a');
    expect(getTickedChallenges()).toEqual(['Land']);
  });

  it('starts and pauses read-aloud with Y', async () => {
    const app = await openWithPro();
    await pressButtons(app, 'y');
    expect(app.services.speech.isSpeaking()).toBe(true);
    await pressButtons(app, 'y');
    expect(app.services.speech.isSpeaking()).toBe(false);
  });

  it('opens the next phase with RB', async () => {
    await pressButtons(await openWithPro(), 'a', 'a', 'a', 'rightShoulder');
    expect(screen.getByRole('heading', { name: 'After start' })).toBeOnTheScreen();
  });

  it.each(['Reset', 'Run options'])('ticks nothing behind the overlay that %s opens', async (label) => {
    const app = await openWithPro();
    await press('Check', label);
    await pressButtons(app, 'a');
    await press(/^(Cancel|Close)$/);
    expect(getTickedChallenges()).toEqual(['Alpha']);
  });

  it('works again after a sheet is closed', async () => {
    const app = await openWithPro();
    await press('Run options', 'Close');
    await pressButtons(app, 'a');
    expect(getTickedChallenges()).toEqual(['Alpha']);
  });

  it('is not captured while the run is under another screen', async () => {
    const app = await openWithPro();
    await press(/^Add .*note.*Alpha/i);
    expect(app.services.controller.isCapturingInput()).toBe(false);
  });
});

describe('a controller without Pro', () => {
  it('ticks nothing', async () => {
    await pressButtons(await openWithController(), 'a');
    expect(getTickedChallenges()).toEqual([]);
  });

  it('shows the banner until it is dismissed', async () => {
    await openWithController();
    expect(screen.getByText('Pro feature')).toBeOnTheScreen();
    await press('Dismiss', 'Back', /^After start checklist,/);
    expect(screen.queryByText('Pro feature')).not.toBeOnTheScreen();
  });
});
