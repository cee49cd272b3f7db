import { Euler, MathUtils, Matrix4, PerspectiveCamera, Quaternion, Vector3 } from 'three';

import { HORIZON_DISTANCE_M } from './scenePart';
import {
  AIRCRAFT_GEOMETRY,
  COCKPIT_VIEW,
  type SceneFrame,
  type SceneView,
} from '../../domain/scene/sceneFrame';

const { degToRad, radToDeg } = MathUtils;

/** The captain's eye, in aircraft coordinates. */
export const EYE_POSITION = new Vector3(
  -AIRCRAFT_GEOMETRY.eyeLeftM,
  AIRCRAFT_GEOMETRY.eyeHeightM,
  -AIRCRAFT_GEOMETRY.eyeForwardM,
);

const COCKPIT_DEPTH_RANGE = { nearM: 0.05, farM: 10 };
/** The default picture is from behind the left wing. */
const ORBIT_VIEW = { verticalFovDeg: 40, yawDeg: 42, pitchDeg: -8, distanceM: 44, minHeightM: 1.2 };
const ORBIT_TARGET = new Vector3(0, 4, -1);
const FAR_M = HORIZON_DISTANCE_M * 1.5;

export interface CameraRig {
  aircraftMatrix: Matrix4;
  outsideCamera: PerspectiveCamera;
  /** Has the pose of `outsideCamera`, and a depth range that fits the cockpit. */
  cockpitCamera: PerspectiveCamera;
  update: (frame: SceneFrame) => void;
}

function setLens(camera: PerspectiveCamera, fovDeg: number, nearM: number): void {
  camera.fov = fovDeg;
  camera.near = nearM;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
}

export function createCameraRig(aspect: number): CameraRig {
  const aircraftMatrix = new Matrix4();
  const aircraftRotation = new Quaternion();
  const outsideCamera = new PerspectiveCamera(undefined, aspect, undefined, FAR_M);
  const cockpitCamera = new PerspectiveCamera(undefined, aspect, undefined, COCKPIT_DEPTH_RANGE.farM);
  const euler = new Euler(0, 0, 0, 'YXZ');
  const offset = new Vector3();

  function setRotation(target: Quaternion, yawDeg: number, pitchDeg: number): Quaternion {
    return target.setFromEuler(euler.set(degToRad(pitchDeg), degToRad(-yawDeg), 0));
  }

  function aimFromCockpit(view: SceneView): void {
    const { position, quaternion } = outsideCamera;
    position.copy(EYE_POSITION).applyMatrix4(aircraftMatrix);
    setRotation(quaternion, view.yawDeg, COCKPIT_VIEW.pitchDeg + view.pitchDeg).premultiply(aircraftRotation);
    const fovDeg = 2 * radToDeg(Math.atan(Math.tan(degToRad(COCKPIT_VIEW.verticalFovDeg / 2)) / view.zoom));
    // The near plane recedes with height, which keeps depth precision on the approach.
    setLens(outsideCamera, fovDeg, MathUtils.clamp(position.y * 0.4, 1.5, 100));
    cockpitCamera.position.copy(position);
    cockpitCamera.quaternion.copy(quaternion);
    setLens(cockpitCamera, fovDeg, COCKPIT_DEPTH_RANGE.nearM);
  }

  function aimFromOrbit(view: SceneView, headingDeg: number): void {
    const { position, quaternion } = outsideCamera;
    const distanceM = ORBIT_VIEW.distanceM / view.zoom;
    position.copy(ORBIT_TARGET).applyMatrix4(aircraftMatrix);
    const maxPitchDeg = radToDeg(Math.asin(Math.min((position.y - ORBIT_VIEW.minHeightM) / distanceM, 1)));
    const pitchDeg = Math.min(ORBIT_VIEW.pitchDeg + view.pitchDeg, maxPitchDeg);
    setRotation(quaternion, headingDeg + ORBIT_VIEW.yawDeg + view.yawDeg, pitchDeg);
    position.add(offset.set(0, 0, distanceM).applyQuaternion(quaternion));
    setLens(outsideCamera, ORBIT_VIEW.verticalFovDeg, distanceM * 0.05);
  }

  function update({ aircraft, view }: SceneFrame): void {
    setRotation(aircraftRotation, aircraft.headingDeg, aircraft.pitchDeg);
    aircraftMatrix
      .makeRotationFromQuaternion(aircraftRotation)
      .setPosition(aircraft.position.x, aircraft.heightM, -aircraft.position.y);
    if (view.mode === 'cockpit') aimFromCockpit(view);
    else aimFromOrbit(view, aircraft.headingDeg);
  }

  return { aircraftMatrix, outsideCamera, cockpitCamera, update };
}
