import type { ReactElement } from 'react';

import type { CalculatorContext } from '../../../domain/calculators/calculatorContext';
import {
  calculateDescent,
  createDescentForm,
  type Descent,
  type DescentInput,
} from '../../../domain/calculators/descent';
import { createPerformanceModel } from '../../../domain/performance/performanceModel';
import { formatNumber } from '../../../domain/units/formatNumber';
import { DescentProfile } from '../../../instruments/calculators/DescentProfile';
import type { Calculator, Verdict } from '../calculator';
import { ResultTable } from '../ResultTable';

/** To the nearest 100 ft/min, as the FCU sets it. */
function formatRate(rateFtPerMin: number): string {
  return formatNumber(Math.round(rateFtPerMin / 100) * 100);
}

function getVerdict({ distanceNm, timeMin, meanRateFtPerMin }: Descent): Verdict {
  return {
    status: 'neutral',
    title: `Start down at ${Math.round(distanceNm)}\u00A0NM`,
    detail: `${Math.ceil(timeMin)}\u00A0min, at a mean ${formatRate(meanRateFtPerMin)}\u00A0ft/min`,
  };
}

function renderDetails({ checkpoints, ruleOfThumbNm }: Descent): ReactElement {
  return (
    <ResultTable
      title="On the way down"
      headings={['Altitude\nft', 'To go\nNM', 'Ground\nspeed, kt', 'Rate\nft/min']}
      rows={checkpoints.map(({ altitudeFt, distanceToGoNm, groundSpeedKt, rateFtPerMin }) => ({
        cells: [
          formatNumber(altitudeFt),
          distanceToGoNm.toFixed(0),
          groundSpeedKt.toFixed(0),
          formatRate(rateFtPerMin),
        ],
      }))}
      note={`The rule of thumb, 3 NM for each 1,000 ft, gives ${Math.round(ruleOfThumbNm)}\u00A0NM. It ignores wind, weight and speed.`}
    />
  );
}

export function createDescentCalculator(context: CalculatorContext): Calculator<DescentInput, Descent> {
  const model = createPerformanceModel(context.getLimit);
  return {
    form: createDescentForm(context),
    sections: [
      {
        rows: [
          ['cruiseAltitudeFt', 'targetAltitudeFt'],
          ['airspeedKt', 'weightKg'],
          ['windKt', 'windSign'],
        ],
      },
    ],
    calculate: (input) => calculateDescent(input, model),
    getVerdict,
    drawingLabel: 'The descent profile beside the rule of 3 NM for each 1,000 ft',
    renderDrawing: (descent, size) => <DescentProfile descent={descent} size={size} />,
    renderDetails,
    assumptions: [
      "An idle descent, clean, on the straight path of this app's MCDU. A higher speed or a headwind steepens it, and more weight flattens it.",
      'It is flown at M0.78, then at the descent speed, then at 250 kt from FL100, in the standard atmosphere with one wind throughout.',
      'Add distance to slow down, for anti-ice and for any altitude constraint.',
    ],
    articleId: 'cruise-performance',
  };
}
