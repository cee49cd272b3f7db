import { WebGLRenderer } from 'three';

import type { SceneContext } from '../sceneRenderer';

export function createRenderer(gl: SceneContext): WebGLRenderer {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
  const canvas = {
    width,
    height,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
    getContext: () => gl,
  };
  const renderer = new WebGLRenderer({ canvas: canvas as unknown as HTMLCanvasElement });
  // three assumes the initial GL state, which an earlier scene on this context has changed.
  gl.disable(gl.BLEND);
  gl.disable(gl.POLYGON_OFFSET_FILL);
  renderer.autoClear = false;
  renderer.debug.onShaderError = (_gl, program, vertexShader, fragmentShader) => {
    const logs = [
      gl.getProgramInfoLog(program),
      gl.getShaderInfoLog(vertexShader),
      gl.getShaderInfoLog(fragmentShader),
    ];
    throw new Error(`Shader program failed to link: ${logs.join('\n')}`);
  };
  return renderer;
}
