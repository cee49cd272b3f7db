import type { LimitLookup } from '../content/limit';
import type { WeightUnit } from '../units/weight';

export interface CalculatorContext {
  getLimit: LimitLookup;
  weightUnit: WeightUnit;
}
