import {
  findTouchdownDistanceM,
  getDescentDistanceM,
  getFlightState,
  METRES_PER_NM,
  ON_PROFILE_PATH,
  type FlightPath,
  type FlightState,
} from './flightPath';
import type { LowVisibilityMinimum } from './lowVisibility';
import { createMagnifiedCamera, createWindscreenCamera, type SightCamera } from './sightCamera';
import { MPS_PER_KT } from '../taxi/motion';

export const FAST_PLAYBACK_RATE = 4;

const START_DISTANCE_M = 10 * METRES_PER_NM;
/** What an offset of 1 adds to the on-profile path. A steeper path needs an earlier flare. */
const FULL_OFFSET: FlightPath = { angleDeg: 1, crossingHeightFt: 25, flareHeightFt: 8.5 };
/** Above 1, it gives the last mile more of the slider. */
const PROGRESS_EXPONENT = 2.5;
/** Below this height playback is in real time, so that the callouts have their true rhythm. */
const MIN_FAST_HEIGHT_FT = 500;
/** A longer frame advances this far, so that a stall does not skip a callout. */
const MAX_STEP_S = 0.25;
/** Where a minimum without a DH is shown: the lights have just come into sight. */
const NO_DH_HEIGHT_FT = 30;
/** The magnified view doubles its zoom at this distance, and ends nearer than twice it. */
const ZOOM_DISTANCE_M = 500;

export interface LiveApproach {
  /** From -1, lowest, to 1, highest. */
  offset: number;
  path: FlightPath;
  touchdownDistanceM: number;
  distanceM: number;
  isPlaying: boolean;
  isFast: boolean;
  isMagnified: boolean;
}

export function createLiveApproach(): LiveApproach {
  return {
    offset: 0,
    path: ON_PROFILE_PATH,
    touchdownDistanceM: findTouchdownDistanceM(ON_PROFILE_PATH),
    distanceM: START_DISTANCE_M,
    isPlaying: false,
    isFast: false,
    isMagnified: false,
  };
}

export function getLiveState({ path, distanceM }: LiveApproach): FlightState {
  return getFlightState(path, distanceM);
}

export function hasLanded({ distanceM, touchdownDistanceM }: LiveApproach): boolean {
  return distanceM <= touchdownDistanceM;
}

export function canPlayFast(approach: LiveApproach): boolean {
  return getLiveState(approach).heightFt > MIN_FAST_HEIGHT_FT;
}

export function canMagnify({ distanceM }: LiveApproach): boolean {
  return distanceM > 2 * ZOOM_DISTANCE_M;
}

/** An aircraft that has landed moves to the new path's touchdown. */
export function setOffset(approach: LiveApproach, offset: number): LiveApproach {
  const path = {
    angleDeg: ON_PROFILE_PATH.angleDeg + offset * FULL_OFFSET.angleDeg,
    crossingHeightFt: ON_PROFILE_PATH.crossingHeightFt + offset * FULL_OFFSET.crossingHeightFt,
    flareHeightFt: ON_PROFILE_PATH.flareHeightFt + offset * FULL_OFFSET.flareHeightFt,
  };
  const touchdownDistanceM = findTouchdownDistanceM(path);
  const distanceM = hasLanded(approach)
    ? touchdownDistanceM
    : Math.max(approach.distanceM, touchdownDistanceM);
  return { ...approach, offset, path, touchdownDistanceM, distanceM };
}

/** From 0 at 10 NM to 1 at touchdown. */
export function getProgress({ distanceM, touchdownDistanceM }: LiveApproach): number {
  return (
    1 -
    ((distanceM - touchdownDistanceM) / (START_DISTANCE_M - touchdownDistanceM)) ** (1 / PROGRESS_EXPONENT)
  );
}

/** Pauses at `progress`. */
export function setProgress(approach: LiveApproach, progress: number): LiveApproach {
  const { touchdownDistanceM } = approach;
  const remainingM = (START_DISTANCE_M - touchdownDistanceM) * (1 - progress) ** PROGRESS_EXPONENT;
  return { ...approach, distanceM: touchdownDistanceM + remainingM, isPlaying: false };
}

/** Pauses on the profile at the decision height. */
export function moveToMinimum(approach: LiveApproach, minimum: LowVisibilityMinimum): LiveApproach {
  const distanceM = getDescentDistanceM(ON_PROFILE_PATH, minimum.decisionHeightFt ?? NO_DH_HEIGHT_FT);
  return { ...setOffset(approach, 0), distanceM, isPlaying: false };
}

/** After a landing, playback starts again from 10 NM. */
export function togglePlayback(approach: LiveApproach): LiveApproach {
  const distanceM = hasLanded(approach) ? START_DISTANCE_M : approach.distanceM;
  return { ...approach, distanceM, isPlaying: !approach.isPlaying };
}

export function advanceApproach(approach: LiveApproach, elapsedS: number): LiveApproach {
  if (!approach.isPlaying) return approach;
  const rate = approach.isFast && canPlayFast(approach) ? FAST_PLAYBACK_RATE : 1;
  const stepM = getLiveState(approach).groundSpeedKt * MPS_PER_KT * Math.min(elapsedS, MAX_STEP_S) * rate;
  const distanceM = Math.max(approach.distanceM - stepM, approach.touchdownDistanceM);
  return { ...approach, distanceM, isPlaying: distanceM > approach.touchdownDistanceM };
}

export function createLiveCamera(approach: LiveApproach): SightCamera {
  const state = getLiveState(approach);
  return approach.isMagnified && canMagnify(approach)
    ? createMagnifiedCamera(state, 1 + state.distanceM / ZOOM_DISTANCE_M)
    : createWindscreenCamera(state);
}
