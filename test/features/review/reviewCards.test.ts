import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { launchAtHome, press, typeText } from '../../fixtures/appDriver';
import { createBareManifest } from '../../fixtures/studyContent';
import {
  advanceSeconds,
  answerQuestions,
  installFakeIntervals,
  pressActions,
} from '../../fixtures/studyDriver';

/** Starts a review of the items that `options` names. Returns a function that reads the stored grades. */
async function startReview(options) {
  const { database } = await launchAtHome({ manifest: createBareManifest(options) });
  await press('Review', 'Start review');
  return () => database.query('SELECT grade FROM reviewLogs').map((row) => row.grade);
}

describe('a review round', () => {
  it('asks a missed card once more at the end', async () => {
    await startReview({ questionCounts: { systems: 2 } });
    const [missedId, , repeatedId] = await answerQuestions([false, true, false]);
    expect(repeatedId).toBe(missedId);
    expect(screen.getByLabelText(/^50%, 1 of 2 known, 1 card left/)).toBeOnTheScreen();
  });

  it('leaves a card in the queue when its grade could not be saved', async () => {
    const { database } = await launchAtHome({
      manifest: createBareManifest({ questionCounts: { systems: 1 } }),
    });
    await press('Review', 'Start review');
    database.failNextStatement(/into "reviewCards"/);
    await answerQuestions([true]);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText(/1 card left for today/)).toBeOnTheScreen();
  });

  it('offers extra study when nothing is left for today', async () => {
    await startReview({ questionCounts: { systems: 1 } });
    await answerQuestions([true]);
    await pressActions('Done');
    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    await press('Study more');
    expect(screen.getByText('Prompt of systems-0?')).toBeOnTheScreen();
  });
});

describe('a limit card', () => {
  it.each([
    [' 200 KT ', 'good'],
    ['215', 'again'],
  ])('grades "%s" for VFE in CONF 2 as %s', async (text, expectedGrade) => {
    const getGrades = await startReview({ limitIds: ['vfe-2'] });
    await typeText('Your figure', text);
    await pressActions('Check');
    expect(getGrades()).toEqual([expectedGrade]);
  });

  it('refuses text without a number and grades nothing', async () => {
    const getGrades = await startReview({ limitIds: ['vfe-2'] });
    await typeText('Your figure', 'fast');
    await pressActions('Check');
    expect(screen.getByText(/^Type a number/)).toBeOnTheScreen();
    expect(getGrades()).toEqual([]);
  });
});

describe('a memory drill', () => {
  installFakeIntervals();
  const options = { memoryProcedureId: 'stall-warning-at-lift-off' };

  it('reveals one item at a time', async () => {
    await startReview(options);
    await pressActions('Reveal');
    expect(screen.getByLabelText('Thrust levers, TOGA')).toBeOnTheScreen();
    expect(screen.queryByText('Pitch')).toBeNull();
  });

  it('scrolls a revealed item into view', async () => {
    await startReview(options);
    await pressActions('Reveal');
    const item = screen.getByLabelText('Thrust levers, TOGA');
    await fireEvent(item, 'layout', { nativeEvent: { layout: { y: 2000, height: 24 } } });
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalled();
  });

  it('stops its timer at the last item', async () => {
    await startReview(options);
    await advanceSeconds(7);
    await pressActions('Show all');
    await advanceSeconds(5);
    expect(screen.getByLabelText('Time 0:07')).toBeOnTheScreen();
  });

  it("stores the user's own grade", async () => {
    const getGrades = await startReview(options);
    await pressActions('Show all', 'Shaky');
    expect(getGrades()).toEqual(['hard']);
  });
});

describe('a control card', () => {
  const APU_CONTROL_NAMES = ['APU MASTER SW', 'APU START'];

  it.each([
    [true, 'good'],
    [false, 'again'],
  ])('grades a choice with isAskedControl=%s as %s', async (isAskedControl, expectedGrade) => {
    const getGrades = await startReview({ panelId: 'apu' });
    const chosenName = APU_CONTROL_NAMES.find(
      (name) => (screen.queryByText(name) !== null) === isAskedControl,
    );
    await press('Choose a control from a list', 'Overhead', 'APU', chosenName);
    await pressActions('Check');
    expect(getGrades()).toEqual([expectedGrade]);
  });

  it('describes the control, because some names fit two', async () => {
    await startReview({ panelId: 'cockpit-door' });
    const { controls } = contentManifest.loadPanels().find(({ id }) => id === 'cockpit-door');
    const { description } = controls.find(({ name }) => screen.queryByText(name));
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it('reports no choice after "Show me"', async () => {
    await startReview({ panelId: 'apu' });
    await press('Choose a control from a list', 'Overhead', 'APU', 'APU START');
    await pressActions('Show me');
    expect(screen.queryByText(/You chose/)).toBeNull();
  });
});

describe('a sight picture card', () => {
  it('is correct exactly when the chosen height is that of its frame', async () => {
    const { database } = await launchAtHome({ manifest: createBareManifest({ sightPositionId: '3-nm' }) });
    await press('Review', 'Start review', 'High', 'Next', 'High', 'Next', 'High');
    expect(database.query(`SELECT key FROM reviewCards WHERE lastGrade = 'good'`)).toEqual([
      { key: 'sight/3-nm/high' },
    ]);
  });
});
