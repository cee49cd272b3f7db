import { screen } from '@testing-library/react-native';

import { launchAtHome, openNormal, press, typeText } from '../fixtures/appDriver';

describe('acceptance check 12: deleting a note in Bookmarks', () => {
  it('empties the note icon of its item', async () => {
    await launchAtHome();
    await openNormal('Before start checklist');
    await press('Add note on ADIRS');
    await typeText('Note', 'Align early');
    await press('Save');
    expect(screen.getByLabelText('Edit note on ADIRS')).toBeOnTheScreen();

    await press('Back', 'Back', 'Bookmarks', 'Delete note on ADIRS', 'Delete note', 'Back');

    await openNormal('Before start checklist');
    expect(screen.getByLabelText('Add note on ADIRS')).toBeOnTheScreen();
  });
});
