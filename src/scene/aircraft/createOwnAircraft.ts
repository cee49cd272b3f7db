import { Group, type Material, Mesh } from 'three';

import { FUSELAGE_LAMPS, WING_LAMPS } from './aircraftLamps';
import { createBodySurfaces, createWingSurfaces } from './airframe/airframe';
import { createSurfaceGeometry } from './airframe/createSurfaceGeometry';
import { createFan, RIGHT_INTAKE_CENTER } from './airframe/engine';
import { createNoseWheels, MAIN_GEAR_STATION_M, NOSE_GEAR_STATION_M } from './airframe/landingGear';
import type { AirframePoint, Surface } from './airframe/surface';
import { createAirframeMaterial } from './createAirframeMaterial';
import { convertToRadians } from '../../domain/geometry/polar';
import type { SceneQuality } from '../../domain/scene/sceneConfig';
import type { PartContext, ScenePart } from '../core/scenePart';
import { createLampBatch } from '../lights/createLampBatch';

const DETAILS: Record<SceneQuality, number> = { full: 1, reduced: 0.55 };

/** Far below the real speed, which would alias at the frame rate. */
const FAN_SPEED_RAD_PER_S = 14;

/** Returns a mesh that rotates about `pivot`. */
function createPivotedMesh(surfaces: Surface[], pivot: AirframePoint, material: Material): Mesh {
  const mesh = new Mesh(createSurfaceGeometry(surfaces), material);
  mesh.position.set(pivot[0], pivot[1], pivot[2] - MAIN_GEAR_STATION_M);
  mesh.geometry.translate(-mesh.position.x, -mesh.position.y, -mesh.position.z);
  return mesh;
}

export function createOwnAircraft(context: PartContext): Required<ScenePart> {
  const detail = DETAILS[context.quality];
  const material = createAirframeMaterial(context);
  const body = new Mesh(createSurfaceGeometry(createBodySurfaces(detail)), material);
  body.name = 'body';
  const wings = new Mesh(createSurfaceGeometry(createWingSurfaces(detail)), material);
  const noseWheels = createPivotedMesh(createNoseWheels(detail), [0, 0, NOSE_GEAR_STATION_M], material);
  noseWheels.name = 'noseWheels';
  const rightFan = createPivotedMesh([createFan(RIGHT_INTAKE_CENTER, detail)], RIGHT_INTAKE_CENTER, material);
  const leftFan = rightFan.clone();
  leftFan.position.x *= -1;
  const fuselageLamps = createLampBatch(context, FUSELAGE_LAMPS);
  const wingLamps = createLampBatch(context, WING_LAMPS);

  // From the cockpit, only the outer wings can be seen.
  const externalParts = new Group().add(body, noseWheels, leftFan, rightFan, fuselageLamps.mesh);
  const aircraft = new Group().add(externalParts, wings, wingLamps.mesh);
  aircraft.matrixAutoUpdate = false;

  return {
    object: aircraft,
    update: (frame) => {
      aircraft.matrix.copy(context.aircraftMatrix);
      aircraft.matrixWorldNeedsUpdate = true;
      externalParts.visible = frame.view.mode === 'external';
      noseWheels.rotation.y = -convertToRadians(frame.aircraft.noseWheelDeg);
      rightFan.rotation.z = -FAN_SPEED_RAD_PER_S * frame.timeS;
      leftFan.rotation.z = rightFan.rotation.z;
      fuselageLamps.setTime(frame.timeS);
      wingLamps.setTime(frame.timeS);
    },
  };
}
