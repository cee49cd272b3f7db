import type { Point } from '../geometry/rect';

// Airport coordinates are metres, with x east and y north. In the scene, (x, y) is (x, height, -y).

export interface AircraftPose {
  /** The point between the main wheels. */
  position: Point;
  /** The height of the main wheels above the ground. */
  heightM: number;
  /** Clockwise from north. */
  headingDeg: number;
  pitchDeg: number;
  /** Positive to the right. */
  noseWheelDeg: number;
  groundSpeedKt: number;
  /** From -1, full left, to 1. */
  tiller: number;
  /** From 0, idle, to 1, the most that is used for taxiing. */
  thrust: number;
}

export const VIEW_MODES = ['cockpit', 'external'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

/** With zero angles and a zoom of 1, each mode shows its default picture. */
export interface SceneView {
  mode: ViewMode;
  /** Positive turns the view to the right. The external camera orbits the aircraft. */
  yawDeg: number;
  /** Positive turns the view up. */
  pitchDeg: number;
  /** Above 1 is closer. */
  zoom: number;
}

/** The default cockpit picture spans from 12 degrees above the aircraft's axis to 41 below it. */
export const COCKPIT_VIEW = { verticalFovDeg: 53, pitchDeg: -14.5 };

type Range = [min: number, max: number];

export const VIEW_LIMITS: Record<ViewMode, Record<'yawDeg' | 'pitchDeg' | 'zoom', Range>> = {
  cockpit: { yawDeg: [-110, 110], pitchDeg: [-65, 75], zoom: [0.8, 4] },
  external: { yawDeg: [-Infinity, Infinity], pitchDeg: [-65, 10], zoom: [0.3, 2] },
};

/** Everything that changes between two frames. The same frame always gives the same picture. */
export interface SceneFrame {
  timeS: number;
  aircraft: AircraftPose;
  view: SceneView;
  /** Every other stop bar is lit. */
  clearedStopBarIds: readonly string[];
}

/** Metres from the point between the main wheels. */
export const AIRCRAFT_GEOMETRY = {
  wheelbaseM: 12.64,
  trackM: 7.59,
  noseForwardM: 17.75,
  eyeForwardM: 15.64,
  eyeLeftM: 0.53,
  eyeHeightM: 4.55,
};
