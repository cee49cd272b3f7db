import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import type { ValueRange } from '../colorRules';
import { Label } from './Label';
import { Stroke } from './Stroke';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import { createArcPath, createRadialPath } from '../../../paths';

const TICK_LENGTH = 7;
const LABEL_INSET = 21;
const LABEL_FONT_SIZE = 15;
const NEEDLE_OVERHANG = 6;

export interface DialScale extends ValueRange {
  radius: number;
  startAngleDeg: number;
  endAngleDeg: number;
  ticks: number[];
  /** Legends by scale value. */
  labels?: Record<number, string>;
  /** The radius at which the needle starts, which leaves room for a readout at the pivot. */
  needleStartRadius?: number;
}

interface DialProps {
  center: Point;
  scale: DialScale;
  value: number;
  color?: DisplayColor;
  redRange?: ValueRange;
  amberLimit?: number | null;
}

/** Values outside the scale stop at its ends. */
export function getDialAngleDeg({ min, max, startAngleDeg, endAngleDeg }: DialScale, value: number): number {
  const ratio = (clampValue(value, min, max) - min) / (max - min);
  return startAngleDeg + ratio * (endAngleDeg - startAngleDeg);
}

export function Dial({
  center,
  scale,
  value,
  color = 'green',
  redRange,
  amberLimit = null,
}: DialProps): ReactElement {
  const { radius, ticks, labels = {}, needleStartRadius = 0 } = scale;

  function getRangePath({ min, max }: ValueRange): string {
    return createArcPath(center, radius, getDialAngleDeg(scale, min), getDialAngleDeg(scale, max));
  }

  function getMarkPath(markValue: number, innerRadius: number, outerRadius: number): string {
    return createRadialPath(center, getDialAngleDeg(scale, markValue), innerRadius, outerRadius);
  }

  const tickPaths = ticks.map((tick) => getMarkPath(tick, radius - TICK_LENGTH, radius));
  return (
    <>
      <Stroke path={getRangePath(scale) + tickPaths.join('')} color="white" width={2} />
      {redRange && <Stroke path={getRangePath(redRange)} color="red" width={4} />}
      {amberLimit !== null && (
        <Stroke path={getMarkPath(amberLimit, radius - 5, radius + 7)} color="amber" width={4} />
      )}
      {Object.entries(labels).map(([labelValue, text]) => {
        const { x, y } = getPolarPoint(
          center,
          radius - LABEL_INSET,
          getDialAngleDeg(scale, Number(labelValue)),
        );
        return <Label key={labelValue} text={text} x={x} y={y + 6} size={LABEL_FONT_SIZE} />;
      })}
      <Stroke
        path={getMarkPath(value, needleStartRadius, radius + NEEDLE_OVERHANG)}
        color={color}
        width={3.4}
      />
    </>
  );
}
