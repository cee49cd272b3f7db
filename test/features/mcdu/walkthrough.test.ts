import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { getLastAnnouncement } from '../../fixtures/announcements';
import { launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import { layOutDrawings } from '../../fixtures/drawingDriver';
import { getMcduText, pressMcduKeys } from '../../fixtures/mcduDriver';

const WALKTHROUGH = {
  id: 'lesson',
  title: 'Lesson',
  group: 'basics',
  order: 1,
  summary: 'Summary',
  setup: { scenario: 'preflightEmpty', keys: [] },
  steps: [
    {
      id: 'number',
      title: 'Flight number',
      task: 'Enter AB1.',
      keys: [{ type: 'AB1' }, 'L3'],
      explanation: 'Why the number.',
    },
    {
      id: 'radio',
      title: 'Radio page',
      task: 'Open the radio page.',
      keys: ['RAD_NAV'],
      explanation: 'Why the page.',
    },
  ],
};

async function openWalkthrough() {
  const app = await launchAtHome({ manifest: { ...contentManifest, loadWalkthroughs: () => [WALKTHROUGH] } });
  await press('FMGC/MCDU', /^Lesson,/);
  await layOutDrawings();
  return app;
}

async function openTryIt() {
  const app = await openWalkthrough();
  await press('Try it');
  await layOutDrawings();
  return app;
}

describe('a walkthrough', () => {
  it('shows the page that the keys of the step produce, with the keys and the explanation', async () => {
    await openWalkthrough();
    expect(getMcduText()).toContain('FLT NBR. AB1');
    expect(screen.getByLabelText('Keys: type AB1, press 3L')).toBeOnTheScreen();
    expect(screen.getByText('Why the number.')).toBeOnTheScreen();
  });

  it('moves to the next page with Next', async () => {
    await openWalkthrough();
    await press('Next');
    expect(getMcduText()).toContain('RADIO NAV');
  });

  it('hides the neighbouring step from the screen reader', async () => {
    await openWalkthrough();
    expect(
      isHiddenFromAccessibility(screen.getByText('Why the page.', { includeHiddenElements: true })),
    ).toBe(true);
  });

  it('replays the step from the page before it', async () => {
    await openWalkthrough();
    await press('Replay this step');
    expect(getMcduText()).not.toContain('AB1');
    await waitFor(() => expect(getMcduText()).toContain('FLT NBR. AB1'));
  });
});

describe('Try it', () => {
  it('advances to the next task after the right keys', async () => {
    await openTryIt();
    await pressMcduKeys({ type: 'AB1' }, 'L3');
    expect(screen.getByText('Open the radio page.')).toBeOnTheScreen();
  });

  it('explains a wrong key and leaves the page unchanged', async () => {
    await openTryIt();
    await pressMcduKeys({ type: 'AB1' });
    const textBefore = getMcduText();
    await pressMcduKeys('R1');
    expect(screen.getByRole('alert')).toHaveTextContent('Wrong key: 1R is beside FROM/TO. Press 3L.');
    expect(getMcduText()).toBe(textBefore);
  });

  it('announces a wrong key', async () => {
    await openTryIt();
    await pressMcduKeys({ type: 'AB1' }, 'R1');
    expect(getLastAnnouncement()).toMatch(/^Wrong key: 1R/);
  });

  it('highlights the next key only on request', async () => {
    await openTryIt();
    expect(screen.queryByLabelText(/, next$/)).not.toBeOnTheScreen();
    await press(/^Hint/);
    expect(screen.getByLabelText('A key, next')).toBeOnTheScreen();
  });

  it('stores the result, with one error for repeated wrong keys at one position', async () => {
    const app = await openTryIt();
    await pressMcduKeys({ type: 'AB1' }, 'L3', 'PERF', 'PROG');
    app.services.advanceClock(9000);
    await pressMcduKeys('RAD_NAV');

    const [{ errorRefs }] = app.database.query('SELECT errorRefs FROM practiceResults');
    expect(JSON.parse(errorRefs)).toEqual([{ kind: 'walkthrough', id: 'lesson', itemId: 'radio' }]);
    await relaunchApp(app);
    await press('FMGC/MCDU');
    expect(screen.getByText(/Test · 0:09 · 1 error$/)).toBeOnTheScreen();
  });

  it('stores one result when keys are pressed after the end', async () => {
    const { database } = await openTryIt();
    await pressMcduKeys({ type: 'AB1' }, 'L3', 'RAD_NAV', 'L1');
    expect(database.query('SELECT id FROM practiceResults')).toHaveLength(1);
  });
});
