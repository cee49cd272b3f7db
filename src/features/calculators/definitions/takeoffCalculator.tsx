import type { ReactElement } from 'react';

import type { CalculatorContext } from '../../../domain/calculators/calculatorContext';
import {
  calculateTakeoffTable,
  createTakeoffForm,
  type TakeoffInput,
  type TakeoffRow,
  type TakeoffTable,
} from '../../../domain/calculators/takeoffTable';
import type { WeightUnit } from '../../../domain/units/weight';
import { TakeoffChart } from '../../../instruments/calculators/TakeoffChart';
import type { Calculator, Verdict } from '../calculator';
import { WeightTable } from '../WeightTable';

function getVerdict({ selectedRow, flaps }: TakeoffTable): Verdict {
  const slatText = `flaps up at ${selectedRow.slatRetractionKt}\u00A0kt`;
  return {
    status: 'neutral',
    title: `V2 at least ${selectedRow.v2Kt}\u00A0kt`,
    detail:
      flaps > 1
        ? `Then flaps 1 at ${selectedRow.flapRetractionKt}\u00A0kt and ${slatText}`
        : `Then ${slatText}`,
  };
}

function renderDetails({ rows, selectedRow }: TakeoffTable, weightUnit: WeightUnit): ReactElement {
  const tableProps = { rows, selectedWeightKg: selectedRow.weightKg, weightUnit };
  const listCleanUpSpeeds = (row: TakeoffRow): number[] => [
    row.flapRetractionKt,
    row.slatRetractionKt,
    row.greenDotKt,
  ];
  return (
    <>
      <WeightTable
        {...tableProps}
        title="Minimum V2, kt"
        headings={['CONF\n1+F', 'CONF\n2', 'CONF\n3']}
        getCells={(row) => row.v2ByFlapsKt.map(String)}
        note={`At any weight, directional control needs a V1 of at least ${selectedRow.v1Kt}\u00A0kt and a VR of at least ${selectedRow.vrKt}\u00A0kt.`}
      />
      <WeightTable
        {...tableProps}
        title="Clean-up speeds, kt"
        headings={['F', 'S', 'Green\ndot']}
        getCells={(row) => listCleanUpSpeeds(row).map(String)}
      />
    </>
  );
}

export function createTakeoffCalculator(context: CalculatorContext): Calculator<TakeoffInput, TakeoffTable> {
  const { weightUnit } = context;
  return {
    form: createTakeoffForm(context),
    sections: [{ rows: [['weightKg'], ['flaps']] }],
    calculate: (input) => calculateTakeoffTable(input, weightUnit),
    getVerdict,
    drawingLabel: 'Minimum V2 and the clean-up speeds, rising with weight',
    renderDrawing: (table, size) => <TakeoffChart table={table} weightUnit={weightUnit} size={size} />,
    renderDetails: (table) => renderDetails(table, weightUnit),
    assumptions: [
      "These are the lowest speeds that this app's MCDU accepts, for an A320ceo at sea level. Real V1, VR and V2 depend on the runway, obstacles, wind and temperature, and are usually higher.",
      'V2 is at least 1.13 times the stall speed and 1.1 times VMCA, {{limit:vmca}}. VR is at least 1.05 times VMCA, and V1 is at least VMCG, {{limit:vmcg}}.',
      'The stall speeds come from a simulator. That of CONF 2 is taken halfway between CONF 1+F and CONF 3.',
      'There is no runway length, climb gradient or FLEX temperature.',
    ],
    articleId: 'takeoff-performance',
  };
}
