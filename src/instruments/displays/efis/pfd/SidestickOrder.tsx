import type { ReactElement } from 'react';

import { PFD_CENTER } from './pfdLayout';
import type { SidestickPosition } from './pfdProps';
import type { Point } from '../../../../domain/geometry/rect';
import { Shape } from '../drawing/Shape';

const FULL_TRAVEL = { x: 110, y: 85 };

/** Four right angles around `center`. A positive `armLength` points their arms away from it. */
function createCornersPath(center: Point, offset: Point, armLength: number): string[] {
  return [-1, 1].flatMap((sideX) =>
    [-1, 1].map((sideY) => {
      const x = center.x + sideX * offset.x;
      const y = center.y + sideY * offset.y;
      return `M${x + sideX * armLength} ${y}H${x}v${sideY * armLength}`;
    }),
  );
}

export function SidestickOrder({ pitchRatio, rollRatio }: SidestickPosition): ReactElement {
  const order = { x: PFD_CENTER.x + rollRatio * FULL_TRAVEL.x, y: PFD_CENTER.y - pitchRatio * FULL_TRAVEL.y };
  const path = [
    ...createCornersPath(PFD_CENTER, FULL_TRAVEL, -17),
    ...createCornersPath(order, { x: 3.5, y: 3.5 }, 15),
  ];
  return <Shape path={path} stroke="white" />;
}
