import { driveClearance, holdControls, type DrivingStyle } from './taxiDriver';
import taxiLimits from '../../../content/limits/taxi.json';
import { resetToPavement, toggleParkingBrake } from '../../../src/domain/taxi/actions';
import { TAXI_CLEARANCES } from '../../../src/domain/taxi/clearances';
import { getDebrief, USUAL_SPEEDS_KT } from '../../../src/domain/taxi/debrief';
import { createTaxiState, type TaxiState } from '../../../src/domain/taxi/taxiState';
import { getTaxiStatus, type TaxiStatus } from '../../../src/domain/taxi/taxiStatus';

function finishClearance(clearanceId: string, style?: Partial<DrivingStyle>) {
  return driveClearance(clearanceId, style).reduce((_, state) => state);
}

function getFailedIds(state: TaxiState) {
  return getDebrief(state)
    ?.items.filter(({ isPassed }) => !isPassed)
    .map(({ id }) => id);
}

function getStatusSequence(clearanceId: string, field: keyof TaxiStatus) {
  const values = driveClearance(clearanceId).map((state) => getTaxiStatus(state)[field]);
  return values.filter((value, index) => value !== values[index - 1]);
}

/** Rolls along the runway, past the cleared exit. */
function missExit() {
  return holdControls(
    toggleParkingBrake(createTaxiState({ clearanceId: 'a3-to-stand-8' })),
    { thrust: 0.2 },
    60,
  );
}

describe('taxi clearances', () => {
  it.each(TAXI_CLEARANCES)('$id can be driven to its end with a clean debrief', ({ id }) => {
    expect(getFailedIds(finishClearance(id))).toEqual([]);
  });

  it('takes two to three minutes from stand 1 to the holding point', () => {
    expect(Math.floor((getDebrief(finishClearance('stand-1-to-a1'))?.durationS ?? 0) / 60)).toBe(2);
  });

  it('gives each instruction in turn', () => {
    expect(getStatusSequence('stand-9-to-a2', 'instruction')).toEqual([
      'Push back from the stand',
      'Pushing back',
      'Turn right onto C',
      'Turn right onto A',
      'Turn left onto A2',
      'Request clearance before the stop bar',
      'Turn left onto runway 09',
      'Line up and stop',
      undefined,
    ]);
  });

  it('names each taxiway in turn', () => {
    expect(getStatusSequence('a3-to-stand-8', 'locationLabel')).toEqual([
      'Runway 09/27',
      'Taxiway A3',
      'Taxiway A',
      'Taxiway C',
      'Taxilane L',
      'Stand 8',
    ]);
  });

  it('gives the distance to the next turn in tens of metres', () => {
    expect(getTaxiStatus(createTaxiState({ clearanceId: 'a3-to-stand-8' })).instructionDistanceM).toBe(90);
  });

  it('directs the user back after a missed turn', () => {
    expect(getTaxiStatus(missExit()).instruction).toBe('Return to the cleared route');
  });

  it('holds the aircraft once it is finished', () => {
    const state = finishClearance('line-up-09');
    expect(holdControls(state, { thrust: 1 }, 10).motion).toEqual(state.motion);
  });

  it('rejects an unknown clearance', () => {
    expect(() => createTaxiState({ clearanceId: 'missing' })).toThrow('Unknown clearanceId "missing"');
  });
});

describe('getDebrief', () => {
  it('uses the taxi speeds of the limits tables', () => {
    expect(Object.fromEntries(taxiLimits.limits.map(({ id, value }) => [id, value]))).toMatchObject({
      'taxi-speed-straight': USUAL_SPEEDS_KT.straight,
      'taxi-speed-sharp-turn': USUAL_SPEEDS_KT.sharpTurn,
    });
  });

  it('is undefined in free taxi', () => {
    expect(getDebrief(createTaxiState({ startId: 'stand-1' }))).toBeUndefined();
  });

  it.each([
    ['speed', 'a turn at 15 kt', 'stand-1-to-a1', { turnSpeedKt: 15 }],
    ['speed', 'reaching the cap', 'a4-to-stand-3', { straightSpeedKt: 35 }],
    ['centerLine', 'driving 4 m beside the line', 'stand-1-to-a1', { offsetM: 4 }],
    ['stopBars', 'crossing a lit stop bar', 'line-up-09', { requestsClearance: false }],
    ['route', 'overrunning the stand', 'a3-to-stand-8', { overrunM: 8 }],
  ])('fails only %s after %s', (expectedId, _mistake, clearanceId, style) => {
    expect(getFailedIds(finishClearance(clearanceId, style))).toEqual([expectedId]);
  });

  it('explains a missed turn', () => {
    expect(getDebrief(missExit())?.items[0].summary).toMatch('You left the cleared route');
  });

  it('fails the centre line after a reset', () => {
    const state = resetToPavement(finishClearance('line-up-09', { offsetM: 12 }));
    expect(getDebrief(state)?.items[2]).toMatchObject({
      isPassed: false,
      summary: expect.stringMatching('1 reset'),
    });
  });

  it('ends the track where the aircraft stopped', () => {
    const state = finishClearance('line-up-09');
    expect(getDebrief(state)?.trackPoints.at(-1)).toEqual(state.motion.position);
  });
});
