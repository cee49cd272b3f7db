import type { ReactElement } from 'react';

import { createRectPath } from '../../../paths';
import { getStatusColor } from '../colorRules';
import { Label, SMALL_LABEL_SIZE } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';

export const RESERVOIR_TOP_Y = 408;
const HEIGHT = 100;
const BOTTOM_Y = RESERVOIR_TOP_Y + HEIGHT;
const LOW_LEVEL_RATIO = 0.22;
const NORMAL_BAND_HEIGHT = 20;

export interface ReservoirState {
  /** 0 is empty and 1 is the top of the normal filling range. */
  levelRatio: number;
  isAirPressureLow: boolean;
  isOverheated: boolean;
}

export function isReservoirLevelNormal({ levelRatio }: ReservoirState): boolean {
  return levelRatio > LOW_LEVEL_RATIO;
}

export function Reservoir({ x, reservoir }: { x: number; reservoir: ReservoirState }): ReactElement {
  const levelY = BOTTOM_Y - reservoir.levelRatio * HEIGHT;
  const lowBandHeight = LOW_LEVEL_RATIO * HEIGHT;
  const cautionProps = { x: x + 18, size: SMALL_LABEL_SIZE, color: 'amber', anchor: 'start' } as const;
  return (
    <>
      <Stroke path={`M${x} ${RESERVOIR_TOP_Y}V${BOTTOM_Y}`} color="white" />
      <Stroke
        path={createRectPath({ x, y: RESERVOIR_TOP_Y, width: 7, height: NORMAL_BAND_HEIGHT })}
        color="green"
      />
      <Stroke
        path={createRectPath({ x, y: BOTTOM_Y - lowBandHeight, width: 7, height: lowBandHeight })}
        color="amber"
      />
      <Stroke
        path={`M${x} ${BOTTOM_Y}h-11V${levelY}h11l-11 -10`}
        color={getStatusColor(isReservoirLevelNormal(reservoir))}
      />
      {reservoir.isAirPressureLow && (
        <>
          <Label text="LO AIR" y={440} {...cautionProps} />
          <Label text="PRESS" y={460} {...cautionProps} />
        </>
      )}
      {reservoir.isOverheated && <Label text="OVHT" y={500} {...cautionProps} />}
    </>
  );
}
