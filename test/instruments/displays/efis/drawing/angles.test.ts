import {
  formatBearing,
  formatCompassLabel,
} from '../../../../../src/instruments/displays/efis/drawing/angles';

it('formats a bearing that rounds to 360 as 000', () => {
  expect(formatBearing(359.7)).toBe('000');
});

it('wraps the compass label of a negative bearing', () => {
  expect(formatCompassLabel(-10)).toBe('35');
});
