import type { ReactElement } from 'react';

import { createAxis } from './axis';
import { ChartAxes, createChart } from './chart';
import type { Descent } from '../../domain/calculators/descent';
import type { Size } from '../../domain/geometry/rect';
import { formatQuantity } from '../../domain/units/formatNumber';
import { ChartDot, ChartLabel, ChartPath } from '../charts/marks';
import { createLinePath, createPolygonPath } from '../paths';

export function DescentProfile({ descent, size }: { descent: Descent; size: Size }): ReactElement {
  const { distanceNm, ruleOfThumbNm, cruiseAltitudeFt, targetAltitudeFt, pathAngleDeg } = descent;
  const heightFt = cruiseAltitudeFt - targetAltitudeFt;
  const longestNm = Math.max(distanceNm, ruleOfThumbNm);
  const distanceAxis = createAxis(-0.08 * longestNm, 1.25 * longestNm, 7);
  // The distance to go falls from left to right.
  const chart = createChart(
    size,
    { ticks: distanceAxis.ticks.filter((tick) => tick >= 0), min: distanceAxis.max, max: distanceAxis.min },
    createAxis(
      Math.max(0, targetAltitudeFt - 0.2 * heightFt) / 100,
      (cruiseAltitudeFt + 0.2 * heightFt) / 100,
      5,
    ),
  );
  const { plot } = chart;
  const top = chart.getPoint(distanceNm, cruiseAltitudeFt / 100);
  const bottom = chart.getPoint(0, targetAltitudeFt / 100);
  const right = plot.x + plot.width;
  const ground = plot.y + plot.height;
  const profile = [{ x: plot.x, y: top.y }, top, bottom, { x: right, y: bottom.y }];

  return (
    <>
      <ChartPath
        path={createPolygonPath([...profile, { x: right, y: ground }, { x: plot.x, y: ground }])}
        fill="accentTint"
      />
      <ChartAxes chart={chart} xTitle="Distance to the target, NM" yTitle="Flight level" />
      <ChartPath
        path={
          createLinePath([chart.getPoint(ruleOfThumbNm, cruiseAltitudeFt / 100), bottom]) +
          `M${plot.x + 6} ${ground - 11}h20`
        }
        stroke="textSecondary"
        width={1.5}
        isDashed
      />
      <ChartLabel x={plot.x + 32} y={ground - 11} text="3 NM per 1,000 ft" anchor="start" />
      <ChartPath path={createLinePath(profile)} stroke="accent" width={2.5} />
      <ChartDot {...top} color="accent" />
      <ChartDot {...bottom} color="text" />
      <ChartLabel
        x={top.x - 6}
        y={top.y - 14}
        text={`T/D ${Math.round(distanceNm)} NM`}
        anchor="start"
        color="text"
        size={13}
        isStrong
      />
      <ChartLabel
        x={right}
        y={6}
        text={`${pathAngleDeg.toFixed(1)}° to ${formatQuantity(targetAltitudeFt, 'ft')}`}
        anchor="end"
        color="accent"
        size={12}
        isStrong
      />
    </>
  );
}
