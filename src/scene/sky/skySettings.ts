import type { TimeOfDay, Weather } from '../../domain/scene/sceneConfig';

type Rgb = [red: number, green: number, blue: number];

interface TimeSettings {
  /** Of the sun, or of the moon at night. */
  azimuthDeg: number;
  elevationDeg: number;
  /** The elevation that colours the sky. The eye sees no reddening in a low moon's sky. */
  scatteringElevationDeg: number;
  /** Exposure and white balance, which multiply the direct light and the sky. */
  sunExposure: Rgb;
  skyExposure: Rgb;
  /** The base of a closed cloud layer, away from the sun and towards it. */
  overcastColor: Rgb;
  sunwardOvercastColor: Rgb;
  darkness: number;
}

export const TIME_SETTINGS: Record<TimeOfDay, TimeSettings> = {
  day: {
    azimuthDeg: 235,
    elevationDeg: 42,
    scatteringElevationDeg: 42,
    sunExposure: [1.5, 1.56, 1.6],
    skyExposure: [2.7, 3, 2.9],
    overcastColor: [0.56, 0.61, 0.68],
    sunwardOvercastColor: [0.85, 0.86, 0.86],
    darkness: 0,
  },
  dusk: {
    azimuthDeg: 232,
    elevationDeg: 3,
    scatteringElevationDeg: 1.5,
    sunExposure: [4, 6.5, 4.4],
    skyExposure: [5.8, 7.6, 9.6],
    overcastColor: [0.105, 0.14, 0.235],
    sunwardOvercastColor: [0.4, 0.23, 0.19],
    darkness: 0.6,
  },
  night: {
    azimuthDeg: 108,
    elevationDeg: 9.5,
    scatteringElevationDeg: 25,
    sunExposure: [0.04, 0.06, 0.11],
    skyExposure: [0.034, 0.05, 0.085],
    overcastColor: [0.011, 0.0135, 0.023],
    sunwardOvercastColor: [0.014, 0.019, 0.033],
    darkness: 1,
  },
};

interface WeatherSettings {
  /** Per kilometre at sea level. */
  mieCoefficient: number;
  /** A closed layer of stratocumulus hides the sky and the sun. */
  isOvercast: boolean;
  /** Multiplies the overcast colours. Deep fog is darker than cloud, which lets lamps stand out by day. */
  overcastBrightness?: number;
  cumulusCount: number;
}

export const WEATHER_SETTINGS: Record<Weather, WeatherSettings> = {
  clear: { mieCoefficient: 0.008, isOvercast: false, cumulusCount: 64 },
  haze: { mieCoefficient: 0.035, isOvercast: false, cumulusCount: 40 },
  overcast: { mieCoefficient: 0.005, isOvercast: true, cumulusCount: 0 },
  lowVis: { mieCoefficient: 0.005, isOvercast: true, overcastBrightness: 0.36, cumulusCount: 0 },
};
