import { Fragment, type ReactElement } from 'react';

import { createAxis } from './axis';
import { ChartAxes, createChart } from './chart';
import { LOADING_PHASES } from '../../domain/calculators/loading/envelopes';
import type { Loadsheet } from '../../domain/calculators/loading/loadsheet';
import type { BalancePoint } from '../../domain/calculators/loading/stations';
import type { Point, Size } from '../../domain/geometry/rect';
import { convertToThousands, type WeightUnit } from '../../domain/units/weight';
import { ChartDot, ChartLabel, ChartPath } from '../charts/marks';
import { createLinePath, createPolygonPath, createRectPath } from '../paths';

/** The landing point lies between the other two, so its label goes on the other side. */
const PHASE_STYLES = {
  zeroFuel: { label: 'ZFW', labelSide: 1 },
  takeoff: { label: 'TOW', labelSide: 1 },
  landing: { label: 'LW', labelSide: -1 },
} as const;
const CG_MARGIN_PERCENT = 6;
const TAG_WIDTH = 33;
const TAG_HEIGHT = 15;

interface EnvelopeChartProps {
  loadsheet: Loadsheet;
  weightUnit: WeightUnit;
  size: Size;
}

export function EnvelopeChart({ loadsheet: { phases }, weightUnit, size }: EnvelopeChartProps): ReactElement {
  const cgValues = LOADING_PHASES.map((phase) => phases[phase].cgPercentMac);
  const chart = createChart(
    size,
    createAxis(
      Math.min(12, Math.min(...cgValues) - CG_MARGIN_PERCENT),
      Math.max(43, Math.max(...cgValues) + CG_MARGIN_PERCENT),
      8,
    ),
    createAxis(
      convertToThousands(40000, weightUnit),
      convertToThousands(Math.max(81000, phases.takeoff.weightKg + 2000), weightUnit),
      6,
    ),
  );
  const getPoint = ({ cgPercentMac, weightKg }: BalancePoint): Point =>
    chart.getPoint(cgPercentMac, convertToThousands(weightKg, weightUnit));
  const getOutlinePath = (envelope: BalancePoint[]): string => createPolygonPath(envelope.map(getPoint));

  return (
    <>
      <ChartPath path={getOutlinePath(phases.takeoff.envelope)} fill="accentTint" />
      <ChartAxes chart={chart} xTitle="CG, % MAC (A320neo envelope)" yTitle={`Weight, 1,000 ${weightUnit}`} />
      <ChartPath path={getOutlinePath(phases.landing.envelope)} stroke="textSecondary" />
      <ChartPath path={getOutlinePath(phases.zeroFuel.envelope)} stroke="textSecondary" isDashed />
      <ChartPath path={getOutlinePath(phases.takeoff.envelope)} stroke="accent" width={2} />
      <ChartPath
        path={createLinePath([phases.zeroFuel, phases.landing, phases.takeoff].map(getPoint))}
        stroke="text"
        width={1.5}
      />
      {LOADING_PHASES.map((phase) => {
        const loading = phases[phase];
        const { label, labelSide } = PHASE_STYLES[phase];
        const { x, y } = getPoint(loading);
        const limitPoint = getPoint({
          cgPercentMac: phase === 'takeoff' ? 24.5 : 17.8,
          weightKg: loading.maxWeightKg,
        });
        const isExceeded = loading.isTooHeavy || loading.exceededCgLimit !== undefined;
        const tagX = x + labelSide * (8 + TAG_WIDTH / 2);
        const color = isExceeded ? 'warning' : 'success';
        return (
          <Fragment key={phase}>
            <ChartLabel
              x={limitPoint.x}
              y={limitPoint.y + (phase === 'zeroFuel' ? 8 : -8)}
              text={`M${label}`}
              anchor="start"
              size={10}
            />
            <ChartDot x={x} y={y} color={color} />
            <ChartPath
              path={createRectPath(
                { x: tagX - TAG_WIDTH / 2, y: y - TAG_HEIGHT / 2, width: TAG_WIDTH, height: TAG_HEIGHT },
                4,
              )}
              fill={isExceeded ? 'warning' : 'surface'}
            />
            <ChartLabel x={tagX} y={y} text={label} color={isExceeded ? 'onFill' : color} isStrong />
          </Fragment>
        );
      })}
    </>
  );
}
