import type { ReactElement } from 'react';

import { Label } from './Label';
import { Readout } from './Readout';

export interface LandingElevationState {
  mode: 'AUTO' | 'MAN';
  elevationFt: number;
}

export function LandingElevation({
  y,
  mode,
  elevationFt,
}: LandingElevationState & { y: number }): ReactElement {
  return (
    <>
      <Label text="LDG ELEV" x={310} y={y} />
      <Label text={mode} x={406} y={y} color="green" />
      <Readout value={elevationFt} unit="FT" x={530} y={y} />
    </>
  );
}
