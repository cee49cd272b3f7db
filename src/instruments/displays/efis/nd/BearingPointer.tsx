import type { ReactElement } from 'react';

import { createClippedPath, type MapProjection } from './mapProjection';
import type { Navaid } from './ndProps';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import { Shape } from '../drawing/Shape';

interface BearingPointerProps extends Navaid {
  projection: MapProjection;
}

export const NAVAID_COLORS: Record<Navaid['kind'], DisplayColor> = { VOR: 'white', ADF: 'green' };

/** `[across, along]` vertices of one half of a pointer, with `along` running from 0 to 1 towards the station. */
type PointerLine = [number, number][];

const POINTER_SHAPES: Record<Navaid['receiver'], Record<'head' | 'tail', PointerLine[]>> = {
  1: {
    head: [
      [
        [0, 0],
        [0, 0.5],
      ],
      [
        [0, 0.74],
        [11, 0.5],
        [-11, 0.5],
        [0, 0.74],
        [0, 1],
      ],
    ],
    tail: [
      [
        [0, 0],
        [0, 0.3],
      ],
      [
        [0, 0.54],
        [11, 0.3],
        [-11, 0.3],
        [0, 0.54],
        [0, 1],
      ],
    ],
  },
  2: {
    head: [
      [
        [-6, 0],
        [-6, 0.5],
        [-14, 0.5],
        [0, 0.76],
        [14, 0.5],
        [6, 0.5],
        [6, 0],
      ],
      [
        [0, 0.76],
        [0, 1],
      ],
    ],
    tail: [
      [
        [-6, 1],
        [-6, 0.3],
        [6, 0.3],
        [6, 1],
      ],
      [
        [0, 0],
        [0, 0.3],
      ],
    ],
  },
};
const POINTER_LENGTH = 96;

export function BearingPointer({
  kind,
  receiver,
  bearingDeg,
  projection,
}: BearingPointerProps): ReactElement {
  const { center, radius, upBearingDeg } = projection;
  const angleDeg = bearingDeg - upBearingDeg;
  const positionLines = (lines: PointerLine[], startRadius: number): Point[][] =>
    lines.map((line) =>
      line.map(([across, along]) =>
        getPolarPoint(
          getPolarPoint(center, startRadius + along * POINTER_LENGTH, angleDeg),
          across,
          angleDeg + 90,
        ),
      ),
    );
  const { head, tail } = POINTER_SHAPES[receiver];
  const polylines = [...positionLines(head, radius - POINTER_LENGTH), ...positionLines(tail, -radius)];

  return <Shape path={createClippedPath(polylines, projection)} stroke={NAVAID_COLORS[kind]} />;
}
