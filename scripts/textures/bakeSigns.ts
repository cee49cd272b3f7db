import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  CAP_HEIGHT_RATIO,
  getGlyphAdvance,
  getGlyphCell,
  GLYPH_COLUMN_COUNT,
  GLYPHS,
} from '../../src/scene/structures/glyphAtlas';
import { launchChromium } from '../chromium';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/scene/signs.png');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const FONT_CAP_HEIGHT_EM = 0.727;
const CELL_SIZE_PX = 128;
const SIZE_PX = CELL_SIZE_PX * GLYPH_COLUMN_COUNT;
const CAP_HEIGHT_PX = CELL_SIZE_PX * CAP_HEIGHT_RATIO;

function drawGlyph(glyph: string): string {
  const { column, row } = getGlyphCell(glyph);
  return `<text x="${(column + 0.5) * CELL_SIZE_PX}" y="${(row + 0.5) * CELL_SIZE_PX + CAP_HEIGHT_PX / 2}"
    textLength="${getGlyphAdvance(glyph) * CAP_HEIGHT_PX * 0.95}" lengthAdjust="spacingAndGlyphs">${glyph}</text>`;
}

export async function bakeSigns(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    await page.setContent(`<style>
      @font-face { font-family: Sign; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
      body { margin: 0; background: black }
      text { font: ${CAP_HEIGHT_PX / FONT_CAP_HEIGHT_EM}px Sign; font-feature-settings: 'case'; fill: white; text-anchor: middle }
    </style><svg width="${SIZE_PX}" height="${SIZE_PX}">${[...GLYPHS].map(drawGlyph).join('')}</svg>`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: OUTPUT_PATH });
  } finally {
    await browser.close();
  }
}
