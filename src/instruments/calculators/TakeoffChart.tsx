import { Fragment, type ReactElement } from 'react';

import { createAxis } from './axis';
import { ChartAxes, createChart } from './chart';
import { ChartDot, ChartLabel, ChartPath } from './marks';
import type { TakeoffRow, TakeoffTable } from '../../domain/calculators/takeoffTable';
import type { Point, Size } from '../../domain/geometry/rect';
import { convertToThousands, type WeightUnit } from '../../domain/units/weight';
import { createLinePath } from '../paths';

/** `labelOffset` keeps the labels of neighbouring lines apart. */
const SERIES = [
  { key: 'greenDotKt', name: 'Green dot', color: 'success', labelOffset: -11 },
  { key: 'slatRetractionKt', name: 'S', color: 'textSecondary', labelOffset: 11 },
  { key: 'flapRetractionKt', name: 'F', color: 'textSecondary', labelOffset: -10 },
  { key: 'v2Kt', name: 'Min V2', color: 'accent', labelOffset: 13 },
] as const;

interface TakeoffChartProps {
  table: TakeoffTable;
  weightUnit: WeightUnit;
  size: Size;
}

export function TakeoffChart({
  table: { rows, selectedRow, flaps },
  weightUnit,
  size,
}: TakeoffChartProps): ReactElement {
  const chart = createChart(
    size,
    createAxis(convertToThousands(42000, weightUnit), convertToThousands(78000, weightUnit), 8),
    createAxis(100, 255, 8),
  );
  const { plot } = chart;
  const getPoint = (row: TakeoffRow, speedKt: number): Point =>
    chart.getPoint(convertToThousands(row.weightKg, weightUnit), speedKt);
  const selectedX = getPoint(selectedRow, 0).x;
  const labelSide = selectedX > plot.x + plot.width / 2 ? -1 : 1;
  // From CONF 1+F the next step is flaps up at S speed.
  const series = SERIES.filter(({ key }) => flaps > 1 || key !== 'flapRetractionKt');

  return (
    <>
      <ChartAxes chart={chart} xTitle={`Weight, 1,000 ${weightUnit}`} yTitle="Airspeed, kt" />
      <ChartPath path={`M${selectedX} ${plot.y}v${plot.height}`} stroke="outline" isDashed />
      {series.map(({ key, name, color, labelOffset }) => {
        const { x, y } = getPoint(selectedRow, selectedRow[key]);
        // The lines rise to the right, so a label above one is clear on the left, and one below on the right.
        const slopeOffset = labelOffset * labelSide < 0 ? -0.8 * name.length * labelSide : 0;
        return (
          <Fragment key={key}>
            <ChartPath
              path={createLinePath(rows.map((row) => getPoint(row, row[key])))}
              stroke={color}
              width={2}
            />
            <ChartDot x={x} y={y} color={color} />
            <ChartLabel
              x={x + 6 * labelSide}
              y={y + labelOffset + slopeOffset}
              text={`${name} ${selectedRow[key]}`}
              anchor={labelSide > 0 ? 'start' : 'end'}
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
