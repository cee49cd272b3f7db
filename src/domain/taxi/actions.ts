import { findResetPose } from './location';
import { createMotion } from './motion';
import { findStand, planPushback } from './pushback';
import { findLitStopBarAhead } from './stopBars';
import type { TaxiState } from './taxiState';

/** In free taxi the tug turns the aircraft west, toward runway 09. */
const DEFAULT_PUSHBACK_HEADING_DEG = 270;

// Each action returns `state` itself when it does not apply.

export function toggleParkingBrake(state: TaxiState): TaxiState {
  return state.pushback ? state : { ...state, isParkingBrakeSet: !state.isParkingBrakeSet };
}

export function canPushBack({ motion, pushback, hazard, run }: TaxiState): boolean {
  return motion.speedMps === 0 && !pushback && !hazard && !run?.isFinished && findStand(motion) !== undefined;
}

/** Releases the parking brake for the tow, which sets it again at its end. */
export function startPushback(state: TaxiState): TaxiState {
  if (!canPushBack(state)) return state;
  const { run } = state;
  const isOutbound = run !== undefined && findStand(run.route.startPose) !== undefined;
  const headingDeg = isOutbound ? run.route.initialHeadingDeg : DEFAULT_PUSHBACK_HEADING_DEG;
  return { ...state, isParkingBrakeSet: false, pushback: planPushback(state.motion, headingDeg) };
}

export function requestClearance(state: TaxiState): TaxiState {
  const stopBar = findLitStopBarAhead(state.motion, state.clearedStopBarIds);
  return stopBar ? { ...state, clearedStopBarIds: [...state.clearedStopBarIds, stopBar.id] } : state;
}

/** Sets the parking brake, since the thrust lever may still be forward. */
export function resetToPavement(state: TaxiState): TaxiState {
  const motion = createMotion(findResetPose(state.motion));
  return {
    ...state,
    motion,
    previousMotion: motion,
    hazard: undefined,
    pushback: undefined,
    isParkingBrakeSet: true,
  };
}
