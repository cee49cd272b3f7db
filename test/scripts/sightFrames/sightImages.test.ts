import { readdirSync, readFileSync, statSync } from 'node:fs';

import { generateImageIndex, IMAGE_INDEX_PATH } from '../../../scripts/sightFrames/generateImageIndex';
import { IMAGE_SETS } from '../../../scripts/sightFrames/imageSets';

const IMAGE_DIRECTORY = 'assets/sight';

describe('the sight picture images', () => {
  it('were rendered from the current geometry (otherwise run npm run sight:frames)', () => {
    expect(readFileSync(IMAGE_INDEX_PATH, 'utf8')).toBe(generateImageIndex());
  });

  it('are exactly those that the script renders', () => {
    const expectedNames = IMAGE_SETS.flatMap(({ shots }) => shots.map(({ name }) => `${name}.jpg`));
    expect(readdirSync(IMAGE_DIRECTORY).sort()).toEqual(expectedNames.sort());
  });

  it('take less than 2 MB together', () => {
    const byteCounts = readdirSync(IMAGE_DIRECTORY).map(
      (name) => statSync(`${IMAGE_DIRECTORY}/${name}`).size,
    );
    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(2_000_000);
  });
});
