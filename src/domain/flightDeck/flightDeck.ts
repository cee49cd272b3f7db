import { getControlRect, getPanelRect } from './deckGeometry';
import type { Control, DeckArea, Panel } from './panel';
import { findNearestRectIndex, getBoundingRect, type Point, type Rect } from '../geometry/rect';

export interface LocatedControl {
  panel: Panel;
  control: Control;
  /** The control's frame in deck coordinates. */
  rect: Rect;
}

export interface FlightDeck {
  panels: Panel[];
  bounds: Rect;
  /** Returns the control on the captain's copy of its panel. */
  getControl: (controlId: string) => LocatedControl;
  /** Returns the control nearest to `point` within `toleranceMm`, on any copy of a panel. */
  findControlAt: (point: Point, toleranceMm: number) => LocatedControl | undefined;
}

export function getPrimaryRect(panel: Panel): Rect {
  return getPanelRect(panel, panel.placements[0]);
}

/** Returns the bounds of `area`. The side consoles lie apart, so theirs cover the captain's side only. */
export function getAreaRect(panels: Panel[], area: DeckArea): Rect {
  const areaPanels = panels.filter((panel) => panel.area === area);
  return getBoundingRect(area === 'console' ? areaPanels.map(getPrimaryRect) : getPlacementRects(areaPanels));
}

export function getPlacementRects(panels: Panel[]): Rect[] {
  return panels.flatMap((panel) => panel.placements.map((placement) => getPanelRect(panel, placement)));
}

export function createFlightDeck(panels: Panel[]): FlightDeck {
  const locatedControls = panels.flatMap((panel) =>
    panel.placements.flatMap((placement) =>
      panel.controls.map((control) => ({ panel, control, rect: getControlRect(panel, control, placement) })),
    ),
  );
  const controlRects = locatedControls.map(({ rect }) => rect);
  // Reversed, so that the entry of the first placement is written last.
  const controlsById = new Map(
    [...locatedControls].reverse().map((located) => [located.control.id, located]),
  );

  return {
    panels,
    bounds: getBoundingRect(getPlacementRects(panels)),
    getControl(controlId) {
      const located = controlsById.get(controlId);
      if (!located) throw new Error(`Unknown controlId "${controlId}"`);
      return located;
    },
    findControlAt: (point, toleranceMm) =>
      locatedControls[findNearestRectIndex(controlRects, point, toleranceMm)],
  };
}

/** Returns the panels of `area` that have controls, nearest to the glareshield first. */
export function getGuidePanels(panels: Panel[], area: DeckArea): Panel[] {
  return panels
    .filter((panel) => panel.area === area && panel.controls.length > 0)
    .sort(
      ({ placements: [first] }, { placements: [second] }) =>
        Math.abs(first.y) - Math.abs(second.y) || first.x - second.x,
    );
}
