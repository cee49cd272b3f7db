import type { ReactElement } from 'react';

import type { MapProjection } from './mapProjection';
import { createRadialTrianglePath, RoseRings } from './RoseRings';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import { DisplayText } from '../../DisplayText';
import { getCenteredBaseline } from '../drawing/readouts';
import { Shape } from '../drawing/Shape';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const TEXT_SIZE = 21;

export function PlanRings({ projection }: { projection: MapProjection }): ReactElement {
  const { center, radius } = projection;

  return (
    <>
      <RoseRings projection={projection} />
      <Shape
        path={CARDINAL_POINTS.map((_, index) =>
          createRadialTrianglePath(center, 90 * index, radius - 3, radius - 15),
        )}
        fill="white"
      />
      {CARDINAL_POINTS.map((letter, index) => {
        const { x, y } = getPolarPoint(center, radius - 29, 90 * index);
        return (
          <DisplayText
            key={letter}
            text={letter}
            x={x}
            y={getCenteredBaseline(y, TEXT_SIZE)}
            size={TEXT_SIZE}
            color="white"
            anchor="middle"
          />
        );
      })}
    </>
  );
}
