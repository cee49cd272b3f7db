import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { getCirclePath } from '../paths';
import { Stroke } from './Stroke';

export function Hinge({ point }: { point: Point }): ReactElement {
  return <Stroke path={getCirclePath(point, 4)} color="white" width={2} fill="background" />;
}
