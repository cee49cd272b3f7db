// Usage: npm run sight:frames. Renders assets/sight/*.jpg from the 3D scene. It needs the packages of test:gl.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { generateImageIndex, IMAGE_INDEX_PATH } from './generateImageIndex';
import { IMAGE_SETS, type ImageSet } from './imageSets';
import { launchChromium } from '../chromium';
import { bundleSceneScript } from '../gl-host/bundleSceneScript';
import { buildHost, runHost } from '../gl-host/hostCommands';
import { PROJECT_ROOT } from '../native/expoCommand';

const PNG_DIRECTORY = path.join(PROJECT_ROOT, 'dist/sight');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/sight');
const JPEG_QUALITY = 76;
const CAPTION_SHADE = 'radial-gradient(70% 80% at 0 100%, #060A12B3 30%, #060A1200)';

function throwOnErrors(errors: string[]): void {
  if (errors.length > 0) throw new Error(errors.join('\n'));
}

/** Chromium reduces the rendered PNG and encodes it. */
async function writeJpeg(page: Page, name: string, { size, hasCaptionShade }: ImageSet): Promise<void> {
  const png = readFileSync(path.join(PNG_DIRECTORY, `${name}.png`), 'base64');
  const shade = hasCaptionShade ? CAPTION_SHADE : 'none';
  await page.setViewportSize(size);
  await page.setContent(
    '<style>img, div { position: fixed; inset: 0; width: 100%; height: 100%; object-fit: cover }</style>' +
      `<img src="data:image/png;base64,${png}"><div style="background: ${shade}"></div>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.jpg`), quality: JPEG_QUALITY });
}

async function renderFrames(): Promise<void> {
  mkdirSync(PNG_DIRECTORY, { recursive: true });
  throwOnErrors(await buildHost());
  const bundlePath = bundleSceneScript(path.join(__dirname, 'renderImageSet.ts'));
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const imageSet of IMAGE_SETS) {
      throwOnErrors(await runHost(bundlePath, 'ios', imageSet.bufferSize, PNG_DIRECTORY));
      for (const { name } of imageSet.shots) await writeJpeg(page, name, imageSet);
    }
  } finally {
    await browser.close();
  }
  writeFileSync(path.join(PROJECT_ROOT, IMAGE_INDEX_PATH), generateImageIndex());
}

void renderFrames();
