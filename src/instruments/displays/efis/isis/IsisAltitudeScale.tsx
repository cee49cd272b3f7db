import type { ReactElement } from 'react';

import { getIsisScaleCovers, ISIS_BOUNDS, ISIS_CENTER } from './isisLayout';
import type { IsisProps } from './isisProps';
import { DisplayText } from '../../DisplayText';
import { AltitudeWindow } from '../drawing/AltitudeWindow';
import { Cover } from '../drawing/Cover';
import { formatAltitudeLabel, getCenteredBaseline } from '../drawing/readouts';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

const UNITS_PER_FT = 0.26;
/** Narrow enough to pass beside the covers of the altitude drum. */
const LABEL_SIZE = 30;

export function IsisAltitudeScale({ altitudeFt }: Pick<IsisProps, 'altitudeFt'>): ReactElement {
  const { right } = ISIS_BOUNDS;
  const ticks = listTickValues(altitudeFt, 820, 100).map((tickFt) => ({
    tickFt,
    y: ISIS_CENTER.y - (tickFt - altitudeFt) * UNITS_PER_FT,
  }));

  return (
    <>
      <Shape
        path={ticks.map(({ tickFt, y }) => `M${right} ${y}h${tickFt % 500 === 0 ? 10 : 24}`)}
        stroke="white"
        strokeWidth={4}
      />
      {ticks
        .filter(({ tickFt }) => tickFt % 500 === 0)
        .map(({ tickFt, y }) => (
          <DisplayText
            key={tickFt}
            text={formatAltitudeLabel(tickFt)}
            x={right + 14}
            y={getCenteredBaseline(y, LABEL_SIZE)}
            size={LABEL_SIZE}
            color="white"
          />
        ))}
      <Cover rects={getIsisScaleCovers(right - 2, 100)} />
      <AltitudeWindow
        altitudeFt={altitudeFt}
        color="green"
        origin={{ x: 532, y: ISIS_CENTER.y }}
        scale={1.75}
        hasLeftEdge
      />
    </>
  );
}
