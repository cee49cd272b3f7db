import type { ReactElement } from 'react';

import { createAxis } from './axis';
import { ChartAxes, createChart } from './chart';
import type { CruisePoint, CruiseTable } from '../../domain/calculators/cruiseTable';
import type { Point, Size } from '../../domain/geometry/rect';
import { formatFlightLevel } from '../../domain/mcdu/page/formatValue';
import { convertFromKg, type WeightUnit } from '../../domain/units/weight';
import { ChartDot, ChartLabel, ChartPath } from '../charts/marks';
import { createLinePath, createRectPath } from '../paths';

const FUEL_RANGE_KG = { min: 320, max: 820 };

interface CruiseChartProps {
  table: CruiseTable;
  weightUnit: WeightUnit;
  size: Size;
}

export function CruiseChart({
  table: { levels, optimum, maximumAltitudeFt },
  weightUnit,
  size,
}: CruiseChartProps): ReactElement {
  const chart = createChart(
    size,
    createAxis(convertFromKg(FUEL_RANGE_KG.min, weightUnit), convertFromKg(FUEL_RANGE_KG.max, weightUnit), 6),
    createAxis(240, 425, 5),
  );
  const { plot } = chart;
  const getPoint = ({ fuelKgPer100Nm, altitudeFt }: CruisePoint): Point =>
    chart.getPoint(convertFromKg(fuelKgPer100Nm, weightUnit), altitudeFt / 100);
  const maximumY = chart.getPoint(0, maximumAltitudeFt / 100).y;
  const optimumPoint = getPoint(optimum);
  const labelSide = optimumPoint.x > plot.x + plot.width / 2 ? -1 : 1;
  const curvePoints = [...levels, optimum].sort((first, second) => first.altitudeFt - second.altitudeFt);

  return (
    <>
      <ChartPath path={createRectPath({ ...plot, height: maximumY - plot.y })} fill="cautionTint" />
      <ChartAxes chart={chart} xTitle={`Fuel for 100 NM, ${weightUnit}`} yTitle="Flight level" />
      <ChartPath path={`M${plot.x} ${maximumY}h${plot.width}`} stroke="caution" isDashed />
      <ChartLabel
        x={labelSide > 0 ? plot.x + plot.width - 4 : plot.x + 4}
        y={maximumY - 10}
        text={`Maximum ${formatFlightLevel(maximumAltitudeFt)}`}
        anchor={labelSide > 0 ? 'end' : 'start'}
        color="caution"
        size={12}
        isStrong
      />
      <ChartPath path={createLinePath(curvePoints.map(getPoint))} stroke="accent" width={2.5} />
      <ChartDot {...optimumPoint} color="success" />
      <ChartLabel
        x={optimumPoint.x + 14 * labelSide}
        y={Math.max(optimumPoint.y, maximumY + 11)}
        text={`Optimum ${formatFlightLevel(optimum.altitudeFt)}`}
        anchor={labelSide > 0 ? 'start' : 'end'}
        color="success"
        size={12}
        isStrong
      />
    </>
  );
}
