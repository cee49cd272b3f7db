import * as fc from 'fast-check';

import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import { createDrillResult, drawDrillQuestions } from '../../../src/domain/sightPicture/drill';

const POSITIONS = createContentLibrary(contentManifest).getSightPositions();

describe('the drill', () => {
  it('draws ten distinct frames for any seed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string(), async (seed) => {
        expect(new Set(drawDrillQuestions(POSITIONS, seed).map(({ frame }) => frame)).size).toBe(10);
      }),
      { seed: 1 },
    );
  });

  it('refers each error to the frame that was shown', () => {
    const [position] = POSITIONS;
    const answers = position.frames.map((frame) => ({ position, frame, chosenVariant: 'high' }));
    expect(createDrillResult(answers, 900).errorRefs).toEqual([
      { kind: 'sight', id: '10-nm', itemId: 'on-profile' },
      { kind: 'sight', id: '10-nm', itemId: 'low' },
    ]);
  });
});
