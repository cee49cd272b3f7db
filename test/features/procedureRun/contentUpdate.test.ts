import { screen } from '@testing-library/react-native';

import {
  getTickedChallenges,
  openNormal,
  press,
  pressCheck,
  relaunchApp,
  typeText,
} from '../../fixtures/appDriver';
import { CHECKLIST_ID, openAbnormalWith, openChecklistWith } from '../../fixtures/runDriver';
import { createItem, removeAbnormal, replaceSteps } from '../../fixtures/testContent';

// From alpha, bravo, charlie: adds delta, removes alpha and reverses the rest.
const UPDATED_MANIFEST = replaceSteps(CHECKLIST_ID, [
  createItem('delta'),
  createItem('charlie'),
  createItem('bravo'),
]);

async function saveNote(challenge, text) {
  await press(`Add note on ${challenge}`);
  await typeText('Note', text);
  await press('Save');
}

describe('a content update that adds, removes and reorders items', () => {
  it('keeps each tick on its own item', async () => {
    const app = await openChecklistWith();
    await pressCheck(2);
    await relaunchApp(app, UPDATED_MANIFEST);
    await press('RESUME: Before start, 1 of 3 items · next: Delta');
    expect(getTickedChallenges()).toEqual(['Bravo']);
  });

  it('keeps each note on its own item', async () => {
    const app = await openChecklistWith();
    await saveNote('Bravo', 'Mine');
    await relaunchApp(app, UPDATED_MANIFEST);
    await openNormal('Before start checklist');
    await press('Edit note on Bravo');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mine');
  });

  it('keeps the note of a removed item readable', async () => {
    const app = await openChecklistWith();
    await saveNote('Alpha', 'Still here');
    await relaunchApp(app, UPDATED_MANIFEST);
    await press('Bookmarks');
    expect(screen.getByText('Still here')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open Alpha')).toHaveTextContent(/No longer in the guide/);
  });

  it('shows a formerly complete run as unfinished', async () => {
    const app = await openChecklistWith();
    await pressCheck(3);
    await relaunchApp(app, UPDATED_MANIFEST);
    await press('Normal');
    expect(screen.getByLabelText('Before start checklist, 2 of 3 done')).toBeOnTheScreen();
  });
});

describe('a content update that removes a procedure', () => {
  it('does not offer its run on Home', async () => {
    const app = await openAbnormalWith();
    await pressCheck(1);
    await relaunchApp(app, removeAbnormal('apu-fire'));
    expect(screen.getByLabelText(/^START/)).toBeOnTheScreen();
  });
});
