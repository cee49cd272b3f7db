import {
  formatBearing,
  formatCompassLabel,
  getRelativeBearing,
} from '../../../../../src/instruments/displays/efis/drawing/angles';

describe('getRelativeBearing', () => {
  it('is positive for a right turn through north', () => {
    expect(getRelativeBearing(10, 350)).toBe(20);
  });

  it('is negative for a left turn through north', () => {
    expect(getRelativeBearing(350, 10)).toBe(-20);
  });
});

it('formats a bearing that rounds to 360 as 000', () => {
  expect(formatBearing(359.7)).toBe('000');
});

it('wraps the compass label of a negative bearing', () => {
  expect(formatCompassLabel(-10)).toBe('35');
});
