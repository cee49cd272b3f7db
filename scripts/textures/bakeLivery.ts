import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { PNG, type PNGWithMetadata } from 'pngjs';

import { LIVERY_REGIONS, LIVERY_SIZE } from '../../src/scene/aircraft/liveryAtlas';
import { launchChromium } from '../chromium';
import { drawFan } from './livery/drawFan';
import { drawFin, drawWing } from './livery/drawFlyingSurfaces';
import { drawCabinLightMask, drawFuselage } from './livery/drawFuselage';
import { drawSilhouettes } from './livery/drawSilhouettes';
import { drawRegion } from './livery/svgShapes';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/scene/livery.png');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

async function renderRegions(page: Page, regions: string[]): Promise<PNGWithMetadata> {
  await page.setContent(`<style>
    @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
    body { margin: 0; background: black }
  </style><svg width="${LIVERY_SIZE.width}" height="${LIVERY_SIZE.height}">${regions.join('')}</svg>`);
  await page.evaluate('document.fonts.ready');
  return PNG.sync.read(await page.screenshot());
}

/** Writes the paint to the colour channels, and makes the texture transparent where light shines out. */
export async function bakeLivery(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: LIVERY_SIZE });
    const livery = await renderRegions(page, [
      drawFuselage(),
      drawFin(),
      drawWing(),
      drawFan(),
      drawRegion(LIVERY_REGIONS.blank, '#FFFFFF', []),
      drawSilhouettes(),
    ]);
    const lightMask = await renderRegions(page, [drawCabinLightMask()]);
    for (let offset = 0; offset < livery.data.length; offset += 4) {
      livery.data[offset + 3] = 255 - lightMask.data.readUInt8(offset);
    }
    writeFileSync(OUTPUT_PATH, PNG.sync.write(livery));
  } finally {
    await browser.close();
  }
}
