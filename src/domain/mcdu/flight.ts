import type { Coordinates } from '../navigation/coordinates';
import type { Fix, Navaid, Station } from '../navigation/navigationDatabase';
import type { Route } from '../navigation/route';
import type { LandingConfiguration } from '../performance/characteristicSpeeds';
import type { FuelPolicy } from '../performance/fuelPlan';
import type { FlightStage, SpeedSchedule } from '../performance/performanceModel';
import type { FlightPoint, SpeedLimit } from '../performance/prediction';
import type { Wind, WindLevel } from '../performance/wind';

export const FLIGHT_PHASES = [
  'preflight',
  'takeoff',
  'climb',
  'cruise',
  'descent',
  'approach',
  'goAround',
] as const;
export type FlightPhase = (typeof FLIGHT_PHASES)[number];

export interface Aircraft {
  position: Coordinates;
  trackDeg: number;
  altitudeFt: number;
  fuelKg: number;
  utcMin: number;
  /** The record of the last waypoint passed. */
  overflight: { ident: string; point: FlightPoint };
}

export interface ClimbOutAltitudes {
  thrustReductionFt?: number;
  accelerationFt?: number;
  engineOutAccelerationFt?: number;
}

/** A route with the entries that belong to it. An absent entry has its default or is still missing. */
export interface Plan {
  route?: Route;
  flightNumber?: string;
  costIndex?: number;
  cruiseAltitudeFt?: number;
  cruiseTemperatureC?: number;
  tropopauseFt?: number;
  groundTemperatureC?: number;
  winds: Record<FlightStage, WindLevel[]>;
  tripWindKt?: number;
  selectedSpeeds: Partial<Record<FlightStage, Partial<SpeedSchedule>>>;
  climbSpeedLimit?: SpeedLimit;
  descentSpeedLimit?: SpeedLimit;
  v1Kt?: number;
  vrKt?: number;
  v2Kt?: number;
  takeoffShiftM?: number;
  takeoffFlaps?: number;
  /** Positive is nose up. */
  stabilizerTrim?: number;
  flexTemperatureC?: number;
  departureTransitionAltitudeFt?: number;
  takeoffAltitudes: ClimbOutAltitudes;
  cabinDescentRateFtPerMin?: number;
  /** In hPa or inHg, as entered. */
  arrivalQnh?: number;
  arrivalTemperatureC?: number;
  arrivalWind?: Wind;
  arrivalTransitionAltitudeFt?: number;
  vappKt?: number;
  baroMinimumFt?: number;
  radioMinimum?: number | 'NO';
  landingConfiguration: LandingConfiguration;
  goAroundAltitudes: ClimbOutAltitudes;
}

export interface Load extends FuelPolicy {
  zeroFuelWeightKg?: number;
  zeroFuelCgPercent?: number;
  blockFuelKg?: number;
  taxiFuelKg: number;
}

/** A receiver that the crew has tuned. A frequency that no station uses has no ident. */
export interface Tuning extends Partial<Pick<Station, 'ident'>>, Pick<Navaid, 'frequency'> {
  courseDeg?: number;
  isBfoOn?: boolean;
}

export type Receiver = 'vor1' | 'vor2' | 'landingSystem' | 'adf1' | 'adf2';

export interface Flight {
  phase: FlightPhase;
  /** Absent before takeoff. */
  aircraft?: Aircraft;
  isIrsAligned: boolean;
  active: Plan;
  temporaryRoute?: Route;
  secondary?: Plan;
  /** Kept during a go-around, so that another phase starts from the flight as it was planned. */
  planBeforeGoAround?: Plan;
  load: Load;
  tunings: Partial<Record<Receiver, Tuning>>;
  progressFix?: Fix;
  requiredAccuracyNm?: number;
}

export const DEFAULT_SPEED_LIMIT: SpeedLimit = { speedKt: 250, belowAltitudeFt: 10000 };
export const DEFAULT_TAXI_FUEL_KG = 200;

export const EMPTY_PLAN: Plan = {
  winds: { climb: [], cruise: [], descent: [] },
  selectedSpeeds: {},
  climbSpeedLimit: DEFAULT_SPEED_LIMIT,
  descentSpeedLimit: DEFAULT_SPEED_LIMIT,
  takeoffAltitudes: {},
  landingConfiguration: 'FULL',
  goAroundAltitudes: {},
};

export function isPhaseAfter(phase: FlightPhase, otherPhase: FlightPhase): boolean {
  return FLIGHT_PHASES.indexOf(phase) > FLIGHT_PHASES.indexOf(otherPhase);
}
