import {
  calculateApproachSpeeds,
  createApproachSpeedsForm,
} from '../../../src/domain/calculators/approachSpeeds';
import { calculateCruiseTable, createCruiseForm } from '../../../src/domain/calculators/cruiseTable';
import { calculateDescent, createDescentForm } from '../../../src/domain/calculators/descent';
import { calculateTakeoffTable, createTakeoffForm } from '../../../src/domain/calculators/takeoffTable';
import { createPerformanceModel } from '../../../src/domain/performance/performanceModel';
import { getLimit, KG_CONTEXT, parseTexts } from '../../fixtures/calculatorContext';

const model = createPerformanceModel(getLimit);

describe('the approach speeds', () => {
  const form = createApproachSpeedsForm(KG_CONTEXT);
  const calculate = (texts) => calculateApproachSpeeds(parseTexts(form, texts).input, getLimit);

  // 64.5 t is nine tenths of the way from the 60 t row to the 65 t row.
  it('are interpolated at 64.5 t, with a third of a 24 kt headwind added', () => {
    expect(calculate({ weightKg: '64,5', headwindKt: '24' })).toMatchObject({
      vlsKt: 135,
      vappKt: 143,
      flapRetractionKt: 150,
      slatRetractionKt: 195,
      greenDotKt: 214,
      vfeKt: 177,
    });
  });

  it('use the VLS and VFE of CONF 3 for a CONF 3 landing', () => {
    expect(calculate({ weightKg: '60', headwindKt: '0', configuration: 'CONF 3' })).toMatchObject({
      vlsKt: 134,
      vappKt: 139,
      vfeKt: 185,
    });
  });

  it('give the excess over the maximum landing weight', () => {
    expect(calculate({ weightKg: '70' }).overweightKg).toBe(4000);
  });

  it('refuse a headwind of 61 kt with the range', () => {
    expect(form.fields.headwindKt.parse('61').error).toBe('Enter 0 to 60\u00A0kt.');
  });
});

describe('a descent', () => {
  const form = createDescentForm(KG_CONTEXT);
  const calculate = (texts) => calculateDescent(parseTexts(form, texts).input, model);

  // 333 ft/NM in still air, divided by 1 + 30/360. The time was integrated separately, in steps of 1 ft.
  it('from FL350 to 3,000 ft at 290 kt and 62 t with a 30 kt tailwind takes 104 NM and 16 minutes', () => {
    expect(calculate({})).toMatchObject({
      distanceNm: expect.closeTo(104.1, 1),
      timeMin: expect.closeTo(15.88, 1),
      pathAngleDeg: expect.closeTo(2.9, 1),
      ruleOfThumbNm: 96,
    });
  });

  it('is 88 NM long in a headwind of the same speed', () => {
    expect(calculate({ windSign: 'Head' }).distanceNm).toBeCloseTo(88.1, 1);
  });

  it('starts at the ground speed of M0.78 plus the tailwind', () => {
    expect(calculate({}).checkpoints[0].groundSpeedKt).toBeCloseTo(479.6, 1);
  });

  it('has a checkpoint at each end and at each 5,000 ft between', () => {
    const { checkpoints } = calculate({ cruiseAltitudeFt: 'FL170', targetAltitudeFt: '5000' });
    expect(checkpoints.map(({ altitudeFt }) => altitudeFt)).toEqual([17000, 15000, 10000, 5000]);
  });

  it('refuses a target above the cruise with the range', () => {
    expect(parseTexts(form, { targetAltitudeFt: 'FL360' }).conflicts).toEqual({
      targetAltitudeFt: 'Enter 0 to 34,000\u00A0ft, below the cruise.',
    });
  });
});

describe('the takeoff table', () => {
  const calculate = (texts) =>
    calculateTakeoffTable(parseTexts(createTakeoffForm(KG_CONTEXT), texts).input, 'kg');

  // 1.13 / 1.23 times 157, 151 and 145 kt.
  it('gives a minimum V2 of 1.13 times the stall speed at 70 t', () => {
    expect(calculate({ weightKg: '70', flaps: 'CONF 2' }).selectedRow).toMatchObject({
      v2Kt: 139,
      v2ByFlapsKt: [144, 139, 133],
    });
  });

  it('keeps V2 at 1.1 times VMCA at a low weight', () => {
    expect(calculate({ weightKg: '45', flaps: 'CONF 3' }).selectedRow.v2Kt).toBe(121);
  });

  it.each([
    ['52,5', [45000, 50000, 52500, 55000]],
    ['50', [45000, 50000, 55000, 60000]],
  ])('has one row for an entered weight of %s t, in order', (weightKg, expectedWeightsKg) => {
    expect(
      calculate({ weightKg })
        .rows.slice(0, 4)
        .map((row) => row.weightKg),
    ).toEqual(expectedWeightsKg);
  });
});

describe('the cruise table', () => {
  const calculate = (texts) =>
    calculateCruiseTable(parseTexts(createCruiseForm(KG_CONTEXT), texts).input, model, 'kg');

  // Computed separately in SI units from the standard atmosphere and the model's drag polar.
  it('gives M0.777 and 2,341 kg/h at FL350, 64 t and cost index 30', () => {
    expect(calculate({ weightKg: '64' }).levels.find(({ altitudeFt }) => altitudeFt === 35000)).toMatchObject(
      {
        mach: expect.closeTo(0.777, 3),
        trueAirspeedKt: expect.closeTo(447.8, 0),
        fuelFlowKgPerHour: expect.closeTo(2341, 0),
        fuelKgPer100Nm: expect.closeTo(523, 0),
      },
    );
  });

  it('marks the levels above the maximum of FL345 at 77 t', () => {
    const { levels } = calculate({ weightKg: '77' });
    expect(levels.filter((level) => level.isAboveMaximum).map((level) => level.altitudeFt)).toEqual([
      35000, 37000, 39000,
    ]);
  });

  it('refuses a cost index of 1000 with the range', () => {
    expect(createCruiseForm(KG_CONTEXT).fields.costIndex.parse('1000').error).toBe('Enter 0 to 999.');
  });
});
