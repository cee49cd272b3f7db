import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { ARC_HALF_ANGLE_DEG } from './ArcCompass';
import type { MapProjection } from './mapProjection';
import type { NdMode } from './ndProps';
import { getPolarPoint, getTurnAngleDeg } from '../../../../domain/geometry/polar';
import { createDiamondPath, createRadialPath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { createTransform, formatBearing } from '../drawing/angles';
import { Shape } from '../drawing/Shape';
import type { HeadingProps } from '../pfd/pfdProps';

interface HeadingMarksProps extends Omit<HeadingProps, 'headingDeg'> {
  projection: MapProjection;
  mode: NdMode;
}

export function HeadingMarks({
  trackDeg,
  selectedHeadingDeg,
  projection,
  mode,
}: HeadingMarksProps): ReactElement {
  const { center, radius, upBearingDeg } = projection;
  const maxAngleDeg = mode === 'arc' ? ARC_HALF_ANGLE_DEG : 180;
  const driftDeg = getTurnAngleDeg(upBearingDeg, trackDeg);
  const hasTrackLine = selectedHeadingDeg !== undefined && (mode === 'arc' || mode === 'roseNav');

  return (
    <>
      <Shape path={createRadialPath(center, 0, radius - 12, radius + 17)} stroke="yellow" strokeWidth={5} />
      {Math.abs(driftDeg) <= maxAngleDeg && (
        <Shape
          path={[
            createDiamondPath({ x: 0, y: 10 - radius }, 6, 9),
            hasTrackLine ? `M0 -20V${19 - radius}` : '',
          ]}
          stroke="green"
          transform={createTransform(center, driftDeg)}
        />
      )}
      {selectedHeadingDeg !== undefined && (
        <SelectedHeadingMark
          bearingDeg={selectedHeadingDeg}
          projection={projection}
          maxAngleDeg={maxAngleDeg}
        />
      )}
    </>
  );
}

interface SelectedHeadingMarkProps {
  bearingDeg: number;
  projection: MapProjection;
  maxAngleDeg: number;
}

function SelectedHeadingMark({
  bearingDeg,
  projection,
  maxAngleDeg,
}: SelectedHeadingMarkProps): ReactElement {
  const { center, radius, upBearingDeg } = projection;
  const angleDeg = getTurnAngleDeg(upBearingDeg, bearingDeg);
  if (Math.abs(angleDeg) <= maxAngleDeg) {
    return (
      <Shape
        path={`M0 ${-radius}l-9 -19h18Z`}
        stroke="cyan"
        strokeWidth={2.8}
        transform={createTransform(center, angleDeg)}
      />
    );
  }

  const labelAngleDeg = 37 * Math.sign(angleDeg);
  return (
    <G transform={createTransform(getPolarPoint(center, radius + 46, labelAngleDeg), labelAngleDeg)}>
      <DisplayText text={formatBearing(bearingDeg)} x={0} y={0} size={19} color="cyan" anchor="middle" />
    </G>
  );
}
