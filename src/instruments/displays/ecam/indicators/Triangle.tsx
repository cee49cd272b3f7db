import type { ReactElement } from 'react';

import { Stroke } from './Stroke';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';

const ANGLES_DEG = { up: 0, right: 90, down: 180, left: 270 };
const RADIUS = 10;

export type Direction = keyof typeof ANGLES_DEG;

/** `x` and `y` are the centroid. The tip is 10 from it and the base is 5 from it. */
interface TriangleProps extends Point {
  direction: Direction;
  color: DisplayColor;
  isFilled?: boolean;
}

export function Triangle({ x, y, direction, color, isFilled = false }: TriangleProps): ReactElement {
  const corners = [0, 120, 240]
    .map((angleDeg) => getPolarPoint({ x, y }, RADIUS, ANGLES_DEG[direction] + angleDeg))
    .map((corner) => `${corner.x} ${corner.y}`);
  return <Stroke path={`M${corners.join('L')}Z`} color={color} fill={isFilled ? color : 'background'} />;
}
