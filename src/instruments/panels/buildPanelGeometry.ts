import { getCurrentPosition } from './controlState';
import { drawControl } from './drawControl';
import { drawMarking } from './drawMarking';
import { PANEL_COLORS } from './panelColors';
import { createRectPath, offsetPoint } from './paths';
import { placeMarking } from './placeMarking';
import { fillPath, LAYERS, mergePaths, type PanelShape, type PathShape, type TextShape } from './shapes';
import { getControlRect, getPanelRect } from '../../domain/flightDeck/deckGeometry';
import type { ControlPositions, Panel, PanelPlacement } from '../../domain/flightDeck/panel';
import { expandRect, type Rect } from '../../domain/geometry/rect';

/** In deck coordinates, with one path for each layer and paint. */
export interface PanelGeometry {
  paths: PathShape[];
  texts: TextShape[];
}

function drawPlate(rect: Rect): PanelShape[] {
  return [
    fillPath(LAYERS.seam, PANEL_COLORS.seam, createRectPath(rect, 1)),
    fillPath(LAYERS.plateShade, PANEL_COLORS.plateShade, createRectPath(expandRect(rect, -0.3), 1.6)),
    fillPath(
      LAYERS.plateHighlight,
      PANEL_COLORS.plateHighlight,
      createRectPath(offsetPoint(expandRect(rect, -0.6), -0.3, -0.3), 1.4),
    ),
    fillPath(LAYERS.plate, PANEL_COLORS.plate, createRectPath(expandRect(rect, -0.8), 1.2)),
  ];
}

export function buildPanelGeometry(
  panel: Panel,
  placement: PanelPlacement,
  positions: ControlPositions,
): PanelGeometry {
  const shapes = [
    ...drawPlate(getPanelRect(panel, placement)),
    ...panel.markings.flatMap((marking) => drawMarking(placeMarking(marking, panel, placement))),
    ...panel.controls.flatMap((control) =>
      drawControl({
        control,
        frame: getControlRect(panel, control, placement),
        isMirrored: placement.isMirrored ?? false,
        position: getCurrentPosition(control, positions),
      }),
    ),
  ];
  return {
    paths: mergePaths(shapes.filter((shape) => 'path' in shape).filter(({ path }) => path !== '')),
    texts: shapes.filter((shape) => 'text' in shape),
  };
}
