import type { ReactElement } from 'react';

import { DISPLAY_SIZE } from '../../../../domain/content/displayGuide';
import type { Rect } from '../../../../domain/geometry/rect';

/** A system page without the permanent data below it. */
export const SCHEMATIC_RECT: Rect = { x: -6, y: -4, width: DISPLAY_SIZE + 12, height: 532 };

/** An ECAM page that follows the toggles of a system model. */
export interface SchematicDrawing<Id extends string> {
  pageName: string;
  /** The area of the page that stands for each toggle that has a symbol. The areas do not overlap. */
  touchRects: Partial<Record<Id, Rect>>;
  renderPage: (activeIds: ReadonlySet<Id>) => ReactElement;
}
