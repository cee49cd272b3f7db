import { PANEL_COLORS } from './panelColors';
import { createRectPath } from './paths';
import { fillPath, LAYERS, mergePaths, type PathShape } from './shapes';
import { getControlRect, getPanelRect } from '../../domain/flightDeck/deckGeometry';
import type { Panel } from '../../domain/flightDeck/panel';
import { expandRect } from '../../domain/geometry/rect';

export function buildDeckOverview(panels: Panel[]): PathShape[] {
  const shapes = panels.flatMap((panel) =>
    panel.placements.flatMap((placement) => [
      fillPath(
        LAYERS.plate,
        PANEL_COLORS.plate,
        createRectPath(expandRect(getPanelRect(panel, placement), -0.8)),
      ),
      ...panel.controls.map((control) =>
        fillPath(LAYERS.base, PANEL_COLORS.black, createRectPath(getControlRect(panel, control, placement))),
      ),
    ]),
  );
  return mergePaths(shapes).sort((first, second) => first.layer - second.layer);
}
