// Draws the 3D scene's textures to assets/scene/.
import { bakeCockpit } from './bakeCockpit';
import { bakeGround } from './bakeGround';
import { bakeLivery } from './bakeLivery';
import { bakeReducedTextures } from './bakeReducedTextures';
import { bakeSigns } from './bakeSigns';

async function bakeTextures(): Promise<void> {
  await bakeCockpit();
  await bakeGround();
  await bakeLivery();
  await bakeSigns();
  bakeReducedTextures();
}

void bakeTextures();
