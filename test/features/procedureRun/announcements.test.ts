import { getLastAnnouncement } from '../../fixtures/announcements';
import { press } from '../../fixtures/appDriver';
import { openAbnormalWith, openChecklistWith } from '../../fixtures/runDriver';
import { createCondition, createItem } from '../../fixtures/testContent';

describe('the screen reader', () => {
  it.each(['Check', 'Skip'])('speaks the next item and its response after %s', async (label) => {
    await openChecklistWith();
    await press(label);
    expect(getLastAnnouncement()).toBe('Bravo, SET');
  });

  it('speaks the first item of the chosen branch', async () => {
    await openChecklistWith([createCondition('smoke', [createItem('mask')], [])]);
    await press('Yes to smoke');
    expect(getLastAnnouncement()).toBe('Mask, SET');
  });

  it('withholds a response in recall mode until it is revealed', async () => {
    await openAbnormalWith();
    await press('Run options', /^Recall mode/, 'Close', 'Skip');
    expect(getLastAnnouncement()).toBe('Bravo');
    await press('Reveal');
    expect(getLastAnnouncement()).toBe('Bravo, SET');
  });
});
