import type { ReactElement } from 'react';

import { getAxisFraction, type Axis } from './axis';
import type { Point, Rect, Size } from '../../domain/geometry/rect';
import { formatNumber } from '../../domain/units/formatNumber';
import { ChartLabel, ChartPath } from '../charts/marks';
import { createLinePath } from '../paths';

const MARGINS = { left: 30, right: 14, top: 20, bottom: 32 };

export interface Chart {
  plot: Rect;
  xAxis: Axis;
  yAxis: Axis;
  getPoint: (xValue: number, yValue: number) => Point;
}

export function createChart({ width, height }: Size, xAxis: Axis, yAxis: Axis): Chart {
  const plot = {
    x: MARGINS.left,
    y: MARGINS.top,
    width: width - MARGINS.left - MARGINS.right,
    height: height - MARGINS.top - MARGINS.bottom,
  };
  const getPoint = (xValue: number, yValue: number): Point => ({
    x: plot.x + plot.width * getAxisFraction(xAxis, xValue),
    y: plot.y + plot.height * (1 - getAxisFraction(yAxis, yValue)),
  });
  return { plot, xAxis, yAxis, getPoint };
}

interface ChartAxesProps {
  chart: Chart;
  xTitle: string;
  yTitle: string;
}

export function ChartAxes({
  chart: { plot, xAxis, yAxis, getPoint },
  xTitle,
  yTitle,
}: ChartAxesProps): ReactElement {
  const bottom = plot.y + plot.height;
  const gridPath = [
    ...xAxis.ticks.map((tick) => createLinePath([getPoint(tick, yAxis.min), getPoint(tick, yAxis.max)])),
    ...yAxis.ticks.map((tick) => createLinePath([getPoint(xAxis.min, tick), getPoint(xAxis.max, tick)])),
  ].join('');
  return (
    <>
      <ChartPath path={gridPath} stroke="border" width={0.75} />
      <ChartPath path={`M${plot.x} ${bottom}h${plot.width}`} stroke="outline" />
      {xAxis.ticks.map((tick) => (
        <ChartLabel key={tick} x={getPoint(tick, 0).x} y={bottom + 10} text={formatNumber(tick)} />
      ))}
      {yAxis.ticks.map((tick) => (
        <ChartLabel key={tick} x={plot.x - 5} y={getPoint(0, tick).y} text={String(tick)} anchor="end" />
      ))}
      <ChartLabel x={plot.x + plot.width / 2} y={bottom + 25} text={xTitle} />
      <ChartLabel x={0} y={6} text={yTitle} anchor="start" />
    </>
  );
}
