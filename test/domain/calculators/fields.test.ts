import * as fc from 'fast-check';

import { createAltitudeField } from '../../../src/domain/calculators/form/altitudeField';
import { createGrossWeightField, createWeightField } from '../../../src/domain/calculators/form/weightField';
import { RUNWAY_FIELD, WIND_FIELD } from '../../../src/domain/calculators/form/windFields';
import { KG_CONTEXT, LB_CONTEXT, replaceNoBreakSpaces } from '../../fixtures/calculatorContext';

const weightField = createGrossWeightField('Weight', 60000, KG_CONTEXT);
const poundField = createGrossWeightField('Weight', 60000, LB_CONTEXT);
const holdField = createWeightField('Hold', { minKg: 0, maxKg: 3402, exampleKg: 0 }, 'kg');
const altitudeField = createAltitudeField('Altitude', [0, 39800], 0);

const getError = (field, text) => replaceNoBreakSpaces(field.parse(text).error);

describe('a weight field', () => {
  it.each([
    '64500',
    '64,5',
    '64.5',
    '64 500',
    '64\u202F500',
    '64,500',
    '64.500',
    ' 64500 KG ',
    '64,5 t',
    '64.500 tonnes',
  ])('reads "%s" as 64,500 kg', (text) => {
    expect(weightField.parse(text).value).toBe(64500);
  });

  it('says how it read an entry that is not plain digits', () => {
    expect(weightField.parse('64,500').reading).toBe('64,500\u00A0kg');
  });

  it.each(['142000', '142', '142,0', '142,000 lbs'])(
    'reads "%s" in the pound setting as 64,410 kg',
    (text) => {
      expect(poundField.parse(text).value).toBeCloseTo(64410, 0);
    },
  );

  it('converts a typed unit that differs from the setting', () => {
    expect(weightField.parse('142000 lb').value).toBe(64410);
  });

  it.each(['', '645', '6450', '77001', '-64500', '64,5 kg', '6e4', 'heavy'])(
    'refuses "%s" with the range',
    (text) => {
      expect(getError(weightField, text)).toBe('Enter 43,000 to 77,000 kg.');
    },
  );

  it('gives the range in pounds in the pound setting', () => {
    expect(getError(poundField, '64500')).toBe('Enter 94,799 to 169,756 lb.');
  });

  it.each(['2', '2,000'])('asks about "%s", where two readings are in range', (text) => {
    expect(getError(holdField, text)).toBe('Do you mean 2 kg or 2,000 kg?');
  });

  it('reads a fraction as thousands without asking', () => {
    expect(holdField.parse('1,5').value).toBe(1500);
  });
});

describe('an altitude field', () => {
  it.each(['35000', '35,000', '35 000 ft', 'FL350', 'fl 350'])('reads "%s" as 35,000 ft', (text) => {
    expect(altitudeField.parse(text).value).toBe(35000);
  });

  it('reads a bare flight level where feet would be out of range', () => {
    expect(createAltitudeField('Cruise', [1000, 39800], 0).parse('350').value).toBe(35000);
  });

  it('asks whether 100 is feet or a flight level', () => {
    expect(getError(altitudeField, '100')).toBe('Do you mean 100 ft or FL100?');
  });

  it.each(['FL410', '40000', '3,5'])('refuses "%s" with the range', (text) => {
    expect(getError(altitudeField, text)).toBe('Enter 0 to 39,800 ft.');
  });
});

describe('the wind field', () => {
  it.each([
    ['270/15', 270, 15, 15],
    ['270 15', 270, 15, 15],
    ['270° at 15 knots', 270, 15, 15],
    ['27015KT', 270, 15, 15],
    ['27015g25kt', 270, 15, 25],
    ['270/15 G 25', 270, 15, 25],
    ['270/15/25', 270, 15, 25],
    ['270/15kt, gusting 25', 270, 15, 25],
    ['90/5', 90, 5, 5],
    ['27010G15MPS', 270, 19, 29],
    ['VRB03KT', null, 3, 3],
    ['calm', 0, 0, 0],
    ['00000KT', 0, 0, 0],
  ])('reads "%s"', (text, directionDeg, speedKt, gustKt) => {
    expect(WIND_FIELD.parse(text).value).toEqual({ directionDeg, speedKt, gustKt });
  });

  it.each([
    ['270', 'Enter direction and speed, such as 270/15 or 27015G25KT.'],
    ['370/10', 'Enter a direction of 000 to 360°.'],
    ['270/120', 'Enter a speed of 0 to 99 kt.'],
    ['270/20G15', 'The gust must be at least the steady wind, 20 kt.'],
    ['27/15', 'Do you mean 027/15 or 270/15?'],
  ])('answers "%s" with "%s"', (text, expectedError) => {
    expect(getError(WIND_FIELD, text)).toBe(expectedError);
  });
});

describe('the runway field', () => {
  it.each([
    ['9', '09', 90],
    ['rwy 27 l', '27L', 270],
    ['274', '27', 274],
    ['003', '36', 3],
  ])('reads "%s" as runway %s on %i°', (text, designator, headingDeg) => {
    expect(RUNWAY_FIELD.parse(text).value).toEqual({ designator, headingDeg });
  });

  it.each(['37', '361', '000', ''])('refuses "%s" with the range', (text) => {
    expect(getError(RUNWAY_FIELD, text)).toBe('Enter 01 to 36, or a heading of 001 to 360.');
  });
});

describe('an ambiguous entry', () => {
  it.each([
    ['hold', holdField, /^[0-3]([.,]000)?$/],
    ['altitude', altitudeField, /^[1-3]\d\d?$/],
    ['wind', WIND_FIELD, /^[1-3]\d?\/[12]\d(G3\d)?$/],
  ])('in the %s field offers choices that parse to different values', async (_, field, pattern) => {
    const property = fc.property(fc.stringMatching(pattern), (text) => {
      const { choices } = field.parse(text);
      fc.pre(choices !== undefined);
      const [first, second] = choices.map((choice) => field.parse(choice).value);
      expect([first, second]).not.toContain(undefined);
      expect(first).not.toEqual(second);
    });
    await fc.assert(property, { seed: 320 });
  });
});
