import type { ReactElement } from 'react';

import { createRectPath } from './paths';
import { Shape } from './Shape';
import { DISPLAY_SIZE } from '../../../../domain/content/displayGuide';
import type { Rect } from '../../../../domain/geometry/rect';

/** Paints the screen's black over whatever was drawn in `rects`, which is cheaper than a clip path. */
export function Cover({ rects }: { rects: Rect[] }): ReactElement {
  return <Shape path={rects.map(createRectPath)} fill="background" />;
}

export function ScreenBackground(): ReactElement {
  return <Cover rects={[{ x: 0, y: 0, width: DISPLAY_SIZE, height: DISPLAY_SIZE }]} />;
}
