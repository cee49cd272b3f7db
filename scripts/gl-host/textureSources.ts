import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type SceneOptions, TEXTURE_IDS, type TextureSource } from '../../src/scene/sceneRenderer';
import { PROJECT_ROOT } from '../native/expoCommand';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function readTextureSource(filePath: string): TextureSource {
  const bytes = readFileSync(filePath);
  return {
    localUri: pathToFileURL(filePath).href,
    width: bytes.readUInt32BE(PNG_WIDTH_OFFSET),
    height: bytes.readUInt32BE(PNG_HEIGHT_OFFSET),
  };
}

export function readTextureSources(): SceneOptions['textures'] {
  return Object.fromEntries(
    TEXTURE_IDS.map((id) => [id, readTextureSource(path.join(PROJECT_ROOT, `assets/scene/${id}.png`))]),
  ) as SceneOptions['textures'];
}
