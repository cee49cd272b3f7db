import { getPoseAt } from '../../../src/domain/airport/polyline';
import { getHeadingDeg, getOffsetPoint } from '../../../src/domain/airport/pose';
import { getTurnAngleDeg } from '../../../src/domain/geometry/polar';
import { AIRCRAFT_GEOMETRY } from '../../../src/domain/scene/sceneFrame';
import { requestClearance, startPushback, toggleParkingBrake } from '../../../src/domain/taxi/actions';
import { advanceTaxi } from '../../../src/domain/taxi/advanceTaxi';
import type { ClearanceRun } from '../../../src/domain/taxi/clearanceRun';
import {
  createMotion,
  MAX_NOSE_WHEEL_DEG,
  MPS_PER_KT,
  type TaxiControls,
} from '../../../src/domain/taxi/motion';
import { createTaxiState, type TaxiState } from '../../../src/domain/taxi/taxiState';
import { getTaxiStatus } from '../../../src/domain/taxi/taxiStatus';

const FRAME_S = 0.1;
const MAX_DURATION_S = 900;
const LOOK_AHEAD_M = 10;
const PLANNED_DECELERATION = 0.5;

export const IDLE: TaxiControls = { tiller: 0, thrust: 0, brake: 0 };

export interface DrivingStyle {
  straightSpeedKt: number;
  turnSpeedKt: number;
  /** To the right of the centre line. */
  offsetM: number;
  overrunM: number;
  requestsClearance: boolean;
}

const CAREFUL_STYLE: DrivingStyle = {
  straightSpeedKt: 19,
  turnSpeedKt: 8,
  offsetM: 0,
  overrunM: 0,
  requestsClearance: true,
};

/** Places the aircraft at (`x`, `y`) with the parking brake released. */
export function createRollingState(x: number, y: number, headingDeg: number, speedKt = 0): TaxiState {
  const motion = { ...createMotion({ position: { x, y }, headingDeg }), speedMps: speedKt * MPS_PER_KT };
  return {
    ...toggleParkingBrake(createTaxiState({ startId: 'threshold-09' })),
    motion,
    previousMotion: motion,
  };
}

export function holdControls(
  state: TaxiState,
  controls: Partial<TaxiControls>,
  durationS: number,
  frameS = FRAME_S,
): TaxiState {
  let nextState = state;
  for (let index = 0; index < Math.round(durationS / frameS); index += 1) {
    nextState = advanceTaxi(nextState, { ...IDLE, ...controls }, frameS);
  }
  return nextState;
}

function getTargetSpeedMps({ route, distanceM }: ClearanceRun, style: DrivingStyle): number {
  const getApproachSpeed = (speedMps: number, atDistanceM: number) =>
    Math.sqrt(speedMps ** 2 + 2 * PLANNED_DECELERATION * Math.max(atDistanceM - distanceM, 0));
  return Math.min(
    style.straightSpeedKt * MPS_PER_KT,
    getApproachSpeed(0, route.end.distanceM + style.overrunM),
    ...route.turns
      .filter((turn) => turn.endDistanceM > distanceM)
      .map((turn) => getApproachSpeed(style.turnSpeedKt * MPS_PER_KT, turn.startDistanceM - LOOK_AHEAD_M)),
  );
}

function chooseControls({ motion }: TaxiState, run: ClearanceRun, style: DrivingStyle): TaxiControls {
  const target = getOffsetPoint(
    getPoseAt(run.route.segments, run.distanceM + LOOK_AHEAD_M),
    0,
    style.offsetM,
  );
  const noseWheel = getOffsetPoint(motion, AIRCRAFT_GEOMETRY.wheelbaseM);
  const steering = getTurnAngleDeg(motion.headingDeg, getHeadingDeg(noseWheel, target)) / MAX_NOSE_WHEEL_DEG;
  const targetSpeedMps = getTargetSpeedMps(run, style);
  const speedErrorMps = targetSpeedMps - motion.speedMps;
  return {
    tiller: Math.sign(steering) * Math.sqrt(Math.abs(steering)),
    thrust: speedErrorMps / 2,
    brake: targetSpeedMps === 0 ? 1 : -speedErrorMps,
  };
}

function operateSwitches(state: TaxiState, style: DrivingStyle): TaxiState {
  const status = getTaxiStatus(state);
  if (status.instruction === 'Push back from the stand') return startPushback(state);
  if (status.isParkingBrakeSet) return toggleParkingBrake(state);
  return style.requestsClearance && status.instruction?.startsWith('Request')
    ? requestClearance(state)
    : state;
}

/** Drives with the user's controls only, until the end or a hazard. Returns the state of every frame. */
export function driveClearance(clearanceId: string, styleChanges: Partial<DrivingStyle> = {}): TaxiState[] {
  const style = { ...CAREFUL_STYLE, ...styleChanges };
  let state = createTaxiState({ clearanceId });
  const states = [state];
  while (state.run && !state.run.isFinished && !state.hazard && states.length < MAX_DURATION_S / FRAME_S) {
    state = advanceTaxi(operateSwitches(state, style), chooseControls(state, state.run, style), FRAME_S);
    states.push(state);
  }
  return states;
}
