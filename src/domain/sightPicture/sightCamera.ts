import { METRES_PER_FT, type FlightState } from './flightPath';
import { getAimingPointDepressionDeg, getEyePoint } from './pilotView';
import { RUNWAY_09 } from '../airport/layout';
import { convertToDegrees, convertToRadians } from '../geometry/polar';
import type { Point, Size } from '../geometry/rect';
import { COCKPIT_VIEW, type SceneFrame } from '../scene/sceneFrame';

/** Looks along the runway from the captain's eye. */
export interface SightCamera {
  state: FlightState;
  /** Of the optical axis, above the horizon. */
  elevationDeg: number;
  /** The distance from the eye to a picture of height 1. */
  focalLength: number;
}

/** Fixed to the aircraft, from 6 degrees above its axis down to the glareshield. */
const WINDSCREEN_VIEW = { verticalFovDeg: 30, pitchDeg: -9 };
/** In a magnified picture the aiming point is this fraction of the height below the centre. */
const AIMING_POINT_OFFSET = 0.2;

function getFocalLength(verticalFovDeg: number): number {
  return 0.5 / Math.tan(convertToRadians(verticalFovDeg / 2));
}

export function createWindscreenCamera(state: FlightState): SightCamera {
  return {
    state,
    elevationDeg: state.pitchDeg + WINDSCREEN_VIEW.pitchDeg,
    focalLength: getFocalLength(WINDSCREEN_VIEW.verticalFovDeg),
  };
}

/** Follows the aiming point. `zoom` multiplies the focal length of the windscreen camera. */
export function createMagnifiedCamera(state: FlightState, zoom: number): SightCamera {
  const focalLength = zoom * getFocalLength(WINDSCREEN_VIEW.verticalFovDeg);
  const offsetDeg = convertToDegrees(Math.atan(AIMING_POINT_OFFSET / focalLength));
  return { state, elevationDeg: offsetDeg - getAimingPointDepressionDeg(getEyePoint(state)), focalLength };
}

export function createSceneFrame(
  { state, elevationDeg, focalLength }: SightCamera,
  timeS: number,
): SceneFrame {
  return {
    timeS,
    aircraft: {
      position: { x: -state.distanceM, y: 0 },
      heightM: state.heightFt * METRES_PER_FT,
      headingDeg: RUNWAY_09.headingDeg,
      pitchDeg: state.pitchDeg,
      groundSpeedKt: state.groundSpeedKt,
      noseWheelDeg: 0,
      tiller: 0,
      thrust: 0,
    },
    view: {
      mode: 'cockpit',
      yawDeg: 0,
      pitchDeg: elevationDeg - state.pitchDeg - COCKPIT_VIEW.pitchDeg,
      zoom: focalLength / getFocalLength(COCKPIT_VIEW.verticalFovDeg),
    },
    clearedStopBarIds: [],
  };
}

/** Returns where a picture of `size` shows `groundPoint`, which must be ahead of the eye. */
export function projectGroundPoint(camera: SightCamera, size: Size, groundPoint: Point): Point {
  const eye = getEyePoint(camera.state);
  const aheadM = groundPoint.x - eye.x;
  const sine = Math.sin(convertToRadians(camera.elevationDeg));
  const cosine = Math.cos(convertToRadians(camera.elevationDeg));
  const scale = (camera.focalLength * size.height) / (aheadM * cosine - eye.heightM * sine);
  return {
    x: size.width / 2 + (eye.y - groundPoint.y) * scale,
    y: size.height / 2 + (aheadM * sine + eye.heightM * cosine) * scale,
  };
}

export function getHorizonY({ elevationDeg, focalLength }: SightCamera, size: Size): number {
  return size.height * (0.5 + focalLength * Math.tan(convertToRadians(elevationDeg)));
}
