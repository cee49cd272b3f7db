import { formatQuantity } from './formatNumber';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** Converts `weightKg` to `unit`, rounded to a whole number. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return Math.round(weightKg / KG_PER_UNIT[unit]);
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return formatQuantity(convertFromKg(weightKg, unit), unit);
}

/** Converts `weightKg` to thousands of `unit`, as charts and tables show it. */
export function convertToThousands(weightKg: number, unit: WeightUnit): number {
  return convertFromKg(weightKg, unit) / 1000;
}
