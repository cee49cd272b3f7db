import { getCgLimits } from '../../../src/domain/calculators/loading/envelopes';
import { createLoadingForm } from '../../../src/domain/calculators/loading/loadingForm';
import { calculateLoadsheet } from '../../../src/domain/calculators/loading/loadsheet';
import { KG_CONTEXT, LB_CONTEXT, parseTexts, replaceNoBreakSpaces } from '../../fixtures/calculatorContext';

const form = createLoadingForm(KG_CONTEXT);
const NO_PAYLOAD = { zoneA: '', zoneB: '', zoneC: '', zoneD: '', hold1: '', hold3: '', hold4: '', hold5: '' };

const calculate = (texts) => calculateLoadsheet(parseTexts(form, texts).input, KG_CONTEXT);
const listExceedances = (texts) => calculate(texts).exceedances.map(({ title }) => title);

// Each expected CG is 100 x (-5.383 - moment / weight) / 13.464, from the moment in kg ft beside it.
describe('a loadsheet', () => {
  it.each([
    ['zeroFuel', {}, 57464, 29.94], // -540,936
    ['takeoff', {}, 68464, 29.6], // -641,396
    ['landing', {}, 61464, 30.76], // -585,396
    ['takeoff', { takeoffFuelKg: '16000' }, 73464, 27.63], // -668,796, with 3,600 kg in the centre tank
    ['landing', { tripFuelKg: '9000' }, 59464, 29.58], // -556,936, with the outer tanks transferred
    ['zeroFuel', NO_PAYLOAD, 42500, 29.98], // -400,350
  ])(
    'puts the %s point of the example with %j at %i kg and %d percent',
    (phase, texts, weightKg, cgPercentMac) => {
      expect(calculate(texts).phases[phase]).toMatchObject({
        weightKg,
        cgPercentMac: expect.closeTo(cgPercentMac, 2),
      });
    },
  );

  it.each([KG_CONTEXT, LB_CONTEXT])('opens within every limit in $weightUnit', (context) => {
    expect(calculateLoadsheet(parseTexts(createLoadingForm(context)).input, context).exceedances).toEqual([]);
  });

  it('names each forward limit that a nose-heavy load exceeds', () => {
    expect(listExceedances({ ...NO_PAYLOAD, zoneA: '36', hold1: '3402' })).toEqual([
      'Zero fuel CG too far forward',
      'Takeoff CG too far forward',
      'Landing CG too far forward',
    ]);
  });

  it('gives the CG and the limit of a tail-heavy load', () => {
    expect(calculate({ ...NO_PAYLOAD, zoneC: '48', zoneD: '48' }).exceedances[0]).toEqual({
      title: 'Zero fuel CG too far aft',
      detail: '49.7% against a limit of 37.1%. Move load forward.',
    });
  });

  it('gives the excess over each maximum weight', () => {
    const fullCabin = { zoneA: '36', zoneB: '42', zoneC: '48', zoneD: '48' };
    const { exceedances } = calculate({
      ...fullCabin,
      hold1: '2400',
      hold3: '2400',
      hold4: '1000',
      takeoffFuelKg: '16',
    });
    expect(exceedances.map(({ detail }) => replaceNoBreakSpaces(detail))).toEqual([
      '416 kg above the maximum of 62,500 kg.',
      '1,916 kg above the maximum of 77,000 kg.',
      '5,916 kg above the maximum of 66,000 kg.',
    ]);
  });

  it('accepts a weight exactly at its maximum', () => {
    expect(listExceedances({ takeoffFuelKg: '15536' })).toEqual([]);
  });

  it('interpolates the takeoff envelope between its corners', () => {
    expect(getCgLimits('takeoff', 75500)).toEqual({
      forwardPercentMac: 22,
      aftPercentMac: expect.closeTo(38.55, 2),
    });
  });
});

describe('the loading form', () => {
  it.each([
    ['zoneA', '37', 'Enter 0 to 36 pax.'],
    ['zoneB', '1,5', 'Enter a whole number, 0 to 42 pax.'],
    ['hold5', '1500', 'Enter 0 to 1,497 kg.'],
    ['takeoffFuelKg', '19,0', 'Enter 1,500 to 18,900 kg.'],
  ])('refuses a %s of "%s" with the range', (name, text, expectedError) => {
    expect(replaceNoBreakSpaces(form.fields[name].parse(text).error)).toBe(expectedError);
  });

  it('refuses more trip fuel than takeoff fuel', () => {
    const { input, conflicts } = parseTexts(form, { takeoffFuelKg: '5000' });
    expect(input).toBeUndefined();
    expect(conflicts).toEqual({ tripFuelKg: 'Enter at most the takeoff fuel, 5,000\u00A0kg.' });
  });
});
