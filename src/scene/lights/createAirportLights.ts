import { Group } from 'three';

import { createAirportLamp, createPapiLamp } from './airportLamps';
import { createLampBatch } from './createLampBatch';
import { createLightFixtures } from './createLightFixtures';
import type { Lamp } from './lamp';
import type { AirportLight, PapiUnit } from '../../domain/airport/airport';
import { getAirport } from '../../domain/airport/getAirport';
import { getPapiColor, type EyePoint, type PapiColor } from '../../domain/airport/papi';
import type { SceneFrame } from '../../domain/scene/sceneFrame';
import type { PartContext, ScenePart } from '../core/scenePart';

const PAPI_COLORS: PapiColor[] = ['white', 'red'];

interface SwitchedLamp {
  lamp: Lamp;
  isOn: (frame: SceneFrame) => boolean;
}

/** Returns nothing for a light that no stop bar switches. */
function createStopBarLamps(light: AirportLight): SwitchedLamp[] {
  if (!light.switching) return [];
  const { stopBarId, litWhen } = light.switching;
  const isOn = (frame: SceneFrame): boolean =>
    frame.clearedStopBarIds.includes(stopBarId) === (litWhen === 'cleared');
  return [{ lamp: createAirportLamp(light), isOn }];
}

/** A unit has a lamp of each colour, and shows the one that `eye` sees. */
function createPapiLamps(unit: PapiUnit, eye: EyePoint): SwitchedLamp[] {
  return PAPI_COLORS.map((color) => ({
    lamp: createPapiLamp(unit, color),
    isOn: () => getPapiColor(unit, eye) === color,
  }));
}

export function createAirportLights(context: PartContext): ScenePart {
  const airport = getAirport();
  const eye: EyePoint = { x: 0, y: 0, heightM: 0 };
  const switchedLamps = [
    ...airport.papiUnits.flatMap((unit) => createPapiLamps(unit, eye)),
    ...airport.lights.flatMap(createStopBarLamps),
  ];
  const unswitchedLamps = airport.lights.filter((light) => !light.switching).map(createAirportLamp);
  // A later lamp covers an earlier one, and the PAPI and the stop bars must never be covered.
  const batch = createLampBatch(context, [...unswitchedLamps, ...switchedLamps.map(({ lamp }) => lamp)]);

  return {
    object: new Group().add(batch.mesh, createLightFixtures(context, airport)),
    update: (frame) => {
      eye.x = context.camera.position.x;
      eye.y = -context.camera.position.z;
      eye.heightM = context.camera.position.y;
      batch.setTime(frame.timeS);
      let lampIndex = unswitchedLamps.length;
      for (const { isOn } of switchedLamps) batch.switchLamp(lampIndex++, isOn(frame));
    },
  };
}
