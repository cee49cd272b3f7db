import { stepClearanceRun } from './clearanceRun';
import { findHazard } from './hazards';
import { getSpeedKt, STEP_S, stepMotion, type TaxiControls } from './motion';
import { stepPushback, type Pushback } from './pushback';
import { findCrossedStopBar, relightStopBars } from './stopBars';
import type { TaxiState } from './taxiState';
import { getDistance } from '../airport/pose';
import { clampValue } from '../geometry/clampValue';
import { interpolatePoint } from '../geometry/offsets';
import { getTurnAngleDeg, normalizeAngle } from '../geometry/polar';
import type { AircraftPose } from '../scene/sceneFrame';

const MAX_ELAPSED_S = 0.25;
/** Absorbs rounding, so that frame times that add up to a whole step always run it. */
const TIME_TOLERANCE_S = 1e-9;
const STOP_BAR_WARNING_STEP_COUNT = Math.round(8 / STEP_S);
const TRACK_SPACING_M = 8;

function stepTow(state: TaxiState, activePushback: Pushback): TaxiState {
  const { motion, pushback } = stepPushback(state.motion, activePushback);
  return { ...state, motion, pushback, isParkingBrakeSet: !pushback };
}

function stepDrive(state: TaxiState): TaxiState {
  const { controls, clearedStopBarIds } = state;
  const motion = stepMotion(state.motion, state.isParkingBrakeSet ? { ...controls, brake: 1 } : controls);
  const hazard = findHazard(motion);
  if (hazard) {
    return { ...state, motion: { ...state.motion, speedMps: 0 }, hazard, hazardCount: state.hazardCount + 1 };
  }
  const nextState = {
    ...state,
    motion,
    clearedStopBarIds: relightStopBars(motion, clearedStopBarIds),
    run: state.run && stepClearanceRun(state.run, motion),
  };
  if (!findCrossedStopBar(state.motion, motion, clearedStopBarIds)) return nextState;
  return {
    ...nextState,
    stopBarViolationCount: state.stopBarViolationCount + 1,
    stopBarWarningEndStep: state.stepCount + STOP_BAR_WARNING_STEP_COUNT,
  };
}

function extendTrack(state: TaxiState): TaxiState {
  const { trackPoints, motion, run } = state;
  const lastPoint = trackPoints.at(-1);
  if (!run || !lastPoint) return state;
  if (!run.isFinished && getDistance(lastPoint, motion.position) < TRACK_SPACING_M) return state;
  return { ...state, trackPoints: [...trackPoints, motion.position] };
}

function stepTaxi(previousState: TaxiState): TaxiState {
  if (previousState.run?.isFinished) return previousState;
  const state = {
    ...previousState,
    stepCount: previousState.stepCount + 1,
    previousMotion: previousState.motion,
  };
  if (state.hazard) return state;
  return extendTrack(state.pushback ? stepTow(state, state.pushback) : stepDrive(state));
}

/** Runs as many fixed steps as fit. `elapsedS` is capped, so the aircraft does not jump after a pause. */
export function advanceTaxi(
  state: TaxiState,
  { tiller, thrust, brake }: TaxiControls,
  elapsedS: number,
): TaxiState {
  const availableS = state.remainderS + clampValue(elapsedS, 0, MAX_ELAPSED_S);
  const stepCount = Math.floor((availableS + TIME_TOLERANCE_S) / STEP_S);
  let nextState: TaxiState = {
    ...state,
    controls: {
      tiller: clampValue(tiller, -1, 1),
      thrust: clampValue(thrust, 0, 1),
      brake: clampValue(brake, 0, 1),
    },
    remainderS: availableS - stepCount * STEP_S,
  };
  for (let index = 0; index < stepCount; index += 1) nextState = stepTaxi(nextState);
  return nextState;
}

/** Interpolates between the last two steps. */
export function getAircraftPose({ motion, previousMotion, remainderS, controls }: TaxiState): AircraftPose {
  const fraction = remainderS / STEP_S;
  const yawDeg = getTurnAngleDeg(previousMotion.headingDeg, motion.headingDeg);
  return {
    position: interpolatePoint(previousMotion.position, motion.position, fraction),
    heightM: 0,
    headingDeg: normalizeAngle(previousMotion.headingDeg + yawDeg * fraction),
    pitchDeg: 0,
    noseWheelDeg: motion.noseWheelDeg,
    groundSpeedKt: getSpeedKt(motion),
    tiller: controls.tiller,
    thrust: controls.thrust,
  };
}
