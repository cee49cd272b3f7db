import cockpitDisplays from '../../../assets/scene/cockpit-displays.png';
import cockpitLights from '../../../assets/scene/cockpit-lights.png';
import cockpitPanels from '../../../assets/scene/cockpit-panels.png';
import ground from '../../../assets/scene/ground.png';
import livery from '../../../assets/scene/livery.png';
import signs from '../../../assets/scene/signs.png';
import type { SceneOptions, TextureId } from '../../scene/sceneRenderer';
import type { GraphicsService } from '../../services/graphics';

const ASSET_IDS: Record<TextureId, number> = {
  'cockpit-displays': cockpitDisplays,
  'cockpit-lights': cockpitLights,
  'cockpit-panels': cockpitPanels,
  ground,
  livery,
  signs,
};

export async function loadSceneTextures({ loadImage }: GraphicsService): Promise<SceneOptions['textures']> {
  const entries = Object.entries(ASSET_IDS).map(async ([id, assetId]) => [id, await loadImage(assetId)]);
  return Object.fromEntries(await Promise.all(entries));
}
