import type { ReactElement } from 'react';

import type { CalculatorContext } from '../../../domain/calculators/calculatorContext';
import {
  calculateCruiseTable,
  COLUMN_ALTITUDES_FT,
  createCruiseForm,
  type CruiseInput,
  type CruisePoint,
  type CruiseTable,
} from '../../../domain/calculators/cruiseTable';
import { formatFlightLevel } from '../../../domain/mcdu/page/formatValue';
import { createPerformanceModel } from '../../../domain/performance/performanceModel';
import { formatNumber } from '../../../domain/units/formatNumber';
import { convertFromKg, type WeightUnit } from '../../../domain/units/weight';
import { CruiseChart } from '../../../instruments/calculators/CruiseChart';
import type { Calculator, Verdict } from '../calculator';
import { ResultTable } from '../ResultTable';
import { WeightTable } from '../WeightTable';

function formatFuelFlow({ fuelFlowKgPerHour }: CruisePoint, weightUnit: WeightUnit): string {
  return formatNumber(Math.round(convertFromKg(fuelFlowKgPerHour, weightUnit) / 10) * 10);
}

function getVerdict({ optimum }: CruiseTable, weightUnit: WeightUnit): Verdict {
  return {
    status: 'neutral',
    title: `Optimum ${formatFlightLevel(optimum.altitudeFt)}`,
    detail: `M${optimum.mach.toFixed(2)}, ${optimum.trueAirspeedKt.toFixed(0)}\u00A0kt true, ${formatFuelFlow(optimum, weightUnit)}\u00A0${weightUnit}/h`,
  };
}

function renderDetails({ levels, weightRows, weightKg }: CruiseTable, weightUnit: WeightUnit): ReactElement {
  return (
    <>
      <ResultTable
        title="At this weight"
        headings={['Level', 'Mach', 'TAS\nkt', `Flow\n${weightUnit}/h`, `${weightUnit} per\n100 NM`]}
        firstColumnFlex={1.1}
        rows={levels
          .filter(({ isAboveMaximum }) => !isAboveMaximum)
          .reverse()
          .map((point) => ({
            cells: [
              formatFlightLevel(point.altitudeFt),
              point.mach.toFixed(2),
              point.trueAirspeedKt.toFixed(0),
              formatFuelFlow(point, weightUnit),
              formatNumber(convertFromKg(point.fuelKgPer100Nm, weightUnit)),
            ],
          }))}
      />
      <WeightTable
        title={`Fuel flow by weight, ${weightUnit}/h`}
        headings={COLUMN_ALTITUDES_FT.map(formatFlightLevel)}
        rows={weightRows}
        getCells={({ points }) =>
          points.map((point) => (point.isAboveMaximum ? '–' : formatFuelFlow(point, weightUnit)))
        }
        selectedWeightKg={weightKg}
        weightUnit={weightUnit}
        note="A dash is a level above the maximum for that weight."
      />
    </>
  );
}

export function createCruiseCalculator(context: CalculatorContext): Calculator<CruiseInput, CruiseTable> {
  const { getLimit, weightUnit } = context;
  const model = createPerformanceModel(getLimit);
  return {
    form: createCruiseForm(context),
    sections: [{ rows: [['weightKg', 'costIndex'], ['isaDeviationC']] }],
    calculate: (input) => calculateCruiseTable(input, model, weightUnit),
    getVerdict: (table) => getVerdict(table, weightUnit),
    drawingLabel: 'Fuel for 100 NM at each flight level, with the optimum and the maximum level',
    renderDrawing: (table, size) => <CruiseChart table={table} weightUnit={weightUnit} size={size} />,
    renderDetails: (table) => renderDetails(table, weightUnit),
    assumptions: [
      "The figures come from the drag and fuel model of this app's MCDU. They are believable in size and trend, and are not Airbus data.",
      'Level flight in still air at the economy speed of the cost index. Fuel flow is for both engines, without anti-ice.',
      'The optimum and maximum levels follow weight alone. On the aircraft they also depend on temperature, and the optimum on wind and cost index.',
    ],
    articleId: 'cruise-performance',
  };
}
