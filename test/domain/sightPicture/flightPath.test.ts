import * as fc from 'fast-check';

import {
  findTouchdownDistanceM,
  getFlightState,
  getGlideslopeDots,
  METRES_PER_NM,
  ON_PROFILE_PATH,
} from '../../../src/domain/sightPicture/flightPath';
import {
  formatDistance,
  formatGlideslope,
  formatHeightOffset,
} from '../../../src/domain/sightPicture/formatFlightState';

describe('the on-profile path', () => {
  it('crosses the threshold at 50 ft', () => {
    expect(getFlightState(ON_PROFILE_PATH, 0).heightFt).toBe(50);
  });

  it('descends at 743 ft/min at 140 kt', () => {
    expect(getFlightState(ON_PROFILE_PATH, METRES_PER_NM)).toMatchObject({
      groundSpeedKt: 140,
      descentRateFpm: expect.closeTo(743, 0),
    });
  });

  it('touches down on the aiming point marking', () => {
    const pastThresholdM = -findTouchdownDistanceM(ON_PROFILE_PATH);
    expect(pastThresholdM).toBeGreaterThan(400);
    expect(pastThresholdM).toBeLessThan(445);
  });

  it('keeps the glideslope centred down to the threshold', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: 18520 }), async (distanceM) => {
        expect(getGlideslopeDots(getFlightState(ON_PROFILE_PATH, distanceM))).toBeCloseTo(0, 6);
      }),
      { seed: 1 },
    );
  });
});

describe('a path off the profile', () => {
  it('shows the beam one dot below when 0.4° high', () => {
    const path = { ...ON_PROFILE_PATH, angleDeg: 3.4, crossingHeightFt: 56.7 };
    expect(getGlideslopeDots(getFlightState(path, METRES_PER_NM))).toBeCloseTo(-1, 2);
  });

  it('lands 290 m further on after crossing 50 ft high', () => {
    const path = { ...ON_PROFILE_PATH, crossingHeightFt: 100 };
    expect(findTouchdownDistanceM(ON_PROFILE_PATH) - findTouchdownDistanceM(path)).toBeCloseTo(291, 0);
  });

  it('floats beyond the touchdown zone after an early flare', () => {
    expect(-findTouchdownDistanceM({ ...ON_PROFILE_PATH, flareHeightFt: 60 })).toBeGreaterThan(900);
  });

  it('touches down at over 600 ft/min after a late flare', () => {
    const path = { ...ON_PROFILE_PATH, flareHeightFt: 5 };
    expect(getFlightState(path, findTouchdownDistanceM(path)).descentRateFpm).toBeGreaterThan(600);
  });
});

describe('the readouts', () => {
  it.each([
    [5556, '3.0\u00A0NM out'],
    [872, '870\u00A0m out'],
    [-2, 'Threshold'],
    [-260, '260\u00A0m in'],
  ])('give %d m as "%s"', (distanceM, expected) => {
    expect(formatDistance(getFlightState(ON_PROFILE_PATH, distanceM))).toBe(expected);
  });

  it.each([
    [50, 'On profile'],
    [300, '250\u00A0ft high'],
    [20, '30\u00A0ft low'],
  ])('give a crossing height of %d ft as "%s"', (crossingHeightFt, expected) => {
    expect(formatHeightOffset(getFlightState({ ...ON_PROFILE_PATH, crossingHeightFt }, 5000))).toBe(expected);
  });

  it.each([
    [0, 'Centred'],
    [-1.5, '1.5 dots high'],
    [2.4, 'Over 2 dots low'],
  ])('give %d glideslope dots as "%s"', (dots, expected) => {
    expect(formatGlideslope(dots)).toBe(expected);
  });
});
