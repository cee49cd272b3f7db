import { Camera, Scene, type Texture, type WebGLRenderer, WebGLRenderTarget } from 'three';

import { createClearSky } from './clearSky';
import { createBackdrop } from './createBackdrop';
import { createCumulus } from './createCumulus';
import { createNoiseTexture } from './skyNoise';
import type { SceneQuality } from '../../domain/scene/sceneConfig';
import { disposeObject } from '../core/disposeObject';
import type { PartContext } from '../core/scenePart';

const MAP_SIZES_PX: Record<SceneQuality, number> = { full: 2048, reduced: 1024 };

/** The map holds display values, so 8 bits a channel do not band at night. See skyMapGlsl.ts for its layout. */
export function bakeSkyMap(context: PartContext, renderer: WebGLRenderer): Texture {
  const sizePx = MAP_SIZES_PX[context.quality];
  const target = new WebGLRenderTarget(sizePx, sizePx, { depthBuffer: false });
  const sky = createClearSky(context.conditions);
  const noise = createNoiseTexture();
  const layers = new Scene().add(createBackdrop(context, sky, noise), createCumulus(context, sky, noise));
  try {
    renderer.setRenderTarget(target);
    renderer.clear();
    renderer.render(layers, new Camera());
  } finally {
    renderer.setRenderTarget(null);
    // three has just called drawBuffers([BACK]). On iOS the default framebuffer is a framebuffer object,
    // which rejects the call and stays unchanged; this clears the error flag.
    renderer.getContext().getError();
    disposeObject(layers);
  }
  return target.texture;
}
