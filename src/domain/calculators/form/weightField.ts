import { askForChoice, type FieldDefinition, type FieldResult } from './calculatorForm';
import { formatQuantity } from '../../units/formatNumber';
import { listNumberReadings } from '../../units/parseNumber';
import { createWeightRange, formatRange, isInRange, type Range } from '../../units/range';
import { convertFromKg, convertToKg, type WeightUnit } from '../../units/weight';
import type { CalculatorContext } from '../calculatorContext';

const SUFFIX_PATTERN = /(?:(kg|lb)s?|(t|tonnes?))$/;
/** About the empty weight, below which the speed table would be extrapolated too far. */
const MIN_GROSS_WEIGHT_KG = 43000;

/** Returns the whole numbers of `weightUnit` that `text` can stand for. */
function listWeights(text: string, weightUnit: WeightUnit): number[] {
  const lowerCaseText = text.trim().toLowerCase();
  const [, typedUnit, tonneSuffix] = SUFFIX_PATTERN.exec(lowerCaseText) ?? [];
  const readings = listNumberReadings(lowerCaseText.replace(SUFFIX_PATTERN, ''));
  if (tonneSuffix) return readings.map((tonnes) => convertFromKg(tonnes * 1000, weightUnit));
  if (typedUnit) {
    const weightsKg = readings.slice(0, 1).map((weight) => convertToKg(weight, typedUnit as WeightUnit));
    return weightsKg.map((weightKg) => convertFromKg(weightKg, weightUnit));
  }
  // Without a unit a number is in full or, as on the MCDU, in thousands. "1,5" is not 1.5 kg.
  const fullWeights = readings.filter((weight) => Number.isInteger(weight) || weight >= 100);
  return [...fullWeights, ...readings.map((thousands) => thousands * 1000)].map(Math.round);
}

function parseWeight(text: string, range: Range, weightUnit: WeightUnit): FieldResult<number> {
  const weights = [...new Set(listWeights(text, weightUnit))]
    .filter((weight) => isInRange(weight, range))
    .sort((first, second) => first - second);
  const [weight] = weights;
  if (weight === undefined) return { error: `Enter ${formatRange(range)}.` };
  if (weights.length > 1) return askForChoice(weights.map((choice) => formatQuantity(choice, weightUnit)));
  const reading = text.trim() === String(weight) ? undefined : formatQuantity(weight, weightUnit);
  return { value: convertToKg(weight, weightUnit), reading };
}

interface WeightFieldOptions {
  minKg: number;
  maxKg: number;
  exampleKg: number;
}

/** The text is in `weightUnit`, and the value in kg. */
export function createWeightField(
  label: string,
  { minKg, maxKg, exampleKg }: WeightFieldOptions,
  weightUnit: WeightUnit,
): FieldDefinition<number> {
  const range = createWeightRange(minKg, maxKg, weightUnit);
  return {
    label,
    unit: weightUnit,
    hint: formatRange(range),
    example: String(Math.round(convertFromKg(exampleKg, weightUnit) / 100) * 100),
    entry: 'decimal',
    parse: (text) => parseWeight(text, range, weightUnit),
  };
}

export function createGrossWeightField(
  label: string,
  exampleKg: number,
  { getLimit, weightUnit }: CalculatorContext,
): FieldDefinition<number> {
  const maxKg = getLimit('max-takeoff-weight').value;
  return createWeightField(label, { minKg: MIN_GROSS_WEIGHT_KG, maxKg, exampleKg }, weightUnit);
}
