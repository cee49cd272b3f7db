import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { getLabelColor } from '../colorRules';
import type { Side } from '../sides';
import { Label } from './Label';

interface EngineNumberProps extends Point {
  side: Side;
  /** The engine is at or above idle. */
  isRunning: boolean;
}

export function EngineNumber({ x, y, side, isRunning }: EngineNumberProps): ReactElement {
  return <Label text={String(side + 1)} x={x} y={y} size={26} color={getLabelColor(isRunning)} />;
}
