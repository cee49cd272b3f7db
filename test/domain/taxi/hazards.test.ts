import * as fc from 'fast-check';

import { createRollingState, holdControls } from './taxiDriver';
import { getAirport } from '../../../src/domain/airport/getAirport';
import { resetToPavement } from '../../../src/domain/taxi/actions';
import { findHazard } from '../../../src/domain/taxi/hazards';
import { getTaxiStatus } from '../../../src/domain/taxi/taxiStatus';

function driveOffTaxiwayA() {
  return holdControls(createRollingState(1600, 180, 70, 10), { thrust: 0.3 }, 20);
}

describe('findHazard', () => {
  // Taxiway A is paved from y = 168.5 to 191.5.
  it.each([
    ['left main wheel', 188, 90],
    ['right main wheel', 172, 90],
    ['nose wheel', 180, 0],
  ])('reports offPavement when only the %s is on the grass', (_wheel, y, headingDeg) => {
    expect(findHazard({ position: { x: 1600, y }, headingDeg })).toBe('offPavement');
  });

  it('allows a wing over the grass', () => {
    expect(findHazard({ position: { x: 1600, y: 187 }, headingDeg: 90 })).toBeUndefined();
  });

  it.each(getAirport().startPositions)('finds none at $label', (startPosition) => {
    expect(findHazard(startPosition)).toBeUndefined();
  });
});

describe('a hazard', () => {
  it('holds the aircraft at the pavement edge, against thrust', () => {
    expect(driveOffTaxiwayA()).toMatchObject({
      hazard: 'offPavement',
      hazardCount: 1,
      motion: { speedMps: 0 },
    });
  });

  it.each([
    ['the terminal', 483, 350],
    ['a parked aircraft', 529, 290],
    ['the wing of a parked aircraft', 560, 290],
  ])('stops the aircraft at %s', (_obstacle, x, y) => {
    expect(getTaxiStatus(holdControls(createRollingState(x, y, 0, 8), {}, 20)).hazard).toBe('obstacle');
  });
});

describe('resetToPavement', () => {
  it('returns to the nearest centre line, in the direction of travel', () => {
    expect(resetToPavement(driveOffTaxiwayA())).toMatchObject({
      hazard: undefined,
      motion: { position: { y: 180 }, headingDeg: 90 },
    });
  });

  it('sets the parking brake', () => {
    expect(resetToPavement(driveOffTaxiwayA()).isParkingBrakeSet).toBe(true);
  });

  it('turns the aircraft round at the end of the runway', () => {
    const state = holdControls(createRollingState(2950, 0, 90, 10), {}, 20);
    expect(resetToPavement(state).motion.headingDeg).toBe(270);
  });

  it('allows a pushback after a stop at the terminal', () => {
    const state = holdControls(createRollingState(483, 350, 0, 8), {}, 20);
    expect(getTaxiStatus(resetToPavement(state)).canPushBack).toBe(true);
  });

  it('never ends on a hazard', async () => {
    const states = fc
      .tuple(
        fc.integer({ min: 0, max: 3000 }),
        fc.integer({ min: -30, max: 400 }),
        fc.integer({ min: 0, max: 359 }),
      )
      .map((pose) => createRollingState(...pose));
    await fc.assert(
      fc.asyncProperty(states, async (state) => findHazard(resetToPavement(state).motion) === undefined),
      { seed: 1 },
    );
  });
});
