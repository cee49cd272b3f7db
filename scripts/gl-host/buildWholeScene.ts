import { finishBuild } from './sceneFixtures';
import type { SceneConditions } from '../../src/domain/scene/sceneConfig';
import { buildScene } from '../../src/scene/buildScene';
import type { SceneContext, SceneOptions, SceneRenderer } from '../../src/scene/sceneRenderer';

/** Defined by bundleSceneScript. */
declare const TEXTURE_SOURCES: SceneOptions['textures'];

/** Runs every step of the build, with the real textures. */
export function buildWholeScene(
  gl: SceneContext,
  conditions: SceneConditions,
  quality: SceneOptions['quality'] = 'full',
): SceneRenderer {
  return finishBuild(buildScene({ gl, conditions, quality, textures: TEXTURE_SOURCES }));
}
