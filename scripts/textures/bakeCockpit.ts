import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { writeDeckFeatures } from './cockpit/writeDeckFeatures';
import { FONT_PATHS } from '../../plugins/withEmbeddedFonts';
import { DISPLAY_ATLAS_SIZE } from '../../src/scene/cockpit/displayAtlas';
import { PANEL_ATLAS_SIZE } from '../../src/scene/cockpit/panelAtlas';
import { FONTS } from '../../src/ui/tokens';
import { launchChromium } from '../chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/scene');
const ATLASES = [
  { textureId: 'cockpit-panels', viewport: PANEL_ATLAS_SIZE, deviceScaleFactor: 1 },
  { textureId: 'cockpit-lights', viewport: PANEL_ATLAS_SIZE, deviceScaleFactor: 0.75 },
  { textureId: 'cockpit-displays', viewport: DISPLAY_ATLAS_SIZE, deviceScaleFactor: 1 },
];

function createFontFace(fontFamily: string): string {
  const fontData = readFileSync(FONT_PATHS[fontFamily] ?? '', 'base64');
  return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${fontData}) }`;
}

function bundleAtlasPage(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'cockpit/atlasPage.tsx')],
    alias: { 'react-native-svg': path.join(__dirname, 'cockpit/svgElements.ts') },
    jsx: 'automatic',
    bundle: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Bakes the three cockpit textures from the flight deck model and the display components. */
export async function bakeCockpit(): Promise<void> {
  await writeDeckFeatures();
  const script = bundleAtlasPage();
  const style = `${[FONTS.semibold, FONTS.mono].map(createFontFace).join('')} body { margin: 0 }`;
  const browser = await launchChromium();
  try {
    for (const { textureId, ...pageOptions } of ATLASES) {
      const page = await browser.newPage(pageOptions);
      await page.setContent(`<style>${style}</style><body data-texture-id="${textureId}">`);
      await page.evaluate(script);
      await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${textureId}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}
