import { createAircraft } from './aircraft/createAircraft';
import { createCockpit } from './cockpit/createCockpit';
import { createAtmosphere } from './core/atmosphere';
import { createCameraRig } from './core/cameraRig';
import { createRenderer } from './core/createRenderer';
import { createTextures } from './core/createTextures';
import { createSceneGraph } from './core/sceneGraph';
import type { PartContext } from './core/scenePart';
import { createGround } from './ground/createGround';
import { createAirportLights } from './lights/createAirportLights';
import type { SceneBuild, SceneOptions } from './sceneRenderer';
import { createSky } from './sky/createSky';
import { createStructures } from './structures/createStructures';

export function* buildScene({ gl, conditions, quality, textures }: SceneOptions): SceneBuild {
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
  const { renderer, disposeRenderer } = createRenderer(gl);
  const graph = createSceneGraph(renderer, rig, context.atmosphere);

  const steps = [
    () => graph.addOutsidePart(createSky(context, renderer)),
    () => graph.addOutsidePart(createGround(context)),
    () => graph.addOutsidePart(createStructures(context)),
    () => graph.addOutsidePart(createAircraft(context)),
    () => graph.addOutsidePart(createAirportLights(context)),
    () => graph.addCockpit(createCockpit(context)),
    // Last, because a part may change a texture's settings.
    ...Object.values(context.textures).map((texture) => () => renderer.initTexture(texture)),
  ];

  function dispose(): void {
    graph.dispose();
    Object.values(context.textures).forEach((texture) => texture.dispose());
    disposeRenderer();
    // expo-gl only queues the deletions.
    gl.flushEXP();
  }

  let isComplete = false;
  try {
    for (const [index, runStep] of steps.entries()) {
      runStep();
      yield (index + 1) / steps.length;
    }
    isComplete = true;
  } finally {
    if (!isComplete) dispose();
  }

  return {
    render: (frame) => {
      graph.drawFrame(frame);
      // Waits for the GL thread, which bounds its queue to one frame.
      gl.flushEXP();
      gl.endFrameEXP();
    },
    findDeckPoint: graph.findDeckPoint,
    dispose,
  };
}
