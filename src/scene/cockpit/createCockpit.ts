import { Group, Matrix4, Mesh, type Ray, Raycaster } from 'three';

import { createPanelGeometry } from './createPanelGeometry';
import { createDisplays } from './displays';
import { createFurniture } from './furniture';
import { createGlareshield } from './glareshield';
import { createHandles } from './handles';
import { createDisplayMaterial, createPanelMaterial, createTrimMaterial } from './materials';
import { createFittings, createShell } from './shell';
import { createTrimGeometry } from './trim';
import type { Point } from '../../domain/geometry/rect';
import { AIRCRAFT_GEOMETRY } from '../../domain/scene/sceneFrame';
import type { CockpitPart, PartContext } from '../core/scenePart';

const METRES_PER_MM = 0.001;
/** The glareshield and the panels hide much of the shell, and the displays blend over the panels. */
const RENDER_ORDERS = { panels: 0, trim: 1, displays: 2 };

export function createCockpit(context: PartContext): CockpitPart {
  const worldToCockpit = new Matrix4();
  const trimMaterial = createTrimMaterial(context, worldToCockpit);
  const handles = createHandles(trimMaterial);
  const displays = createDisplays();

  const panels = new Mesh(createPanelGeometry(context.quality), createPanelMaterial(context, worldToCockpit));
  panels.renderOrder = RENDER_ORDERS.panels;
  const fittings = context.quality === 'full' ? createFittings() : [];
  const trims = [...createGlareshield(), ...createFurniture(), ...fittings, ...createShell()];
  const leftTrim = new Mesh(createTrimGeometry(trims), trimMaterial);
  leftTrim.renderOrder = RENDER_ORDERS.trim;
  const rightTrim = leftTrim.clone();
  rightTrim.scale.x = -1;
  const screens = new Mesh(displays.geometry, createDisplayMaterial(context));
  screens.renderOrder = RENDER_ORDERS.displays;

  const object = new Group().add(panels, leftTrim, rightTrim, handles.object, screens);
  object.position.set(0, AIRCRAFT_GEOMETRY.eyeHeightM, -AIRCRAFT_GEOMETRY.eyeForwardM);
  object.scale.setScalar(METRES_PER_MM);
  object.updateMatrix();

  function findDeckPoint(ray: Ray): Point | undefined {
    object.updateWorldMatrix(true, true);
    const { origin, direction } = ray.clone().applyMatrix4(context.aircraftMatrix);
    const [hit] = new Raycaster(origin, direction).intersectObjects([
      panels,
      leftTrim,
      rightTrim,
      handles.object,
    ]);
    if (!hit) return undefined;
    return hit.uv1 ? { x: hit.uv1.x, y: hit.uv1.y } : handles.deckPoints.get(hit.object);
  }

  return {
    object,
    findDeckPoint,
    update({ aircraft }) {
      worldToCockpit.multiplyMatrices(context.aircraftMatrix, object.matrix).invert();
      handles.update(aircraft);
      displays.update(aircraft);
    },
  };
}
