import { getTotalCounts, mergeBackup } from '../../../src/domain/backup/mergeBackup';
import { EMPTY_USER_DATA } from '../../../src/domain/userData/emptyUserData';
import { FULL_BACKUP, FULL_SNAPSHOT } from '../../fixtures/testBackup';

const CONTEXT = { newId: 'new', catalog: { findItem: (key) => (key === 'removed' ? undefined : { key }) } };
const EMPTY_SNAPSHOT = { data: EMPTY_USER_DATA, reviewLogs: [] };
const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2027-01-01T00:00:00.000Z';
const [NOTE] = FULL_BACKUP.notes;
const [RUN] = FULL_BACKUP.runs;
const CARD = FULL_BACKUP.reviewCards.find((card) => card.reviewCount === 2);

function mergeIntoFullData(changes) {
  return mergeBackup(FULL_SNAPSHOT, { ...FULL_BACKUP, ...changes }, CONTEXT);
}

describe('mergeBackup', () => {
  it('changes nothing with a backup of the same data', () => {
    const { data, reviewLogs, summary } = mergeIntoFullData({});
    expect({ data, reviewLogs }).toEqual({ data: FULL_SNAPSHOT.data, reviewLogs: [] });
    expect(getTotalCounts(summary)).toMatchObject({ added: 0, updated: 0 });
  });

  it('deletes nothing that the backup lacks', () => {
    const emptyLists = Object.entries(FULL_BACKUP).flatMap(([part, value]) =>
      Array.isArray(value) ? [[part, []]] : [],
    );
    expect(mergeIntoFullData(Object.fromEntries(emptyLists)).data).toEqual(FULL_SNAPSHOT.data);
  });

  it('does not unlock Pro', () => {
    expect(mergeBackup(EMPTY_SNAPSHOT, FULL_BACKUP, CONTEXT).data.entitlement).toBeNull();
  });

  it.each([
    ['keeps a newer note', EARLIER, NOTE.text],
    ['keeps a note of the same time', NOTE.updatedAt, NOTE.text],
    ['replaces an older note', LATER, 'From the backup'],
  ])('%s', (_, updatedAt, expectedText) => {
    const { notes } = mergeIntoFullData({ notes: [{ ...NOTE, text: 'From the backup', updatedAt }] }).data;
    expect(Object.values(notes)[0].text).toBe(expectedText);
  });

  it('counts the notes that it adds, updates and keeps', () => {
    const addedNote = { ...NOTE, contentRef: { ...NOTE.contentRef, id: 'other' } };
    const { summary } = mergeIntoFullData({
      notes: [addedNote, { ...NOTE, updatedAt: LATER }, FULL_BACKUP.notes[1]],
    });
    expect(summary.notes).toEqual({ added: 1, updated: 1, kept: 1 });
  });

  it('keeps the id of a run that it replaces, which Resume refers to', () => {
    const { runs } = mergeIntoFullData({ runs: [{ ...RUN, updatedAt: LATER }] }).data;
    expect(runs[RUN.checklistId]).toEqual({ ...FULL_SNAPSHOT.data.runs[RUN.checklistId], updatedAt: LATER });
  });

  it('takes only the settings that are still at their default', () => {
    const { settings } = mergeIntoFullData({ settings: { theme: 'light', weightUnit: 'lb' } }).data;
    expect(settings).toMatchObject({ theme: 'dark', weightUnit: 'lb' });
  });

  it('does not mix the data of two flights', () => {
    expect(mergeIntoFullData({ flightData: { vr: '160' } }).data.flightData).toEqual(
      FULL_SNAPSHOT.data.flightData,
    );
  });

  it.each([
    ['more reviews', { reviewCount: 3 }, 1],
    ['as many reviews and a later one', { lastReviewDay: CARD.lastReviewDay + 1 }, 1],
    ['fewer reviews', { reviewCount: 1, lastReviewDay: CARD.lastReviewDay + 1 }, 0],
  ])('updates a card or not when the backup has %s', (_, changes, expectedCount) => {
    const { summary } = mergeIntoFullData({ reviewCards: [{ ...CARD, ...changes }] });
    expect(summary.reviewCards.updated).toBe(expectedCount);
  });

  it('retires a card whose content was removed', () => {
    const { cards } = mergeIntoFullData({ reviewCards: [{ ...CARD, key: 'removed' }] }).data.review;
    expect(cards.removed.isRetired).toBe(true);
  });

  it('appends only the review logs that are not stored', () => {
    const newLog = { ...FULL_BACKUP.reviewLogs[0], reviewNumber: 9 };
    expect(mergeIntoFullData({ reviewLogs: [...FULL_BACKUP.reviewLogs, newLog] }).reviewLogs).toEqual([
      newLog,
    ]);
  });
});
