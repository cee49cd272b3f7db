import { getAirport } from '../../../src/domain/airport/getAirport';
import { acceptAdvisory } from '../../../src/domain/taxi/advisory';
import { createTaxiState } from '../../../src/domain/taxi/taxiState';

function createStateAt(label) {
  return createTaxiState({ startId: getAirport().startPositions.find((start) => start.label === label).id });
}

describe('acceptAdvisory', () => {
  it('starts a pushback on a stand', () => {
    expect(acceptAdvisory(createStateAt('Stand 1')).pushback).toBeDefined();
  });

  it('resets an aircraft that is off the pavement', () => {
    expect(
      acceptAdvisory({ ...createStateAt('Threshold 09'), hazard: 'offPavement' }).hazard,
    ).toBeUndefined();
  });

  it('changes nothing without an advisory', () => {
    const state = createStateAt('Threshold 09');
    expect(acceptAdvisory(state)).toBe(state);
  });
});
