import type { CircuitState, EngineCircuitState } from '../hydraulic/HydraulicCircuit';
import type { HydraulicPageProps } from '../hydraulic/HydraulicPage';

export const FULL_RESERVOIR = { levelRatio: 0.88, isAirPressureLow: false, isOverheated: false };
export const EMPTY_RESERVOIR = { ...FULL_RESERVOIR, levelRatio: 0.08 };
const NORMAL_CIRCUIT: CircuitState = { pressurePsi: 3000, pump: 'running', reservoir: FULL_RESERVOIR };
const NORMAL_ENGINE_CIRCUIT: EngineCircuitState = {
  ...NORMAL_CIRCUIT,
  isEngineRunning: true,
  isFireValveOpen: true,
};

export const HYDRAULIC_NORMAL: HydraulicPageProps = {
  green: NORMAL_ENGINE_CIRCUIT,
  blue: NORMAL_CIRCUIT,
  yellow: NORMAL_ENGINE_CIRCUIT,
  ptu: 'standby',
  rat: 'stowed',
  blueElectricPump: { isPowered: true, isOverheated: false },
  yellowElectricPump: { isOn: false, isPowered: true, isOverheated: false },
};

export const HYDRAULIC_PUMP_FAULT: HydraulicPageProps = {
  ...HYDRAULIC_NORMAL,
  green: { ...NORMAL_ENGINE_CIRCUIT, pump: 'lowPressure' },
  ptu: 'yellowToGreen',
};

export const HYDRAULIC_GREEN_LEAK: HydraulicPageProps = {
  ...HYDRAULIC_NORMAL,
  green: {
    ...NORMAL_ENGINE_CIRCUIT,
    pressurePsi: 0,
    pump: 'off',
    reservoir: EMPTY_RESERVOIR,
  },
  ptu: 'off',
};
