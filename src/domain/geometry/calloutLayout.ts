import { expandRect, getBoundingRect, getDistanceToRect, type Point, type Rect } from './rect';

export interface CalloutLayout {
  markerRadius: number;
  /** The marker centre for each target, in the same order. */
  markerCenters: Point[];
  /** The drawing together with its markers. */
  bounds: Rect;
}

/** A marker's radius as a fraction of the drawing's longer side, before it shrinks to fit all markers. */
const RADIUS_RATIO = 1 / 29;
/** The distance between neighbouring markers, and from the drawing to a marker's centre, in radii. */
const SLOT_PITCH = 2.3;
const GUTTER_OFFSET = 1.5;
/** A drawing that is wider than this ratio has markers only above and below it, and vice versa. */
const ELONGATED_RATIO = 1.25;

function getEvenPositions(start: number, length: number, pitch: number): number[] {
  const count = Math.max(1, Math.floor(length / pitch));
  return Array.from({ length: count }, (_, index) => start + ((index + 0.5) * length) / count);
}

function getSlots({ x, y, width, height }: Rect, radius: number): Point[] {
  const offset = GUTTER_OFFSET * radius;
  const columns = height > width * ELONGATED_RATIO ? [] : getEvenPositions(x, width, SLOT_PITCH * radius);
  const rows = width > height * ELONGATED_RATIO ? [] : getEvenPositions(y, height, SLOT_PITCH * radius);
  return [
    ...columns.flatMap((slotX) => [
      { x: slotX, y: y - offset },
      { x: slotX, y: y + height + offset },
    ]),
    ...rows.flatMap((slotY) => [
      { x: x - offset, y: slotY },
      { x: x + width + offset, y: slotY },
    ]),
  ];
}

/** Swaps slots while that shortens the leader lines, which also uncrosses them. */
function assignSlots(targets: Rect[], slots: Point[]): Point[] {
  const assignedSlots = [...slots];
  // A slot beyond the last target is free, and costs nothing.
  const getCost = (index: number, slot: Point): number =>
    targets[index] ? getDistanceToRect(targets[index], slot) : 0;

  for (let hasSwapped = true; hasSwapped;) {
    hasSwapped = false;
    for (let first = 0; first < targets.length; first++) {
      for (let second = first + 1; second < slots.length; second++) {
        const firstSlot = assignedSlots[first];
        const secondSlot = assignedSlots[second];
        if (!firstSlot || !secondSlot) continue;
        const gain =
          getCost(first, firstSlot) +
          getCost(second, secondSlot) -
          getCost(first, secondSlot) -
          getCost(second, firstSlot);
        if (gain <= 1e-6) continue;
        assignedSlots[first] = secondSlot;
        assignedSlots[second] = firstSlot;
        hasSwapped = true;
      }
    }
  }
  return assignedSlots.slice(0, targets.length);
}

/** Puts one marker for each target in a gutter around `drawing`, so that no marker covers any of it. */
export function layOutCallouts(drawing: Rect, targets: Rect[]): CalloutLayout {
  let markerRadius = Math.max(drawing.width, drawing.height) * RADIUS_RATIO;
  while (getSlots(drawing, markerRadius).length < targets.length) markerRadius *= 0.95;

  const slots = getSlots(drawing, markerRadius);
  const slotRects = slots.map((slot) => expandRect({ ...slot, width: 0, height: 0 }, markerRadius));
  // All slots count, so that the bounds are the same for every set of targets on one drawing.
  const bounds = expandRect(getBoundingRect([drawing, ...slotRects]), markerRadius / 2);
  return { markerRadius, markerCenters: assignSlots(targets, slots), bounds };
}
