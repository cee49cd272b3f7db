import type { PermanentDataProps } from '../indicators/PermanentData';

/** The permanent data of one flight with a zero fuel weight of 59,000 kg and 9,600 kg of block fuel. */
export const GATE_DATA: PermanentDataProps = {
  totalAirTemperatureCelsius: 15,
  staticAirTemperatureCelsius: 15,
  isaDeviationCelsius: null,
  utc: { hours: 8, minutes: 5 },
  grossWeightKg: null,
};

export const PUSHBACK_DATA: PermanentDataProps = {
  ...GATE_DATA,
  utc: { hours: 8, minutes: 22 },
  grossWeightKg: 68600,
};

export const TAXI_DATA: PermanentDataProps = {
  ...GATE_DATA,
  utc: { hours: 8, minutes: 28 },
  grossWeightKg: 68500,
};

/** FL350 at Mach 0.78. */
export const CRUISE_DATA: PermanentDataProps = {
  totalAirTemperatureCelsius: -27,
  staticAirTemperatureCelsius: -54,
  isaDeviationCelsius: 0,
  utc: { hours: 9, minutes: 31 },
  grossWeightKg: 65400,
};

export const APPROACH_DATA: PermanentDataProps = {
  totalAirTemperatureCelsius: 17,
  staticAirTemperatureCelsius: 14,
  isaDeviationCelsius: null,
  utc: { hours: 10, minutes: 49 },
  grossWeightKg: 62900,
};

export const LANDING_DATA: PermanentDataProps = {
  totalAirTemperatureCelsius: 19,
  staticAirTemperatureCelsius: 18,
  isaDeviationCelsius: null,
  utc: { hours: 10, minutes: 52 },
  grossWeightKg: 62800,
};
