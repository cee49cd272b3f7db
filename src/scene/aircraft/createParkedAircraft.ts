import { Color, InstancedMesh, Matrix4 } from 'three';

import { createAllSurfaces } from './airframe/airframe';
import { createSurfaceGeometry } from './airframe/createSurfaceGeometry';
import { createAirframeMaterial } from './createAirframeMaterial';
import { getAirport } from '../../domain/airport/getAirport';
import { convertToRadians } from '../../domain/geometry/polar';
import type { SceneQuality } from '../../domain/scene/sceneConfig';
import type { PartContext } from '../core/scenePart';

const DETAILS: Record<SceneQuality, number> = { full: 0.5, reduced: 0.3 };
const TAIL_COLORS = ['#E0222C', '#14A06A', '#FF8A1E', '#8A3FD0'];

/** Returns the aircraft-to-world matrix of each occupied stand. */
export function getParkedMatrices(): Matrix4[] {
  return getAirport()
    .stands.filter(({ isOccupied }) => isOccupied)
    .map(({ position, headingDeg }) =>
      new Matrix4().makeRotationY(-convertToRadians(headingDeg)).setPosition(position.x, 0, -position.y),
    );
}

export function createParkedAircraft(context: PartContext, matrices: Matrix4[]): InstancedMesh {
  const geometry = createSurfaceGeometry(createAllSurfaces(DETAILS[context.quality]));
  const mesh = new InstancedMesh(geometry, createAirframeMaterial(context), matrices.length);
  matrices.forEach((matrix, index) => {
    mesh.setMatrixAt(index, matrix);
    mesh.setColorAt(index, new Color(TAIL_COLORS[index % TAIL_COLORS.length]));
  });
  return mesh;
}
