import * as fc from 'fast-check';

import { createAbbreviationSplitter, listAbbreviations } from '../../../src/domain/glossary/abbreviations';

const abbreviations = listAbbreviations([
  { id: 'ptu', term: 'PTU' },
  { id: 'thr', term: 'THR' },
  { id: 'thr-lk', term: 'THR LK' },
  { id: 'a-thr', term: 'A/THR' },
  { id: 't-o', term: 'T.O' },
  { id: 'nws', term: 'NWS', aliases: ['N/W STRG'] },
  { id: 'green-dot', term: 'Green dot' },
]);
const splitAbbreviations = createAbbreviationSplitter(abbreviations);

function getMarkedTexts(text, seenTermIds = new Set()) {
  return splitAbbreviations(text, seenTermIds)
    .filter(({ termId }) => termId)
    .map((segment) => segment.text);
}

describe('createAbbreviationSplitter', () => {
  it.each([
    ['marks only the first use', 'The PTU barks, and the PTU stops.', ['PTU']],
    ['marks a plural', 'Two PTUs', ['PTUs']],
    ['prefers the longest spelling', 'THR LK and A/THR', ['THR LK', 'A/THR']],
    ['counts an alias as its term', 'N/W STRG is NWS', ['N/W STRG']],
    ['skips part of a longer word', 'THRUST and CAPTURE', []],
    ['skips lower-case text', 'ptu', []],
    ['skips a term that is not an abbreviation', 'Green dot', []],
    ['takes a full stop literally', 'TWO', []],
  ])('%s', (_, text, expectedTexts) => {
    expect(getMarkedTexts(text)).toEqual(expectedTexts);
  });

  it('skips a term that an earlier text has marked', () => {
    const seenTermIds = new Set();
    getMarkedTexts('PTU', seenTermIds);
    expect(getMarkedTexts('PTU and THR', seenTermIds)).toEqual(['THR']);
  });

  it('returns segments that add up to the text', async () => {
    const texts = fc.array(fc.oneof(fc.string(), fc.constantFrom(' ', ...Object.keys(abbreviations))));
    await fc.assert(
      fc.property(texts, (parts) => {
        const segments = splitAbbreviations(parts.join(''), new Set());
        expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
      }),
      { seed: 1 },
    );
  });
});
