import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getPitchOffset, PFD_CENTER } from './pfdLayout';
import type { FlightDirectorCommands } from './pfdProps';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { createTransform } from '../drawing/angles';
import { Shape } from '../drawing/Shape';

const BAR_HALF_LENGTH = 72;
const UNITS_PER_LATERAL_DEG = 2;

export function FlightDirector({ pitchDeg, lateral }: FlightDirectorCommands): ReactElement {
  const y = clampValue(-getPitchOffset(pitchDeg), -BAR_HALF_LENGTH, BAR_HALF_LENGTH);
  const x = clampValue(lateral.angleDeg * UNITS_PER_LATERAL_DEG, -BAR_HALF_LENGTH, BAR_HALF_LENGTH);
  const bars = [
    `M${-BAR_HALF_LENGTH} ${y}H${BAR_HALF_LENGTH}`,
    lateral.axis === 'roll' ? `M${x} ${-BAR_HALF_LENGTH}V${BAR_HALF_LENGTH}` : '',
  ];

  return (
    <G transform={createTransform(PFD_CENTER)}>
      <Shape path={bars} stroke="background" strokeWidth={5.6} />
      <Shape path={bars} stroke="green" strokeWidth={3.6} />
      {lateral.axis === 'yaw' && <Shape path={`M${x} 8l4 7v48h-8v-48Z`} stroke="green" />}
    </G>
  );
}
