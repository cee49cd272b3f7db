import cockpitDisplaysReduced from '../../../assets/scene/cockpit-displays-reduced.png';
import cockpitDisplays from '../../../assets/scene/cockpit-displays.png';
import cockpitLightsReduced from '../../../assets/scene/cockpit-lights-reduced.png';
import cockpitLights from '../../../assets/scene/cockpit-lights.png';
import cockpitPanelsReduced from '../../../assets/scene/cockpit-panels-reduced.png';
import cockpitPanels from '../../../assets/scene/cockpit-panels.png';
import ground from '../../../assets/scene/ground.png';
import liveryReduced from '../../../assets/scene/livery-reduced.png';
import livery from '../../../assets/scene/livery.png';
import signs from '../../../assets/scene/signs.png';
import type { SceneQuality } from '../../domain/scene/sceneConfig';
import type { SceneOptions, TextureId } from '../../scene/sceneRenderer';
import type { GraphicsService } from '../../services/graphics';

const FULL_ASSET_IDS: Record<TextureId, number> = {
  'cockpit-displays': cockpitDisplays,
  'cockpit-lights': cockpitLights,
  'cockpit-panels': cockpitPanels,
  ground,
  livery,
  signs,
};

/** Half the size: about 45 MB of GPU memory instead of 160. */
const REDUCED_ASSET_IDS: Record<TextureId, number> = {
  ...FULL_ASSET_IDS,
  'cockpit-displays': cockpitDisplaysReduced,
  'cockpit-lights': cockpitLightsReduced,
  'cockpit-panels': cockpitPanelsReduced,
  livery: liveryReduced,
};

export async function loadSceneTextures(
  { loadImage }: GraphicsService,
  quality: SceneQuality,
): Promise<SceneOptions['textures']> {
  const entries = Object.entries(quality === 'full' ? FULL_ASSET_IDS : REDUCED_ASSET_IDS).map(
    async ([id, assetId]) => [id, await loadImage(assetId)],
  );
  return Object.fromEntries(await Promise.all(entries));
}
