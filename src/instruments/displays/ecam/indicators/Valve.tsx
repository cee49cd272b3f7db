import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { getStatusColor } from '../colorRules';
import { Stroke } from './Stroke';
import { createCirclePath } from '../../../paths';

const RADIUS = 16;

export interface ValveState {
  isOpen: boolean;
  /** The position is abnormal, for example because it differs from the command. */
  isAbnormal?: boolean;
}

interface ValveProps extends Point, ValveState {
  pipe?: 'vertical' | 'horizontal';
}

/** The bar is in line with the pipe when the valve is open. It is opaque, so draw it after the pipe. */
export function Valve({ x, y, isOpen, isAbnormal = false, pipe = 'vertical' }: ValveProps): ReactElement {
  const isBarVertical = isOpen === (pipe === 'vertical');
  const barPath = isBarVertical ? `M${x} ${y - RADIUS}v${2 * RADIUS}` : `M${x - RADIUS} ${y}h${2 * RADIUS}`;
  return (
    <Stroke
      path={createCirclePath({ x, y }, RADIUS) + barPath}
      color={getStatusColor(!isAbnormal)}
      fill="background"
    />
  );
}
