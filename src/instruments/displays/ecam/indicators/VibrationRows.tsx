import type { ReactElement } from 'react';

import type { Pair } from '../sides';
import { EngineParameterRow } from './EngineParameterRow';
import { Label } from './Label';

export interface Vibration {
  n1Units: Pair<number>;
  n2Units: Pair<number>;
}

export function VibrationRows({ y, n1Units, n2Units }: Vibration & { y: number }): ReactElement {
  return (
    <>
      <Label text="VIB N1" x={339} y={y - 6} anchor="end" />
      <EngineParameterRow y={y} values={n1Units} hasDecimal />
      <Label text="N2" x={339} y={y + 24} anchor="end" />
      <EngineParameterRow y={y + 30} values={n2Units} hasDecimal />
    </>
  );
}
