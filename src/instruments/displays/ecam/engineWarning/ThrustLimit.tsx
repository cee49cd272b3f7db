import type { ReactElement } from 'react';

import { Label } from '../indicators/Label';
import { Readout } from '../indicators/Readout';

export type ThrustLimitState =
  | { mode: 'TOGA' | 'MCT' | 'CLB'; n1Percent: number }
  | { mode: 'FLX'; n1Percent: number; flexTemperatureCelsius: number };

export function ThrustLimit({ limit }: { limit: ThrustLimitState }): ReactElement {
  return (
    <>
      <Label text={limit.mode} x={552} y={30} size={24} color="cyan" />
      <Readout value={limit.n1Percent} unit="%" x={572} y={58} size={24} hasDecimal />
      {limit.mode === 'FLX' && (
        <Label text={`${limit.flexTemperatureCelsius}°C`} x={552} y={84} color="cyan" />
      )}
    </>
  );
}
