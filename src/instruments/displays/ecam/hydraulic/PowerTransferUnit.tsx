import type { ReactElement } from 'react';

import type { PtuState } from '../../../../domain/systems/hydraulic/solveHydraulics';
import { getStatusColor } from '../colorRules';
import { Label } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';
import { Triangle, type Direction } from '../indicators/Triangle';

const Y = 186;
const BRIDGE_PATH = `M212 ${Y}H284a16 16 0 0 0 32 0H348`;
const CONNECTIONS_PATH = `M110 ${Y}H212M436 ${Y}H490`;
const TRIANGLE_XS = [206, 352, 432] as const;

const DIRECTIONS: Record<PtuState, [Direction, Direction, Direction]> = {
  standby: ['left', 'left', 'right'],
  off: ['left', 'left', 'right'],
  greenToYellow: ['right', 'right', 'right'],
  yellowToGreen: ['left', 'left', 'left'],
};

export function PowerTransferUnit({ state }: { state: PtuState }): ReactElement {
  const isTransferring = state === 'greenToYellow' || state === 'yellowToGreen';
  const color = getStatusColor(state !== 'off');
  return (
    <>
      <Stroke path={isTransferring ? BRIDGE_PATH + CONNECTIONS_PATH : BRIDGE_PATH} color={color} />
      {([0, 1, 2] as const).map((index) => (
        <Triangle
          key={index}
          x={TRIANGLE_XS[index]}
          y={Y}
          direction={DIRECTIONS[state][index]}
          color={color}
          isFilled={isTransferring}
        />
      ))}
      <Label text="PTU" x={392} y={Y + 7} />
    </>
  );
}
