import type { ReactElement } from 'react';

import type { MapProjection } from './mapProjection';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import { DisplayText } from '../../DisplayText';
import { getCenteredBaseline } from '../drawing/readouts';

interface RangeLabelProps {
  projection: MapProjection;
  ringRadius: number;
  angleDeg: number;
}

const TEXT_SIZE = 18;

/** The distance of a ring from the centre, printed just inside it. */
export function RangeLabel({ projection, ringRadius, angleDeg }: RangeLabelProps): ReactElement {
  const { x, y } = getPolarPoint(projection.center, ringRadius - 23, angleDeg);
  const distanceNm = Math.round((10 * ringRadius) / projection.unitsPerNm) / 10;
  return (
    <DisplayText
      text={String(distanceNm)}
      x={x}
      y={getCenteredBaseline(y, TEXT_SIZE)}
      size={TEXT_SIZE}
      color="cyan"
      anchor="middle"
    />
  );
}
