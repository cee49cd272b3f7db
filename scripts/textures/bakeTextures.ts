// Draws the 3D scene's textures to assets/scene/.
import { bakeCockpit } from './bakeCockpit';
import { bakeGround } from './bakeGround';
import { bakeLivery } from './bakeLivery';
import { bakeSigns } from './bakeSigns';
import { bakeReducedTextures } from './bakeReducedTextures';

async function bakeTextures(): Promise<void> {
  await bakeCockpit();
  await bakeGround();
  await bakeLivery();
  await bakeSigns();
bakeReducedTextures();
}

void bakeTextures();
