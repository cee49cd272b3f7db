import { createRollingState, holdControls, IDLE } from './taxiDriver';
import { getDistance } from '../../../src/domain/airport/pose';
import { convertToRadians } from '../../../src/domain/geometry/polar';
import { toggleParkingBrake } from '../../../src/domain/taxi/actions';
import { advanceTaxi, getAircraftPose } from '../../../src/domain/taxi/advanceTaxi';
import { STEP_S, type TaxiControls } from '../../../src/domain/taxi/motion';
import type { TaxiState } from '../../../src/domain/taxi/taxiState';
import { getTaxiStatus } from '../../../src/domain/taxi/taxiStatus';

function rollOnRunway(speedKt: number) {
  return createRollingState(100, 0, 90, speedKt);
}

function getSpeedAfter(state: TaxiState, controls: Partial<TaxiControls>, durationS: number) {
  return getAircraftPose(holdControls(state, controls, durationS)).groundSpeedKt;
}

describe('ground speed', () => {
  it('stays zero at idle thrust', () => {
    expect(getSpeedAfter(rollOnRunway(0), {}, 10)).toBe(0);
  });

  it('settles near 9 kt at idle thrust once rolling', () => {
    expect(getSpeedAfter(rollOnRunway(15), {}, 300)).toBeCloseTo(9, 0);
  });

  it('grows with thrust', () => {
    expect(getSpeedAfter(rollOnRunway(0), { thrust: 0.8 }, 10)).toBeGreaterThan(
      getSpeedAfter(rollOnRunway(0), { thrust: 0.4 }, 10),
    );
  });

  it('keeps growing after the lever returns to idle, while the engines spool down', () => {
    const state = holdControls(rollOnRunway(10), { thrust: 1 }, 5);
    expect(getSpeedAfter(state, {}, 2)).toBeGreaterThan(getAircraftPose(state).groundSpeedKt + 1);
  });

  it('is capped at 30 kt', () => {
    expect(getSpeedAfter(rollOnRunway(0), { thrust: 1 }, 60)).toBeCloseTo(30);
  });

  it('falls to zero under the brakes, and does not reverse', () => {
    expect(getSpeedAfter(rollOnRunway(30), { brake: 1 }, 10)).toBe(0);
  });

  it('stays zero at full thrust with the parking brake set', () => {
    expect(getSpeedAfter(toggleParkingBrake(rollOnRunway(0)), { thrust: 1 }, 20)).toBe(0);
  });
});

describe('steering', () => {
  it('turns right for a positive tiller', () => {
    expect(holdControls(rollOnRunway(8), { tiller: 0.5 }, 3).motion.headingDeg).toBeGreaterThan(95);
  });

  it('deflects the nose wheel by no more than 75°', () => {
    expect(holdControls(rollOnRunway(0), { tiller: -2 }, 5).motion.noseWheelDeg).toBe(-75);
  });

  it('turns the main gear on the radius that the 12.64 m wheelbase gives, inside the nose wheel', () => {
    const controls = { tiller: Math.sqrt(45 / 75) };
    const start = holdControls(createRollingState(1080, 330, 0, 6), controls, 3);
    const { position, headingDeg } = holdControls(start, controls, 5).motion;
    const halfAngleRad = convertToRadians(headingDeg - start.motion.headingDeg) / 2;
    expect(getDistance(start.motion.position, position) / (2 * Math.sin(halfAngleRad))).toBeCloseTo(12.64, 1);
  });

  it.each([
    [15, 1],
    [20, 1],
    [25, 0.5],
    [30, 0],
  ])('at %d kt has a tiller authority of %d', (speedKt, expectedAuthority) => {
    const { noseWheelDeg } = advanceTaxi(rollOnRunway(speedKt), { ...IDLE, tiller: 0.05 }, STEP_S).motion;
    expect(noseWheelDeg / (0.05 ** 2 * 75)).toBeCloseTo(expectedAuthority);
  });

  it.each([
    [20, false],
    [30, true],
  ])('at %d kt reports isTooFastToSteer as %s', (speedKt, expected) => {
    expect(getTaxiStatus(rollOnRunway(speedKt)).isTooFastToSteer).toBe(expected);
  });
});

describe('timestep', () => {
  function driveSlalom(framesPerSecond: number) {
    const inputs = [{ thrust: 0.7 }, { tiller: 0.2 }, { tiller: -0.3, thrust: 0.2 }, { brake: 0.2 }];
    return inputs.reduce<TaxiState>(
      (state, controls) => holdControls(state, controls, 5, 1 / framesPerSecond),
      rollOnRunway(0),
    );
  }

  it.each([24, 30, 90])('gives the same path at %d and 120 frames a second', (framesPerSecond) => {
    expect(driveSlalom(framesPerSecond).motion).toEqual(driveSlalom(120).motion);
  });

  it('caps a long pause at a quarter of a second', () => {
    expect(advanceTaxi(rollOnRunway(10), IDLE, 600).stepCount * STEP_S).toBeCloseTo(0.25);
  });

  it('moves the drawn pose between two steps', () => {
    const state = advanceTaxi(rollOnRunway(20), IDLE, 1.5 * STEP_S);
    expect(getAircraftPose(state).position.x).toBeCloseTo((100 + state.motion.position.x) / 2, 6);
  });

  it('interpolates the heading across north', () => {
    const state = advanceTaxi(createRollingState(1080, 330, 0, 8), { ...IDLE, tiller: -1 }, 1.5 * STEP_S);
    expect(getAircraftPose(state).headingDeg).toBeGreaterThan(359);
  });
});
