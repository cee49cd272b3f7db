import { getLuma, getPixels, type Picture } from './picture';

const MIN_LUMA_LEVEL_COUNT = 64;
const MAX_BLACK_FRACTION = 0.2;

export function findBlankFrameErrors(name: string, picture: Picture): string[] {
  const pixels = getPixels(picture, { x: 0, y: 0, width: picture.width, height: picture.height });
  const lumas = pixels.map((pixel) => Math.round(getLuma(pixel)));
  const levelCount = new Set(lumas).size;
  const blackFraction = lumas.filter((luma) => luma === 0).length / lumas.length;
  const errors = [];
  if (levelCount < MIN_LUMA_LEVEL_COUNT) {
    errors.push(`${name} has ${levelCount} luma levels; expected at least ${MIN_LUMA_LEVEL_COUNT}`);
  }
  if (blackFraction > MAX_BLACK_FRACTION) {
    errors.push(`${name} has a black fraction of ${blackFraction}; expected at most ${MAX_BLACK_FRACTION}`);
  }
  if (pixels.some(({ alpha }) => alpha < 255)) errors.push(`${name} has pixels with an alpha below 255`);
  return errors;
}
