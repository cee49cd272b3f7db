import type { ReactElement } from 'react';

/** Returns the content of a DISPLAY_SIZE square, background included, for the caller's `Svg`. */
export type SituationRenderer = () => ReactElement;

/** Renderers by display id, then by situation id. */
export type DisplayDrawings = Record<string, Record<string, SituationRenderer>>;

/** The colours of the aircraft's screens, which are the same in both themes. */
export const DISPLAY_COLORS = {
  background: '#040404',
  white: '#FFFFFF',
  green: '#00FF00',
  cyan: '#00FFFF',
  amber: '#FF9A00',
  red: '#FF2020',
  magenta: '#FF94FF',
  yellow: '#FFFF00',
  grey: '#6B6F76',
  sky: '#0596FF',
  ground: '#9A4710',
};

export type DisplayColor = keyof typeof DISPLAY_COLORS;
