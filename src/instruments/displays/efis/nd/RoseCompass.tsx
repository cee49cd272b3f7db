import type { ReactElement } from 'react';

import { CompassScale } from './CompassScale';
import type { MapProjection } from './mapProjection';
import { createRadialTrianglePath, RoseRings } from './RoseRings';
import { Shape } from '../drawing/Shape';

const FIXED_MARKS_DEG = [45, 90, 135, 180, 225, 270, 315];

export function RoseCompass({ projection }: { projection: MapProjection }): ReactElement {
  const { center, radius } = projection;

  return (
    <>
      <RoseRings projection={projection} />
      <CompassScale projection={projection} halfAngleDeg={180} labelStepDeg={30} getLabelSize={() => 20} />
      <Shape
        path={FIXED_MARKS_DEG.map((angleDeg) =>
          createRadialTrianglePath(center, angleDeg, radius, radius + 12),
        )}
        fill="white"
      />
    </>
  );
}
