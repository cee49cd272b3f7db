import { Color, Vector3 } from 'three';

import type { SceneConditions } from '../../domain/scene/sceneConfig';

/** The values of the uniforms in atmosphereGlsl.ts. */
export interface Lighting {
  sunDirection: Vector3;
  sunColor: Color;
  skyColor: Color;
  fogColor: Color;
  sunwardFogColor: Color;
  extinctionPerM: number;
  darkness: number;
}

const LIGHTS = {
  day: { sun: [1.25, 1.17, 1.03], sky: [0.24, 0.32, 0.48], fog: [0.55, 0.68, 0.85], y: 0.9, darkness: 0 },
  dusk: { sun: [0.9, 0.4, 0.15], sky: [0.14, 0.16, 0.25], fog: [0.35, 0.25, 0.25], y: 0.08, darkness: 0.6 },
  night: { sun: [0.02, 0.028, 0.045], sky: [0.012, 0.017, 0.032], fog: [0.008, 0.011, 0.02], y: 0.4, darkness: 1 },
};

export function calculateLighting({ timeOfDay, visibilityM }: SceneConditions): Lighting {
  const { sun, sky, fog, y, darkness } = LIGHTS[timeOfDay];
  return {
    sunDirection: new Vector3(-0.7, y, 0.7).normalize(),
    sunColor: new Color().fromArray(sun),
    skyColor: new Color().fromArray(sky),
    fogColor: new Color().fromArray(fog),
    sunwardFogColor: new Color().fromArray(fog),
    extinctionPerM: -Math.log(0.05) / visibilityM,
    darkness,
  };
}
