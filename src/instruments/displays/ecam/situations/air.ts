import type { BleedPageProps } from '../bleed/BleedPage';
import type { EngineBleedState } from '../bleed/EngineBleed';
import type { PackState } from '../bleed/Pack';
import type { ConditioningPageProps } from '../conditioning/ConditioningPage';
import type { ValveState } from '../indicators/Valve';
import type { PressurePageProps } from '../pressure/PressurePage';

const OPEN: ValveState = { isOpen: true };
const CLOSED: ValveState = { isOpen: false };

const CRUISE_PACK: PackState = {
  outletTemperatureCelsius: 10,
  bypassValveRatio: 0.4,
  compressorTemperatureCelsius: 95,
  flowRatio: 0.5,
  flowControlValve: OPEN,
};
const GROUND_PACK: PackState = {
  ...CRUISE_PACK,
  bypassValveRatio: 0.3,
  compressorTemperatureCelsius: 120,
  flowRatio: 1,
};
const SUPPLYING_BLEED: EngineBleedState = {
  isEngineRunning: true,
  pressurePsi: 44,
  temperatureCelsius: 200,
  bleedValve: OPEN,
  highPressureValve: CLOSED,
};
const STOPPED_BLEED: EngineBleedState = {
  isEngineRunning: false,
  pressurePsi: 34,
  temperatureCelsius: 120,
  bleedValve: CLOSED,
  highPressureValve: CLOSED,
};

export const BLEED_CRUISE: BleedPageProps = {
  packs: [CRUISE_PACK, CRUISE_PACK],
  engineBleeds: [SUPPLYING_BLEED, SUPPLYING_BLEED],
  crossbleedValve: CLOSED,
  apuBleedValve: null,
  isRamAirOpen: false,
  isOnGround: false,
};

export const BLEED_APU_SUPPLY: BleedPageProps = {
  packs: [GROUND_PACK, GROUND_PACK],
  engineBleeds: [STOPPED_BLEED, STOPPED_BLEED],
  crossbleedValve: OPEN,
  apuBleedValve: OPEN,
  isRamAirOpen: false,
  isOnGround: true,
};

/** The differentials are those of the standard atmosphere at FL350. */
export const PRESSURE_CRUISE: PressurePageProps = {
  landingElevation: { mode: 'AUTO', elevationFt: 500 },
  cabin: { differentialPsi: 7.9, verticalSpeedFtPerMin: 0, altitudeFt: 6900 },
  activeSystem: 1,
  outflowValveRatio: 0.15,
  isSafetyValveOpen: false,
  areSkinValvesOpen: false,
  arePacksOn: [true, true],
};

export const PRESSURE_LEAK: PressurePageProps = {
  ...PRESSURE_CRUISE,
  cabin: { differentialPsi: 6.4, verticalSpeedFtPerMin: 1500, altitudeFt: 10700 },
  outflowValveRatio: 0,
};

export const CONDITIONING_NORMAL: ConditioningPageProps = {
  zones: {
    CKPT: { temperatureCelsius: 22, ductTemperatureCelsius: 20, trimValveRatio: 0.35 },
    FWD: { temperatureCelsius: 24, ductTemperatureCelsius: 17, trimValveRatio: 0.2 },
    AFT: { temperatureCelsius: 24, ductTemperatureCelsius: 14, trimValveRatio: 0 },
  },
  hotAirValve: OPEN,
};

export const CONDITIONING_DUCT_OVERHEAT: ConditioningPageProps = {
  zones: {
    CKPT: { temperatureCelsius: 22, ductTemperatureCelsius: 15, trimValveRatio: 0 },
    FWD: { temperatureCelsius: 27, ductTemperatureCelsius: 90, trimValveRatio: 0 },
    AFT: { temperatureCelsius: 24, ductTemperatureCelsius: 14, trimValveRatio: 0 },
  },
  hotAirValve: { isOpen: false, isAbnormal: true },
};
