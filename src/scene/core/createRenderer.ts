import { WebGLRenderer } from 'three';

import type { SceneContext } from '../sceneRenderer';

export interface OwnedRenderer {
  renderer: WebGLRenderer;
  disposeRenderer: () => void;
}

function createStubCanvas(gl: SceneContext): HTMLCanvasElement {
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
    getContext: () => gl,
  };
  return canvas as unknown as HTMLCanvasElement;
}

/** Appends each result of `create` to `objects`. */
function recordResults<Result>(create: () => Result, objects: Result[]): () => Result {
  return () => {
    const object = create();
    objects.push(object);
    return object;
  };
}

/** The constructor creates placeholder textures and scratch framebuffers that three never deletes. */
function constructRenderer(gl: SceneContext): OwnedRenderer {
  const textures: WebGLTexture[] = [];
  const framebuffers: WebGLFramebuffer[] = [];
  const { createTexture, createFramebuffer } = gl;
  gl.createTexture = recordResults(createTexture.bind(gl), textures);
  gl.createFramebuffer = recordResults(createFramebuffer.bind(gl), framebuffers);
  try {
    const renderer = new WebGLRenderer({ canvas: createStubCanvas(gl) });
    const disposeRenderer = (): void => {
      renderer.dispose();
      textures.forEach((texture) => gl.deleteTexture(texture));
      framebuffers.forEach((framebuffer) => gl.deleteFramebuffer(framebuffer));
    };
    return { renderer, disposeRenderer };
  } finally {
    Object.assign(gl, { createTexture, createFramebuffer });
  }
}

/** The renderer never clears by itself, and throws on a shader error. */
export function createRenderer(gl: SceneContext): OwnedRenderer {
  // three assumes the initial GL state, which an earlier scene on this context has changed.
  gl.disable(gl.BLEND);
  gl.disable(gl.POLYGON_OFFSET_FILL);
  gl.pixelStorei(gl.UNPACK_FLIP_Y_WEBGL, 0);
  const { renderer, disposeRenderer } = constructRenderer(gl);
  renderer.autoClear = false;
  renderer.debug.onShaderError = (_gl, program, vertexShader, fragmentShader) => {
    const logs = [
      gl.getProgramInfoLog(program),
      gl.getShaderInfoLog(vertexShader),
      gl.getShaderInfoLog(fragmentShader),
    ];
    throw new Error(`Shader program failed to link: ${logs.join('\n')}`);
  };
  return { renderer, disposeRenderer };
}
