import type { ReactElement } from 'react';

import { Stroke } from './Stroke';
import type { Point } from '../../../../domain/geometry/rect';
import { createCirclePath } from '../../../paths';

export function Hinge({ point }: { point: Point }): ReactElement {
  return <Stroke path={createCirclePath(point, 4)} color="white" width={2} fill="background" />;
}
