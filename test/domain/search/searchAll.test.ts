import * as fc from 'fast-check';

import { getContentSearch } from '../../../src/content/getContentSearch';
import { MAX_RESULT_COUNT, searchAll } from '../../../src/domain/search/searchAll';
import { createFullNoteIndex, createNote } from '../../fixtures/searchSources';

function search(query, { scope = 'all', notes = [] } = {}) {
  return searchAll(
    { contentSearch: getContentSearch(), noteIndex: createFullNoteIndex(notes) },
    query,
    scope,
  );
}

function getKinds(results) {
  return results.map((result) => ('text' in result ? 'note' : result.contentRef.kind));
}

describe('searchAll', () => {
  it('gives the same results for any letter case, spacing and punctuation', () => {
    expect(search('  ENGINE   Fire?! ')).toEqual(search('engine fire'));
  });

  it('gives the same results for one word and for its two halves', () => {
    expect(search('take off')).toEqual(search('takeoff'));
  });

  it.each(['', '   ', '?!', 'qwxz'])('finds nothing for "%s"', (query) => {
    expect(search(query)).toEqual([]);
  });

  it('keeps to the kinds of a scope', () => {
    expect(new Set(getKinds(search('hydraulic', { scope: 'systems' })))).toEqual(
      new Set(['article', 'schematic']),
    );
  });

  it('lists three notes after the three best content matches', () => {
    const notes = Array.from({ length: 10 }, (_, minute) => createNote('PTU', minute));
    const noteIndexes = getKinds(search('ptu', { notes })).flatMap((kind, index) =>
      kind === 'note' ? index : [],
    );
    expect(noteIndexes).toEqual([3, 4, 5]);
  });

  it('lists a note before content that lacks a word of the query', () => {
    expect(getKinds(search('ptu zanzibar', { notes: [createNote('PTU in Zanzibar')] }))[0]).toBe('note');
  });

  it('lists only notes in their scope', () => {
    expect(getKinds(search('ptu', { scope: 'notes', notes: [createNote('PTU')] }))).toEqual(['note']);
  });

  it('accepts any text as a query', async () => {
    const queries = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('constructor', '__proto__', '.*', '='),
    );
    await fc.assert(
      fc.property(queries, (query) => {
        expect(search(query, { notes: [createNote(query)] }).length).toBeLessThanOrEqual(MAX_RESULT_COUNT);
      }),
      { seed: 1 },
    );
  });
});
