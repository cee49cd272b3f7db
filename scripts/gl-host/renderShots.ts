// Runs in the GL host. Renders every shot, and throws on a GL error or on an object that dispose leaves.
import { buildWholeScene } from './buildWholeScene';
import { VISITS } from './shots';
import { trackGlObjects } from './trackGlObjects';
import type { SceneContext } from '../../src/scene/sceneRenderer';

// The globals of main.cpp.
declare const gl: SceneContext;
declare const outputPath: string;
declare function savePng(path: string): void;

function assertNoGlError(stepName: string): void {
  const errorCode = gl.getError();
  if (errorCode !== gl.NO_ERROR) throw new Error(`GL error 0x${errorCode.toString(16)} in ${stepName}`);
}

console.error = (...args: unknown[]): never => {
  throw new Error(args.join(' '));
};

// bakeSkyMap clears the error flag after drawBuffers, which would also hide an earlier error.
const drawBuffers = gl.drawBuffers.bind(gl);
gl.drawBuffers = (buffers: number[]): void => {
  assertNoGlError('the calls before drawBuffers');
  drawBuffers(buffers);
};

const listLiveObjects = trackGlObjects(gl);
for (const { conditions, quality, shots } of VISITS) {
  const visitName = JSON.stringify({ ...conditions, quality });
  const scene = buildWholeScene(gl, conditions, quality);
  assertNoGlError(`the build of ${visitName}`);
  for (const { name, frame } of shots) {
    scene.render(frame);
    savePng(`${outputPath}/${name}.png`);
    assertNoGlError(`shot "${name}"`);
  }
  scene.dispose();
  assertNoGlError(`the dispose of ${visitName}`);
  const liveObjects = listLiveObjects();
  if (liveObjects.length > 0) throw new Error(`dispose of ${visitName} left: ${liveObjects.join(', ')}`);
}
