import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PNG } from 'pngjs';
import { MathUtils } from 'three';

import { drawTreeSprites } from './drawTreeSprites';
import { createRandom } from '../../src/domain/random/createRandom';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/scene/ground.png');
const SIZE_PX = 1024;
const RGB_COLOR_TYPE = 2;
/** Coarser steps halve the size of the file. */
const GRAIN_STEP = 8;

type Noise = (u: number, v: number) => number;

/** Returns value noise from -1 to 1 that repeats when `u` or `v` grows by 1. */
function createOctave(cellCount: number, getRandom: () => number): Noise {
  const values = Array.from({ length: cellCount ** 2 }, () => 2 * getRandom() - 1);
  const [offsetX, offsetY] = [getRandom(), getRandom()];
  const getValue = (column: number, row: number): number =>
    values[(row % cellCount) * cellCount + (column % cellCount)] ?? 0;
  return (u, v) => {
    const [x, y] = [u * cellCount + offsetX, v * cellCount + offsetY];
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const weightX = MathUtils.smoothstep(x, column, column + 1);
    return MathUtils.lerp(
      MathUtils.lerp(getValue(column, row), getValue(column + 1, row), weightX),
      MathUtils.lerp(getValue(column, row + 1), getValue(column + 1, row + 1), weightX),
      MathUtils.smoothstep(y, row, row + 1),
    );
  };
}

/** Returns noise around 0.5, in which each octave has `gain` times the amplitude of the one before. */
function createFractalNoise(cellCounts: number[], gain: number, getRandom: () => number): Noise {
  const octaves = cellCounts.map((cellCount) => createOctave(cellCount, getRandom));
  const scale = 0.33 / Math.hypot(...octaves.map((_, index) => gain ** index));
  return (u, v) =>
    MathUtils.clamp(
      octaves.reduce((sum, octave, index) => sum + octave(u, v) * gain ** index * scale, 0.5),
      0,
      1,
    );
}

/** Red is fine grain and green is blotches, both tiling. Blue holds the tree sprites. */
export async function bakeGround(): Promise<void> {
  const getRandom = createRandom(1);
  const getGrain = createFractalNoise([37, 83, 191, 431], 1.3, getRandom);
  const getBlotches = createFractalNoise([5, 9, 17, 31, 67, 131, 257], 0.76, getRandom);
  const treeShades = drawTreeSprites(SIZE_PX, getRandom);

  const image = new PNG({ width: SIZE_PX, height: SIZE_PX });
  treeShades.forEach((treeShade, index) => {
    const [u, v] = [(index % SIZE_PX) / SIZE_PX, Math.floor(index / SIZE_PX) / SIZE_PX];
    const grain = Math.min(Math.round((getGrain(u, v) * 255) / GRAIN_STEP) * GRAIN_STEP, 255);
    image.data.set([grain, getBlotches(u, v) * 255, treeShade * 255, 255], index * 4);
  });
  await writeFile(OUTPUT_PATH, PNG.sync.write(image, { colorType: RGB_COLOR_TYPE }));
}
