import type { FlightControlsPageProps } from '../flightControls/FlightControlsPage';
import type { HydraulicAvailability } from '../indicators/HydraulicSupply';

export const ALL_HYDRAULICS: HydraulicAvailability = { G: true, B: true, Y: true };

/** Full left sidestick during the flight control check. */
export const FLIGHT_CONTROLS_CHECK: FlightControlsPageProps = {
  hydraulics: ALL_HYDRAULICS,
  extendedSpoilers: [[2, 3, 4, 5], []],
  aileronRatios: [0.9, -0.9],
  elevatorRatios: [0, 0],
  areElacsAvailable: [true, true],
  areSecsAvailable: [true, true, true],
  pitchTrimDeg: 0.8,
  rudder: { deflectionDeg: 0, trimDeg: 0, travelLimitDeg: 30 },
};

export const FLIGHT_CONTROLS_GREEN_LOST: FlightControlsPageProps = {
  ...FLIGHT_CONTROLS_CHECK,
  hydraulics: { ...ALL_HYDRAULICS, G: false },
  extendedSpoilers: [[], []],
  aileronRatios: [0, 0],
  pitchTrimDeg: -0.4,
  rudder: { deflectionDeg: 0, trimDeg: 0, travelLimitDeg: 7 },
};
