import { ALL_HYDRAULICS } from './flightControls';
import type { SpoilerNumber } from '../indicators/Spoilers';
import type { GearState } from '../wheel/LandingGear';
import type { WheelPageProps } from '../wheel/WheelPage';

const LOCKED_DOWN: GearState = { position: 'down', isDoorOpen: false };
const IN_TRANSIT: GearState = { position: 'inTransit', isDoorOpen: true };
const ALL_SPOILERS: SpoilerNumber[] = [1, 2, 3, 4, 5];

export const WHEEL_ROLLOUT: WheelPageProps = {
  noseGear: LOCKED_DOWN,
  mainGears: [LOCKED_DOWN, LOCKED_DOWN],
  brakeTemperaturesCelsius: [95, 120, 105, 90],
  autobrakeMode: 'MED',
  extendedSpoilers: [ALL_SPOILERS, ALL_SPOILERS],
  hydraulics: ALL_HYDRAULICS,
};

export const WHEEL_GEAR_IN_TRANSIT: WheelPageProps = {
  ...WHEEL_ROLLOUT,
  noseGear: IN_TRANSIT,
  mainGears: [IN_TRANSIT, IN_TRANSIT],
  brakeTemperaturesCelsius: [15, 20, 20, 15],
  extendedSpoilers: [[], []],
};

export const WHEEL_BRAKES_HOT: WheelPageProps = {
  ...WHEEL_ROLLOUT,
  brakeTemperaturesCelsius: [290, 345, 280, 265],
  autobrakeMode: null,
  extendedSpoilers: [[], []],
};
