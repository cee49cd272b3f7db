import type { ReactElement } from 'react';

import { CompassScale } from './CompassScale';
import type { MapProjection } from './mapProjection';
import { RangeLabel } from './RangeLabel';
import { createArcPath } from '../../../paths';
import { Shape } from '../drawing/Shape';

/** The compass meets the sides of the screen at this angle from the heading. */
export const ARC_HALF_ANGLE_DEG = 48;

export function ArcCompass({ projection }: { projection: MapProjection }): ReactElement {
  const { center, radius } = projection;

  return (
    <>
      <Shape
        path={createArcPath(center, radius, -ARC_HALF_ANGLE_DEG - 2.5, ARC_HALF_ANGLE_DEG + 2.5)}
        stroke="white"
        strokeWidth={2.2}
      />
      <CompassScale
        projection={projection}
        halfAngleDeg={ARC_HALF_ANGLE_DEG}
        labelStepDeg={10}
        getLabelSize={(bearingDeg) => (bearingDeg % 30 === 0 ? 26 : 18)}
      />
      <Shape
        path={[0.25, 0.5, 0.75].map((fraction) => createArcPath(center, fraction * radius, -84, 84))}
        stroke="white"
        strokeWidth={1.8}
        isDashed
      />
      {[0.5, 0.75].flatMap((fraction) =>
        [-66, 66].map((angleDeg) => (
          <RangeLabel
            key={`${fraction} ${angleDeg}`}
            projection={projection}
            ringRadius={fraction * radius}
            angleDeg={angleDeg}
          />
        )),
      )}
    </>
  );
}
