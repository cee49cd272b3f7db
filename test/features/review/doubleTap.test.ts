import { screen } from '@testing-library/react-native';

import { launchAtHome, press, typeText } from '../../fixtures/appDriver';
import { createBareManifest } from '../../fixtures/studyContent';
import { advanceSeconds } from '../../fixtures/studyDriver';

/** Starts a review and waits until its first buttons take touches. Each later press follows without a delay. */
async function startReview(options) {
  const { database } = await launchAtHome({ manifest: createBareManifest(options) });
  await press('Review', 'Start review');
  await advanceSeconds(1);
  return database;
}

describe('the second tap of a double tap', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  it('on Check does not skip the answer', async () => {
    await startReview({ limitIds: ['vfe-2'] });
    await typeText('Your figure', '215');
    await press('Check', 'Next');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  it('on Next does not give up on the next card', async () => {
    const database = await startReview({ limitIds: ['vfe-2', 'vmo'] });
    await press('Show me');
    await advanceSeconds(1);
    await press('Next', 'Show me');
    expect(database.query('SELECT * FROM reviewLogs')).toHaveLength(1);
  });

  it('on "Show all" does not grade the drill', async () => {
    const database = await startReview({ memoryProcedureId: 'stall-warning-at-lift-off' });
    await press('Show all', 'Missed');
    expect(database.query('SELECT * FROM reviewLogs')).toEqual([]);
  });

  it('on the last grade does not skip the summary', async () => {
    await startReview({ memoryProcedureId: 'stall-warning-at-lift-off' });
    await press('Show all');
    await advanceSeconds(1);
    await press('Knew it', 'Study more');
    expect(screen.getByText('Round complete')).toBeOnTheScreen();
  });
});
