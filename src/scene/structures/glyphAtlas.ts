/** The `signs` texture is a square grid of white glyphs on black, in this order from its top left. */
export const GLYPHS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789-/←→↖↗ ';
export const GLYPH_COLUMN_COUNT = 8;
/** The height of a capital letter as a fraction of its cell, in which it is centred. */
export const CAP_HEIGHT_RATIO = 0.6;

const NARROW_GLYPHS = 'I ';
const MEDIUM_GLYPHS = '1-/';
const WIDE_GLYPHS = 'MW←→↖↗';

/** Returns the width of `glyph` with its spacing, in heights of a capital letter. */
export function getGlyphAdvance(glyph: string): number {
  if (NARROW_GLYPHS.includes(glyph)) return 0.38;
  if (MEDIUM_GLYPHS.includes(glyph)) return 0.58;
  return WIDE_GLYPHS.includes(glyph) ? 1.15 : 0.84;
}

export function getGlyphCell(glyph: string): { column: number; row: number } {
  const index = GLYPHS.indexOf(glyph);
  if (index < 0) throw new Error(`Glyph "${glyph}" is not in the signs texture`);
  return { column: index % GLYPH_COLUMN_COUNT, row: Math.floor(index / GLYPH_COLUMN_COUNT) };
}
