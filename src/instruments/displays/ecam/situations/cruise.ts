import { CONDITIONING_NORMAL, PRESSURE_CRUISE } from './air';
import { ENGINE_CRUISE } from './engine';
import type { CruisePageProps } from '../cruise/CruisePage';

export const CRUISE_NORMAL: CruisePageProps = {
  fuelUsedKg: ENGINE_CRUISE.fuelUsedKg,
  oilQuantityQt: ENGINE_CRUISE.oilQuantityQt,
  vibration: ENGINE_CRUISE.vibration,
  landingElevation: PRESSURE_CRUISE.landingElevation,
  cabin: PRESSURE_CRUISE.cabin,
  zones: CONDITIONING_NORMAL.zones,
};
