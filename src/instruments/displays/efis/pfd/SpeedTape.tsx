import type { ReactElement } from 'react';

import {
  clampToTape,
  getOffTapeBaseline,
  getSpeedY,
  getTapeCovers,
  isOnTape,
  PFD_CENTER,
  TAPE_BOTTOM,
  TAPE_HALF_HEIGHT,
  TAPE_TOP,
  TARGET_COLORS,
} from './pfdLayout';
import type { SpeedProps } from './pfdProps';
import { SpeedBugs } from './SpeedBugs';
import { SpeedLimitStrips } from './SpeedLimitStrips';
import { createRectPath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { Cover } from '../drawing/Cover';
import { formatMach, getCenteredBaseline, MIN_AIRSPEED_KT } from '../drawing/readouts';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

const LABEL_SIZE = 21;
const MIN_TREND_KT = 2;
const TAPE = createRectPath({ x: 7, y: TAPE_TOP, width: 64, height: 2 * TAPE_HALF_HEIGHT });

function createTrendArrowPath(trendKt: number): string {
  if (Math.abs(trendKt) <= MIN_TREND_KT) return '';
  const tipY = clampToTape(getSpeedY(trendKt, 0));
  const headHeight = 9 * Math.sign(trendKt);
  return `M58 ${PFD_CENTER.y}V${tipY}m-5 ${headHeight}l5 ${-headHeight}l5 ${headHeight}`;
}

function SpeedTarget({
  speedKt,
  source,
  airspeedKt,
}: NonNullable<SpeedProps['target']> & { airspeedKt: number }): ReactElement {
  const y = getSpeedY(speedKt, airspeedKt);
  const color = TARGET_COLORS[source];
  if (isOnTape(y)) return <Shape path={`M72 ${y}l22 -11v22Z`} stroke={color} strokeWidth={2.8} />;
  return (
    <DisplayText
      text={speedKt.toFixed(0)}
      x={90}
      y={getOffTapeBaseline(y)}
      size={19}
      color={color}
      anchor="end"
    />
  );
}

export function SpeedTape({
  airspeedKt: measuredKt,
  trendKt = 0,
  mach,
  target,
  marks,
}: SpeedProps): ReactElement {
  const airspeedKt = Math.max(measuredKt, MIN_AIRSPEED_KT);
  const ticks = listTickValues(airspeedKt, 44, 10)
    .filter((speedKt) => speedKt >= MIN_AIRSPEED_KT)
    .map((speedKt) => ({ speedKt, y: getSpeedY(speedKt, airspeedKt) }));
  const machText = formatMach(mach, 3);

  return (
    <>
      <Shape path={TAPE} fill="grey" />
      <Shape
        path={[`M71 ${TAPE_TOP}V${TAPE_BOTTOM}`, ...ticks.map(({ y }) => `M71 ${y}h-11`)]}
        stroke="white"
      />
      {ticks
        .filter(({ speedKt }) => speedKt % 20 === 0)
        .map(({ speedKt, y }) => (
          <DisplayText
            key={speedKt}
            text={String(speedKt).padStart(3, '0')}
            x={9}
            y={getCenteredBaseline(y, LABEL_SIZE)}
            size={LABEL_SIZE}
            color="white"
          />
        ))}
      <SpeedLimitStrips airspeedKt={airspeedKt} marks={marks} />
      <Cover rects={getTapeCovers(0, 100)} />
      <Shape path={`M7 ${TAPE_TOP}h83M7 ${TAPE_BOTTOM}h83`} stroke="white" />
      <SpeedBugs airspeedKt={airspeedKt} marks={marks} />
      {target && <SpeedTarget {...target} airspeedKt={airspeedKt} />}
      <Shape
        path={`M1 ${PFD_CENTER.y}h6M52 ${PFD_CENTER.y}h24l12 -4.5v9l-12 -4.5`}
        stroke="yellow"
        fill="yellow"
        strokeWidth={3}
      />
      <Shape path={createTrendArrowPath(trendKt)} stroke="yellow" />
      {machText && <DisplayText text={machText} x={22} y={518} size={23} color="green" />}
    </>
  );
}
