import { BufferGeometry, Float32BufferAttribute, MathUtils } from 'three';

import type { Point } from '../../domain/geometry/rect';

/** The last ring keeps the horizon covered from the start of the approach. */
const RING_RADII_KM = [0, 1, 2.5, 5, 7, 8, 9, 10, 11, 12.5, 14, 16, 18, 21, 25, 32, 65];
const SECTOR_COUNT = 144;
const HILLS_START_M = 7000;
const HILLS_FULL_M = 13000;
const HILL_HEIGHT_M = 330;

/** `x` and `y` are from the airfield's centre. A valley runs east and west, under both approaches. */
function calculateHeightM(x: number, y: number): number {
  const ridges =
    0.5 +
    0.24 * Math.sin(x / 2300 + 2 * Math.sin(y / 3700)) +
    0.17 * Math.sin(y / 1500 + 1.7 * Math.sin(x / 2900)) +
    0.09 * Math.sin((x + y) / 730);
  const distanceWeight = MathUtils.smoothstep(Math.hypot(x, y), HILLS_START_M, HILLS_FULL_M);
  const valleyWeight = 0.35 + 0.65 * MathUtils.smoothstep(Math.abs(y), 1000, 6000);
  return HILL_HEIGHT_M * ridges * distanceWeight * valleyWeight;
}

/** Returns a disc around `center`, ordered from its rim inwards so that it needs no depth buffer. */
export function createTerrainGeometry(center: Point): BufferGeometry {
  const positions: number[] = [];
  for (const radiusKm of RING_RADII_KM) {
    for (let sector = 0; sector < SECTOR_COUNT; sector++) {
      const angleRad = (2 * Math.PI * sector) / SECTOR_COUNT;
      const x = 1000 * radiusKm * Math.cos(angleRad);
      const y = 1000 * radiusKm * Math.sin(angleRad);
      positions.push(center.x + x, calculateHeightM(x, y), -(center.y + y));
    }
  }

  const indices: number[] = [];
  for (let ring = RING_RADII_KM.length - 1; ring > 0; ring--) {
    for (let sector = 0; sector < SECTOR_COUNT; sector++) {
      const outer = ring * SECTOR_COUNT + sector;
      const nextOuter = ring * SECTOR_COUNT + ((sector + 1) % SECTOR_COUNT);
      indices.push(outer - SECTOR_COUNT, outer, nextOuter);
      indices.push(outer - SECTOR_COUNT, nextOuter, nextOuter - SECTOR_COUNT);
    }
  }

  const geometry = new BufferGeometry().setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.setIndex(indices).computeVertexNormals();
  return geometry;
}
