// The station model of an A320neo simulator. Arms are in feet, positive forward of its datum.

export const EMPTY_AIRCRAFT = { weightKg: 42500, armFt: -9.42 };
export const PASSENGER_WEIGHT_KG = 84;

export const CABIN_ZONES = {
  zoneA: { label: 'Rows 1 to 6', armFt: 20.5, seatCount: 36 },
  zoneB: { label: 'Rows 7 to 13', armFt: 1.5, seatCount: 42 },
  zoneC: { label: 'Rows 14 to 21', armFt: -16.6, seatCount: 48 },
  zoneD: { label: 'Rows 22 to 29', armFt: -35.6, seatCount: 48 },
};

export const HOLDS = {
  hold1: { label: 'Hold 1, forward', armFt: 17.3, limitId: 'hold-1-capacity' },
  hold3: { label: 'Hold 3, aft', armFt: -24.1, limitId: 'hold-3-capacity' },
  hold4: { label: 'Hold 4, aft', armFt: -34.1, limitId: 'hold-4-capacity' },
  hold5: { label: 'Hold 5, bulk', armFt: -42.4, limitId: 'hold-5-capacity' },
};

export const TANK_ARMS_FT = { center: -4.5, inner: -8, outer: -16.9 };

const LEADING_EDGE_ARM_FT = -5.383;
const MEAN_CHORD_FT = 13.464;

export type CabinZoneId = keyof typeof CABIN_ZONES;
export type HoldId = keyof typeof HOLDS;

export interface Load {
  weightKg: number;
  armFt: number;
}

export interface BalancePoint {
  weightKg: number;
  cgPercentMac: number;
}

export function getBalancePoint(loads: Load[]): BalancePoint {
  const weightKg = loads.reduce((sum, load) => sum + load.weightKg, 0);
  const momentKgFt = loads.reduce((sum, load) => sum + load.weightKg * load.armFt, 0);
  return { weightKg, cgPercentMac: (100 * (LEADING_EDGE_ARM_FT - momentKgFt / weightKg)) / MEAN_CHORD_FT };
}
