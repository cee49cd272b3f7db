import { getByIdent } from '../../../src/domain/navigation/databaseQueries';
import { createRoute } from '../../../src/domain/navigation/route';
import { predictFlight } from '../../../src/domain/performance/predictFlight';
import {
  findPseudoWaypoint,
  type Prediction,
  type PredictionInput,
} from '../../../src/domain/performance/prediction';
import { database, model } from '../mcdu/mcduFixture';

const origin = getByIdent(database.airports, 'XAVN');
const destination = getByIdent(database.airports, 'XBRK');

function predict(changes: Partial<PredictionInput> = {}): Prediction {
  const speedLimits = [{ speedKt: 250, belowAltitudeFt: 10000 }];
  return predictFlight(model, {
    route: createRoute(origin, destination),
    start: {
      position: origin.position,
      altitudeFt: origin.elevationFt,
      fuelKg: 7000,
      timeMin: 0,
      stage: 'climb',
    },
    zeroFuelWeightKg: 58500,
    costIndex: 30,
    cruiseAltitudeFt: 35000,
    isaDeviationC: 0,
    winds: { climb: [], cruise: [], descent: [] },
    tripWindKt: 0,
    selectedSpeeds: {},
    climbSpeedLimits: speedLimits,
    descentSpeedLimits: speedLimits,
    getApproachSpeedKt: () => 138,
    ...changes,
  });
}

describe('predictFlight', () => {
  const baseline = predict();

  it.each([
    ['trip fuel in kg', 7000 - baseline.destination.fuelKg, 2600, 3300],
    ['trip time in minutes', baseline.destination.timeMin, 58, 72],
    ['distance to the top of climb in NM', findPseudoWaypoint(baseline, 'T/C')?.distanceNm, 100, 150],
    [
      'descent length in NM',
      baseline.destination.distanceNm - (findPseudoWaypoint(baseline, 'T/D')?.distanceNm ?? 0),
      95,
      125,
    ],
  ])('gives a believable %s for 420 NM', (_name, value, minimum, maximum) => {
    expect(value).toBeGreaterThan(minimum);
    expect(value).toBeLessThan(maximum);
  });

  it.each<[string, Partial<PredictionInput>]>([
    ['a higher weight', { zeroFuelWeightKg: 62000 }],
    ['a higher cost index', { costIndex: 100 }],
    ['a lower level', { cruiseAltitudeFt: 25000 }],
    ['a headwind', { tripWindKt: -40 }],
  ])('burns more fuel with %s', (_name, changes) => {
    expect(predict(changes).destination.fuelKg).toBeLessThan(baseline.destination.fuelKg);
  });

  it.each<[string, Partial<PredictionInput>]>([
    ['a higher cost index', { costIndex: 100 }],
    ['a tailwind', { tripWindKt: 40 }],
  ])('arrives earlier with %s', (_name, changes) => {
    expect(predict(changes).destination.timeMin).toBeLessThan(baseline.destination.timeMin);
  });

  it('crosses the threshold at 50 ft', () => {
    expect(baseline.destination.altitudeFt).toBeCloseTo(destination.elevationFt + 50);
  });

  it('has no top of climb on a sector too short for the cruise level', () => {
    const route = createRoute(destination, getByIdent(database.airports, 'XCLM'));
    const start = {
      position: destination.position,
      altitudeFt: 320,
      fuelKg: 4000,
      timeMin: 0,
      stage: 'climb' as const,
    };
    expect(findPseudoWaypoint(predict({ route, start }), 'T/C')).toBeUndefined();
  });
});
