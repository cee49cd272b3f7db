import type { Point, Rect } from '../../../../domain/geometry/rect';

export const ISIS_CENTER: Point = { x: 292, y: 305 };
/** The attitude picture, which the speed and altitude scales flank. */
export const ISIS_BOUNDS = { left: 112, right: 472, top: 105, bottom: 505 };

/** Returns the areas that hide labels overhanging the ends of a scale. */
export function getIsisScaleCovers(x: number, width: number): Rect[] {
  const height = 45;
  return [ISIS_BOUNDS.top - height, ISIS_BOUNDS.bottom].map((y) => ({ x, y, width, height }));
}
