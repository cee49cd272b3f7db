import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import {
  createLiveApproach,
  getLiveState,
  moveToMinimum,
} from '../../../src/domain/sightPicture/liveApproach';
import {
  createFogConditions,
  getVisualSegment,
  listLowVisibilityMinimums,
} from '../../../src/domain/sightPicture/lowVisibility';
import { isPapiInSight } from '../../../src/domain/sightPicture/pilotView';

const MINIMUMS = listLowVisibilityMinimums(createContentLibrary(contentManifest).getApproaches());

describe('low visibility', () => {
  it('takes the EASA minimums from the approach guides', () => {
    expect(MINIMUMS).toEqual([
      { approachId: 'ils-cat-i', label: 'CAT I', rvrM: 550, decisionHeightFt: 200, isAutoland: false },
      { approachId: 'ils-cat-ii', label: 'CAT II', rvrM: 300, decisionHeightFt: 100, isAutoland: false },
      { approachId: 'ils-cat-iii', label: 'CAT IIIA', rvrM: 200, decisionHeightFt: 50, isAutoland: true },
      { approachId: 'ils-cat-iii', label: 'CAT IIIB', rvrM: 75, isAutoland: true },
    ]);
  });

  it.each([
    ['CAT I', 210, 336],
    ['CAT II', 113, 185],
    ['CAT IIIA', 65, 134],
  ])(
    'hides ground under the nose at the %s minimum: %d m, with %d m in sight',
    (label, hiddenM, visibleM) => {
      const minimum = MINIMUMS.find((other) => other.label === label);
      const state = getLiveState(moveToMinimum(createLiveApproach(), minimum));
      expect(getVisualSegment(state, minimum.rvrM)).toEqual({
        hiddenM: expect.closeTo(hiddenM, 0),
        visibleM: expect.closeTo(visibleM, 0),
      });
    },
  );

  it('shows no ground from a height above the RVR', () => {
    expect(getVisualSegment(getLiveState(createLiveApproach()), 550).visibleM).toBe(0);
  });

  it.each(['day', 'dusk', 'night'])('shows the PAPI from the distance of the RVR by %s', (timeOfDay) => {
    const conditions = createFogConditions(timeOfDay, 550);
    const isInSight = (papiDistanceM) =>
      isPapiInSight({ x: 400 - papiDistanceM, y: 0, heightM: 30 }, conditions);
    expect([isInSight(560), isInSight(540)]).toEqual([false, true]);
  });
});
