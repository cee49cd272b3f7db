import {
  getRadioHeightReading,
  isBelowBaroMinimum,
  isVerticalSpeedExcessive,
} from '../../../../../src/instruments/displays/efis/pfd/pfdAlerts';

describe('getRadioHeightReading', () => {
  it('returns undefined above 2500 ft', () => {
    expect(getRadioHeightReading(2510)).toBeUndefined();
  });

  it.each([
    [1513, '1510'],
    [33, '35'],
    [7, '7'],
  ])('rounds %d ft to "%s"', (radioHeightFt, expectedText) => {
    expect(getRadioHeightReading(radioHeightFt)?.text).toBe(expectedText);
  });

  it.each([
    [410, 'green'],
    [400, 'amber'],
  ])('shows %d ft in %s without a radio minimum', (radioHeightFt, expectedColor) => {
    expect(getRadioHeightReading(radioHeightFt)?.color).toBe(expectedColor);
  });

  it.each([
    [210, 'green'],
    [190, 'amber'],
  ])('shows %d ft in %s with a radio minimum of 100 ft', (radioHeightFt, expectedColor) => {
    expect(getRadioHeightReading(radioHeightFt, { reference: 'RADIO', valueFt: 100 })?.color).toBe(
      expectedColor,
    );
  });
});

it.each([
  [6100, undefined, true],
  [-2100, undefined, false],
  [-2100, 2000, true],
  [-1300, 2000, false],
  [-1300, 900, true],
  [2500, 900, false],
])('rates %d ft/min at radio height %s as excessive: %s', (verticalSpeedFpm, radioHeightFt, expected) => {
  expect(isVerticalSpeedExcessive(verticalSpeedFpm, radioHeightFt)).toBe(expected);
});

describe('isBelowBaroMinimum', () => {
  it('is true below a barometric minimum', () => {
    expect(isBelowBaroMinimum(400, { reference: 'BARO', valueFt: 410 })).toBe(true);
  });

  it('ignores a radio minimum', () => {
    expect(isBelowBaroMinimum(50, { reference: 'RADIO', valueFt: 100 })).toBe(false);
  });
});
