import { readContent } from '../../scripts/content/readContent';
import { replaySteps } from '../../src/domain/mcdu/replay';
import { EMPTY_SCRATCHPAD } from '../../src/domain/mcdu/scratchpad';
import type { McduState } from '../../src/domain/mcdu/state';
import type { Leg } from '../../src/domain/navigation/route';
import { describePath, mcdu } from '../domain/mcdu/mcduFixture';

const DEPARTURE_PATH = 'XAVN09 AV091 AV092 TOLKA';
const AIRWAYS_PATH = 'ELVAN GIRSA MDW SOLBI DARUN VEKTA ORLEN';
const ARRIVAL_PATH = 'PIMAS BK401 LUNDA BK410 CF27 FF27 XBRK27';
const PREPARED_FLIGHT = mcdu.createMcduState('preflightComplete').flight;

// approachSetups.test.ts covers the group "approach".
const walkthroughs = readContent()
  .walkthroughFiles.map(({ data }) => data)
  .filter(({ group }) => group !== 'approach');

function findLeg({ flight }: McduState, ident: string): Leg | undefined {
  return flight.active.route?.legs.find((leg) => leg.ident === ident);
}

function expectFlightUnchanged({ flight }: McduState): void {
  expect(flight).toEqual(PREPARED_FLIGHT);
}

const FINAL_STATE_ASSERTIONS: Record<string, (state: McduState) => void> = {
  scratchpad({ flight }) {
    expect(flight.active).toMatchObject({
      flightNumber: 'TRN320',
      cruiseAltitudeFt: 35000,
      cruiseTemperatureC: -50,
      groundTemperatureC: undefined,
    });
  },
  'error-messages'({ flight }) {
    expect(flight.active).toMatchObject({
      costIndex: 35,
      cruiseAltitudeFt: 35000,
      route: { alternate: { ident: 'XCLM' } },
    });
  },
  'finding-pages': expectFlightUnchanged,
  'reading-flight-plan': expectFlightUnchanged,
  'status-and-init'({ flight }) {
    expect(flight.isIrsAligned).toBe(true);
    expect(flight.active).toMatchObject({
      flightNumber: 'TRN320',
      costIndex: 30,
      cruiseAltitudeFt: 35000,
      route: { companyRouteIdent: 'AVNBRK1', alternate: { ident: 'XCLM' } },
    });
  },
  'flight-plan-entry'(state) {
    expect(describePath(state)).toBe(`XAVN TOLKA ${AIRWAYS_PATH} | XBRK`);
  },
  departure(state) {
    expect(describePath(state)).toBe(`${DEPARTURE_PATH} ${AIRWAYS_PATH} | XBRK`);
  },
  winds({ flight }) {
    expect(flight.active.winds).toEqual({
      climb: [
        { directionDeg: 90, speedKt: 20, altitudeFt: 5000 },
        { directionDeg: 80, speedKt: 40, altitudeFt: 20000 },
      ],
      cruise: [{ directionDeg: 70, speedKt: 60, altitudeFt: 35000 }],
      descent: [{ directionDeg: 60, speedKt: 35, altitudeFt: 20000 }],
    });
  },
  'weights-and-fuel'({ flight }) {
    expect(flight.active.tripWindKt).toBe(-40);
    expect(flight.load).toEqual({
      zeroFuelWeightKg: 58500,
      zeroFuelCgPercent: 29,
      blockFuelKg: 7200,
      taxiFuelKg: 400,
      routeReserve: { percent: 3 },
      finalReserve: { durationMin: 45 },
    });
  },
  'takeoff-performance'({ flight }) {
    expect(flight.active).toMatchObject({
      v1Kt: 140,
      vrKt: 142,
      v2Kt: 145,
      takeoffFlaps: 1,
      stabilizerTrim: 0.5,
      flexTemperatureC: 55,
      takeoffAltitudes: { thrustReductionFt: 1200, accelerationFt: 3200 },
      selectedSpeeds: { climb: { airspeedKt: 250 } },
    });
  },
  'cost-index': expectFlightUnchanged,
  'full-preflight'({ flight }) {
    const winds = { climb: [], cruise: [{ directionDeg: 270, speedKt: 40, altitudeFt: 35000 }], descent: [] };
    expect(flight.isIrsAligned).toBe(true);
    expect(flight.active).toEqual({ ...PREPARED_FLIGHT.active, winds });
    expect(flight.load).toEqual(PREPARED_FLIGHT.load);
    expect(flight.secondary?.route).toEqual(PREPARED_FLIGHT.active.route);
  },
  waypoints(state) {
    expect(describePath(state)).toBe(`GIRSA MDW RUMAX DARUN VEKTA ORLEN ${ARRIVAL_PATH}`);
    expect(findLeg(state, 'RUMAX')?.isOverfly).toBe(true);
  },
  'direct-to'(state) {
    expect(describePath(state)).toBe(`T-P INTCPT ORLEN ${ARRIVAL_PATH}`);
  },
  holds(state) {
    expect(findLeg(state, 'ORLEN')?.hold).toBeUndefined();
    expect(findLeg(state, 'LUNDA')?.hold).toMatchObject({ source: 'database', inboundCourseDeg: 83 });
  },
  'secondary-flight-plan'(state) {
    expect(describePath(state)).toBe(`XAVN27 AV271 AV272 AV273 TOLKA ${AIRWAYS_PATH} ${ARRIVAL_PATH}`);
    expect(state.flight.active).toMatchObject({ v1Kt: 138, vrKt: 141, v2Kt: 144 });
    expect(state.flight.secondary).toBeUndefined();
  },
  'changing-arrival'(state) {
    expect(describePath(state)).toBe('GIRSA MDW SOLBI DARUN JOTUN BASIK BK402 MORVA BK411 CF27 FF27 XBRK27');
  },
  diversion(state) {
    expect(describePath(state)).toBe('GIRSA MDW RUMAX KEPSO CM401 ISKAR CF23 FF23 XCLM23');
  },
  'radio-navigation'({ flight }) {
    expect(flight.tunings).toEqual({ adf1: expect.objectContaining({ ident: 'BW' }) });
    expect(flight.progressFix?.ident).toBe('XBRK27');
  },
  constraints(state) {
    expect(findLeg(state, 'TOLKA')).toMatchObject({ speedConstraintKt: 270, altitudeConstraint: undefined });
    expect(state.flight.active.climbSpeedLimit).toEqual({ speedKt: 230, belowAltitudeFt: 10000 });
  },
  'step-climb'({ flight }) {
    const stepLegs = flight.active.route?.legs.filter((leg) => leg.stepAltitudeFt !== undefined);
    expect(stepLegs).toMatchObject([{ ident: 'MDW', stepAltitudeFt: 37000 }]);
  },
  'cruise-monitoring'({ flight }) {
    expect(flight.active.cruiseAltitudeFt).toBe(25000);
    expect(flight.load.alternateFuelKg).toBeUndefined();
  },
  'descent-preparation'({ flight }) {
    expect(flight.active).toMatchObject({
      selectedSpeeds: { descent: { mach: 0.76, airspeedKt: 270 } },
      arrivalQnh: 1013,
      arrivalTemperatureC: 12,
      arrivalWind: { directionDeg: 270, speedKt: 24 },
      baroMinimumFt: 520,
      landingConfiguration: 'CONF3',
    });
    expect(flight.progressFix?.ident).toBe('XBRK27');
  },
};

describe('the walkthroughs', () => {
  it('each have a final state assertion', () => {
    expect(new Set(Object.keys(FINAL_STATE_ASSERTIONS))).toEqual(new Set(walkthroughs.map(({ id }) => id)));
  });
});

describe.each(walkthroughs)('the walkthrough $id', (walkthrough) => {
  const finalState = replaySteps(mcdu, walkthrough, walkthrough.steps.length);

  it('ends with the expected entries and route', () => {
    expect.hasAssertions();
    FINAL_STATE_ASSERTIONS[walkthrough.id]?.(finalState);
  });

  it('ends with an empty scratchpad', () => {
    expect(finalState.scratchpad).toEqual(EMPTY_SCRATCHPAD);
  });

  it('ends without a temporary plan', () => {
    expect(finalState.flight.temporaryRoute).toBeUndefined();
  });
});
