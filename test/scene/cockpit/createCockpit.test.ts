import { Matrix4, Mesh, Ray, Raycaster, Vector3 } from 'three';

import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import { getControlRect } from '../../../src/domain/flightDeck/deckGeometry';
import { convertToRadians } from '../../../src/domain/geometry/polar';
import { getCenter, type Point } from '../../../src/domain/geometry/rect';
import { createSeries } from '../../../src/domain/geometry/series';
import type { SceneQuality } from '../../../src/domain/scene/sceneConfig';
import { createCockpit } from '../../../src/scene/cockpit/createCockpit';
import { screens } from '../../../src/scene/cockpit/deckFeatures.generated.json';
import { getFacet } from '../../../src/scene/cockpit/deckFolding';
import { EYE_POSITION } from '../../../src/scene/core/cameraRig';
import type { CockpitPart, PartContext } from '../../../src/scene/core/scenePart';

const deck = createContentLibrary(contentManifest).getFlightDeck();

function createTestCockpit(quality: SceneQuality): CockpitPart {
  const context = { quality, atmosphere: { uniforms: {} }, textures: {}, aircraftMatrix: new Matrix4() };
  const part = createCockpit(context as PartContext);
  part.object.updateMatrixWorld();
  return part;
}

const cockpit = createTestCockpit('full');

function listMeshes({ object }: CockpitPart): Mesh[] {
  return object.getObjectsByProperty('isMesh', true).filter((child) => child instanceof Mesh);
}

function countTriangles(part: CockpitPart): number {
  return listMeshes(part).reduce((sum, { geometry }) => sum + (geometry.index?.count ?? 0) / 3, 0);
}

function createRay(yawDeg: number, pitchDeg: number): Ray {
  const direction = new Vector3().setFromSphericalCoords(
    1,
    convertToRadians(90 - pitchDeg),
    convertToRadians(180 - yawDeg),
  );
  return new Ray(EYE_POSITION, direction);
}

function isBlocked({ origin, direction }: Ray): boolean {
  return new Raycaster(origin, direction).intersectObject(cockpit.object).length > 0;
}

function findControlIdTowards(deckPoint: Point, heightMm = 0): string | undefined {
  const target = cockpit.object.localToWorld(getFacet(deckPoint).fold(deckPoint, heightMm));
  const hitPoint = cockpit.findDeckPoint(new Ray(EYE_POSITION, target.sub(EYE_POSITION).normalize()));
  return hitPoint && deck.findControlAt(hitPoint, 0)?.control.id;
}

describe('geometry', () => {
  it('has at most 12 meshes', () => {
    expect(listMeshes(cockpit).length).toBeLessThanOrEqual(12);
  });

  it('has at most 20,000 triangles', () => {
    expect(countTriangles(cockpit)).toBeLessThanOrEqual(20_000);
  });

  it('has a fifth fewer triangles at reduced quality', () => {
    expect(countTriangles(createTestCockpit('reduced'))).toBeLessThan(0.8 * countTriangles(cockpit));
  });

  it('has only finite attribute values', () => {
    const attributes = listMeshes(cockpit).flatMap(({ geometry }) => Object.values(geometry.attributes));
    expect(attributes.every(({ array }) => array.every(Number.isFinite))).toBe(true);
  });

  it('cuts off the view ahead at 20 degrees below the horizon', () => {
    expect([-19.5, -20.5].map((pitchDeg) => isBlocked(createRay(0, pitchDeg)))).toEqual([false, true]);
  });

  it('has no hole above or below the windows', () => {
    const directions = createSeries(-179, 179, 41).flatMap((yawDeg) =>
      [-85, -70, -55, -40, 40, 55, 70, 85].map((pitchDeg) => ({ yawDeg, pitchDeg })),
    );
    expect(directions.filter(({ yawDeg, pitchDeg }) => !isBlocked(createRay(yawDeg, pitchDeg)))).toEqual([]);
  });

  it('has its baked screens where the flight deck model has them', () => {
    const modelRects = screens.map((screen) => deck.findControlAt(getCenter(screen), 0)?.rect);
    expect(modelRects).toEqual(screens.map(({ x, y, width, height }) => ({ x, y, width, height })));
  });
});

describe('findDeckPoint', () => {
  it.each(['pfd-screen', 'gear-lever', 'nose-light', 'mcdu-screen', 'parking-brake', 'tiller', 'sidestick'])(
    'returns a point on %s for a ray to its centre',
    (controlId) => {
      expect(findControlIdTowards(getCenter(deck.getControl(controlId).rect))).toBe(controlId);
    },
  );

  it("returns a point on the first officer's copy of a panel", () => {
    const { panel, control } = deck.getControl('nd-screen');
    const rect = getControlRect(panel, control, panel.placements[1]);
    expect(findControlIdTowards(getCenter(rect))).toBe('nd-screen');
  });

  it('returns a point on the thrust lever for a ray to its raised grip', () => {
    expect(findControlIdTowards({ x: -23, y: 860 }, 105)).toBe('thrust-lever-1');
  });

  it('returns undefined for a ray through the windscreen', () => {
    expect(cockpit.findDeckPoint(createRay(0, 0))).toBeUndefined();
  });
});
