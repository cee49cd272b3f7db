import { listNumberReadings } from '../../../src/domain/units/parseNumber';

describe('listNumberReadings', () => {
  it.each([
    ['64,5', [64.5]],
    ['64.5', [64.5]],
    ['64 500', [64500]],
    ["64'500", [64500]],
    ['64,500', [64500, 64.5]],
    ['64.500', [64500, 64.5]],
    ['64.500,5', [64500.5]],
    ['0,500', [0.5]],
    ['6,4,5', []],
    ['-5', []],
    ['', []],
  ])('reads "%s" as %j', (text, expectedReadings) => {
    expect(listNumberReadings(text)).toEqual(expectedReadings);
  });
});
