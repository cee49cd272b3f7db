import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import type { PumpState } from '../../../../domain/systems/pumpState';
import { getStatusColor } from '../colorRules';
import { Label } from './Label';
import { Stroke } from './Stroke';
import { createRectPath } from '../../../paths';

const SIZE = 36;

interface PumpProps extends Point {
  state: PumpState;
}

/** The symbol is opaque, so draw it after the pipe. */
export function Pump({ x, y, state }: PumpProps): ReactElement {
  const crossBarPath = `M${x - 10} ${y}h20`;
  const barPath = {
    running: `M${x} ${y - SIZE / 2}v${SIZE}`,
    standby: crossBarPath,
    off: crossBarPath,
    lowPressure: '',
  }[state];
  const color = getStatusColor(state === 'running' || state === 'standby');
  return (
    <>
      <Stroke
        path={createRectPath({ x: x - SIZE / 2, y: y - SIZE / 2, width: SIZE, height: SIZE }) + barPath}
        color={color}
        fill="background"
      />
      {state === 'lowPressure' && <Label text="LO" x={x} y={y + 7} color={color} />}
    </>
  );
}
