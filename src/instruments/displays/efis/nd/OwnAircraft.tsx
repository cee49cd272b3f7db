import type { ReactElement } from 'react';

import { projectPosition, type MapProjection } from './mapProjection';
import type { MapPosition } from './ndProps';
import type { Point } from '../../../../domain/geometry/rect';
import { createTransform } from '../drawing/angles';
import { isInsideWindow } from '../drawing/clipping';
import { Shape } from '../drawing/Shape';

const SYMBOL = 'M0 -15V36M-28 0H28M-10 25H10';

export function OwnAircraft({ point, angleDeg }: { point: Point; angleDeg: number }): ReactElement {
  return (
    <Shape path={SYMBOL} stroke="yellow" strokeWidth={4.5} transform={createTransform(point, angleDeg)} />
  );
}

interface PlanAircraftProps {
  position: MapPosition;
  trackDeg: number;
  projection: MapProjection;
}

export function PlanAircraft({ position, trackDeg, projection }: PlanAircraftProps): ReactElement | null {
  const point = projectPosition(position, projection);
  return isInsideWindow(point, projection.clipWindow) ? (
    <OwnAircraft point={point} angleDeg={trackDeg} />
  ) : null;
}
