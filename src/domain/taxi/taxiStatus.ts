import { canPushBack } from './actions';
import { isAtStartStand, ROUTE_TOLERANCE_M, type ClearanceRun } from './clearanceRun';
import type { Hazard } from './hazards';
import { getLocationLabel } from './location';
import { getSpeedKt, MAX_SPEED_KT } from './motion';
import { findLitStopBarAhead } from './stopBars';
import type { TaxiState } from './taxiState';

/** Less than a fifth of the tiller's authority remains above this speed. */
const STEERING_HINT_SPEED_KT = MAX_SPEED_KT - 2;
/** An instruction counts down in metres below this distance, and in tens of metres above it. */
const FINE_DISTANCE_M = 20;

/** Primitives only, so that a shallow comparison tells when the screen must render. */
export interface TaxiStatus {
  /** Why the aircraft is held until `resetToPavement`. */
  hazard: Hazard | undefined;
  hasStopBarWarning: boolean;
  isTooFastToSteer: boolean;
  canPushBack: boolean;
  isPushingBack: boolean;
  canRequestClearance: boolean;
  isParkingBrakeSet: boolean;
  locationLabel: string;
  /** Undefined in free taxi, and once the clearance is finished. */
  instruction: string | undefined;
  /** Undefined where the instruction applies now. */
  instructionDistanceM: number | undefined;
  isFinished: boolean;
}

interface Instruction {
  text: string;
  remainingM?: number;
}

function getInstruction(state: TaxiState, run: ClearanceRun): Instruction {
  if (state.pushback) return { text: 'Pushing back' };
  if (isAtStartStand(run, state.motion)) return { text: 'Push back from the stand' };
  if (run.deviationM > ROUTE_TOLERANCE_M) return { text: 'Return to the cleared route' };

  const { turns, stopBar, end } = run.route;
  const turn = turns.find(({ endDistanceM }) => run.distanceM < endDistanceM);
  const next = turn
    ? { text: turn.instruction, distanceM: turn.startDistanceM }
    : { text: end.instruction, distanceM: end.distanceM };
  const isStopBarNext =
    stopBar !== undefined &&
    stopBar.distanceM > run.distanceM &&
    stopBar.distanceM < next.distanceM &&
    !state.clearedStopBarIds.includes(stopBar.id);
  if (isStopBarNext)
    return { text: 'Request clearance before the stop bar', remainingM: stopBar.distanceM - run.distanceM };
  return { text: next.text, remainingM: next.distanceM - run.distanceM };
}

function roundDistance(distanceM: number | undefined): number | undefined {
  if (distanceM === undefined || distanceM < 0.5) return undefined;
  return distanceM < FINE_DISTANCE_M ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
}

export function getTaxiStatus(state: TaxiState): TaxiStatus {
  const { motion, run } = state;
  const instruction = run && !run.isFinished ? getInstruction(state, run) : undefined;
  return {
    hazard: state.hazard,
    hasStopBarWarning: state.stepCount < state.stopBarWarningEndStep,
    isTooFastToSteer: getSpeedKt(motion) > STEERING_HINT_SPEED_KT,
    canPushBack: canPushBack(state),
    isPushingBack: state.pushback !== undefined,
    canRequestClearance: findLitStopBarAhead(motion, state.clearedStopBarIds) !== undefined,
    isParkingBrakeSet: state.isParkingBrakeSet,
    locationLabel: getLocationLabel(motion.position),
    instruction: instruction?.text,
    instructionDistanceM: roundDistance(instruction?.remainingM),
    isFinished: run?.isFinished ?? false,
  };
}
