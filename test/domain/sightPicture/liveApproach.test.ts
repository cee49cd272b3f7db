import * as fc from 'fast-check';

import { findCallout } from '../../../src/domain/sightPicture/callouts';
import {
  advanceApproach,
  createLiveApproach,
  createLiveCamera,
  getLiveState,
  getProgress,
  hasLanded,
  moveToMinimum,
  setOffset,
  setProgress,
  togglePlayback,
} from '../../../src/domain/sightPicture/liveApproach';
import { createWindscreenCamera } from '../../../src/domain/sightPicture/sightCamera';

const OFFSETS = fc.double({ min: -1, max: 1, noNaN: true });
const FRACTIONS = fc.double({ min: 0, max: 1, noNaN: true });

function listCallouts(minimum) {
  const callouts = new Set();
  let approach = togglePlayback({ ...createLiveApproach(), isFast: true });
  while (approach.isPlaying) {
    approach = advanceApproach(approach, 0.2);
    callouts.add(findCallout(getLiveState(approach).heightFt, minimum));
  }
  return [...callouts].filter(Boolean).join('; ');
}

function getStepM(approach, elapsedS) {
  return approach.distanceM - advanceApproach(approach, elapsedS).distanceM;
}

describe('the sliders', () => {
  it('never put the aircraft under the ground', async () => {
    await fc.assert(
      fc.asyncProperty(OFFSETS, FRACTIONS, OFFSETS, async (firstOffset, progress, secondOffset) => {
        const approach = setOffset(
          setProgress(setOffset(createLiveApproach(), firstOffset), progress),
          secondOffset,
        );
        expect(getLiveState(approach).heightFt).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });

  it('read back the progress that was set', async () => {
    await fc.assert(
      fc.asyncProperty(FRACTIONS, async (progress) => {
        expect(getProgress(setProgress(createLiveApproach(), progress))).toBeCloseTo(progress, 3);
      }),
      { seed: 1 },
    );
  });

  it('give a later touchdown for a higher path', () => {
    const distancesM = [-1, -0.5, 0, 0.5, 1].map(
      (offset) => -setOffset(createLiveApproach(), offset).touchdownDistanceM,
    );
    expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
  });

  it('keep a landed aircraft on the ground when the offset changes', () => {
    expect(hasLanded(setOffset(setProgress(createLiveApproach(), 1), 1))).toBe(true);
  });

  it('pause the playback when the distance is set', () => {
    expect(setProgress(togglePlayback(createLiveApproach()), 0.5).isPlaying).toBe(false);
  });
});

describe('playback', () => {
  const fastApproach = { ...createLiveApproach(), isFast: true };

  it('does not move while paused', () => {
    expect(getStepM(createLiveApproach(), 0.1)).toBe(0);
  });

  it('covers four times the ground speed when fast', () => {
    expect(getStepM(togglePlayback(fastApproach), 0.1)).toBeCloseTo(39.1, 1);
  });

  it('returns to real time below 500 ft', () => {
    expect(getStepM(togglePlayback({ ...fastApproach, distanceM: 1852 }), 0.1)).toBeCloseTo(7.2, 1);
  });

  it('advances a stalled frame by a quarter of a second', () => {
    const approach = togglePlayback(createLiveApproach());
    expect(getStepM(approach, 5)).toBe(getStepM(approach, 0.25));
  });

  it('starts again from 10 NM after a landing', () => {
    expect(togglePlayback(setProgress(createLiveApproach(), 1))).toMatchObject({
      distanceM: 18520,
      isPlaying: true,
    });
  });

  it('leaves the magnified view on short final', () => {
    const approach = { ...createLiveApproach(), isMagnified: true, distanceM: 900 };
    expect(createLiveCamera(approach)).toEqual(createWindscreenCamera(getLiveState(approach)));
  });
});

describe('moveToMinimum', () => {
  it('returns to the profile at the decision height', () => {
    const approach = moveToMinimum(setOffset(createLiveApproach(), 1), { decisionHeightFt: 100 });
    expect(getLiveState(approach)).toMatchObject({
      heightFt: expect.closeTo(100),
      distanceM: expect.closeTo(291, 0),
    });
  });
});

describe('the callouts', () => {
  it('count down a manual landing, with retard at 20 ft', () => {
    expect(listCallouts()).toBe(
      'Two thousand five hundred; One thousand; Four hundred; Fifty; Forty; Thirty; Twenty, retard; Ten; Five',
    );
  });

  it('announce a decision height and the hundred feet above it', () => {
    expect(listCallouts({ decisionHeightFt: 200 })).toContain('Four hundred; Hundred above; Minimum; Fifty');
  });

  it('give retard at 10 ft in an autoland', () => {
    expect(listCallouts({ isAutoland: true })).toContain('Twenty; Ten, retard');
  });

  it('are silent between heights', () => {
    expect(findCallout(700)).toBeUndefined();
  });
});
