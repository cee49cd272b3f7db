import { createRollingState, holdControls } from './taxiDriver';
import { requestClearance } from '../../../src/domain/taxi/actions';
import { createTaxiState } from '../../../src/domain/taxi/taxiState';
import { getTaxiStatus } from '../../../src/domain/taxi/taxiStatus';

/** The nose is 22 m short of the stop bar on A3, at 5 m/s. */
function approachStopBar() {
  return createRollingState(1400, 130, 180, 10);
}

describe('requestClearance', () => {
  it('clears the stop bar ahead of the holding point', () => {
    expect(requestClearance(createTaxiState({ startId: 'holding-point-09' })).clearedStopBarIds).toEqual([
      'stop-bar-a1',
    ]);
  });

  it.each([
    ['far from a stop bar', createTaxiState({ startId: 'stand-1' })],
    ['passing an exit on taxiway A', createRollingState(1385, 180, 90)],
    ['facing away from the runway', createRollingState(1400, 50, 0)],
    ['once the bar is cleared', requestClearance(approachStopBar())],
  ])('is not offered %s', (_situation, state) => {
    expect(getTaxiStatus(state).canRequestClearance).toBe(false);
  });
});

describe('a stop bar', () => {
  it('raises a warning when it is crossed while lit', () => {
    expect(getTaxiStatus(holdControls(approachStopBar(), {}, 6)).hasStopBarWarning).toBe(true);
  });

  it('ends its warning after a few seconds', () => {
    expect(getTaxiStatus(holdControls(approachStopBar(), {}, 15)).hasStopBarWarning).toBe(false);
  });

  it('counts no violation when it is crossed while cleared', () => {
    expect(holdControls(requestClearance(approachStopBar()), {}, 16).stopBarViolationCount).toBe(0);
  });

  it('counts no violation for an aircraft that vacates the runway', () => {
    expect(holdControls(createRollingState(1400, 50, 0, 10), {}, 16).stopBarViolationCount).toBe(0);
  });

  it('stays dark while the aircraft is over it', () => {
    expect(holdControls(requestClearance(approachStopBar()), {}, 9).clearedStopBarIds).toEqual([
      'stop-bar-a3',
    ]);
  });

  it('relights behind the aircraft', () => {
    expect(holdControls(requestClearance(approachStopBar()), {}, 16).clearedStopBarIds).toEqual([]);
  });
});
