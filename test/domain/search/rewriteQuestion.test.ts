import { rewriteQuestion } from '../../../src/domain/search/rewriteQuestion';

describe('rewriteQuestion', () => {
  it('drops the pronoun "I"', () => {
    expect(rewriteQuestion('Should I go around').trim()).toBe('go around');
  });

  it('keeps the Roman numeral', () => {
    expect(rewriteQuestion('CAT I minimums')).toBe('CAT I minimums');
  });

  it('keeps a query that would become empty', () => {
    expect(rewriteQuestion('can i')).toBe('can i');
  });
});
