// Renders the app icon, the splash images and Home's flight profile to assets/icons/.
import path from 'node:path';

import { launchChromium } from '../chromium';
import { ICON_IMAGES, IMAGE_SIZE_PX } from './iconImages';
import { PROFILE_IMAGES } from './profileImages';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const { fileName, svg, hasAlpha } of [...ICON_IMAGES, ...PROFILE_IMAGES]) {
      const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.locator('svg').screenshot({ path: outputPath, omitBackground: hasAlpha });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
