import { screen } from '@testing-library/react-native';

import { press, relaunchApp, typeText } from '../../fixtures/appDriver';
import { openChecklistWith } from '../../fixtures/runDriver';

async function openEditorWith(text) {
  const app = await openChecklistWith();
  await press('Add note on Alpha');
  await typeText('Note', text);
  return app;
}

describe('the note editor', () => {
  it.each([
    ['a boolean word', 'false'],
    ['SQL and HTML', `'); DROP TABLE notes; -- <b>RETURNING</b>`],
    ['right-to-left text', 'تحقق من الوقود'],
    ['2,000 emoji', '🛫'.repeat(2000)],
  ])('round-trips %s as text', async (_, text) => {
    const app = await openEditorWith(text);
    await press('Save');
    await relaunchApp(app);
    await press('Bookmarks', 'Edit note on Alpha');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
  });

  it('stores Windows line ends as line feeds', async () => {
    const { database } = await openEditorWith('one\r\ntwo\r\n');
    await press('Save');
    expect(database.query('SELECT text FROM notes')).toEqual([{ text: 'one\ntwo' }]);
  });

  it('refuses text past the limit and keeps all of it', async () => {
    await openEditorWith('x'.repeat(2005));
    expect(screen.getByRole('alert')).toHaveTextContent('A note holds 2,000 characters. Remove 5 to save.');
    expect(screen.getByLabelText('Save')).toBeDisabled();
    expect(screen.getByLabelText('Note').props.value).toHaveLength(2005);
  });

  it('stays open with the text when the save fails', async () => {
    const { database } = await openEditorWith('Important');
    database.failNextStatement(/"notes"/);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Important');
  });

  it('replaces the text of an existing note', async () => {
    const { database } = await openEditorWith('First');
    await press('Save', 'Edit note on Alpha');
    await typeText('Note', 'Second');
    await press('Save');
    expect(database.query('SELECT text FROM notes')).toEqual([{ text: 'Second' }]);
  });

  it('deletes the note and returns to the run', async () => {
    await openEditorWith('Obsolete');
    await press('Save', 'Edit note on Alpha', 'Delete', 'Delete note');
    expect(screen.getByLabelText('Add note on Alpha')).toBeOnTheScreen();
  });
});

describe('a half-written note', () => {
  it('is offered again as a draft after Back', async () => {
    await openEditorWith('Half a ');
    await press('Back', 'Add note on Alpha');
    expect(screen.getByLabelText('Note').props.value).toBe('Half a ');
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('is listed in Bookmarks after a force-quit', async () => {
    await relaunchApp(await openEditorWith('Half a'));
    await press('Bookmarks');
    expect(screen.getByLabelText('Open Alpha')).toHaveTextContent(/Draft/);
    expect(screen.getByText('Half a')).toBeOnTheScreen();
  });

  it('survives a force-quit in full when it is past the limit', async () => {
    await relaunchApp(await openEditorWith('x'.repeat(2005)));
    await press('Bookmarks', 'Edit note on Alpha');
    expect(screen.getByLabelText('Note').props.value).toHaveLength(2005);
  });

  it('gives way to the saved note when it is discarded', async () => {
    const { database } = await openEditorWith('Saved');
    await press('Save', 'Edit note on Alpha');
    await typeText('Note', 'Changed');
    await press('Discard', 'Discard draft');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Saved');
    expect(database.query('SELECT * FROM noteDrafts')).toEqual([]);
  });

  it('is deleted by Save', async () => {
    const { database } = await openEditorWith('Finished');
    await press('Save');
    expect(database.query('SELECT * FROM noteDrafts')).toEqual([]);
  });

  it('needs a confirmation to leave if the draft could not be stored', async () => {
    const { database } = await openEditorWith('Half');
    database.failNextStatement(/noteDrafts/);
    await typeText('Note', 'Half a');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
