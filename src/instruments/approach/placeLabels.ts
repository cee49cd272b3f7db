import { DIRECTIONS, MARKER_RADIUS, type Direction, type Figure, type LabelElement } from './elements';
import { clampValue } from '../../domain/geometry/clampValue';
import { createCenteredRect } from '../../domain/geometry/offsets';
import {
  containsRect,
  doRectsOverlap,
  expandRect,
  getCenter,
  type Point,
  type Rect,
} from '../../domain/geometry/rect';
import { measureTextWidth } from '../panels/text';

const CLEARANCE = 1;
/** Between labels on one line, so that they do not read as one. */
const LABEL_SPACING = 4;
/** `measureTextWidth` takes every letter as a capital. */
const LOWER_CASE_WIDTH_RATIO = 0.84;
const DIAGONAL_GAP_RATIO = 0.72;
/** The marker is round, so the corners of its square are free. */
const MARKER_OBSTACLE_SIZE = 1.75 * MARKER_RADIUS;
const PLACEMENT_ORDER: LabelElement['role'][] = ['mode', 'minimum', 'point', 'note'];

export interface PlacedLabel extends Pick<LabelElement, 'text' | 'role'> {
  rect: Rect;
  /** -1 when the text lies left of its anchor, 0 when centred on it, 1 when right of it. */
  side: Direction['x'];
}

function measureLabelWidth(text: string, fontSize: number): number {
  const lowerCaseWidth = measureTextWidth(text.replace(/[^a-z]/g, ''), fontSize);
  return measureTextWidth(text, fontSize) - (1 - LOWER_CASE_WIDTH_RATIO) * lowerCaseWidth;
}

function getCandidate(
  { text, role, gap }: LabelElement,
  anchor: Point,
  direction: Direction,
  fontSize: number,
  bounds: Rect,
): PlacedLabel {
  const width = measureLabelWidth(text, fontSize);
  const axisGap = direction.x !== 0 && direction.y !== 0 ? gap * DIAGONAL_GAP_RATIO : gap;
  const center = {
    x: anchor.x + direction.x * (axisGap + width / 2),
    y: anchor.y + direction.y * (axisGap + fontSize / 2),
  };
  const rect = createCenteredRect(center, width, fontSize);
  const x = clampValue(rect.x, 0, bounds.width - width);
  return { text, role, rect: { ...rect, x }, side: direction.x };
}

/** Gives each label its first free position. A label without one is left out. */
export function placeLabels({ elements, height }: Figure, width: number, fontSize: number): PlacedLabel[] {
  const bounds = { x: 0, y: 0, width, height };
  const obstacles = elements.flatMap((element) => {
    if (element.type === 'marker') {
      return [createCenteredRect(element.center, MARKER_OBSTACLE_SIZE, MARKER_OBSTACLE_SIZE)];
    }
    return element.type === 'obstacle' ? [element.rect] : [];
  });
  const labels = elements.filter((element) => element.type === 'label');
  const placedLabels: PlacedLabel[] = [];

  function isFree({ rect }: PlacedLabel): boolean {
    const paddedRect = expandRect(rect, CLEARANCE);
    return containsRect(bounds, rect) && !obstacles.some((obstacle) => doRectsOverlap(paddedRect, obstacle));
  }

  for (const label of PLACEMENT_ORDER.flatMap((role) => labels.filter((label) => label.role === role))) {
    const placedLabel = label.anchors
      .flatMap((anchor) =>
        label.directions.map((name) => getCandidate(label, anchor, DIRECTIONS[name], fontSize, bounds)),
      )
      .find(isFree);
    if (placedLabel) {
      placedLabels.push(placedLabel);
      const { rect } = placedLabel;
      obstacles.push(createCenteredRect(getCenter(rect), rect.width + 2 * LABEL_SPACING, rect.height));
    }
  }
  return placedLabels;
}
