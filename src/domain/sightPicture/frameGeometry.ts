import { getFlightState, METRES_PER_NM, ON_PROFILE_PATH, type FlightPath } from './flightPath';
import { createMagnifiedCamera, createWindscreenCamera, type SightCamera } from './sightCamera';
import type { SightVariant } from '../content/sightPosition';

export const FRAME_ASPECT_RATIO = 4 / 3;
/** The side of the square inset, as a fraction of the frame's height. */
export const INSET_FRACTION = 0.54;

interface Viewpoint {
  distanceM: number;
  /** How the two wrong variants differ from the on-profile path. */
  high: Partial<FlightPath>;
  low: Partial<FlightPath>;
  /** Of the inset against the frame. A near runway needs no inset. */
  magnification?: number;
}

function createFinalViewpoint(distanceNm: number, offsetFt: number, magnification: number): Viewpoint {
  return {
    distanceM: distanceNm * METRES_PER_NM,
    high: { crossingHeightFt: ON_PROFILE_PATH.crossingHeightFt + offsetFt },
    low: { crossingHeightFt: ON_PROFILE_PATH.crossingHeightFt - offsetFt },
    magnification,
  };
}

const VIEWPOINTS: Record<string, Viewpoint> = {
  '10-nm': createFinalViewpoint(10, 1000, 20),
  '5-nm': createFinalViewpoint(5, 450, 12),
  '3-nm': createFinalViewpoint(3, 250, 8),
  '2-nm': createFinalViewpoint(2, 90, 6),
  '1-nm': createFinalViewpoint(1, 80, 4),
  threshold: {
    distanceM: 0,
    high: { crossingHeightFt: 100 },
    low: { crossingHeightFt: 20, flareHeightFt: 20 },
  },
  flare: { distanceM: -260, high: { flareHeightFt: 60 }, low: { flareHeightFt: 5 } },
};

export const SIGHT_POSITION_IDS = Object.keys(VIEWPOINTS);

export interface FrameGeometry {
  path: FlightPath;
  camera: SightCamera;
  inset?: { camera: SightCamera; magnification: number };
}

export function getFrameGeometry(positionId: string, variant: SightVariant): FrameGeometry {
  const viewpoint = VIEWPOINTS[positionId];
  if (!viewpoint) throw new Error(`Unknown positionId "${positionId}"`);
  const { distanceM, magnification } = viewpoint;
  const path = variant === 'on-profile' ? ON_PROFILE_PATH : { ...ON_PROFILE_PATH, ...viewpoint[variant] };
  const state = getFlightState(path, distanceM);
  const camera = createWindscreenCamera(state);
  if (magnification === undefined) return { path, camera };
  const insetCamera = createMagnifiedCamera(state, magnification / INSET_FRACTION);
  return { path, camera, inset: { camera: insetCamera, magnification } };
}

/** Returns the name of the frame's image in assets/sight, without its extension. */
export function getImageName(positionId: string, variant: SightVariant, part: 'frame' | 'inset'): string {
  return `${positionId}-${variant}${part === 'inset' ? '-inset' : ''}`;
}
