import { type IUniform, type Matrix4, Vector3 } from 'three';

import { LAMP_RANGE_FACTORS, type SceneConditions } from '../../domain/scene/sceneConfig';
import { AIRCRAFT_GEOMETRY } from '../../domain/scene/sceneFrame';
import { calculateLighting, type Lighting } from '../sky/lighting';

export interface Atmosphere {
  lighting: Lighting;
  /** Declared by ATMOSPHERE_GLSL, and shared by every material. */
  uniforms: Record<string, IUniform>;
  update: (aircraftMatrix: Matrix4) => void;
}

/** In aircraft coordinates: on the nose gear leg. */
export const TAXI_LIGHT_POSITION = new Vector3(0, 1.7, -AIRCRAFT_GEOMETRY.wheelbaseM - 0.3);
const TAXI_LIGHT_DIRECTION = new Vector3(0, -0.03, -1);

export function createAtmosphere(conditions: SceneConditions): Atmosphere {
  const lighting = calculateLighting(conditions);
  const taxiLightPosition = new Vector3();
  const taxiLightDirection = new Vector3();
  return {
    lighting,
    uniforms: {
      uSunDirection: { value: lighting.sunDirection },
      uSunColor: { value: lighting.sunColor },
      uSkyColor: { value: lighting.skyColor },
      uFogColor: { value: lighting.fogColor },
      uSunwardFogColor: { value: lighting.sunwardFogColor },
      uExtinctionPerM: { value: lighting.extinctionPerM },
      uLampRangeFactor: { value: LAMP_RANGE_FACTORS[conditions.timeOfDay] },
      uDarkness: { value: lighting.darkness },
      uTaxiLightPosition: { value: taxiLightPosition },
      uTaxiLightDirection: { value: taxiLightDirection },
    },
    update: (aircraftMatrix) => {
      taxiLightPosition.copy(TAXI_LIGHT_POSITION).applyMatrix4(aircraftMatrix);
      taxiLightDirection.copy(TAXI_LIGHT_DIRECTION).transformDirection(aircraftMatrix);
    },
  };
}
