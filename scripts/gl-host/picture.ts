import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import type { Rect } from '../../src/domain/geometry/rect';

/** Each channel is from 0 to 255. */
export interface Pixel {
  red: number;
  green: number;
  blue: number;
  alpha: number;
}

export type Picture = Pick<PNG, 'width' | 'height' | 'data'>;

export function readPicture(filePath: string): Picture {
  return PNG.sync.read(readFileSync(filePath));
}

/** Returns the pixels of `rect` that lie within `picture`. */
export function getPixels({ data, width, height }: Picture, rect: Rect): Pixel[] {
  const pixels: Pixel[] = [];
  for (let y = Math.max(Math.round(rect.y), 0); y < Math.min(rect.y + rect.height, height); y++) {
    for (let x = Math.max(Math.round(rect.x), 0); x < Math.min(rect.x + rect.width, width); x++) {
      const offset = (y * width + x) * 4;
      pixels.push({
        red: data.readUInt8(offset),
        green: data.readUInt8(offset + 1),
        blue: data.readUInt8(offset + 2),
        alpha: data.readUInt8(offset + 3),
      });
    }
  }
  return pixels;
}

export function getLuma({ red, green, blue }: Pixel): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getMeanLuma(pixels: Pixel[]): number {
  return pixels.reduce((sum, pixel) => sum + getLuma(pixel), 0) / pixels.length;
}
