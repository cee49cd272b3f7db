import { BufferGeometry, Color, Float32BufferAttribute } from 'three';

import { MAIN_GEAR_STATION_M } from './landingGear';
import type { Surface } from './surface';

function appendIndices(indices: number[], { rings, isClosed }: Surface, firstIndex: number): void {
  const ringSize = rings[0]?.length ?? 0;
  const quadCount = isClosed ? ringSize : ringSize - 1;
  for (let ringIndex = 0; ringIndex < rings.length - 1; ringIndex++) {
    const ringStart = firstIndex + ringIndex * ringSize;
    for (let quadIndex = 0; quadIndex < quadCount; quadIndex++) {
      const current = ringStart + quadIndex;
      const next = ringStart + ((quadIndex + 1) % ringSize);
      indices.push(current, next, next + ringSize, current, next + ringSize, current + ringSize);
    }
  }
}

/**
 * Merges `surfaces` into one geometry with its origin between the main wheels and its nose towards -z.
 * The normals follow the winding, which can face inward, so the material must be double-sided.
 */
export function createSurfaceGeometry(surfaces: Surface[]): BufferGeometry {
  const positions: number[] = [];
  const uvs: number[] = [];
  const colors: number[] = [];
  const finishes: number[] = [];
  const indices: number[] = [];
  for (const surface of surfaces) {
    appendIndices(indices, surface, positions.length / 3);
    const { r, g, b } = new Color(surface.finish.color);
    for (const { position, uv } of surface.rings.flat()) {
      positions.push(position[0], position[1], position[2] - MAIN_GEAR_STATION_M);
      uvs.push(uv.x, uv.y);
      colors.push(r, g, b);
      finishes.push(surface.finish.gloss, surface.finish.metalness);
    }
  }

  const geometry = new BufferGeometry();
  geometry.setIndex(indices);
  geometry.setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.setAttribute('uv', new Float32BufferAttribute(uvs, 2));
  geometry.setAttribute('paintColor', new Float32BufferAttribute(colors, 3));
  geometry.setAttribute('finish', new Float32BufferAttribute(finishes, 2));
  geometry.computeVertexNormals();
  return geometry;
}
