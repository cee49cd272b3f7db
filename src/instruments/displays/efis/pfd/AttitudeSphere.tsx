import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getRadioHeightReading } from './pfdAlerts';
import {
  getPitchOffset,
  PFD_CENTER,
  PITCH_WINDOW_HALF_HEIGHT,
  SPHERE_HALF_WIDTH,
  SPHERE_RADIUS,
  UNITS_PER_HEADING_DEG,
} from './pfdLayout';
import type { AttitudeProps, PfdProps } from './pfdProps';
import { PitchScale } from './PitchScale';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { createCirclePath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { createTransform, ORIGIN } from '../drawing/angles';
import { getSideslipOffset } from '../drawing/attitudeMarks';
import { Cover } from '../drawing/Cover';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

type AttitudeSphereProps = AttitudeProps & Pick<PfdProps, 'headingDeg' | 'law' | 'radioHeightFt' | 'minimum'>;

const SIDE_COVERS = [-SPHERE_RADIUS - 4, SPHERE_HALF_WIDTH].map((offset) => ({
  x: PFD_CENTER.x + offset,
  y: PFD_CENTER.y - SPHERE_RADIUS,
  width: SPHERE_RADIUS + 4 - SPHERE_HALF_WIDTH,
  height: 2 * SPHERE_RADIUS,
}));
const ROLL_INDEX = 'M0 -152l11 16h-22Z';

function getHalfChord(y: number): number {
  return Math.sqrt(SPHERE_RADIUS ** 2 - y ** 2);
}

function createChordPath(y: number): string {
  return `M${-getHalfChord(y)} ${y}H${getHalfChord(y)}`;
}

/** The part of the sphere below the chord at `y`. */
function createLowerSegmentPath(y: number): string {
  return `${createChordPath(y)}A${SPHERE_RADIUS} ${SPHERE_RADIUS} 0 ${y < 0 ? 1 : 0} 1 ${-getHalfChord(y)} ${y}Z`;
}

function clampToWindow(y: number): number {
  return clampValue(y, -PITCH_WINDOW_HALF_HEIGHT, PITCH_WINDOW_HALF_HEIGHT);
}

export function AttitudeSphere(props: AttitudeSphereProps): ReactElement {
  const {
    pitchDeg,
    rollDeg,
    lateralAccelerationG = 0,
    headingDeg,
    law,
    radioHeightFt = Infinity,
    minimum,
  } = props;
  const horizonY = clampToWindow(getPitchOffset(pitchDeg));
  // The lower limit line rises as the ground nears, and meets the horizon at touchdown.
  const lowerLimitY = clampToWindow(horizonY + Math.max(radioHeightFt, 0));
  const headingTicks = listTickValues(headingDeg, getHalfChord(horizonY + 7) / UNITS_PER_HEADING_DEG, 10).map(
    (tickDeg) => `M${(tickDeg - headingDeg) * UNITS_PER_HEADING_DEG} ${horizonY}v7`,
  );
  const sideslipX = getSideslipOffset(lateralAccelerationG);
  const radioHeight = getRadioHeightReading(radioHeightFt, minimum);

  return (
    <>
      <G transform={createTransform(PFD_CENTER, -rollDeg)}>
        <Shape path={createCirclePath(ORIGIN, SPHERE_RADIUS)} fill="sky" />
        <Shape path={createLowerSegmentPath(horizonY)} fill="ground" />
        <PitchScale pitchDeg={pitchDeg} law={law} />
        <Shape path={createLowerSegmentPath(PITCH_WINDOW_HALF_HEIGHT)} fill="sky" transform="rotate(180)" />
        <Shape path={createLowerSegmentPath(lowerLimitY)} fill="ground" />
        <Shape
          path={[...[-PITCH_WINDOW_HALF_HEIGHT, horizonY, lowerLimitY].map(createChordPath), ...headingTicks]}
          stroke="white"
        />
        <Shape path={[ROLL_INDEX, `M${sideslipX - 14} -132h28l5 8h-38Z`]} stroke="yellow" />
        {radioHeight && <DisplayText {...radioHeight} x={0} y={146} size={24} anchor="middle" />}
      </G>
      <Cover rects={SIDE_COVERS} />
    </>
  );
}
