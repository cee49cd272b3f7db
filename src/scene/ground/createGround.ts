import { Group, NoColorSpace, RepeatWrapping } from 'three';

import { getAirfield } from './airfield';
import { createMarkings } from './createMarkings';
import { createPavement } from './createPavement';
import { createTerrain } from './createTerrain';
import { createTrees } from './createTrees';
import { createFieldMap } from './fieldMap';
import { GROUND_LAYERS } from './groundLayers';
import { plantTrees } from './plantTrees';
import { getAirport } from '../../domain/airport/getAirport';
import type { PartContext, ScenePart } from '../core/scenePart';

export function createGround(context: PartContext): ScenePart {
  const texture = context.textures.ground;
  texture.colorSpace = NoColorSpace;
  // sampleNoise filters instead: Mesa's software anisotropic filter takes minutes at the horizon.
  texture.anisotropy = 1;
  texture.wrapS = texture.wrapT = RepeatWrapping;

  const airport = getAirport();
  const fieldMap = createFieldMap();
  const terrain = createTerrain(context, getAirfield(airport), fieldMap);
  const pavement = createPavement(context, airport);
  const markings = createMarkings(context, airport);
  const trees = createTrees(context, plantTrees(airport, fieldMap, context.quality));
  terrain.renderOrder = GROUND_LAYERS.terrain;
  pavement.renderOrder = GROUND_LAYERS.pavement;
  markings.renderOrder = GROUND_LAYERS.markings;

  const object = new Group().add(terrain, pavement, markings, trees);
  for (const mesh of object.children) mesh.frustumCulled = false;
  return { object };
}
