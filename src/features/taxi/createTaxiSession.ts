import { createStore, type StoreApi } from 'zustand/vanilla';

import { moveView, type ViewRates } from '../../domain/controller/taxiMapping';
import { createSlowFrameDetector } from '../../domain/scene/frameRate';
import type { SceneFrame, SceneView, ViewMode } from '../../domain/scene/sceneFrame';
import { createView } from '../../domain/scene/sceneView';
import { toggleParkingBrake } from '../../domain/taxi/actions';
import { advanceTaxi, getAircraftPose } from '../../domain/taxi/advanceTaxi';
import type { TaxiControls } from '../../domain/taxi/motion';
import { createTaxiState, type TaxiStart, type TaxiState } from '../../domain/taxi/taxiState';
import { getTaxiStatus, type TaxiStatus } from '../../domain/taxi/taxiStatus';

/** The map and the texts follow the aircraft at this interval, not at each frame. */
const HUD_INTERVAL_S = 0.25;

export interface HudState {
  taxi: TaxiState;
  status: TaxiStatus;
  viewMode: ViewMode;
  hasSlowFrames: boolean;
  /** True from a controller's disconnection until the parking brake is released. */
  isStoppedByDisconnect: boolean;
  /** True when the user has ended a clearance before its end. */
  isAbandoned: boolean;
}

type ControlSetter = (name: keyof TaxiControls, value: number) => void;

/** One taxi, which outlives the GL context, a resize and a change of quality. */
export interface TaxiSession {
  hudStore: StoreApi<HudState>;
  setControl: ControlSetter;
  /** Sets a control from outside its slider, which follows through `subscribeToMoves`. */
  moveControl: ControlSetter;
  subscribeToMoves: (listener: ControlSetter) => () => void;
  updateView: (update: (view: SceneView) => SceneView) => void;
  setViewRate: (name: keyof ViewRates, value: number) => void;
  centreView: () => void;
  switchView: () => void;
  /** Sets idle thrust and the parking brake. */
  stopForDisconnect: () => void;
  applyAction: (action: (state: TaxiState) => TaxiState) => void;
  abandon: () => void;
  /** Advances the model by `elapsedS`, and returns what to draw. */
  advanceFrame: (elapsedS: number) => SceneFrame;
}

export function createTaxiSession(start: TaxiStart): TaxiSession {
  const detectSlowFrames = createSlowFrameDetector();
  const moveListeners = new Set<ControlSetter>();
  const viewRates: ViewRates = { yaw: 0, pitch: 0, zoom: 0 };
  let taxi = createTaxiState(start);
  let controls: TaxiControls = { tiller: 0, thrust: 0, brake: 0 };
  let view = createView('cockpit');
  let timeS = 0;
  let hudTimeS = 0;
  const hudStore = createStore((): HudState => ({
    taxi,
    status: getTaxiStatus(taxi),
    viewMode: view.mode,
    hasSlowFrames: false,
    isStoppedByDisconnect: false,
    isAbandoned: false,
  }));

  function updateHud(): void {
    hudTimeS = timeS;
    hudStore.setState(({ isStoppedByDisconnect }) => ({
      taxi,
      status: getTaxiStatus(taxi),
      isStoppedByDisconnect: isStoppedByDisconnect && taxi.isParkingBrakeSet,
    }));
  }

  const setControl: ControlSetter = (name, value) => void (controls = { ...controls, [name]: value });
  const moveControl: ControlSetter = (name, value) => {
    setControl(name, value);
    moveListeners.forEach((listener) => listener(name, value));
  };

  return {
    hudStore,
    setControl,
    moveControl,
    subscribeToMoves(listener) {
      moveListeners.add(listener);
      return () => moveListeners.delete(listener);
    },
    updateView: (update) => void (view = update(view)),
    setViewRate: (name, value) => void (viewRates[name] = value),
    centreView: () => void (view = createView(view.mode)),
    switchView() {
      view = createView(view.mode === 'cockpit' ? 'external' : 'cockpit');
      hudStore.setState({ viewMode: view.mode });
    },
    stopForDisconnect() {
      moveControl('thrust', 0);
      // During a pushback the tug has control, and it sets the parking brake at the end.
      if (!taxi.isParkingBrakeSet) taxi = toggleParkingBrake(taxi);
      hudStore.setState({ isStoppedByDisconnect: true });
      updateHud();
    },
    applyAction(action) {
      taxi = action(taxi);
      updateHud();
    },
    abandon: () => hudStore.setState({ taxi, isAbandoned: true }),
    advanceFrame(elapsedS) {
      timeS += elapsedS;
      taxi = advanceTaxi(taxi, controls, elapsedS);
      view = moveView(view, viewRates, elapsedS);
      if (detectSlowFrames(elapsedS)) hudStore.setState({ hasSlowFrames: true });
      if (timeS - hudTimeS >= HUD_INTERVAL_S) updateHud();
      return { timeS, view, aircraft: getAircraftPose(taxi), clearedStopBarIds: taxi.clearedStopBarIds };
    },
  };
}
