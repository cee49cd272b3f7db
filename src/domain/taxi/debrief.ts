import { CENTER_LINE_TOLERANCE_M, ROUTE_TOLERANCE_M, type ClearanceRun } from './clearanceRun';
import { STEP_S } from './motion';
import type { TaxiState } from './taxiState';
import type { Point } from '../geometry/rect';
import { formatCount, formatQuantity } from '../units/formatNumber';

/** Equal to the limits `taxi-speed-straight` and `taxi-speed-sharp-turn`. */
export const USUAL_SPEEDS_KT = { straight: 30, sharpTurn: 10 };

const MIN_CENTERED_PERCENT = 85;
const SPEED_TOLERANCE_KT = 0.01;

interface Verdict {
  isPassed: boolean;
  summary: string;
}

export interface DebriefItem extends Verdict {
  id: 'route' | 'speed' | 'centerLine' | 'stopBars';
  label: string;
}

export interface Debrief {
  items: DebriefItem[];
  isPassed: boolean;
  /** In whole seconds. */
  durationS: number;
  routePoints: readonly Point[];
  trackPoints: readonly Point[];
}

function formatSpeed(speedKt: number): string {
  return formatQuantity(Math.round(speedKt), 'kt');
}

function assessRoute({ route, distanceM, maxDeviationM, isFinished }: ClearanceRun): Verdict {
  if (maxDeviationM > ROUTE_TOLERANCE_M) {
    return {
      isPassed: false,
      summary: 'You left the cleared route, where other traffic may have been cleared.',
    };
  }
  if (!isFinished) return { isPassed: false, summary: 'You did not reach the end of the clearance.' };
  const overrunM = distanceM - route.end.distanceM;
  if (overrunM > route.end.overrunToleranceM) {
    return {
      isPassed: false,
      summary: `You stopped ${formatQuantity(Math.round(overrunM), 'm')} past the end of the clearance.`,
    };
  }
  return { isPassed: true, summary: 'You followed the cleared route and stopped in the right place.' };
}

function assessSpeed({ maxSpeedKt, maxTurnSpeedKt }: ClearanceRun): Verdict {
  const { straight, sharpTurn } = USUAL_SPEEDS_KT;
  if (Math.round(maxTurnSpeedKt) > sharpTurn) {
    return {
      isPassed: false,
      summary: `You took a 90° turn at ${formatSpeed(maxTurnSpeedKt)}: brake to ${formatSpeed(sharpTurn)} before it begins.`,
    };
  }
  // The cap equals the usual highest speed, so reaching it means that the aircraft would have exceeded it.
  if (maxSpeedKt > straight - SPEED_TOLERANCE_KT) {
    return {
      isPassed: false,
      summary: `You were still accelerating at ${formatSpeed(straight)}, the usual highest taxi speed: reduce thrust earlier.`,
    };
  }
  return {
    isPassed: true,
    summary: `Your highest speed was ${formatSpeed(maxSpeedKt)}, and ${formatSpeed(maxTurnSpeedKt)} in a 90° turn.`,
  };
}

function assessCenterLine(
  { centeredDistanceM, drivenDistanceM }: ClearanceRun,
  hazardCount: number,
): Verdict {
  if (hazardCount > 0) {
    return {
      isPassed: false,
      summary: `You needed ${formatCount(hazardCount, 'reset')}: only the centre line keeps the wheels and wing tips clear.`,
    };
  }
  if (drivenDistanceM === 0) return { isPassed: false, summary: 'You did not taxi.' };
  const percent = Math.floor((centeredDistanceM / drivenDistanceM) * 100);
  const result = `The nose wheel was within ${formatQuantity(CENTER_LINE_TOLERANCE_M, 'm')} of the line for ${percent}% of the way`;
  return percent >= MIN_CENTERED_PERCENT
    ? { isPassed: true, summary: `${result}.` }
    : { isPassed: false, summary: `${result}: aim for ${MIN_CENTERED_PERCENT}% or more.` };
}

function assessStopBars(violationCount: number): Verdict {
  if (violationCount === 0) return { isPassed: true, summary: 'You crossed no lit stop bar.' };
  return {
    isPassed: false,
    summary: `You crossed ${formatCount(violationCount, 'lit stop bar')}: even with a clearance, wait until the red lights go out.`,
  };
}

/** Returns undefined in free taxi. An unfinished clearance fails on its route. */
export function getDebrief(state: TaxiState): Debrief | undefined {
  const { run } = state;
  if (!run) return undefined;
  const items: DebriefItem[] = [
    { id: 'route', label: 'Route', ...assessRoute(run) },
    { id: 'speed', label: 'Speed', ...assessSpeed(run) },
    { id: 'centerLine', label: 'Centre line', ...assessCenterLine(run, state.hazardCount) },
    { id: 'stopBars', label: 'Stop bars', ...assessStopBars(state.stopBarViolationCount) },
  ];
  return {
    items,
    isPassed: items.every(({ isPassed }) => isPassed),
    durationS: Math.round(state.stepCount * STEP_S),
    routePoints: run.route.points,
    trackPoints: state.trackPoints,
  };
}
