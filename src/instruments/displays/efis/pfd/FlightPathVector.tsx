import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getPitchOffset, PFD_CENTER, UNITS_PER_HEADING_DEG } from './pfdLayout';
import type { AttitudeProps } from './pfdProps';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { createCirclePath } from '../../../paths';
import { createTransform, ORIGIN } from '../drawing/angles';
import { Shape } from '../drawing/Shape';

interface FlightPathVectorProps extends AttitudeProps {
  flightPathAngleDeg: number;
  /** Positive where the track lies right of the heading. */
  driftDeg: number;
}

const BIRD = [createCirclePath(ORIGIN, 8), 'M-8 0h-19M8 0h19M0 -8v-11'];
const MAX_OFFSET = 90;

export function FlightPathVector({
  pitchDeg,
  rollDeg,
  flightPathAngleDeg,
  driftDeg,
}: FlightPathVectorProps): ReactElement {
  const offset = {
    x: clampValue(driftDeg * UNITS_PER_HEADING_DEG, -MAX_OFFSET, MAX_OFFSET),
    y: clampValue(getPitchOffset(pitchDeg) - getPitchOffset(flightPathAngleDeg), -MAX_OFFSET, MAX_OFFSET),
  };

  // The position is measured along the rolled horizon, but the wings stay level with the aircraft's.
  return (
    <G transform={`${createTransform(PFD_CENTER, -rollDeg)} ${createTransform(offset, rollDeg)}`}>
      <Shape path={BIRD} stroke="background" strokeWidth={5.4} />
      <Shape path={BIRD} stroke="green" strokeWidth={3.2} />
    </G>
  );
}
