import type { ReactElement } from 'react';

import type { CalculatorContext } from '../../../domain/calculators/calculatorContext';
import {
  calculateRunwayWind,
  CROSSWIND_LIMIT_IDS,
  RUNWAY_WIND_FORM,
  type RunwayWind,
  type RunwayWindInput,
  type WindComponent,
} from '../../../domain/calculators/runwayWind';
import type { LimitLookup } from '../../../domain/content/limit';
import { RunwayWindDrawing } from '../../../instruments/calculators/RunwayWindDrawing';
import type { Calculator, Verdict } from '../calculator';
import { ResultTable } from '../ResultTable';

const COMPONENT_NAMES = [
  ['headwind', 'Headwind'],
  ['tailwind', 'Tailwind'],
  ['crosswind', 'Crosswind'],
] as const;

function formatSpeeds({ steadyKt, gustKt }: WindComponent): string {
  return gustKt > steadyKt ? `${steadyKt}G${gustKt}\u00A0kt` : `${steadyKt}\u00A0kt`;
}

function getVerdict({ components, crosswindSide }: RunwayWind): Verdict {
  const { headwind, tailwind, crosswind } = components;
  const alongText = tailwind.gustKt > 0 ? `Tail ${formatSpeeds(tailwind)}` : `Head ${formatSpeeds(headwind)}`;
  const detail = `${alongText}, cross ${formatSpeeds(crosswind)}${crosswindSide ? ` from the ${crosswindSide}` : ''}`;
  const exceededNames = COMPONENT_NAMES.filter(([key]) => components[key].isExceeded).map(([key]) => key);
  return exceededNames.length === 0
    ? { status: 'within', title: 'Within limits', detail }
    : { status: 'exceeded', title: `Too much ${exceededNames.join(' and ')}`, detail };
}

function renderDetails(runwayWind: RunwayWind, getLimit: LimitLookup): ReactElement {
  const { components, isAutoland } = runwayWind;
  return (
    <>
      <ResultTable
        title="Components, kt"
        headings={['', 'Steady', 'Gust', 'Limit']}
        firstColumnFlex={1.8}
        rows={COMPONENT_NAMES.map(([key, name]) => {
          const { steadyKt, gustKt, limitKt, isExceeded } = components[key];
          return {
            cells: [
              name,
              String(steadyKt),
              String(gustKt),
              Number.isFinite(limitKt) ? String(limitKt) : 'None',
            ],
            status: isExceeded ? 'exceeded' : undefined,
          };
        })}
        note={
          isAutoland
            ? 'An automatic rollout needs a dry or wet runway. With sharklets its crosswind limit is lower.'
            : undefined
        }
      />
      <ResultTable
        title="This crosswind on each surface"
        headings={['', 'Limit\nkt', 'Margin\nkt']}
        firstColumnFlex={2.6}
        rows={Object.entries(CROSSWIND_LIMIT_IDS).map(([name, crosswindLimitId]) => {
          const { crosswind } = calculateRunwayWind({ ...runwayWind, crosswindLimitId }, getLimit).components;
          return {
            cells: [
              name,
              String(crosswind.limitKt),
              String(crosswind.limitKt - crosswind.gustKt).replace('-', '−'),
            ],
            status: crosswind.isExceeded ? 'exceeded' : undefined,
          };
        })}
      />
    </>
  );
}

export function createWindCalculator({
  getLimit,
}: CalculatorContext): Calculator<RunwayWindInput, RunwayWind> {
  return {
    form: RUNWAY_WIND_FORM,
    sections: [{ rows: [['runway', 'wind'], ['isAutoland'], ['crosswindLimitId']] }],
    calculate: (input) => calculateRunwayWind(input, getLimit),
    getVerdict,
    drawingLabel: 'The wind against the runway, inside or outside the box of its limits',
    renderDrawing: (runwayWind, size) => <RunwayWindDrawing runwayWind={runwayWind} size={size} />,
    renderDetails: (runwayWind) => renderDetails(runwayWind, getLimit),
    assumptions: [
      'The wind is within its limits while the tail of the arrow is in the box. Gusts count in every component, and a variable wind counts in full from every side.',
      "The runway heading is ten times its number, unless you type a heading. It is magnetic, like the tower's wind. A METAR wind is true, and is not corrected.",
      'The manual limits apply to takeoff too, on a runway at least {{limit:nominal-runway-width}} wide. Some aircraft are certified for a tailwind of {{limit:max-tailwind-extended}}.',
      'Compacted snow is at −15 °C or colder. If it is warmer, choose Snow. Ice is cold and dry.',
    ],
    articleId: 'landing-performance',
  };
}
