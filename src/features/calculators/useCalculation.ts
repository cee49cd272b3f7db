import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { Calculator, Verdict } from './calculator';
import { parseCalculatorForm, type FieldErrors } from '../../domain/calculators/form/calculatorForm';

export type FieldTexts = Record<string, string>;

interface Calculation<Input, Result> {
  /** The latest valid result, which the drawing keeps while a field is invalid. */
  result: Result | undefined;
  verdict: Verdict;
  conflicts: FieldErrors<Input>;
}

/** Follows the form in a background render, so that a keystroke waits only for its own field. */
export function useCalculation<Input, Result>(
  calculator: Calculator<Input, Result>,
  control: Control<FieldTexts>,
): Calculation<Input, Result> {
  const texts = useDeferredValue(useWatch({ control }));
  const calculation = useMemo((): Calculation<Input, Result> => {
    const { input, invalidNames, conflicts } = parseCalculatorForm(calculator.form, texts);
    if (!input) {
      const detail = invalidNames.map((name) => calculator.form.fields[name].label).join('; ');
      return {
        result: undefined,
        conflicts,
        verdict: { status: 'invalid', title: 'Check your entry', detail },
      };
    }
    const result = calculator.calculate(input);
    return { result, conflicts, verdict: calculator.getVerdict(result) };
  }, [calculator, texts]);

  const [lastResult, setLastResult] = useState(calculation.result);
  if (calculation.result && calculation.result !== lastResult) setLastResult(calculation.result);
  return { ...calculation, result: calculation.result ?? lastResult };
}
