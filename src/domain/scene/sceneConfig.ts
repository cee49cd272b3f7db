export const TIMES_OF_DAY = ['day', 'dusk', 'night'] as const;
export const WEATHERS = ['clear', 'haze', 'overcast', 'lowVis'] as const;
export const SCENE_QUALITIES = ['full', 'reduced'] as const;

export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
export type Weather = (typeof WEATHERS)[number];
export type SceneQuality = (typeof SCENE_QUALITIES)[number];

/** Low visibility is the CAT I minimum, at which the PAPI shows from the threshold. */
export const VISIBILITIES_M: Record<Weather, number> = {
  clear: 40000,
  haze: 5000,
  overcast: 12000,
  lowVis: 550,
};

/** How many times as far as an unlit object a lamp shows in fog. RVR is the range of the lamps. */
export const LAMP_RANGE_FACTORS: Record<TimeOfDay, number> = { day: 1.5, dusk: 2, night: 2.5 };

export interface SceneConditions {
  timeOfDay: TimeOfDay;
  weather: Weather;
  visibilityM: number;
}
