import type { ReactElement } from 'react';

import { getPolarPoint } from '../../../../domain/geometry/polar';
import { createCirclePath, createRectPath } from '../../../paths';
import { getExceedanceColor } from '../colorRules';
import { Dial, getDialAngleDeg, type DialScale } from '../indicators/Dial';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { getSideX, type Side } from '../sides';

const DIAL_OFFSET_X = 125;
const N1_RED_LIMIT_PERCENT = 104;
const EGT_RED_LIMIT_CELSIUS = 950;

const N1_SCALE: DialScale = {
  radius: 64,
  min: 18,
  max: 110,
  startAngleDeg: -135,
  endAngleDeg: 72,
  ticks: [18, 50, 60, 70, 80, 90, 100],
  labels: { 50: '5', 100: '10' },
};
const EGT_SCALE: DialScale = {
  radius: 56,
  min: 0,
  max: 1100,
  startAngleDeg: -90,
  endAngleDeg: 90,
  ticks: [0, 550],
  needleStartRadius: 34,
};

interface N1DialProps {
  side: Side;
  n1Percent: number;
  /** The N1 that corresponds to the thrust lever's position. */
  leverN1Percent: number;
  maxN1Percent: number;
}

export function N1Dial({ side, n1Percent, leverN1Percent, maxN1Percent }: N1DialProps): ReactElement {
  const center = { x: getSideX(side, DIAL_OFFSET_X), y: 88 };
  const color = getExceedanceColor(n1Percent, maxN1Percent, N1_RED_LIMIT_PERCENT);
  const leverMark = getPolarPoint(center, N1_SCALE.radius + 12, getDialAngleDeg(N1_SCALE, leverN1Percent));
  return (
    <>
      <Dial
        center={center}
        scale={N1_SCALE}
        value={n1Percent}
        color={color}
        amberLimit={maxN1Percent}
        redRange={{ min: N1_RED_LIMIT_PERCENT, max: N1_SCALE.max }}
      />
      <Stroke path={createCirclePath(leverMark, 4.5)} color="cyan" />
      <Stroke
        path={createRectPath({ x: center.x - 12, y: center.y + 16, width: 84, height: 32 })}
        color="grey"
      />
      <Readout value={n1Percent} x={center.x + 66} y={center.y + 42} size={26} color={color} hasDecimal />
    </>
  );
}

interface EgtDialProps {
  side: Side;
  egtCelsius: number;
  limitCelsius: number | null;
}

export function EgtDial({ side, egtCelsius, limitCelsius }: EgtDialProps): ReactElement {
  const center = { x: getSideX(side, DIAL_OFFSET_X), y: 218 };
  const color = getExceedanceColor(egtCelsius, limitCelsius ?? EGT_RED_LIMIT_CELSIUS, EGT_RED_LIMIT_CELSIUS);
  return (
    <>
      <Dial
        center={center}
        scale={EGT_SCALE}
        value={egtCelsius}
        color={color}
        amberLimit={limitCelsius}
        redRange={{ min: EGT_RED_LIMIT_CELSIUS, max: EGT_SCALE.max }}
      />
      <Stroke
        path={createRectPath({ x: center.x - 33, y: center.y - 16, width: 66, height: 30 })}
        color="grey"
      />
      <Readout value={egtCelsius} x={center.x + 26} y={center.y + 8} size={24} color={color} />
    </>
  );
}
