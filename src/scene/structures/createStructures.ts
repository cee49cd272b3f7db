import { Group } from 'three';

import { createShadows } from './createShadows';
import { createSignFaces } from './createSignFaces';
import { createSolids } from './createSolids';
import { placeStructures } from './placeStructures';
import { getAirport } from '../../domain/airport/getAirport';
import type { PartContext, ScenePart } from '../core/scenePart';

export function createStructures(context: PartContext): ScenePart {
  const structures = placeStructures(getAirport());
  const meshes = [createShadows, createSolids, createSignFaces].map((createMesh) =>
    createMesh(context, structures),
  );
  for (const mesh of meshes) mesh.frustumCulled = false;
  return { object: new Group().add(...meshes) };
}
