import type { ReactElement } from 'react';

import { Shape } from './Shape';
import { DISPLAY_SIZE } from '../../../../domain/content/displayGuide';
import type { Rect } from '../../../../domain/geometry/rect';
import { createRectPath } from '../../../paths';

/** Paints the screen's black over whatever was drawn in `rects`, which is cheaper than a clip path. */
export function Cover({ rects }: { rects: Rect[] }): ReactElement {
  return <Shape path={rects.map((rect) => createRectPath(rect))} fill="background" />;
}

export function ScreenBackground(): ReactElement {
  return <Cover rects={[{ x: 0, y: 0, width: DISPLAY_SIZE, height: DISPLAY_SIZE }]} />;
}
