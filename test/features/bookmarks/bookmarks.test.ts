import { screen } from '@testing-library/react-native';

import { press, relaunchApp, typeText } from '../../fixtures/appDriver';
import { openAbnormalWith, openChecklistWith } from '../../fixtures/runDriver';
import { removeAbnormal } from '../../fixtures/testContent';

const TITLE = 'Before start checklist';

async function openBookmarksWithChecklist() {
  const app = await openChecklistWith();
  await press('Bookmark');
  await relaunchApp(app);
  await press('Bookmarks');
}

describe('Bookmarks', () => {
  it('opens a bookmarked procedure', async () => {
    await openBookmarksWithChecklist();
    await press(`Open ${TITLE}`);
    expect(screen.getByLabelText('Remove bookmark')).toBeOnTheScreen();
  });

  it('shows its empty state after the last bookmark is deleted', async () => {
    await openBookmarksWithChecklist();
    await press(`Delete bookmark ${TITLE}`);
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('keeps the bookmark of a removed procedure readable', async () => {
    const app = await openAbnormalWith();
    await press('Bookmark');
    await relaunchApp(app, removeAbnormal('apu-fire'));
    await press('Bookmarks');
    expect(screen.getByLabelText('Open APU fire')).toHaveTextContent(/No longer in the guide/);
  });

  it('keeps a bookmark when its note is deleted', async () => {
    await openBookmarksWithChecklist();
    await press(`Write a note on ${TITLE}`);
    await typeText('Note', 'Operator variant');
    await press('Save', `Delete note on ${TITLE}`, 'Delete note');
    expect(screen.queryByText('Operator variant')).not.toBeOnTheScreen();
    expect(screen.getByLabelText(`Open ${TITLE}`)).toBeOnTheScreen();
  });
});
