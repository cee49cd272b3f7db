import { Box3, type BufferAttribute, Vector3 } from 'three';

import { AIRCRAFT_GEOMETRY } from '../../../src/domain/scene/sceneFrame';
import { createAllSurfaces } from '../../../src/scene/aircraft/airframe/airframe';
import { createSurfaceGeometry } from '../../../src/scene/aircraft/airframe/createSurfaceGeometry';
import { FINISHES } from '../../../src/scene/aircraft/airframe/finishes';
import { createNoseWheels, createRightMainGear } from '../../../src/scene/aircraft/airframe/landingGear';
import type { Surface } from '../../../src/scene/aircraft/airframe/surface';

function getBounds(surfaces: Surface[]): Box3 {
  const positions = createSurfaceGeometry(surfaces).getAttribute('position') as BufferAttribute;
  return new Box3().setFromBufferAttribute(positions);
}

function getTyreCenter(gear: Surface[]): Vector3 {
  return getBounds(gear.filter(({ finish }) => finish === FINISHES.rubber)).getCenter(new Vector3());
}

describe('airframe', () => {
  const bounds = getBounds(createAllSurfaces(1));

  it.each([
    ['length', 'z', 37.57],
    ['span with sharklets', 'x', 35.8],
    ['height', 'y', 11.76],
  ] as const)('has the %s of an A320', (_dimension, axis, expectedM) => {
    expect(bounds.getSize(new Vector3())[axis]).toBeCloseTo(expectedM, 1);
  });

  it('stands on the ground', () => {
    expect(bounds.min.y).toBeCloseTo(0, 2);
  });

  it('has its nose wheels one wheelbase ahead of the origin', () => {
    expect(getTyreCenter(createNoseWheels(1)).z).toBeCloseTo(-AIRCRAFT_GEOMETRY.wheelbaseM, 2);
  });

  it('has its main wheels half the track from the centre line', () => {
    expect(getTyreCenter(createRightMainGear(1)).x).toBeCloseTo(AIRCRAFT_GEOMETRY.trackM / 2, 2);
  });

  it.each([0.3, 1])('has only finite attribute values at detail %d', (detail) => {
    const { attributes } = createSurfaceGeometry(createAllSurfaces(detail));
    const values = Object.values(attributes).flatMap(({ array }) => [...array]);

    expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});
