import type { ReactElement } from 'react';

import { getIsisScaleCovers, ISIS_BOUNDS, ISIS_CENTER } from './isisLayout';
import type { IsisProps } from './isisProps';
import { DisplayText } from '../../DisplayText';
import { Cover } from '../drawing/Cover';
import { getCenteredBaseline, MIN_AIRSPEED_KT } from '../drawing/readouts';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

const UNITS_PER_KT = 4.1;
const LABEL_SIZE = 33;
const HALF_RANGE_KT = 52;
/** From here the scale has a tick every 10 kt instead of every 5 kt. */
const COARSE_SCALE_START_KT = 250;

export function IsisSpeedScale({
  airspeedKt,
  speedBugsKt = [],
}: Pick<IsisProps, 'airspeedKt' | 'speedBugsKt'>): ReactElement {
  const indicatedKt = Math.max(airspeedKt, MIN_AIRSPEED_KT);
  const getY = (speedKt: number): number => ISIS_CENTER.y - (speedKt - indicatedKt) * UNITS_PER_KT;
  const ticksKt = listTickValues(indicatedKt, HALF_RANGE_KT, 5).filter(
    (speedKt) => speedKt >= MIN_AIRSPEED_KT && (speedKt < COARSE_SCALE_START_KT || speedKt % 10 === 0),
  );
  const visibleBugsKt = speedBugsKt.filter((speedKt) => Math.abs(speedKt - indicatedKt) <= HALF_RANGE_KT);
  const { left } = ISIS_BOUNDS;

  return (
    <>
      <Shape
        path={ticksKt.map((speedKt) => `M${left} ${getY(speedKt)}h${speedKt % 20 === 10 ? -28 : -14}`)}
        stroke="white"
        strokeWidth={4}
      />
      {ticksKt
        .filter((speedKt) => speedKt % 20 === 0)
        .map((speedKt) => (
          <DisplayText
            key={speedKt}
            text={String(speedKt)}
            x={left - 20}
            y={getCenteredBaseline(getY(speedKt), LABEL_SIZE)}
            size={LABEL_SIZE}
            color="white"
            anchor="end"
          />
        ))}
      <Shape
        path={visibleBugsKt.map((speedKt) => `M${left} ${getY(speedKt)}h-36`)}
        stroke="cyan"
        strokeWidth={8}
      />
      <Cover rects={getIsisScaleCovers(0, left + 2)} />
      <Shape
        path={`M${left} ${ISIS_CENTER.y}l42 -24v48Z`}
        fill="yellow"
        stroke="background"
        strokeWidth={2}
      />
    </>
  );
}
