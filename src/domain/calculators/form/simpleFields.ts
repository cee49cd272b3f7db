import type { FieldDefinition } from './calculatorForm';
import { formatRange, parseWholeNumber, type Range } from '../../units/range';

export function createWholeNumberField(
  label: string,
  range: Range,
  example: number,
): FieldDefinition<number> {
  return {
    label,
    unit: range.unit,
    hint: formatRange(range),
    example: String(example),
    entry: 'numeric',
    parse: (text) => parseWholeNumber(text, range),
  };
}

/** The field opens with the option `example`. */
export function createChoiceField<const Options extends Record<string, unknown>>(
  label: string,
  valuesByText: Options,
  example: keyof Options & string,
): FieldDefinition<Options[keyof Options]> {
  return {
    label,
    example,
    entry: Object.keys(valuesByText),
    parse: (text) => ({ value: valuesByText[text as keyof Options] }),
  };
}

/** Returns `field` with an empty text read as zero. */
export function allowEmpty(field: FieldDefinition<number>): FieldDefinition<number> {
  return { ...field, parse: (text) => (text.trim() === '' ? { value: 0 } : field.parse(text)) };
}
