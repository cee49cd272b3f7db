import { Color, MathUtils, Vector3 } from 'three';

import { createClearSky } from './clearSky';
import { TIME_SETTINGS, WEATHER_SETTINGS } from './skySettings';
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

type LightColors = Pick<Lighting, 'sunColor' | 'skyColor' | 'fogColor' | 'sunwardFogColor'>;

/** Meteorological visibility is the distance at which this fraction of an object's contrast remains. */
const THRESHOLD_CONTRAST = 0.05;
/** The sine of the elevation at which the sky gives the fog its colour. */
const HORIZON_HEIGHT = 0.045;
/** The depth of the fog or haze that the sun and the sky are seen through. */
export const FOG_DEPTH_M = 320;
/** Stands for the eye's adaptation and the glow of the airport, so that unlit shapes remain readable. */
const MIN_SKY_COLOR = new Color(0.03, 0.038, 0.062);

function calculateClearColors(conditions: SceneConditions, extinctionPerM: number): LightColors {
  const sky = createClearSky(conditions);
  const sunlight = sky.getSunlight(0);
  const fogOpacity = 1 - Math.exp(-extinctionPerM * FOG_DEPTH_M);
  // Droplets scatter all colours alike, so the light that they take from the sun whitens the fog and the sky.
  const scattered = sunlight.clone().multiplyScalar(fogOpacity * 0.8);
  return {
    sunColor: sunlight.multiplyScalar(1 - fogOpacity),
    skyColor: sky.meanRadiance.clone().lerp(sky.getRadiance(2, HORIZON_HEIGHT), 0.25).add(scattered),
    fogColor: sky.getRadiance(2.2, HORIZON_HEIGHT).add(scattered),
    sunwardFogColor: sky.getRadiance(0.25, HORIZON_HEIGHT).add(scattered),
  };
}

function calculateOvercastColors({ timeOfDay, weather }: SceneConditions): LightColors {
  const { overcastBrightness = 1 } = WEATHER_SETTINGS[weather];
  const fogColor = new Color(...TIME_SETTINGS[timeOfDay].overcastColor).multiplyScalar(overcastBrightness);
  const sunwardFogColor = new Color(...TIME_SETTINGS[timeOfDay].sunwardOvercastColor).multiplyScalar(
    overcastBrightness,
  );
  return {
    sunColor: sunwardFogColor.clone().multiplyScalar(0.2),
    skyColor: fogColor.clone().lerp(sunwardFogColor, 0.2).multiplyScalar(1.25),
    fogColor,
    sunwardFogColor,
  };
}

export function calculateLighting(conditions: SceneConditions): Lighting {
  const { azimuthDeg, elevationDeg, darkness } = TIME_SETTINGS[conditions.timeOfDay];
  const extinctionPerM = -Math.log(THRESHOLD_CONTRAST) / conditions.visibilityM;
  const colors = WEATHER_SETTINGS[conditions.weather].isOvercast
    ? calculateOvercastColors(conditions)
    : calculateClearColors(conditions, extinctionPerM);
  colors.skyColor.add(MIN_SKY_COLOR);
  const sunDirection = new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevationDeg),
    MathUtils.degToRad(180 - azimuthDeg),
  );
  return { ...colors, sunDirection, extinctionPerM, darkness };
}
