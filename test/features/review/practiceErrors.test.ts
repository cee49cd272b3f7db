import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { createAppContext } from '../../../src/state/createAppContext';
import { launchAtHome, press } from '../../fixtures/appDriver';
import { createFakeServices } from '../../fixtures/fakeServices';
import { createTestDatabase } from '../../fixtures/testDatabase';

const [WALKTHROUGH] = contentManifest.loadWalkthroughs();
const FLOW_ITEM = contentManifest.procedureLoaders['parking-flow']().steps.find(
  (step) => step.controls?.length > 0,
);
const FLOW_ERROR = { kind: 'normal', id: 'parking-flow', itemId: FLOW_ITEM.id };

/** Stores a result through the action that every practice mode calls. */
async function storeErrors(errorRefs, database = createTestDatabase()) {
  const { actions } = await createAppContext(createFakeServices(database), contentManifest);
  const contentRef = { ...errorRefs[0], itemId: null };
  await actions.addPracticeResult({ contentRef, isGuided: false, durationMs: 1, stepCount: 1, errorRefs });
  return database;
}

describe('a practice error', () => {
  it.each([
    ['flow practice', FLOW_ERROR, `${FLOW_ITEM.challenge}: what do you do, and where?`],
    [
      'the MCDU',
      { kind: 'walkthrough', id: WALKTHROUGH.id, itemId: WALKTHROUGH.steps[0].id },
      `${WALKTHROUGH.steps[0].task} Which keys?`,
    ],
    ['the sight picture drill', { kind: 'sight', id: '3-nm', itemId: 'high' }, 'High, on profile or low?'],
  ])('in %s is the first card of the next review', async (_, errorRef, expectedPrompt) => {
    await launchAtHome({ database: await storeErrors([errorRef]) });
    await press('Review', 'Start review');
    expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
  });

  it('counts once when it was made twice on one step', async () => {
    const database = await storeErrors([FLOW_ERROR, FLOW_ERROR]);
    expect(database.query('SELECT reviewCount FROM reviewCards')).toEqual([{ reviewCount: 1 }]);
  });

  it('is stored in the same transaction as its result', async () => {
    const database = createTestDatabase();
    database.failNextStatement(/into "reviewCards"/);
    await storeErrors([FLOW_ERROR], database);
    expect(database.query('SELECT * FROM practiceResults')).toEqual([]);
  });
});
