import { getTurnAngleDeg } from '../../../src/domain/geometry/polar';

describe('getTurnAngleDeg', () => {
  it('is positive for a right turn through north', () => {
    expect(getTurnAngleDeg(350, 10)).toBe(20);
  });

  it('is negative for a left turn through north', () => {
    expect(getTurnAngleDeg(10, 350)).toBe(-20);
  });
});
