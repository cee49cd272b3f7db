import { createLimitLookup, formatLimit, resolveLimitReferences } from '../../../src/domain/content/limit';

const getLimit = createLimitLookup([{ id: 'mtow', value: 77000, unit: 'kg' }]);

describe('formatLimit', () => {
  it.each([
    [39800, 'ft', '39,800\u00A0ft'],
    [0.8, 'mach', 'M0.80'],
    [-43, 'celsius', '-43\u00A0°C'],
    [104, 'percent', '104%'],
    [67, 'deg', '67°'],
    [750, 'fpm', '750\u00A0ft/min'],
    [1.7, 'm/s2', '1.7\u00A0m/s²'],
    [4, 'count', '4'],
    [25.5, 'V', '25.5\u00A0V'],
  ])('formats %d %s as %s', (value, unit, expectedText) => {
    expect(formatLimit({ value, unit }, 'kg')).toBe(expectedText);
  });
});

describe('resolveLimitReferences', () => {
  it('replaces a nested reference in the chosen weight unit', () => {
    const content = { steps: [{ text: 'Below "{{limit:mtow}}"' }] };
    expect(resolveLimitReferences(content, getLimit, 'lb')).toEqual({
      steps: [{ text: 'Below "169,756\u00A0lb"' }],
    });
  });

  it('names an unknown limit id', () => {
    expect(() => resolveLimitReferences('{{limit:absent}}', getLimit, 'kg')).toThrow(
      'Unknown limitId "absent"',
    );
  });
});
