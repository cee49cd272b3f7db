import {
  createDistanceSpans,
  formatMach,
  getDrumReading,
} from '../../../../../src/instruments/displays/efis/drawing/readouts';

describe('getDrumReading', () => {
  it('shows the hundreds of the nearest drum step', () => {
    expect(getDrumReading(34_995).hundreds).toBe('350');
  });

  it('shows the drum steps on both sides of the altitude', () => {
    expect(getDrumReading(1720).drumValuesFt).toEqual([1700, 1720, 1740]);
  });
});

describe('formatMach', () => {
  it('omits the leading zero', () => {
    expect(formatMach(0.78, 3)).toBe('.780');
  });

  it('returns undefined at Mach 0.5', () => {
    expect(formatMach(0.5, 3)).toBeUndefined();
  });
});

it.each([
  [14.24, '14.2 NM'],
  [52.4, '52 NM'],
])('formats a distance of %d NM as "%s"', (distanceNm, expectedText) => {
  const spans = createDistanceSpans(distanceNm, 20, 'green');

  expect(spans.map(({ text }) => text).join('')).toBe(expectedText);
});
