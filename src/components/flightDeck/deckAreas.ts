import { AREA_TITLES, DECK_AREAS, type Panel } from '../../domain/flightDeck/panel';
import { expandRect, growRect, type Rect } from '../../domain/geometry/rect';

export const AREA_OPTIONS = DECK_AREAS.map((area) => ({ value: area, label: AREA_TITLES[area] }));

/** The closest zoom, at which a pushbutton is about 130 pixels wide. */
export const MAX_PIXELS_PER_MM = 7;

const CONTEXT_SIZE_MM = 160;
const CONTEXT_MARGIN_MM = 12;

/** Returns the surroundings that are shown with the control at `controlRect`. */
export function getContextRect(controlRect: Rect): Rect {
  return growRect(expandRect(controlRect, CONTEXT_MARGIN_MM), CONTEXT_SIZE_MM);
}

const MAX_READABLE_SIZE_MM = 220;

/** True when the legends of `panel` can be read on a phone with all of it in view. */
export function isReadableWhole({ width, height }: Panel): boolean {
  return Math.max(width, height) <= MAX_READABLE_SIZE_MM;
}
