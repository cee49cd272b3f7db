import type { ReactElement } from 'react';

import type { PfdProps } from './pfdProps';
import type { Point } from '../../../../domain/geometry/rect';
import { Shape } from '../drawing/Shape';

interface ProtectionMarksProps extends Pick<PfdProps, 'law'> {
  points: Point[];
  transform?: string;
}

/** Green double bars at the limits of a protection, or amber crosses once it is lost. */
export function ProtectionMarks({ points, law, transform }: ProtectionMarksProps): ReactElement {
  const isProtected = law === 'normal';
  const path = points.map(({ x, y }) =>
    isProtected ? `M${x - 7} ${y - 3}h14m-14 6h14` : `M${x - 6} ${y - 6}l12 12m0 -12l-12 12`,
  );
  return (
    <Shape path={path} stroke={isProtected ? 'green' : 'amber'} strokeWidth={2.8} transform={transform} />
  );
}
