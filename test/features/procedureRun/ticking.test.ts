import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';

import {
  flushAsyncWork,
  getItemRow,
  getTickedChallenges,
  launchAtHome,
  openNormal,
  press,
  pressCheck,
  relaunchApp,
  typeText,
} from '../../fixtures/appDriver';
import { CHECKLIST_ID, openChecklistWith, THREE_ITEMS } from '../../fixtures/runDriver';
import { createItem, replaceSteps } from '../../fixtures/testContent';
import { getStoredTickedIds } from '../../fixtures/testDatabase';

describe('ticking items', () => {
  it('shows the explanation of the current item only', async () => {
    await openChecklistWith();
    await pressCheck(1);
    expect(screen.getAllByText(/^Why /).map((text) => text.props.children)).toEqual(['Why bravo.']);
  });

  it('leaves Complete when an item is unticked', async () => {
    const { database } = await openChecklistWith();
    await pressCheck(3);
    await press('Bravo, SET');
    expect(screen.queryByText('Complete')).not.toBeOnTheScreen();
    expect(database.query('SELECT status FROM checklistRuns')).toEqual([{ status: 'inProgress' }]);
  });

  it('leaves the database equal to the screen after fifty rapid taps', async () => {
    const items = ['alpha', 'bravo', 'charlie', 'delta', 'echo', 'foxtrot'].map((id) => createItem(id));
    const tappedItems = [
      ...Array(5).fill(items[0]),
      ...(await fc.sample(fc.constantFrom(...items), { numRuns: 45, seed: 320 })),
    ];
    const expectedItems = items.filter(
      (item) => tappedItems.filter((tapped) => tapped === item).length % 2 === 1,
    );
    const { database } = await openChecklistWith(items);

    const unblock = database.blockStatements();
    for (const { challenge } of tappedItems) await fireEvent.press(getItemRow(challenge));
    await flushAsyncWork(unblock);

    expect(getTickedChallenges()).toEqual(expectedItems.map((item) => item.challenge));
    expect(getStoredTickedIds(database, CHECKLIST_ID).sort()).toEqual(expectedItems.map((item) => item.id));
  });

  it('ignores a surplus tap on the button that replaces Check', async () => {
    await openChecklistWith();
    await pressCheck(2);
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    await pressCheck(1);
    expect(screen.getByLabelText('Next phase')).toBeDisabled();
    jest.useRealTimers();
  });

  it('ignores a surplus tap on the primary button of a screen that closes over the run', async () => {
    await openChecklistWith();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    await press('Add note on Alpha');
    await flushAsyncWork(() => jest.advanceTimersByTime(1000));
    await typeText('Note', 'Text');
    await press('Save');
    expect(screen.getByLabelText('Check')).toBeDisabled();
    jest.useRealTimers();
  });

  it('ignores a surplus tap on Next phase, which the next Check replaces', async () => {
    await openChecklistWith();
    await pressCheck(3);
    await waitFor(() => expect(screen.getByLabelText('Next phase')).toBeEnabled());
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    await press('Next phase');
    expect(screen.getByLabelText('Check')).toBeDisabled();
    jest.useRealTimers();
  });
});

describe('a failed save', () => {
  it('is shown, and the screen returns to the stored state', async () => {
    const { database } = await openChecklistWith();
    await pressCheck(1);
    database.failNextStatement(/^commit/);
    await pressCheck(1);
    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(getTickedChallenges()).toEqual(['Alpha']);
    expect(getStoredTickedIds(database, CHECKLIST_ID)).toEqual(['alpha']);
  });
});

describe('skipping', () => {
  it('makes the next item current and keeps the skipped one listed', async () => {
    await openChecklistWith();
    await press('Skip');
    expect(screen.getByText('Why bravo.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alpha, SET, skipped')).not.toBeChecked();
  });

  it('returns to the skipped item after the last one', async () => {
    await openChecklistWith();
    await press('Skip', 'Check', 'Check');
    expect(screen.getByText('Why alpha.')).toBeOnTheScreen();
  });

  it('returns to the skipped item from the pinned shortcut', async () => {
    await openChecklistWith();
    await press('Skip', '1 skipped: Alpha');
    expect(screen.getByText('Why alpha.')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const app = await openChecklistWith();
    await press('Skip', 'Check');
    await relaunchApp(app);
    expect(screen.getByText('1 of 3 items · next: Charlie')).toBeOnTheScreen();
  });
});

describe('Reset', () => {
  it('clears the run after confirmation', async () => {
    const { database } = await openChecklistWith();
    await press('Check', 'Reset', 'Reset run');
    expect(getTickedChallenges()).toEqual([]);
    expect(getStoredTickedIds(database, CHECKLIST_ID)).toEqual([]);
  });

  it('keeps the run when it is cancelled', async () => {
    await openChecklistWith();
    await press('Check', 'Reset', 'Cancel');
    expect(getTickedChallenges()).toEqual(['Alpha']);
  });
});

describe('glance mode', () => {
  it('shows the current item large, and follows Check', async () => {
    await openChecklistWith();
    await press('Run options', /^Glance mode/, 'Close', 'Check');
    expect(screen.getByText('Bravo').props.style[0].fontSize).toBeGreaterThanOrEqual(40);
    expect(screen.getByText('Next: Charlie')).toBeOnTheScreen();
  });

  it('shows a caution that precedes the current item', async () => {
    await openChecklistWith([
      THREE_ITEMS[0],
      { type: 'caution', id: 'hot', text: 'Brakes are hot.' },
      THREE_ITEMS[1],
    ]);
    await press('Run options', /^Glance mode/, 'Close', 'Check');
    expect(screen.getByText('Brakes are hot.')).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  it('is held during a run and released on leaving it', async () => {
    const { services } = await openChecklistWith();
    expect(services.display.wakeLockCount).toBe(1);
    await press('Back');
    expect(services.display.wakeLockCount).toBe(0);
  });
});

describe('an abnormal procedure opened from a run', () => {
  async function openApuFireFromRun() {
    await press('Abnormal procedures');
    await typeText('Search procedures', 'APU fire');
    await press(/^APU fire,/);
  }

  async function openOneItemAbnormalFromRun() {
    await launchAtHome({ manifest: replaceSteps('apu-fire', [createItem('alpha')]) });
    await openNormal('Before start checklist');
    await openApuFireFromRun();
  }

  it('returns to the same item with one Back', async () => {
    await openChecklistWith();
    await press('Check', 'Abnormal procedures');
    await typeText('Search procedures', 'RTO');
    await press(/^Rejected takeoff,/, 'Check', 'Back');
    expect(screen.getByText('Why bravo.')).toBeOnTheScreen();
  });

  it('has no Recall button in the position of the warning triangle', async () => {
    await openChecklistWith();
    await press('Abnormal procedures');
    expect(screen.queryByLabelText('Recall off')).not.toBeOnTheScreen();
  });

  it('offers Resume run when it is completed', async () => {
    await openOneItemAbnormalFromRun();
    await press('Check', 'Resume run');
    expect(screen.getByRole('heading', { name: 'Before start' })).toBeOnTheScreen();
  });

  it('offers Run again when it opens complete', async () => {
    await openOneItemAbnormalFromRun();
    await press('Check', 'Back');
    await openApuFireFromRun();
    expect(screen.getByLabelText('Run again')).toBeOnTheScreen();
  });
});
