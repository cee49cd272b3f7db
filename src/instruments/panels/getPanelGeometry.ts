import { buildPanelGeometry, type PanelGeometry } from './buildPanelGeometry';
import type { ControlPositions, Panel, PanelPlacement } from '../../domain/flightDeck/panel';

interface CacheEntry {
  panel: Panel;
  positionsKey: string;
  geometry: PanelGeometry;
}

const cache = new WeakMap<PanelPlacement, CacheEntry>();

/** Returns the cached geometry of `placement` until the position of one of the panel's controls changes. */
export function getPanelGeometry(
  panel: Panel,
  placement: PanelPlacement,
  positions: ControlPositions,
): PanelGeometry {
  const positionsKey = panel.controls
    .map(({ id, defaultPositionId }) => positions[id] ?? defaultPositionId)
    .join();
  const entry = cache.get(placement);
  if (entry?.panel === panel && entry.positionsKey === positionsKey) {
    return entry.geometry;
  }
  const geometry = buildPanelGeometry(panel, placement, positions);
  cache.set(placement, { panel, positionsKey, geometry });
  return geometry;
}
