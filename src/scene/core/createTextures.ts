import { SRGBColorSpace, Texture } from 'three';

import type { SceneQuality } from '../../domain/scene/sceneConfig';
import { TEXTURE_IDS, type TextureId, type TextureSource } from '../sceneRenderer';

/** three lowers these to what the device supports. */
const ANISOTROPY: Record<SceneQuality, number> = { full: 8, reduced: 2 };

function createTexture(id: TextureId, source: TextureSource | undefined, quality: SceneQuality): Texture {
  // expo-gl uploads an unreadable source as black and reports no error.
  if (!source?.localUri || !(source.width > 0 && source.height > 0)) {
    throw new Error(`Texture "${id}" needs a localUri, width and height; got ${JSON.stringify(source)}`);
  }
  // three passes the image to texSubImage2D unchanged, and expo-gl decodes it there.
  const texture = new Texture(source);
  texture.name = id;
  texture.colorSpace = SRGBColorSpace;
  texture.anisotropy = ANISOTROPY[quality];
  texture.needsUpdate = true;
  return texture;
}

export function createTextures(
  sources: Record<TextureId, TextureSource>,
  quality: SceneQuality,
): Record<TextureId, Texture> {
  const entries = TEXTURE_IDS.map((id) => [id, createTexture(id, sources[id], quality)]);
  return Object.fromEntries(entries) as Record<TextureId, Texture>;
}
