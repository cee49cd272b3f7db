import { getExcerpt } from '../../../src/domain/search/getExcerpt';
import { getKeyWords, splitWords } from '../../../src/domain/search/words';

describe('splitWords', () => {
  it.each([
    ['Pressurization', 'pressurisation'],
    ['centerline', 'centreline'],
    ['color', 'colour'],
    ['tires', 'tyre'],
    ['maneuver', 'manoeuvre'],
    ['batteries', 'battery'],
    ['MAX X-WIND', 'maximum crosswind'],
    ['flaps2', 'flap 2'],
    ['3,000', '3000'],
    ['décollage', 'decollage'],
    ['pilot’s', "pilot's"],
  ])('reads "%s" as "%s"', (text, otherText) => {
    expect(splitWords(text)).toEqual(splitWords(otherText));
  });

  it('keeps the words of another script', () => {
    expect(splitWords('Закрылки 2')).toEqual(['закрылки', '2']);
  });
});

describe('getKeyWords', () => {
  it('drops the words of a question', () => {
    expect(getKeyWords(splitWords('What does the PTU do?'))).toEqual(['ptu']);
  });

  it('keeps a stop word that is the whole query', () => {
    expect(getKeyWords(['to'])).toEqual(['to']);
  });
});

describe('getExcerpt', () => {
  it('starts shortly before the match', () => {
    expect(getExcerpt('One two three four five six Seven eight', 'sev')).toBe(
      '…three four five six Seven eight',
    );
  });

  it('starts at the beginning when no word matches literally', () => {
    expect(getExcerpt('One\ntwo', 'thre')).toBe('One two');
  });
});
