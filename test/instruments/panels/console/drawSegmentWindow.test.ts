import { drawSegments } from '../../../../src/instruments/panels/console/drawSegmentWindow';

const RECT = { x: 0, y: 0, width: 40, height: 8 };

function getSubpaths(value: string): string[] {
  return drawSegments(value, RECT).path.match(/M[^M]+/g) ?? [];
}

describe('drawSegments', () => {
  it.each([
    ['1', 2],
    ['8', 7],
    ['-', 1],
    [' ', 0],
  ])('draws "%s" with %i segments', (value, expectedSegmentCount) => {
    expect(getSubpaths(value)).toHaveLength(expectedSegmentCount);
  });

  it('draws each digit differently', () => {
    const paths = [...'0123456789'].map((digit) => drawSegments(digit, RECT).path);

    expect(new Set(paths).size).toBe(10);
  });

  it('adds a decimal point without moving the digits', () => {
    expect(getSubpaths('12.5')).toEqual(expect.arrayContaining(getSubpaths('125')));
  });
});
