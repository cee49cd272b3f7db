import type { Control, Panel, PanelPlacement } from './panel';
import type { Rect } from '../geometry/rect';

export function getPanelRect({ width, height }: Panel, { x, y }: PanelPlacement): Rect {
  return { x, y, width, height };
}

/** Returns the frame of `control` in deck coordinates. */
export function getControlRect(panel: Panel, { frame }: Control, placement: PanelPlacement): Rect {
  const localX = placement.isMirrored ? panel.width - frame.x - frame.width : frame.x;
  return { ...frame, x: placement.x + localX, y: placement.y + frame.y };
}
