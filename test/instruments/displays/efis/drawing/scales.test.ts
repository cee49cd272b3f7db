import {
  interpolateOffset,
  listTickValues,
  type ScaleStops,
} from '../../../../../src/instruments/displays/efis/drawing/scales';

it('lists the multiples of the step within the range', () => {
  expect(listTickValues(143, 20, 10)).toEqual([130, 140, 150, 160]);
});

describe('interpolateOffset', () => {
  const stops: ScaleStops = [
    [0, 0],
    [10, 100],
    [30, 140],
  ];

  it('interpolates within the interval that contains the value', () => {
    expect(interpolateOffset(stops, 20)).toBe(120);
  });

  it.each([
    [-5, 0],
    [99, 140],
  ])('clamps the out-of-range value %d to offset %d', (value, expectedOffset) => {
    expect(interpolateOffset(stops, value)).toBe(expectedOffset);
  });
});
