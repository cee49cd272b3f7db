import type { Rect, Size } from '../../domain/geometry/rect';

// The layout of `cockpit-displays`, shared with the script that bakes it. A pixel is one unit of a display's drawing.

export const DISPLAY_ATLAS_SIZE: Size = { width: 2448, height: 1792 };

export const SCREEN_CELLS = {
  pfd: { x: 0, y: 0, width: 600, height: 600 },
  nd: { x: 616, y: 0, width: 600, height: 600 },
  ewd: { x: 1232, y: 0, width: 600, height: 600 },
  sd: { x: 1848, y: 0, width: 600, height: 600 },
  isis: { x: 1232, y: 616, width: 600, height: 600 },
  mcdu: { x: 1848, y: 616, width: 600, height: 516 },
} satisfies Record<string, Rect>;
export type ScreenId = keyof typeof SCREEN_CELLS;

/** In each layer, `window` is the part of the screen that it covers. */
export const HEADING_TAPE = {
  /** Runs from `startDeg`, and overlaps itself so that no heading needs a wrap. */
  cell: { x: 0, y: 1740, width: 2394, height: 40 },
  window: { x: 123, y: 547, width: 274, height: 40 },
  startDeg: -30,
  unitsPerDeg: 5.7,
};

/** The lubber line and the track diamond, which lie over the tape. */
export const HEADING_MARKS = {
  cell: { x: 1232, y: 1300, width: 32, height: 48 },
  window: { x: 244, y: 520, width: 32, height: 48 },
};

export const COMPASS_ROSE = {
  /** North is up. The cell holds `window` at every angle. */
  cell: { x: 0, y: 616, width: 1100, height: 1100 },
  window: { x: 0, y: 54, width: 600, height: 191 },
  screenCenter: { x: 300, y: 484 },
};

export const GROUND_SPEED = {
  /** The glyph at an index is `glyphPitch` times that index to the right of `cell`. */
  cell: { x: 1320, y: 1300, width: 13.65, height: 26 },
  /** The hundreds digit. */
  window: { x: 38.2, y: 3, width: 13.65, height: 26 },
  glyphs: '0123456789 ',
  glyphPitch: 40,
  digitCount: 3,
};
