import type { CalculatorContext } from './calculatorContext';
import type { CalculatorForm } from './form/calculatorForm';
import { allowEmpty, createChoiceField, createWholeNumberField } from './form/simpleFields';
import { createGrossWeightField } from './form/weightField';
import type { LimitLookup } from '../content/limit';
import {
  getCharacteristicSpeeds,
  getVappKt,
  getVlsKt,
  type CharacteristicSpeeds,
  type LandingConfiguration,
} from '../performance/characteristicSpeeds';

export interface ApproachSpeedsInput {
  weightKg: number;
  headwindKt: number;
  configuration: LandingConfiguration;
}

export interface ApproachSpeeds extends ApproachSpeedsInput, CharacteristicSpeeds {
  vlsKt: number;
  vappKt: number;
  vfeKt: number;
  /** The weight above the maximum landing weight, or zero. */
  overweightKg: number;
}

export function createApproachSpeedsForm(context: CalculatorContext): CalculatorForm<ApproachSpeedsInput> {
  const headwindField = createWholeNumberField('Headwind', { min: 0, max: 60, unit: 'kt' }, 12);
  return {
    fields: {
      weightKg: createGrossWeightField('Landing weight', 62000, context),
      headwindKt: { ...allowEmpty(headwindField), hint: '0 in a tailwind' },
      configuration: createChoiceField('Landing flaps', { 'CONF 3': 'CONF3', FULL: 'FULL' }, 'FULL'),
    },
  };
}

export function calculateApproachSpeeds(input: ApproachSpeedsInput, getLimit: LimitLookup): ApproachSpeeds {
  const { weightKg, headwindKt, configuration } = input;
  const vlsKt = getVlsKt(weightKg, configuration);
  return {
    ...input,
    ...getCharacteristicSpeeds(weightKg),
    vlsKt,
    vappKt: getVappKt(vlsKt, headwindKt),
    vfeKt: getLimit(configuration === 'FULL' ? 'vfe-full' : 'vfe-3').value,
    overweightKg: Math.max(0, Math.round(weightKg) - getLimit('max-landing-weight').value),
  };
}
