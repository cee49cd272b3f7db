import * as fc from 'fast-check';

import { createNoteIndex } from '../../../src/domain/search/createNoteIndex';
import { createFullNoteIndex, createNote } from '../../fixtures/searchSources';

function findTexts(noteIndex, query, { maxCount = 10, isSpelledRight = () => false } = {}) {
  return noteIndex.search(query, maxCount, isSpelledRight).map(({ text }) => text);
}

function createManyNotes() {
  return Array.from({ length: 5000 }, (_, index) => createNote(`Briefing number ${index}`, index));
}

describe('createNoteIndex', () => {
  it('finds a note by the prefixes of all the words of a query', () => {
    const noteIndex = createFullNoteIndex([createNote('Check the beacon'), createNote('Check the flaps')]);
    expect(findTexts(noteIndex, 'BEAC check')).toEqual(['Check the beacon']);
  });

  it('finds a note by the title of its item', () => {
    const noteIndex = createFullNoteIndex([{ ...createNote('Ask first'), itemTitle: 'Beacon' }]);
    expect(findTexts(noteIndex, 'beacon')).toEqual(['Ask first']);
  });

  it('finds a note despite a typo', () => {
    expect(findTexts(createFullNoteIndex([createNote('Instructor')]), 'instuctor')).toEqual(['Instructor']);
  });

  it('does not take a correctly spelled word as a typo', () => {
    const noteIndex = createFullNoteIndex([createNote('Flaps full')]);
    expect(findTexts(noteIndex, 'fuel', { isSpelledRight: () => true })).toEqual([]);
  });

  it('returns the newest matches up to maxCount', () => {
    expect(findTexts(createFullNoteIndex(createManyNotes()), 'briefing', { maxCount: 2 })).toEqual([
      'Briefing number 4999',
      'Briefing number 4998',
    ]);
  });

  it('leaves the older of 5,000 notes to later batches', () => {
    const noteIndex = createNoteIndex();
    noteIndex.setNotes(createManyNotes());
    expect(noteIndex.indexNextBatch()).toBe(true);
    expect(findTexts(noteIndex, '4999')).toHaveLength(1);
    expect(findTexts(noteIndex, '4000')).toEqual([]);
  });

  it('needs one batch for an edit among 5,000 notes', () => {
    const notes = createManyNotes();
    const noteIndex = createFullNoteIndex(notes);
    noteIndex.setNotes([createNote('Edited', 6000), ...notes.slice(1)]);
    expect(noteIndex.indexNextBatch()).toBe(false);
    expect(findTexts(noteIndex, 'edited')).toEqual(['Edited']);
  });

  it('gives the results of a new index after any sequence of changes', async () => {
    const notes = ['fuel leak', 'fuel pump', 'full flaps', 'pump'].map(createNote);
    const queries = fc.constantFrom('fu', 'fuel', 'pump fuel', 'leek', 'flap');
    await fc.assert(
      fc.property(fc.array(fc.subarray(notes), { minLength: 1 }), queries, (versions, query) => {
        const noteIndex = createNoteIndex();
        for (const version of versions) {
          noteIndex.setNotes(version);
          noteIndex.indexNextBatch();
        }
        expect(findTexts(noteIndex, query)).toEqual(findTexts(createFullNoteIndex(versions.at(-1)), query));
      }),
      { seed: 1 },
    );
  });
});
