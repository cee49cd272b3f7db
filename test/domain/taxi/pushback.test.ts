import { createRollingState, holdControls } from './taxiDriver';
import { STANDS } from '../../../src/domain/airport/layout';
import { startPushback } from '../../../src/domain/taxi/actions';
import { findHazard } from '../../../src/domain/taxi/hazards';
import { createTaxiState, type TaxiStart } from '../../../src/domain/taxi/taxiState';
import { getTaxiStatus } from '../../../src/domain/taxi/taxiStatus';

const PUSHBACK_DURATION_S = 45;

function pushBack(start: TaxiStart, durationS = PUSHBACK_DURATION_S) {
  return holdControls(startPushback(createTaxiState(start)), {}, durationS);
}

describe('pushback', () => {
  it('ends at rest on the taxilane, facing runway 09, with the parking brake set', () => {
    expect(pushBack({ startId: 'stand-4' })).toMatchObject({
      pushback: undefined,
      isParkingBrakeSet: true,
      motion: { position: { y: expect.closeTo(290) }, headingDeg: expect.closeTo(270), speedMps: 0 },
    });
  });

  it('faces the way that the clearance leads', () => {
    expect(pushBack({ clearanceId: 'stand-9-to-a2' }).motion.headingDeg).toBeCloseTo(90);
  });

  it('ignores the controls', () => {
    const state = startPushback(createTaxiState({ startId: 'stand-1' }));
    expect(holdControls(state, { tiller: 1, thrust: 1, brake: 1 }, 20).motion).toEqual(
      holdControls(state, {}, 20).motion,
    );
  });

  it.each(STANDS.filter(({ isOccupied }) => !isOccupied))('touches nothing from stand $name', ({ id }) => {
    const motions = Array.from(
      { length: PUSHBACK_DURATION_S },
      (_, durationS) => pushBack({ startId: id }, durationS).motion,
    );
    expect(motions.filter(findHazard)).toEqual([]);
  });

  it.each([
    ['away from a stand', createTaxiState({ startId: 'holding-point-09' })],
    ['while rolling onto a stand', createRollingState(483, 345, 0, 3)],
    ['facing out of a stand', createRollingState(483, 345, 180)],
  ])('is not offered %s', (_situation, state) => {
    expect(getTaxiStatus(state).canPushBack).toBe(false);
  });
});
