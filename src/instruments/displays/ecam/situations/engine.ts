import type { EnginePageProps } from '../engine/EnginePage';

export const ENGINE_CRUISE: EnginePageProps = {
  fuelUsedKg: [1620, 1600],
  oilQuantityQt: [15.5, 16],
  oilPressurePsi: [46, 44],
  oilTemperatureCelsius: [95, 100],
  vibration: { n1Units: [0.4, 0.6], n2Units: [0.3, 0.2] },
  starters: null,
};

/** Engine 2 is at idle and engine 1 is accelerating after light-up. */
export const ENGINE_START: EnginePageProps = {
  fuelUsedKg: [0, 10],
  oilQuantityQt: [18, 17],
  oilPressurePsi: [15, 26],
  oilTemperatureCelsius: [20, 35],
  vibration: { n1Units: [0, 0.1], n2Units: [0.2, 0.3] },
  starters: [
    { igniters: 'A', isValveOpen: true, airPressurePsi: 32 },
    { igniters: null, isValveOpen: false, airPressurePsi: 32 },
  ],
};
