import { screen } from '@testing-library/react-native';

import { launchAtHome, press, typeText } from '../../fixtures/appDriver';
import { createBareManifest } from '../../fixtures/studyContent';
import { advanceSeconds, answerQuestions, installFakeIntervals } from '../../fixtures/studyDriver';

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

  it('offers extra study when nothing is left for today', async () => {
    await startReview({ questionCounts: { systems: 1 } });
    await answerQuestions([true]);
    await press('Done');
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
    await press('Check');
    expect(getGrades()).toEqual([expectedGrade]);
  });

  it('refuses text without a number and grades nothing', async () => {
    const getGrades = await startReview({ limitIds: ['vfe-2'] });
    await typeText('Your figure', 'fast');
    await press('Check');
    expect(screen.getByText(/^Type a number/)).toBeOnTheScreen();
    expect(getGrades()).toEqual([]);
  });
});

describe('a memory drill', () => {
  installFakeIntervals();
  const options = { memoryProcedureId: 'stall-warning-at-lift-off' };

  it('reveals one item at a time', async () => {
    await startReview(options);
    await press('Reveal');
    expect(screen.getByLabelText('Thrust levers, TOGA')).toBeOnTheScreen();
    expect(screen.queryByText('Pitch')).toBeNull();
  });

  it('stops its timer at the last item', async () => {
    await startReview(options);
    await advanceSeconds(7);
    await press('Show all');
    await advanceSeconds(5);
    expect(screen.getByLabelText('Time 0:07')).toBeOnTheScreen();
  });

  it("stores the user's own grade", async () => {
    const getGrades = await startReview(options);
    await press('Show all', 'Shaky');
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
    await press('Choose a control from a list', 'Overhead', 'APU', chosenName, 'Check');
    expect(getGrades()).toEqual([expectedGrade]);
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
