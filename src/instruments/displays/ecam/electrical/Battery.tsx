import type { ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { ParameterBox } from '../indicators/ParameterBox';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { getSideX, type Side } from '../sides';
import { getBatteryParameters, type BatteryState } from './parameters';

const LINK_Y = 45;
const MIN_ARROW_AMPS = 1;

function BatteryLink({ side, amps }: { side: Side; amps: number }): ReactElement {
  const isDischarging = amps < -MIN_ARROW_AMPS;
  const color = getStatusColor(!isDischarging);
  const pointsLeft = isDischarging === (side === 1);
  return (
    <>
      <Stroke path={`M${getSideX(side, 66)} ${LINK_Y}H${getSideX(side, 104)}`} color={color} />
      {Math.abs(amps) > MIN_ARROW_AMPS && (
        <Triangle
          x={getSideX(side, isDischarging ? 78 : 92)}
          y={LINK_Y}
          direction={pointsLeft ? 'left' : 'right'}
          color={color}
          isFilled
        />
      )}
    </>
  );
}

export function Battery({ side, battery }: { side: Side; battery: BatteryState }): ReactElement {
  return (
    <>
      {battery.isConnected && <BatteryLink side={side} amps={battery.amps} />}
      <ParameterBox
        title={`BAT ${side + 1}`}
        x={getSideX(side, 148)}
        y={8}
        width={88}
        parameters={getBatteryParameters(battery)}
        isOff={!battery.isOn}
      />
    </>
  );
}
