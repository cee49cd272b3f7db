import { PANEL_COLORS } from './panelColors';
import { fillPath, LAYERS, type PathShape } from './shapes';
import { getPanelRect } from '../../domain/flightDeck/deckGeometry';
import type { Panel, PanelPlacement } from '../../domain/flightDeck/panel';
import { offsetPoint } from '../../domain/geometry/offsets';
import { expandRect } from '../../domain/geometry/rect';
import { createPolygonPath, createRectPath } from '../paths';

const CORNER_RADIUS = 1.3;
export const PLATE_FACE_INSET = 0.8;

/** Returns the plate's shape, shrunk by `inset` and moved right and down by `offset`. */
export function createPlatePath(panel: Panel, placement: PanelPlacement, inset: number, offset = 0): string {
  const rect = offsetPoint(expandRect(getPanelRect(panel, placement), -inset), offset, offset);
  const outline = panel.markings.find((marking) => marking.type === 'outline');
  if (!outline) {
    return createRectPath(rect, CORNER_RADIUS);
  }
  return createPolygonPath(
    outline.points.map(([x, y]) => ({
      x: rect.x + (placement.isMirrored ? 1 - x / panel.width : x / panel.width) * rect.width,
      y: rect.y + (y / panel.height) * rect.height,
    })),
  );
}

export function drawPlate(panel: Panel, placement: PanelPlacement): PathShape[] {
  return [
    fillPath(LAYERS.seam, PANEL_COLORS.seam, createPlatePath(panel, placement, 0)),
    fillPath(LAYERS.plateShade, PANEL_COLORS.plateShade, createPlatePath(panel, placement, 0.3)),
    fillPath(
      LAYERS.plateHighlight,
      PANEL_COLORS.plateHighlight,
      createPlatePath(panel, placement, 0.6, -0.3),
    ),
    fillPath(LAYERS.plate, PANEL_COLORS.plate, createPlatePath(panel, placement, PLATE_FACE_INSET)),
  ];
}
