import { BufferGeometry, Float32BufferAttribute } from 'three';

import type { Face, Vertex } from './solids';
import { createWorldTransform, type Structure } from './structureModel';

/** Newell's method. The result is not normalised, and may point inwards. */
function calculateNormal(face: Face): Vertex {
  const normal: Vertex = [0, 0, 0];
  face.forEach((vertex, index) => {
    const next = face[(index + 1) % face.length] ?? vertex;
    normal[0] += (vertex[1] - next[1]) * (vertex[2] + next[2]);
    normal[1] += (vertex[2] - next[2]) * (vertex[0] + next[0]);
    normal[2] += (vertex[0] - next[0]) * (vertex[1] + next[1]);
  });
  return normal;
}

/** Merges the pieces of all `structures` into one flat-shaded geometry in world coordinates. */
export function createStructureGeometry(structures: Structure[]): BufferGeometry {
  const positions: number[] = [];
  const normals: number[] = [];
  const finishes: number[] = [];
  const indices: number[] = [];
  for (const structure of structures) {
    const convertToWorld = createWorldTransform(structure);
    for (const [finish, faces] of structure.model.pieces) {
      for (const face of faces) {
        const firstIndex = positions.length / 3;
        const worldFace = face.map(convertToWorld);
        const normal = calculateNormal(worldFace);
        worldFace.forEach((vertex, index) => {
          positions.push(vertex[0], vertex[1], vertex[2]);
          normals.push(normal[0], normal[1], normal[2]);
          finishes.push(finish[0], finish[1], finish[2], finish[3]);
          if (index >= 2) indices.push(firstIndex, firstIndex + index - 1, firstIndex + index);
        });
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('finish', new Float32BufferAttribute(finishes, 4))
    .setIndex(indices);
}
