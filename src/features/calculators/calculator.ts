import type { ReactNode } from 'react';

import type { CalculatorForm, FieldName } from '../../domain/calculators/form/calculatorForm';
import type { Size } from '../../domain/geometry/rect';

export interface Verdict {
  /** `neutral` is a figure that has no limit to meet. */
  status: 'neutral' | 'within' | 'exceeded' | 'invalid';
  title: string;
  detail: string;
}

export interface FieldSection<Input> {
  title?: string;
  rows: FieldName<Input>[][];
}

/** What one calculator asks, computes and shows. */
export interface Calculator<Input, Result> {
  form: CalculatorForm<Input>;
  sections: FieldSection<Input>[];
  calculate: (input: Input) => Result;
  getVerdict: (result: Result) => Verdict;
  drawingLabel: string;
  /** Returns SVG content in pixels. */
  renderDrawing: (result: Result, size: Size) => ReactNode;
  renderDetails: (result: Result) => ReactNode;
  assumptions: string[];
  articleId: string;
}
