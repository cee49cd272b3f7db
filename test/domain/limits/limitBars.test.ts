import * as fc from 'fast-check';

import { createLimitLookup } from '../../../src/domain/content/limit';
import { createLimitBars, findGroupWithBar } from '../../../src/domain/limits/limitBars';
import { createLimit, createLimitTopic } from '../../fixtures/testLimits';

/** Each entry is a baseline value and the A321's, which may be undefined. */
function createA321Bars(valuePairs) {
  const limits = valuePairs.map(([value, a321Value], index) =>
    createLimit(`limit-${index}`, { value, variants: a321Value && { a321: { value: a321Value } } }),
  );
  const labelledLimits = limits.map(({ id }) => ({ limitId: id, label: id }));
  return createLimitBars(labelledLimits, createLimitLookup(limits), 'a321', 'kg');
}

describe('createLimitBars', () => {
  it('scales the bars from zero to the largest figure', () => {
    expect(
      createA321Bars([
        [200, 200],
        [50, 50],
      ]).map((bar) => bar.fraction),
    ).toEqual([1, 0.25]);
  });

  it('leaves room for a baseline mark beyond the longest bar', () => {
    expect(createA321Bars([[200, 150]])).toMatchObject([{ fraction: 0.75, baselineFraction: 1 }]);
  });

  it('draws neither a bar nor a mark for an unknown figure', () => {
    expect(
      createA321Bars([
        [200, undefined],
        [50, 50],
      ])[0],
    ).toMatchObject({ fraction: null, baselineFraction: null });
  });

  it('fills the track exactly, whatever the figures', async () => {
    const value = fc.integer({ min: 1, max: 100_000 });
    const property = fc.property(fc.array(fc.tuple(value, value), { minLength: 1 }), (valuePairs) => {
      const fractions = createA321Bars(valuePairs).flatMap((bar) => [
        bar.fraction,
        bar.baselineFraction ?? 0,
      ]);
      expect(Math.max(...fractions)).toBe(1);
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('findGroupWithBar', () => {
  const chartGroup = { id: 'gear', bars: [{ limitId: 'charted', label: 'Bar' }] };
  const topics = [
    createLimitTopic([createLimit('charted'), createLimit('plain')], [{ id: 'flaps' }, chartGroup]),
  ];

  it("finds a chart in another group than the limit's", () => {
    expect(findGroupWithBar(topics, 'charted')).toBe(chartGroup);
  });

  it('returns undefined for a limit that no chart holds', () => {
    expect(findGroupWithBar(topics, 'plain')).toBeUndefined();
  });
});
