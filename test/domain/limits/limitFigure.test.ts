import { getLimitFigure } from '../../../src/domain/limits/limitFigure';
import { createLimit } from '../../fixtures/testLimits';

function getA321Figure(a321, overrides = {}, weightUnit = 'kg') {
  return getLimitFigure(createLimit('vfe', { variants: { a321 }, ...overrides }), 'a321', weightUnit);
}

describe('getLimitFigure', () => {
  it("returns the record's own figure for the baseline", () => {
    expect(getLimitFigure(createLimit('vfe'), 'a320ceo', 'kg')).toEqual({
      status: 'same',
      value: 200,
      text: '200\u00A0kt',
      sourceId: 'num',
    });
  });

  it('returns no figure and no source for a variant that the record omits', () => {
    expect(getA321Figure(undefined)).toEqual({ status: 'unknown', value: null, text: 'Not known' });
  });

  it("gives a different figure the baseline's value for comparison", () => {
    expect(getA321Figure({ value: 215 })).toMatchObject({
      status: 'different',
      value: 215,
      baselineValue: 200,
    });
  });

  it('treats an equal figure with a note as the same', () => {
    expect(getA321Figure({ value: 200, note: 'From FL270.' })).toMatchObject({
      status: 'same',
      note: 'From FL270.',
    });
  });

  it('treats a null value as not applicable', () => {
    expect(getA321Figure({ value: null, note: 'No outer tanks.' }).text).toBe('Not applicable');
  });

  it('treats zero as a figure', () => {
    expect(getA321Figure({ value: 0 }, { unit: 'g' }).text).toBe('0\u00A0g');
  });

  it("prefers the variant's source to the record's", () => {
    expect(getA321Figure({ value: 215, sourceId: 'openap' }).sourceId).toBe('openap');
  });

  it("converts a variant's weight to pounds", () => {
    expect(getA321Figure({ value: 89000 }, { unit: 'kg' }, 'lb').text).toBe('196,211\u00A0lb');
  });
});
