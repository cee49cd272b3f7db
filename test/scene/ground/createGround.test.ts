import { type BufferGeometry, InstancedBufferGeometry, type Material, Mesh, Texture } from 'three';

import type { SceneConditions } from '../../../src/domain/scene/sceneConfig';
import { createAtmosphere } from '../../../src/scene/core/atmosphere';
import type { PartContext } from '../../../src/scene/core/scenePart';
import { createGround } from '../../../src/scene/ground/createGround';
import { createStructures } from '../../../src/scene/structures/createStructures';

const conditions: SceneConditions = { timeOfDay: 'day', weather: 'clear', visibilityM: 40000 };
const context = {
  conditions,
  quality: 'full',
  atmosphere: createAtmosphere(conditions),
  textures: { ground: new Texture(), signs: new Texture() },
  viewportHeightPx: 1080,
} as PartContext;

const meshes = [createGround(context), createStructures(context)]
  .flatMap(({ object }) => object.children)
  .filter((child): child is Mesh<BufferGeometry, Material> => child instanceof Mesh);

function countTriangles(geometry: BufferGeometry): number {
  const instanceCount = geometry instanceof InstancedBufferGeometry ? geometry.instanceCount : 1;
  return ((geometry.index ?? geometry.getAttribute('position')).count / 3) * instanceCount;
}

describe('the ground and its structures', () => {
  it('take at most 14 draw calls', () => {
    expect(meshes.length).toBeLessThanOrEqual(14);
  });

  it('have at most 60,000 triangles', () => {
    const triangleCount = meshes.reduce((sum, { geometry }) => sum + countTriangles(geometry), 0);
    expect(triangleCount).toBeLessThanOrEqual(60000);
  });

  it('have only finite attribute values', () => {
    const attributes = meshes.flatMap(({ geometry }) => Object.entries(geometry.attributes));
    const invalidNames = attributes
      .filter(([, { array }]) => !array.every(Number.isFinite))
      .map(([name]) => name);
    expect(invalidNames).toEqual([]);
  });

  it('write no depth in the four layers that lie on the ground', () => {
    const layers = meshes.filter(({ renderOrder }) => renderOrder < 0);
    expect(layers.map(({ material }) => material.depthWrite)).toEqual([false, false, false, false]);
  });
});
