import { requestClearance, resetToPavement, startPushback } from './actions';
import type { Hazard } from './hazards';
import type { TaxiState } from './taxiState';
import { getTaxiStatus, type TaxiStatus } from './taxiStatus';

export type Advisory = Hazard | 'stopBar' | 'tooFast' | 'clearance' | 'pushback' | undefined;

/** Returns the most urgent one. */
export function getAdvisory(status: TaxiStatus): Advisory {
  if (status.hazard) return status.hazard;
  if (status.hasStopBarWarning) return 'stopBar';
  if (status.canRequestClearance) return 'clearance';
  if (status.isTooFastToSteer) return 'tooFast';
  return status.canPushBack ? 'pushback' : undefined;
}

/** Does what the current advisory's button offers: Reset, Request clearance or Push back. */
export function acceptAdvisory(state: TaxiState): TaxiState {
  if (state.hazard) return resetToPavement(state);
  const advisory = getAdvisory(getTaxiStatus(state));
  if (advisory === 'clearance') return requestClearance(state);
  return advisory === 'pushback' ? startPushback(state) : state;
}
