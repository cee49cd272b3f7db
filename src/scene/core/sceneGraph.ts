import { Group, type Object3D, Raycaster, Scene, Vector2, type WebGLRenderer } from 'three';

import type { Atmosphere } from './atmosphere';
import type { CameraRig } from './cameraRig';
import { disposeObject } from './disposeObject';
import type { CockpitPart, ScenePart } from './scenePart';
import type { Point } from '../../domain/geometry/rect';
import type { SceneFrame } from '../../domain/scene/sceneFrame';

/** The cockpit has the depth values below this, and the outside those above it. */
const DEPTH_SPLIT = 0.1;

/** Holds the parts that are built so far. Adding a part compiles its shaders. */
export interface SceneGraph {
  addOutsidePart: (part: ScenePart) => void;
  addCockpit: (part: CockpitPart) => void;
  drawFrame: (frame: SceneFrame) => void;
  findDeckPoint: (point: Point) => Point | undefined;
  dispose: () => void;
}

export function createSceneGraph(
  renderer: WebGLRenderer,
  rig: CameraRig,
  atmosphere: Atmosphere,
): SceneGraph {
  const gl = renderer.getContext();
  const cockpitMount = new Group();
  cockpitMount.matrixAutoUpdate = false;
  cockpitMount.matrix = rig.aircraftMatrix;
  const inside = new Scene().add(cockpitMount);
  const outside = new Scene();
  const outsideParts: ScenePart[] = [];
  let cockpit: CockpitPart | undefined;
  let isCockpitVisible = false;

  function compileShaders(object: Object3D): void {
    renderer.compile(object, rig.outsideCamera);
    // three waits for a program's link result only when it first reads the uniforms.
    renderer.info.programs?.forEach((program) => program.getUniforms());
  }

  return {
    addOutsidePart: (part) => {
      outsideParts.push(part);
      outside.add(part.object);
      compileShaders(part.object);
    },
    addCockpit: (part) => {
      cockpit = part;
      cockpitMount.add(part.object);
      compileShaders(part.object);
    },
    drawFrame: (frame) => {
      rig.update(frame);
      atmosphere.update(rig.aircraftMatrix);
      for (const part of outsideParts) part.update?.(frame);
      renderer.clear();
      isCockpitVisible = frame.view.mode === 'cockpit';
      // The cockpit comes first, so that the depth test skips the outside pixels that it covers.
      if (isCockpitVisible) {
        cockpit?.update?.(frame);
        gl.depthRange(0, DEPTH_SPLIT);
        renderer.render(inside, rig.cockpitCamera);
      }
      gl.depthRange(DEPTH_SPLIT, 1);
      renderer.render(outside, rig.outsideCamera);
    },
    findDeckPoint: ({ x, y }) => {
      if (!isCockpitVisible) return undefined;
      const raycaster = new Raycaster();
      raycaster.setFromCamera(new Vector2(x * 2 - 1, 1 - y * 2), rig.cockpitCamera);
      return cockpit?.findDeckPoint(raycaster.ray.applyMatrix4(rig.aircraftMatrix.clone().invert()));
    },
    dispose: () => {
      disposeObject(outside);
      disposeObject(inside);
    },
  };
}
