import * as fc from 'fast-check';

import { calculateRunwayWind, RUNWAY_WIND_FORM } from '../../../src/domain/calculators/runwayWind';
import { getLimit, parseTexts } from '../../fixtures/calculatorContext';

const calculate = (texts) => calculateRunwayWind(parseTexts(RUNWAY_WIND_FORM, texts).input, getLimit);
const listExceeded = (texts) =>
  Object.entries(calculate(texts).components).flatMap(([name, { isExceeded }]) => (isExceeded ? [name] : []));

describe('the wind on a runway', () => {
  it('splits 310/18G26 on runway 27 by the cosine and sine of 40°', () => {
    expect(calculate({ runway: '27', wind: '310/18G26' })).toMatchObject({
      crosswindSide: 'right',
      components: {
        headwind: { steadyKt: 14, gustKt: 20 },
        tailwind: { steadyKt: 0, gustKt: 0 },
        crosswind: { steadyKt: 12, gustKt: 17 },
      },
    });
  });

  it('finds a wind from the left across north', () => {
    expect(calculate({ runway: '02', wind: '350/20' })).toMatchObject({
      crosswindSide: 'left',
      components: { headwind: { gustKt: 17 }, crosswind: { gustKt: 10 } },
    });
  });

  it.each([
    [{ wind: '360/38' }, []],
    [{ wind: '360/25G39' }, ['crosswind']],
    [{ wind: '090/10' }, []],
    [{ wind: '090/11' }, ['tailwind']],
    [{ wind: '270/60' }, []],
    [{ wind: '270/31', isAutoland: 'Autoland' }, ['headwind']],
    [{ wind: '180/21', isAutoland: 'Autoland' }, ['crosswind']],
    [{ wind: 'VRB12' }, ['tailwind']],
  ])('with %j on runway 27 exceeds %j', (texts, expectedNames) => {
    expect(listExceeded(texts)).toEqual(expectedNames);
  });

  it.each([
    ['Compacted snow', 'Manual', 29],
    ['Snow', 'Manual', 25],
    ['Water, slush', 'Manual', 20],
    ['Ice', 'Manual', 15],
    ['Snow', 'Autoland', 20],
    ['Ice', 'Autoland', 15],
  ])('on %s limits the crosswind of a %s landing to %i kt', (crosswindLimitId, isAutoland, expectedKt) => {
    expect(calculate({ crosswindLimitId, isAutoland }).components.crosswind.limitKt).toBe(expectedKt);
  });

  it('has the same components from the left as from the right', async () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 8 }),
      fc.integer({ min: 0, max: 99 }),
      (step, speedKt) => {
        const getComponents = (directionDeg) =>
          calculate({ runway: '27', wind: `${directionDeg}/${speedKt}` }).components;
        expect(getComponents(270 - 10 * step)).toEqual(getComponents(270 + 10 * step));
      },
    );
    await fc.assert(property, { seed: 320, numRuns: 300 });
  });
});
