import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSlowFrameDetector } from '../../domain/scene/frameRate';
import type { SceneFrame, SceneView } from '../../domain/scene/sceneFrame';
import { createView } from '../../domain/scene/sceneView';
import { advanceTaxi, getAircraftPose } from '../../domain/taxi/advanceTaxi';
import type { TaxiControls } from '../../domain/taxi/motion';
import { createTaxiState, type TaxiStart, type TaxiState } from '../../domain/taxi/taxiState';
import { getTaxiStatus, type TaxiStatus } from '../../domain/taxi/taxiStatus';

/** The map and the texts follow the aircraft at this interval, not at each frame. */
const HUD_INTERVAL_S = 0.25;

export interface HudState {
  taxi: TaxiState;
  status: TaxiStatus;
  hasSlowFrames: boolean;
  /** True when the user has ended a clearance before its end. */
  isAbandoned: boolean;
}

/** One taxi, which outlives the GL context, a resize and a change of quality. */
export interface TaxiSession {
  hudStore: StoreApi<HudState>;
  setControl: (name: keyof TaxiControls, value: number) => void;
  getView: () => SceneView;
  updateView: (update: (view: SceneView) => SceneView) => void;
  applyAction: (action: (state: TaxiState) => TaxiState) => void;
  abandon: () => void;
  /** Advances the model by `elapsedS`, and returns what to draw. */
  advanceFrame: (elapsedS: number) => SceneFrame;
}

export function createTaxiSession(start: TaxiStart): TaxiSession {
  const detectSlowFrames = createSlowFrameDetector();
  let taxi = createTaxiState(start);
  let controls: TaxiControls = { tiller: 0, thrust: 0, brake: 0 };
  let view = createView('cockpit');
  let timeS = 0;
  let hudTimeS = 0;
  const hudStore = createStore((): HudState => ({
    taxi,
    status: getTaxiStatus(taxi),
    hasSlowFrames: false,
    isAbandoned: false,
  }));

  function updateHud(): void {
    hudTimeS = timeS;
    hudStore.setState({ taxi, status: getTaxiStatus(taxi) });
  }

  return {
    hudStore,
    setControl: (name, value) => void (controls = { ...controls, [name]: value }),
    getView: () => view,
    updateView: (update) => void (view = update(view)),
    applyAction(action) {
      taxi = action(taxi);
      updateHud();
    },
    abandon: () => hudStore.setState({ taxi, isAbandoned: true }),
    advanceFrame(elapsedS) {
      timeS += elapsedS;
      taxi = advanceTaxi(taxi, controls, elapsedS);
      if (detectSlowFrames(elapsedS)) hudStore.setState({ hasSlowFrames: true });
      if (timeS - hudTimeS >= HUD_INTERVAL_S) updateHud();
      return { timeS, view, aircraft: getAircraftPose(taxi), clearedStopBarIds: taxi.clearedStopBarIds };
    },
  };
}
