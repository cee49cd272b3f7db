import type { ReactElement, ReactNode } from 'react';

import type { Rect } from '../../../src/domain/geometry/rect';

interface ViewportProps {
  /** In the coordinates of `children`, which are clipped to it. */
  source: Rect;
  target: Rect;
  children: ReactNode;
}

export function Viewport({ source, target, children }: ViewportProps): ReactElement {
  return (
    <svg {...target} viewBox={`${source.x} ${source.y} ${source.width} ${source.height}`}>
      {children}
    </svg>
  );
}
