import { readFileSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import type { TextureId } from '../../src/scene/sceneRenderer';

/** These hold nine tenths of the texture memory. */
const LARGE_TEXTURE_IDS: TextureId[] = ['cockpit-panels', 'cockpit-lights', 'cockpit-displays', 'livery'];
const CHANNEL_COUNT = 4;

/** Averages each 2 x 2 block. Alpha can be a mask, so the channels are averaged independently. */
function halveImage({ width, height, data }: Pick<PNG, 'width' | 'height' | 'data'>): PNG {
  const output = new PNG({ width: width / 2, height: height / 2 });
  const rowLength = width * CHANNEL_COUNT;
  const blockOffsets = [0, CHANNEL_COUNT, rowLength, rowLength + CHANNEL_COUNT];
  for (let index = 0; index < output.data.length; index++) {
    const pixelIndex = Math.floor(index / CHANNEL_COUNT);
    const row = 2 * Math.floor(pixelIndex / output.width);
    const column = 2 * (pixelIndex % output.width);
    const start = row * rowLength + column * CHANNEL_COUNT + (index % CHANNEL_COUNT);
    output.data[index] = Math.round(
      blockOffsets.reduce((sum, offset) => sum + data.readUInt8(start + offset), 0) / 4,
    );
  }
  return output;
}

/** Writes a half-size copy of each large texture, for the reduced quality. */
export function bakeReducedTextures(): void {
  for (const id of LARGE_TEXTURE_IDS) {
    const image = PNG.sync.read(readFileSync(`assets/scene/${id}.png`));
    writeFileSync(`assets/scene/${id}-reduced.png`, PNG.sync.write(halveImage(image)));
  }
}
