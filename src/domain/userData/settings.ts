import { AIRCRAFT_VARIANTS, type AircraftVariant } from '../content/aircraftVariant';
import {
  SCENE_QUALITIES,
  TIMES_OF_DAY,
  WEATHERS,
  type SceneQuality,
  type TimeOfDay,
  type Weather,
} from '../scene/sceneConfig';
import { WEIGHT_UNITS, type WeightUnit } from '../units/weight';

export const SPEECH_RATES = [1, 1.25, 1.5, 1.75, 2] as const;
export const TEXT_SCALES = [1, 1.15, 1.3, 1.5] as const;
const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;
const READ_ALOUD_MODES = ['readThrough', 'challengeAndWait'] as const;

export type ReadAloudMode = (typeof READ_ALOUD_MODES)[number];

export interface Settings {
  speechRate: (typeof SPEECH_RATES)[number];
  voiceId: string | null;
  readAloudMode: ReadAloudMode;
  haptics: boolean;
  textScale: (typeof TEXT_SCALES)[number];
  theme: (typeof THEME_PREFERENCES)[number];
  weightUnit: WeightUnit;
  limitVariant: AircraftVariant;
  glanceMode: boolean;
  recallMode: boolean;
  guidedPractice: boolean;
  largeKeypad: boolean;
  sceneTimeOfDay: TimeOfDay;
  sceneWeather: Weather;
  sceneStartId: string | null;
  /** Null until the user chooses. */
  sceneQuality: SceneQuality | null;
  /** A `CalendarDay`. */
  examDay: number | null;
  disclaimerAcceptedVersion: number;
  lastRunId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  speechRate: 1,
  voiceId: null,
  readAloudMode: 'readThrough',
  haptics: true,
  textScale: 1,
  theme: 'system',
  weightUnit: 'kg',
  limitVariant: 'a320ceo',
  glanceMode: false,
  recallMode: false,
  guidedPractice: true,
  largeKeypad: false,
  sceneTimeOfDay: 'day',
  sceneWeather: 'clear',
  sceneStartId: null,
  sceneQuality: null,
  examDay: null,
  disclaimerAcceptedVersion: 0,
  lastRunId: null,
};

type Validator = (value: unknown) => boolean;

const isBoolean: Validator = (value) => typeof value === 'boolean';
const isNullableString: Validator = (value) => value === null || typeof value === 'string';

function createEnumValidator(allowedValues: readonly unknown[]): Validator {
  return (value) => allowedValues.includes(value);
}

// Plain predicates: this runs at launch, where loading a schema library would exceed the startup budget.
const VALIDATORS: Record<keyof Settings, Validator> = {
  speechRate: createEnumValidator(SPEECH_RATES),
  voiceId: isNullableString,
  readAloudMode: createEnumValidator(READ_ALOUD_MODES),
  haptics: isBoolean,
  textScale: createEnumValidator(TEXT_SCALES),
  theme: createEnumValidator(THEME_PREFERENCES),
  weightUnit: createEnumValidator(WEIGHT_UNITS),
  limitVariant: createEnumValidator(AIRCRAFT_VARIANTS),
  glanceMode: isBoolean,
  recallMode: isBoolean,
  guidedPractice: isBoolean,
  largeKeypad: isBoolean,
  sceneTimeOfDay: createEnumValidator(TIMES_OF_DAY),
  sceneWeather: createEnumValidator(WEATHERS),
  sceneStartId: isNullableString,
  sceneQuality: createEnumValidator(SCENE_QUALITIES),
  examDay: (value) => value === null || Number.isInteger(value),
  disclaimerAcceptedVersion: Number.isInteger,
  lastRunId: isNullableString,
};

/** A missing or invalid value takes its default and leaves the other settings intact. */
export function parseSettings(storedValues: Record<string, unknown>): Settings {
  const validEntries = Object.entries(VALIDATORS)
    .filter(([key, isValid]) => isValid(storedValues[key]))
    .map(([key]) => [key, storedValues[key]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}
