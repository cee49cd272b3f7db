import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { DISPLAY_COLORS, type DisplayColor } from './displayDrawing';
import { FONTS } from '../../ui/tokens';

/** B612 Mono's advance width as a fraction of the font size. */
export const CHARACTER_WIDTH_RATIO = 0.65;
/** B612 Mono draws these glyphs at the left of their cell, so they get a narrower one. */
const NARROW_CHARACTERS = '.,:';
const NARROW_CELL_RATIO = 0.55;
export const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export interface DisplayTextProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  color: DisplayColor;
  anchor?: keyof typeof ANCHOR_FRACTIONS;
}

export function measureTextWidth(text: string, size: number): number {
  const cellCount = [...text].reduce(
    (sum, character) => sum + (NARROW_CHARACTERS.includes(character) ? NARROW_CELL_RATIO : 1),
    0,
  );
  return cellCount * size * CHARACTER_WIDTH_RATIO;
}

/** Positions each character explicitly, so that the layout is the same on every platform. */
export function DisplayText({ text, x, y, size, color, anchor = 'start' }: DisplayTextProps): ReactElement {
  const glyphs: { character: string; offset: number }[] = [];
  let width = 0;
  for (const character of text) {
    // SVG collapses spaces, which would shift the position list.
    if (character !== ' ') glyphs.push({ character, offset: width });
    width += measureTextWidth(character, size);
  }
  const left = x - width * ANCHOR_FRACTIONS[anchor];

  return (
    <Text
      x={glyphs.map(({ offset }) => left + offset)}
      y={y}
      fontFamily={FONTS.mono}
      fontSize={size}
      fill={DISPLAY_COLORS[color]}
    >
      {glyphs.map(({ character }) => character).join('')}
    </Text>
  );
}
