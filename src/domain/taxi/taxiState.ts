import { createClearanceRun, type ClearanceRun } from './clearanceRun';
import { getTaxiClearance } from './clearances';
import type { Hazard } from './hazards';
import { createMotion, type Motion, type TaxiControls } from './motion';
import type { Pushback } from './pushback';
import type { Pose } from '../airport/airport';
import { getStartPosition } from '../airport/getAirport';
import type { Point } from '../geometry/rect';

export type TaxiStart = { startId: string } | { clearanceId: string };

export interface TaxiState {
  stepCount: number;
  /** Elapsed time that does not yet fill a step. */
  remainderS: number;
  controls: TaxiControls;
  motion: Motion;
  previousMotion: Motion;
  isParkingBrakeSet: boolean;
  pushback?: Pushback;
  /** Holds the aircraft until `resetToPavement`. */
  hazard?: Hazard;
  hazardCount: number;
  /** Keeps its identity until a bar changes. */
  clearedStopBarIds: readonly string[];
  stopBarViolationCount: number;
  stopBarWarningEndStep: number;
  /** The main gear's path in a clearance. Keeps its identity until a point is added. */
  trackPoints: readonly Point[];
  /** Undefined in free taxi. */
  run?: ClearanceRun;
}

function createStateAt(pose: Pose): TaxiState {
  const motion = createMotion(pose);
  return {
    stepCount: 0,
    remainderS: 0,
    controls: { tiller: 0, thrust: 0, brake: 0 },
    motion,
    previousMotion: motion,
    isParkingBrakeSet: true,
    hazardCount: 0,
    clearedStopBarIds: [],
    stopBarViolationCount: 0,
    stopBarWarningEndStep: 0,
    trackPoints: [],
  };
}

/** The aircraft starts at rest, with the parking brake set. */
export function createTaxiState(start: TaxiStart): TaxiState {
  if ('startId' in start) return createStateAt(getStartPosition(start.startId));
  const run = createClearanceRun(getTaxiClearance(start.clearanceId));
  const { startPose } = run.route;
  return { ...createStateAt(startPose), run, trackPoints: [startPose.position] };
}
