import { Vector3 } from 'three';

import { type AtlasRegion, PANEL_REGIONS } from './panelAtlas';
import type { Coordinates } from './surface';
import { convertToRadians } from '../../domain/geometry/polar';
import { containsRect, type Point, type Rect } from '../../domain/geometry/rect';
import { createSeries } from '../../domain/geometry/series';

/** Returns the cockpit coordinates of a deck point, raised by `height` off its panel. */
export type Fold = (deckPoint: Point, height?: number) => Vector3;

/** A part of the unfolded deck that stays in one piece in the cockpit. */
export interface Facet {
  deckRect: Rect;
  region: AtlasRegion;
  fold: Fold;
  /** The deck y of its upper edge, where that is not straight. */
  getTopY?: (deckX: number) => number;
}

/** Puts the deck point (0, `deckY`) at `origin`. From there the deck runs aft, `slopeDeg` below the horizontal. */
function createPlaneFold(deckY: number, origin: Coordinates, slopeDeg: number): Fold {
  const sine = Math.sin(convertToRadians(slopeDeg));
  const cosine = Math.cos(convertToRadians(slopeDeg));
  return ({ x, y }, height = 0) =>
    new Vector3(
      origin[0] + x,
      origin[1] - (y - deckY) * sine + height * cosine,
      origin[2] + (y - deckY) * cosine + height * sine,
    );
}

/** Outboard of the EFIS control panels, the glareshield falls away and sweeps forward. */
const WING = { rootX: 292, fallRatio: 0.1183, sweepRatio: 0.15 };
/** The arc of the thrust lever quadrant, in deck coordinates. */
const QUADRANT = { centerY: 813, halfLength: 130, rise: 42 };

function getWingSpan(deckX: number): number {
  return Math.max(Math.abs(deckX) - WING.rootX, 0);
}

export function getGlareshieldTopY(deckX: number): number {
  return getWingSpan(deckX) * WING.fallRatio;
}

const foldFcu = createPlaneFold(0, [0, -246, -640], 75);
export const foldMainPanel = createPlaneFold(119, [0, -402, -765], 75);
export const foldPedestal = createPlaneFold(499, [0, -769, -667], 7);
export const foldOverhead = createPlaneFold(-60, [0, 200, -470], 160);
export const foldAftOverhead = createPlaneFold(-608, [0, 387, 45], 172);
export const foldLeftConsole = createPlaneFold(389, [-260, -640, -480], 0);

export const foldGlareshield: Fold = (deckPoint, height) => {
  const point = foldFcu(deckPoint, height);
  return point.setZ(point.z - getWingSpan(deckPoint.x) * WING.sweepRatio);
};

export const foldQuadrant: Fold = (deckPoint, height = 0) =>
  foldPedestal(
    deckPoint,
    height + QUADRANT.rise * (1 - ((deckPoint.y - QUADRANT.centerY) / QUADRANT.halfLength) ** 2),
  );

/** The stowed table bulges from the lower edge of the main panel. */
const foldTable: Fold = (deckPoint) =>
  foldMainPanel(deckPoint, 3 * Math.sqrt(Math.max(deckPoint.y - 319, 0)));

function createFacet(region: AtlasRegion, fold: Fold, deckRect = region.deckRect): Facet {
  return { region, fold, deckRect };
}

const { front, pedestal } = PANEL_REGIONS;

/** Where two facets overlap, the earlier one is on top. */
export const FACETS: Facet[] = [
  ...[-757, 292].map((x) => ({
    ...createFacet(front, foldGlareshield, { x, y: 0, width: 465, height: 91 }),
    getTopY: getGlareshieldTopY,
  })),
  createFacet(front, foldGlareshield, { x: -292, y: 0, width: 584, height: 91 }),
  createFacet(front, createPlaneFold(91, [0, -334, -620], 144), { x: -130, y: 91, width: 260, height: 28 }),
  createFacet(front, foldMainPanel, { x: -757, y: 119, width: 1514, height: 200 }),
  createFacet(front, foldMainPanel, { x: -253, y: 319, width: 506, height: 180 }),
  ...[-757, 253].map((x) => createFacet(front, foldTable, { x, y: 319, width: 504, height: 69 })),
  createFacet(pedestal, foldQuadrant, { x: -107, y: 683, width: 214, height: 260 }),
  createFacet(pedestal, foldPedestal, { x: -253, y: 499, width: 506, height: 524 }),
  createFacet(pedestal, foldPedestal, { x: -192, y: 1023, width: 384, height: 280 }),
  createFacet(PANEL_REGIONS.overhead, foldOverhead),
  createFacet(PANEL_REGIONS.aftOverhead, foldAftOverhead),
  createFacet(PANEL_REGIONS.leftConsole, foldLeftConsole),
  createFacet(PANEL_REGIONS.rightConsole, createPlaneFold(389, [260, -640, -480], 0)),
  createFacet(PANEL_REGIONS.leftPedals, createPlaneFold(389, [-110, -900, -900], 55)),
  createFacet(PANEL_REGIONS.rightPedals, createPlaneFold(389, [110, -900, -900], 55)),
];

export function getFacet(deckPoint: Point): Facet {
  const facet = FACETS.find(({ deckRect }) => containsRect(deckRect, { ...deckPoint, width: 0, height: 0 }));
  if (!facet) throw new Error(`No facet contains deckPoint (${deckPoint.x}, ${deckPoint.y})`);
  return facet;
}

/** Returns the folded points of a straight line on the deck. */
export function foldLine(fold: Fold, start: Point, end: Point, stepCount: number): Vector3[] {
  return createSeries(0, 1, stepCount + 1).map((fraction) =>
    fold({ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction }),
  );
}
