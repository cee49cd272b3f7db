import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { MapProjection } from './mapProjection';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import { createRadialPath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { createTransform, formatCompassLabel } from '../drawing/angles';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

interface CompassScaleProps {
  projection: MapProjection;
  /** The scale is drawn this far each side of the heading. */
  halfAngleDeg: number;
  labelStepDeg: number;
  getLabelSize: (bearingDeg: number) => number;
}

const LABEL_MARGIN = 24;

export function CompassScale({
  projection,
  halfAngleDeg,
  labelStepDeg,
  getLabelSize,
}: CompassScaleProps): ReactElement {
  const { center, radius, upBearingDeg } = projection;
  const ticks = listTickValues(upBearingDeg, halfAngleDeg, 5).map((bearingDeg) => {
    const angleDeg = bearingDeg - upBearingDeg;
    return { bearingDeg, angleDeg, labelPoint: getPolarPoint(center, radius + 20, angleDeg) };
  });
  const labels = ticks.filter(
    ({ bearingDeg, angleDeg, labelPoint }) =>
      bearingDeg % labelStepDeg === 0 &&
      angleDeg < 180 &&
      Math.abs(labelPoint.x - center.x) < center.x - LABEL_MARGIN,
  );

  return (
    <>
      <Shape
        path={ticks.map(({ bearingDeg, angleDeg }) =>
          createRadialPath(center, angleDeg, radius, radius + (bearingDeg % 10 === 0 ? 15 : 8)),
        )}
        stroke="white"
        strokeWidth={2}
      />
      {labels.map(({ bearingDeg, angleDeg, labelPoint }) => (
        <G key={bearingDeg} transform={createTransform(labelPoint, angleDeg)}>
          <DisplayText
            text={formatCompassLabel(bearingDeg)}
            x={0}
            y={0}
            size={getLabelSize(bearingDeg)}
            color="white"
            anchor="middle"
          />
        </G>
      ))}
    </>
  );
}
