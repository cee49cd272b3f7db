import type { Point, Rect, Size } from '../../domain/geometry/rect';

// The layout of `cockpit-panels` and `cockpit-lights`, shared with the script that bakes them.

export interface AtlasRegion {
  /** The part of the unfolded deck that the region shows, in millimetres. */
  deckRect: Rect;
  /** The region's top left corner in the atlas, in pixels. */
  origin: Point;
  pixelsPerMm: number;
}

export const PANEL_ATLAS_SIZE: Size = { width: 4096, height: 3072 };

function createRegion(deckRect: Rect, x: number, y: number, pixelsPerMm: number): AtlasRegion {
  return { deckRect, origin: { x, y }, pixelsPerMm };
}

export const PANEL_REGIONS = {
  front: createRegion({ x: -757, y: 0, width: 1514, height: 499 }, 4, 4, 2.7),
  pedestal: createRegion({ x: -253, y: 499, width: 506, height: 804 }, 4, 1368, 2.1),
  overhead: createRegion({ x: -324, y: -596, width: 648, height: 536 }, 1084, 1368, 2.6),
  aftOverhead: createRegion({ x: -324, y: -1098, width: 648, height: 490 }, 2786, 1368, 1.5),
  leftConsole: createRegion({ x: -757, y: 389, width: 200, height: 600 }, 2786, 2120, 1.5),
  rightConsole: createRegion({ x: 557, y: 389, width: 200, height: 600 }, 3104, 2120, 1.5),
  leftPedals: createRegion({ x: -557, y: 389, width: 304, height: 260 }, 3422, 2120, 1.5),
  rightPedals: createRegion({ x: 253, y: 389, width: 304, height: 260 }, 3422, 2528, 1.5),
};

export function getAtlasRect({ deckRect, origin, pixelsPerMm }: AtlasRegion): Rect {
  return { ...origin, width: deckRect.width * pixelsPerMm, height: deckRect.height * pixelsPerMm };
}

/** Returns `deckPoint` in fractions of the atlas from its top left corner. */
export function getAtlasPoint({ deckRect, origin, pixelsPerMm }: AtlasRegion, deckPoint: Point): Point {
  return {
    x: (origin.x + (deckPoint.x - deckRect.x) * pixelsPerMm) / PANEL_ATLAS_SIZE.width,
    y: (origin.y + (deckPoint.y - deckRect.y) * pixelsPerMm) / PANEL_ATLAS_SIZE.height,
  };
}
