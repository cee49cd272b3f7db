import type { CalculatorContext } from './calculatorContext';
import type { CalculatorForm } from './form/calculatorForm';
import { createChoiceField } from './form/simpleFields';
import { createGrossWeightField } from './form/weightField';
import { listTableWeightsKg } from './tableWeights';
import {
  getCharacteristicSpeeds,
  getMinimumTakeoffSpeeds,
  type CharacteristicSpeeds,
} from '../performance/characteristicSpeeds';
import type { WeightUnit } from '../units/weight';

const FLAPS_BY_CONFIGURATION = { 'CONF 1+F': 1, 'CONF 2': 2, 'CONF 3': 3 };

export interface TakeoffInput {
  weightKg: number;
  /** The flap lever position, 1 to 3. */
  flaps: number;
}

export interface TakeoffRow extends CharacteristicSpeeds {
  weightKg: number;
  /** The minimum speeds with the selected flaps. */
  v1Kt: number;
  vrKt: number;
  v2Kt: number;
  /** The minimum V2 in CONF 1+F, 2 and 3. */
  v2ByFlapsKt: number[];
}

export interface TakeoffTable {
  flaps: number;
  selectedRow: TakeoffRow;
  rows: TakeoffRow[];
}

export function createTakeoffForm(context: CalculatorContext): CalculatorForm<TakeoffInput> {
  return {
    fields: {
      weightKg: createGrossWeightField('Takeoff weight', 67500, context),
      flaps: createChoiceField('Takeoff flaps', FLAPS_BY_CONFIGURATION, 'CONF 1+F'),
    },
  };
}

export function calculateTakeoffTable(input: TakeoffInput, weightUnit: WeightUnit): TakeoffTable {
  const getRow = (weightKg: number): TakeoffRow => ({
    weightKg,
    ...getCharacteristicSpeeds(weightKg),
    ...getMinimumTakeoffSpeeds(weightKg, input.flaps),
    v2ByFlapsKt: Object.values(FLAPS_BY_CONFIGURATION).map(
      (flaps) => getMinimumTakeoffSpeeds(weightKg, flaps).v2Kt,
    ),
  });
  return {
    flaps: input.flaps,
    selectedRow: getRow(input.weightKg),
    rows: listTableWeightsKg(input.weightKg, weightUnit).map(getRow),
  };
}
