import { InstancedMesh, Mesh, type Object3D, Vector3 } from 'three';

import type { SceneQuality } from '../../../src/domain/scene/sceneConfig';
import type { SceneFrame } from '../../../src/domain/scene/sceneFrame';
import { createAircraft } from '../../../src/scene/aircraft/createAircraft';
import { createAirportLights } from '../../../src/scene/lights/createAirportLights';
import { createPartContext, EXTERNAL_FRAME } from '../../fixtures/partContext';

function getVisibleMeshes(root: Object3D): Mesh[] {
  const meshes: Mesh[] = [];
  root.traverseVisible((object) => object instanceof Mesh && meshes.push(object));
  return meshes;
}

function getAircraftMeshes(frame: SceneFrame): Mesh[] {
  const aircraft = createAircraft(createPartContext());
  aircraft.update?.(frame);
  return getVisibleMeshes(aircraft.object);
}

function getAircraftAndLightMeshes(quality: SceneQuality): Mesh[] {
  const context = createPartContext(quality);
  return [createAircraft(context), createAirportLights(context)].flatMap(({ object }) =>
    getVisibleMeshes(object),
  );
}

function countTriangles(meshes: Mesh[]): number {
  return meshes.reduce((total, mesh) => {
    const instanceCount = mesh instanceof InstancedMesh ? mesh.count : (mesh.geometry.instanceCount ?? 1);
    return total + (instanceCount * mesh.geometry.index.count) / 3;
  }, 0);
}

describe('createAircraft', () => {
  it('points the nose wheels to the right for a positive noseWheelDeg', () => {
    const meshes = getAircraftMeshes({
      ...EXTERNAL_FRAME,
      aircraft: { ...EXTERNAL_FRAME.aircraft, noseWheelDeg: 30 },
    });
    const [noseWheels] = meshes.filter(({ name }) => name === 'noseWheels');

    expect(new Vector3(0, 0, -1).applyQuaternion(noseWheels.quaternion).x).toBeCloseTo(0.5);
  });

  it('hides the fuselage in the cockpit view', () => {
    const meshes = getAircraftMeshes({
      ...EXTERNAL_FRAME,
      view: { ...EXTERNAL_FRAME.view, mode: 'cockpit' },
    });

    expect(meshes.map(({ name }) => name)).not.toContain('body');
  });

  it('shows the fuselage in the external view', () => {
    expect(getAircraftMeshes(EXTERNAL_FRAME).map(({ name }) => name)).toContain('body');
  });
});

describe('the aircraft and the airport lights together', () => {
  it('take at most 12 draw calls', () => {
    expect(getAircraftAndLightMeshes('full').length).toBeLessThanOrEqual(12);
  });

  it.each([
    ['full', 60_000],
    ['reduced', 25_000],
  ] as const)('have at %s quality at most %d triangles', (quality, maxTriangleCount) => {
    expect(countTriangles(getAircraftAndLightMeshes(quality))).toBeLessThanOrEqual(maxTriangleCount);
  });
});
