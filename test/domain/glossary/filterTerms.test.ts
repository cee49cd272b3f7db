import { createTermFilter, getInitial, sortTerms } from '../../../src/domain/glossary/filterTerms';

const TERMS = [
  { term: 'A/THR', expansion: 'Autothrust' },
  { term: 'CG', expansion: 'Centre of gravity' },
  { term: 'FPV', expansion: 'Flight path vector', aliases: ['Bird'] },
  { term: 'Gravity feed' },
];

function filterNames(query) {
  return createTermFilter(TERMS)(query).map(({ term }) => term);
}

describe('createTermFilter', () => {
  it.each([
    ['ignores case and punctuation', ' athr ', ['A/THR']],
    ['matches an alias', 'bird', ['FPV']],
    ['matches an American spelling', 'center', ['CG']],
    ['lists a term before an expansion', 'grav', ['Gravity feed', 'CG']],
    ['keeps every term for a query without words', ' ? ', ['A/THR', 'CG', 'FPV', 'Gravity feed']],
  ])('%s', (_, query, expectedNames) => {
    expect(filterNames(query)).toEqual(expectedNames);
  });
});

it('sorts terms without regard to case or punctuation', () => {
  const terms = ['AVAIL', 'A/THR', 'Aileron'].map((term) => ({ term }));
  expect(sortTerms(terms).map(({ term }) => term)).toEqual(['Aileron', 'A/THR', 'AVAIL']);
});

it('lists a lower-case term under its capital', () => {
  expect(getInitial({ term: 'neo' })).toBe('N');
});
