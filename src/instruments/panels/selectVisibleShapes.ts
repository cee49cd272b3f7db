import { getPanelGeometry } from './getPanelGeometry';
import { mergePaths, type PanelShape, type TextShape } from './shapes';
import { getTextRect } from './text';
import { getPanelRect } from '../../domain/flightDeck/deckGeometry';
import type { ControlPositions, Panel } from '../../domain/flightDeck/panel';
import { doRectsOverlap, type Rect } from '../../domain/geometry/rect';

const MAX_NODE_COUNT = 590;
const NODES_PER_TEXT = 2;
const MIN_FONT_SIZE_PX = 2.4;

export interface PanelView {
  panels: Panel[];
  positions: ControlPositions;
  /** In deck coordinates. */
  visibleRect: Rect;
  pixelsPerMm: number;
}

/** Drops all texts of one size together, so that equal labels appear and disappear at the same zoom. */
function keepLargestTexts(texts: TextShape[], maxCount: number): TextShape[] {
  const descendingSizes = texts.map(({ size }) => size).sort((first, second) => second - first);
  const largestDroppedSize = descendingSizes[maxCount] ?? 0;
  return texts.filter(({ size }) => size > largestDroppedSize);
}

/** Returns the shapes of the visible placements in paint order, within `MAX_NODE_COUNT` native nodes. */
export function selectVisibleShapes({
  panels,
  positions,
  visibleRect,
  pixelsPerMm,
}: PanelView): PanelShape[] {
  const geometries = panels.flatMap((panel) =>
    panel.placements
      .filter((placement) => doRectsOverlap(getPanelRect(panel, placement), visibleRect))
      .map((placement) => getPanelGeometry(panel, placement, positions)),
  );
  const paths = mergePaths(geometries.flatMap((geometry) => geometry.paths));
  const readableTexts = geometries
    .flatMap((geometry) => geometry.texts)
    .filter(
      (text) => text.size * pixelsPerMm >= MIN_FONT_SIZE_PX && doRectsOverlap(getTextRect(text), visibleRect),
    );
  const texts = keepLargestTexts(readableTexts, Math.floor((MAX_NODE_COUNT - paths.length) / NODES_PER_TEXT));
  return [...paths, ...texts].sort((first, second) => first.layer - second.layer);
}
