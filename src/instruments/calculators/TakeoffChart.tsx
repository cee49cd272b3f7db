import { Fragment, type ReactElement } from 'react';

import { createAxis } from './axis';
import { ChartAxes, createChart } from './chart';
import type { TakeoffRow, TakeoffTable } from '../../domain/calculators/takeoffTable';
import type { Point, Size } from '../../domain/geometry/rect';
import { convertToThousands, type WeightUnit } from '../../domain/units/weight';
import { ChartDot, ChartLabel, ChartPath } from '../charts/marks';
import { createLinePath } from '../paths';

/** In descending order of speed. */
const SERIES = [
  { key: 'greenDotKt', name: 'Green dot', color: 'success' },
  { key: 'slatRetractionKt', name: 'S', color: 'textSecondary' },
  { key: 'flapRetractionKt', name: 'F', color: 'textSecondary' },
  { key: 'v2Kt', name: 'Min V2', color: 'accent' },
] as const;
const LABEL_COLUMN_WIDTH = 78;
const LABEL_SPACING = 14;

interface TakeoffChartProps {
  table: TakeoffTable;
  weightUnit: WeightUnit;
  size: Size;
}

/** Moves each of `ys`, which ascend, down until it clears the one above it. */
function spreadLabels(ys: number[]): number[] {
  const spreadYs: number[] = [];
  for (const y of ys) spreadYs.push(Math.max(y, (spreadYs.at(-1) ?? -Infinity) + LABEL_SPACING));
  return spreadYs;
}

export function TakeoffChart({
  table: { rows, selectedRow, flaps },
  weightUnit,
  size,
}: TakeoffChartProps): ReactElement {
  const chart = createChart(
    { ...size, width: size.width - LABEL_COLUMN_WIDTH },
    createAxis(convertToThousands(42000, weightUnit), convertToThousands(78000, weightUnit), 5),
    createAxis(100, 250, 6),
  );
  const { plot } = chart;
  const right = plot.x + plot.width;
  const getPoint = (row: TakeoffRow, speedKt: number): Point =>
    chart.getPoint(convertToThousands(row.weightKg, weightUnit), speedKt);
  // From CONF 1+F the next step is flaps up at S speed.
  const series = SERIES.filter(({ key }) => flaps > 1 || key !== 'flapRetractionKt');
  const labelYs = spreadLabels(series.map(({ key }) => getPoint(selectedRow, selectedRow[key]).y));

  return (
    <>
      <ChartAxes chart={chart} xTitle={`Weight, 1,000 ${weightUnit}`} yTitle="Airspeed, kt" />
      {series.map(({ key, name, color }, index) => {
        const point = getPoint(selectedRow, selectedRow[key]);
        const labelY = labelYs[index] ?? point.y;
        return (
          <Fragment key={key}>
            <ChartPath
              path={`M${point.x} ${point.y}H${right}L${right + 6} ${labelY}`}
              stroke="outline"
              isDashed
            />
            <ChartPath
              path={createLinePath(rows.map((row) => getPoint(row, row[key])))}
              stroke={color}
              width={2}
            />
            <ChartDot {...point} color={color} />
            <ChartLabel x={right + 9} y={labelY} text={name} anchor="start" color={color} />
            <ChartLabel
              x={size.width}
              y={labelY}
              text={String(selectedRow[key])}
              anchor="end"
              color="text"
              size={12}
              isStrong
            />
          </Fragment>
        );
      })}
    </>
  );
}
