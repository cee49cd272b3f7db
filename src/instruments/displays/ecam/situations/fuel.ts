import { ENGINE_CRUISE } from './engine';
import type { FuelFeedState } from '../fuel/FuelFeed';
import type { FuelPageProps } from '../fuel/FuelPage';
import type { WingTanksState } from '../fuel/FuelTanks';

const NORMAL_FEED: Omit<FuelFeedState, 'fuelUsedKg'> = {
  isEngineRunning: true,
  lowPressureValve: { isOpen: true },
  wingPumps: ['running', 'running'],
  centerPump: 'standby',
};
const LEFT_FEED: FuelFeedState = { ...NORMAL_FEED, fuelUsedKg: ENGINE_CRUISE.fuelUsedKg[0] };
const RIGHT_FEED: FuelFeedState = { ...NORMAL_FEED, fuelUsedKg: ENGINE_CRUISE.fuelUsedKg[1] };

export function createWing(innerQuantityKg: number): WingTanksState {
  return {
    outer: { quantityKg: 690, temperatureCelsius: -12 },
    inner: { quantityKg: innerQuantityKg, temperatureCelsius: -4 },
    isTransferValveOpen: false,
  };
}

export const FUEL_NORMAL: FuelPageProps = {
  feeds: [LEFT_FEED, RIGHT_FEED],
  wings: [createWing(2490), createWing(2510)],
  centerQuantityKg: 0,
  crossfeedValve: { isOpen: false },
  apuValve: { isOpen: false },
  totalFuelFlowKgPerMin: 40,
};

export const FUEL_BALANCING: FuelPageProps = {
  ...FUEL_NORMAL,
  feeds: [
    { ...LEFT_FEED, wingPumps: ['off', 'off'], centerPump: 'off' },
    { ...RIGHT_FEED, centerPump: 'off' },
  ],
  wings: [createWing(1800), createWing(3200)],
  crossfeedValve: { isOpen: true },
};
