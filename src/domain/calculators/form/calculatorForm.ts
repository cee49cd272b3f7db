export type FieldResult<Value> =
  | {
      value: Value;
      /** How the text was read, where that may not be obvious. */
      reading?: string;
    }
  | {
      error: string;
      /** The unambiguous texts of an ambiguous entry. */
      choices?: string[];
    };

export interface FieldDefinition<Value> {
  label: string;
  /** The text that the field opens with. */
  example: string;
  parse: (text: string) => FieldResult<Value>;
  /** Typed on this keyboard, or chosen from these texts. */
  entry: 'numeric' | 'decimal' | 'text' | readonly string[];
  unit?: string;
  hint?: string;
}

export type FieldName<Input> = keyof Input & string;
export type FieldErrors<Input> = Partial<Record<FieldName<Input>, string>>;

export interface CalculatorForm<Input> {
  fields: { [Name in keyof Input]: FieldDefinition<Input[Name]> };
  /** Returns the errors of values that are valid alone but not together. */
  findConflicts?: (input: Input) => FieldErrors<Input>;
}

interface ParsedForm<Input> {
  /** Undefined while a field is invalid. */
  input?: Input;
  invalidNames: FieldName<Input>[];
  conflicts: FieldErrors<Input>;
}

function getFieldNames<Input>(fields: Partial<Record<keyof Input, unknown>>): FieldName<Input>[] {
  return Object.keys(fields) as FieldName<Input>[];
}

export function getExampleTexts<Input>({ fields }: CalculatorForm<Input>): Record<string, string> {
  return Object.fromEntries(getFieldNames<Input>(fields).map((name) => [name, fields[name].example]));
}

export function parseCalculatorForm<Input>(
  { fields, findConflicts }: CalculatorForm<Input>,
  texts: Partial<Record<string, string>>,
): ParsedForm<Input> {
  const values: Partial<Input> = {};
  const invalidNames: FieldName<Input>[] = [];
  for (const name of getFieldNames<Input>(fields)) {
    const result = fields[name].parse(texts[name] ?? '');
    if ('error' in result) invalidNames.push(name);
    else values[name] = result.value;
  }
  if (invalidNames.length > 0) return { invalidNames, conflicts: {} };

  const input = values as Input;
  const conflicts = findConflicts?.(input) ?? {};
  const conflictNames = Object.keys(conflicts) as FieldName<Input>[];
  return { input: conflictNames.length === 0 ? input : undefined, invalidNames: conflictNames, conflicts };
}

export function askForChoice(choices: string[]): FieldResult<never> {
  return { error: `Do you mean ${choices.join(' or ')}?`, choices };
}
