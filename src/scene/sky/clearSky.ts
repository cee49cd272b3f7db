import { Color, Vector3 } from 'three';

import { type Air, calculateSkyRadiance, calculateSunlight } from './scattering';
import { TIME_SETTINGS, WEATHER_SETTINGS } from './skySettings';
import { convertToRadians } from '../../domain/geometry/polar';
import type { SceneConditions } from '../../domain/scene/sceneConfig';

/** The exposed light of a sky without clouds. */
export interface ClearSky {
  /** `azimuthRad` is measured from the sun, and `height` is the sine of the elevation. */
  getRadiance: (azimuthRad: number, height: number) => Color;
  getSunlight: (heightKm: number) => Color;
  meanRadiance: Color;
}

const SAMPLE_AZIMUTHS_RAD = [0.5, 1.5, 2.6];
const SAMPLE_HEIGHTS = [0.2, 0.5, 0.85];
/** Light scattered more than once, over light scattered once. Blue is scattered most often. */
const MULTIPLE_SCATTERING_GAIN = new Color(1.15, 1.3, 1.6);

function calculateMean(getRadiance: ClearSky['getRadiance']): Color {
  const samples = SAMPLE_AZIMUTHS_RAD.flatMap((azimuthRad) =>
    SAMPLE_HEIGHTS.map((height) => getRadiance(azimuthRad, height)),
  );
  return samples.reduce((sum, sample) => sum.add(sample)).multiplyScalar(1 / samples.length);
}

function calculateRadiance(air: Air, azimuthRad: number, height: number, ambientLight: number[]): Color {
  const direction = new Vector3(Math.cos(azimuthRad), 0, Math.sin(azimuthRad));
  direction.multiplyScalar(Math.sqrt(1 - height ** 2)).setY(height);
  return calculateSkyRadiance(air, direction, ambientLight);
}

export function createClearSky({ timeOfDay, weather }: SceneConditions): ClearSky {
  const { scatteringElevationDeg, sunExposure, skyExposure } = TIME_SETTINGS[timeOfDay];
  const air = {
    sunHeight: Math.sin(convertToRadians(scatteringElevationDeg)),
    mieCoefficient: WEATHER_SETTINGS[weather].mieCoefficient,
  };
  const ambientLight = calculateMean((azimuthRad, height) => calculateRadiance(air, azimuthRad, height, []))
    .multiply(MULTIPLE_SCATTERING_GAIN)
    .toArray();
  const getRadiance: ClearSky['getRadiance'] = (azimuthRad, height) =>
    calculateRadiance(air, azimuthRad, height, ambientLight).multiply(new Color(...skyExposure));
  return {
    getRadiance,
    getSunlight: (heightKm) => calculateSunlight(air, heightKm).multiply(new Color(...sunExposure)),
    meanRadiance: calculateMean(getRadiance),
  };
}
