import { Group, Raycaster, Scene, Vector2 } from 'three';

import { createAircraft } from './aircraft/createAircraft';
import { createCockpit } from './cockpit/createCockpit';
import { createAtmosphere } from './core/atmosphere';
import { createCameraRig } from './core/cameraRig';
import { createRenderer } from './core/createRenderer';
import { createTextures } from './core/createTextures';
import { disposeObject } from './core/disposeObject';
import type { PartContext, ScenePart } from './core/scenePart';
import { createGround } from './ground/createGround';
import { createAirportLights } from './lights/createAirportLights';
import type { SceneBuild, SceneOptions } from './sceneRenderer';
import { createSky } from './sky/createSky';
import { createStructures } from './structures/createStructures';

export function* buildScene({ gl, conditions, quality, textures }: SceneOptions): SceneBuild {
  const renderer = createRenderer(gl);
  const rig = createCameraRig(gl.drawingBufferWidth / gl.drawingBufferHeight);
  const context: PartContext = {
    conditions,
    quality,
    atmosphere: createAtmosphere(conditions),
    textures: createTextures(textures, quality),
    camera: rig.outsideCamera,
    aircraftMatrix: rig.aircraftMatrix,
    viewportHeightPx: gl.drawingBufferHeight,
  };
  const outside = new Scene();
  const parts: ScenePart[] = [];
  for (const createPart of [createSky, createGround, createStructures, createAircraft, createAirportLights]) {
    const part = createPart(context, renderer);
    parts.push(part);
    outside.add(part.object);
    yield parts.length / 6;
  }
  const cockpit = createCockpit(context);
  const mount = new Group().add(cockpit.object);
  mount.matrixAutoUpdate = false;
  mount.matrix = rig.aircraftMatrix;
  const inside = new Scene().add(mount);
  return {
    render: (frame) => {
      rig.update(frame);
      context.atmosphere.update(rig.aircraftMatrix);
      for (const part of parts) part.update?.(frame);
      renderer.clear();
      if (frame.view.mode === 'cockpit') {
        cockpit.update?.(frame);
        mount.matrixWorldNeedsUpdate = true;
        gl.depthRange(0, 0.1);
        renderer.render(inside, rig.cockpitCamera);
      }
      gl.depthRange(0.1, 1);
      renderer.render(outside, rig.outsideCamera);
      gl.flushEXP();
      gl.endFrameEXP();
    },
    findControlId: ({ x, y }) => {
      const raycaster = new Raycaster();
      raycaster.setFromCamera(new Vector2(x * 2 - 1, 1 - y * 2), rig.cockpitCamera);
      return cockpit.findControlId(raycaster.ray.applyMatrix4(rig.aircraftMatrix.clone().invert()));
    },
    dispose: () => {
      disposeObject(outside);
      disposeObject(inside);
      renderer.dispose();
    },
  };
}
