import type { ReactElement } from 'react';

import { ResultTable } from './ResultTable';
import { convertToThousands, type WeightUnit } from '../../domain/units/weight';

interface WeightTableProps<Row> {
  title: string;
  /** The headings and cells of the columns after the weight. */
  headings: string[];
  getCells: (row: Row) => string[];
  rows: Row[];
  selectedWeightKg: number;
  weightUnit: WeightUnit;
  note?: string;
}

/** A table with a row for each weight, in which the entered weight is highlighted. */
export function WeightTable<Row extends { weightKg: number }>({
  headings,
  getCells,
  rows,
  selectedWeightKg,
  weightUnit,
  ...tableProps
}: WeightTableProps<Row>): ReactElement {
  return (
    <ResultTable
      {...tableProps}
      headings={[`Weight\n1,000 ${weightUnit}`, ...headings]}
      rows={rows.map((row) => ({
        cells: [convertToThousands(row.weightKg, weightUnit).toFixed(1), ...getCells(row)],
        status: row.weightKg === selectedWeightKg ? 'selected' : undefined,
      }))}
    />
  );
}
