import { createSeries } from '../../../src/domain/geometry/series';

describe('createSeries', () => {
  it('includes both ends', () => {
    expect(createSeries(10, -10, 5)).toEqual([10, 5, 0, -5, -10]);
  });

  it('returns the first value alone for a count of 1', () => {
    expect(createSeries(3, 9, 1)).toEqual([3]);
  });
});
