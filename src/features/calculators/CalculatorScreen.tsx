import { useMemo, type ReactElement } from 'react';

import { CalculatorView } from './CalculatorView';
import { createCruiseCalculator } from './definitions/cruiseCalculator';
import { createDescentCalculator } from './definitions/descentCalculator';
import { createLoadingCalculator } from './definitions/loadingCalculator';
import { createSpeedsCalculator } from './definitions/speedsCalculator';
import { createTakeoffCalculator } from './definitions/takeoffCalculator';
import { createWindCalculator } from './definitions/windCalculator';
import type { CalculatorContext } from '../../domain/calculators/calculatorContext';
import { CALCULATORS } from '../../domain/content/tool';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useSetting } from '../../state/hooks';

function renderCalculator(tool: (typeof CALCULATORS)[number], context: CalculatorContext): ReactElement {
  switch (tool.id) {
    case 'weight-and-balance':
      return <CalculatorView tool={tool} calculator={createLoadingCalculator(context)} />;
    case 'speeds':
      return <CalculatorView tool={tool} calculator={createSpeedsCalculator(context)} />;
    case 'wind':
      return <CalculatorView tool={tool} calculator={createWindCalculator(context)} />;
    case 'top-of-descent':
      return <CalculatorView tool={tool} calculator={createDescentCalculator(context)} />;
    case 'takeoff-table':
      return <CalculatorView tool={tool} calculator={createTakeoffCalculator(context)} />;
    case 'cruise-table':
      return <CalculatorView tool={tool} calculator={createCruiseCalculator(context)} />;
  }
}

export function CalculatorScreen({ route: { params } }: ScreenProps<'Calculator'>): ReactElement {
  const { getLimit } = useAppContext().content;
  const weightUnit = useSetting('weightUnit');
  const tool = CALCULATORS.find(({ id }) => id === params.calculatorId);
  if (!tool) throw new Error(`Unknown calculatorId "${params.calculatorId}"`);
  return useMemo(() => renderCalculator(tool, { getLimit, weightUnit }), [tool, getLimit, weightUnit]);
}
