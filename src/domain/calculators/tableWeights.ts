import { convertToKg, type WeightUnit } from '../units/weight';

/** Round figures in each unit, over about the same range. */
const TABLE_WEIGHTS: Record<WeightUnit, number[]> = {
  kg: [45000, 50000, 55000, 60000, 65000, 70000, 75000],
  lb: [100000, 110000, 120000, 130000, 140000, 150000, 160000],
};

/** Returns the rows of a table by weight, in ascending order, with `weightKg` among them. */
export function listTableWeightsKg(weightKg: number, weightUnit: WeightUnit): number[] {
  const roundWeightsKg = TABLE_WEIGHTS[weightUnit].map((weight) => convertToKg(weight, weightUnit));
  return [...new Set([...roundWeightsKg, weightKg])].sort((first, second) => first - second);
}
