import type { CalculatorContext } from './calculatorContext';
import type { CalculatorForm } from './form/calculatorForm';
import { createChoiceField, createWholeNumberField } from './form/simpleFields';
import { createGrossWeightField } from './form/weightField';
import { listTableWeightsKg } from './tableWeights';
import { getTrueAirspeedKt } from '../performance/atmosphere';
import type { PerformanceModel } from '../performance/performanceModel';
import { getScheduledMach } from '../performance/predictSpeeds';
import type { WeightUnit } from '../units/weight';

const ALTITUDES_FT = [25000, 27000, 29000, 31000, 33000, 35000, 37000, 39000];
export const COLUMN_ALTITUDES_FT = [31000, 35000, 39000];

export interface CruiseInput {
  weightKg: number;
  costIndex: number;
  isaDeviationC: number;
}

export interface CruisePoint {
  altitudeFt: number;
  mach: number;
  trueAirspeedKt: number;
  fuelFlowKgPerHour: number;
  fuelKgPer100Nm: number;
  isAboveMaximum: boolean;
}

export interface CruiseTable extends CruiseInput {
  optimum: CruisePoint;
  maximumAltitudeFt: number;
  /** At the entered weight, in ascending order. */
  levels: CruisePoint[];
  /** Each row has a point for each of COLUMN_ALTITUDES_FT. */
  weightRows: { weightKg: number; points: CruisePoint[] }[];
}

export function createCruiseForm(context: CalculatorContext): CalculatorForm<CruiseInput> {
  return {
    fields: {
      weightKg: createGrossWeightField('Weight', 66000, context),
      costIndex: createWholeNumberField('Cost index', { min: 0, max: 999, unit: '' }, 30),
      isaDeviationC: createChoiceField(
        'ISA deviation',
        { '−10 °C': -10, ISA: 0, '+10 °C': 10, '+20 °C': 20 },
        'ISA',
      ),
    },
  };
}

export function calculateCruiseTable(
  input: CruiseInput,
  model: PerformanceModel,
  weightUnit: WeightUnit,
): CruiseTable {
  const { costIndex, isaDeviationC } = input;

  function getPoint(weightKg: number, altitudeFt: number): CruisePoint {
    const schedule = model.getEconomySpeed('cruise', { weightKg, costIndex, headwindKt: 0 });
    const mach = getScheduledMach(schedule, altitudeFt);
    const trueAirspeedKt = getTrueAirspeedKt(mach, altitudeFt, isaDeviationC);
    const fuelFlowKgPerHour = model.getLevelFuelFlowKgPerHour({ weightKg, altitudeFt, isaDeviationC }, mach);
    return {
      altitudeFt,
      mach,
      trueAirspeedKt,
      fuelFlowKgPerHour,
      fuelKgPer100Nm: (100 * fuelFlowKgPerHour) / trueAirspeedKt,
      isAboveMaximum: altitudeFt > model.getMaximumAltitudeFt(weightKg),
    };
  }

  return {
    ...input,
    optimum: getPoint(input.weightKg, model.getOptimumAltitudeFt(input.weightKg)),
    maximumAltitudeFt: model.getMaximumAltitudeFt(input.weightKg),
    levels: ALTITUDES_FT.map((altitudeFt) => getPoint(input.weightKg, altitudeFt)),
    weightRows: listTableWeightsKg(input.weightKg, weightUnit).map((weightKg) => ({
      weightKg,
      points: COLUMN_ALTITUDES_FT.map((altitudeFt) => getPoint(weightKg, altitudeFt)),
    })),
  };
}
