export const STANDARD_TROPOPAUSE_FT = 36090;

const SEA_LEVEL_TEMPERATURE_C = 15;
const LAPSE_RATE_C_PER_FT = 0.0019812;
const ZERO_CELSIUS_K = 273.15;
const SEA_LEVEL_SOUND_SPEED_KT = 661.47;

export function getStandardTemperatureC(altitudeFt: number, tropopauseFt = STANDARD_TROPOPAUSE_FT): number {
  return SEA_LEVEL_TEMPERATURE_C - LAPSE_RATE_C_PER_FT * Math.min(altitudeFt, tropopauseFt);
}

/** Returns the absolute temperature as a fraction of the standard one at sea level. */
export function getTemperatureRatio(altitudeFt: number, isaDeviationC: number): number {
  const temperatureC = getStandardTemperatureC(altitudeFt) + isaDeviationC;
  return (temperatureC + ZERO_CELSIUS_K) / (SEA_LEVEL_TEMPERATURE_C + ZERO_CELSIUS_K);
}

/** Returns the standard pressure as a fraction of the one at sea level. */
export function getPressureRatio(altitudeFt: number): number {
  const stratosphereFt = Math.max(0, altitudeFt - STANDARD_TROPOPAUSE_FT);
  return getTemperatureRatio(altitudeFt, 0) ** 5.2559 * Math.exp(-stratosphereFt / 20806);
}

export function convertAirspeedToMach(airspeedKt: number, altitudeFt: number): number {
  const impactPressureRatio = (1 + 0.2 * (airspeedKt / SEA_LEVEL_SOUND_SPEED_KT) ** 2) ** 3.5 - 1;
  return Math.sqrt(5 * ((impactPressureRatio / getPressureRatio(altitudeFt) + 1) ** (2 / 7) - 1));
}

export function convertMachToAirspeedKt(mach: number, altitudeFt: number): number {
  const impactPressureRatio = getPressureRatio(altitudeFt) * ((1 + 0.2 * mach ** 2) ** 3.5 - 1);
  return SEA_LEVEL_SOUND_SPEED_KT * Math.sqrt(5 * ((impactPressureRatio + 1) ** (2 / 7) - 1));
}

export function getTrueAirspeedKt(mach: number, altitudeFt: number, isaDeviationC: number): number {
  return mach * SEA_LEVEL_SOUND_SPEED_KT * Math.sqrt(getTemperatureRatio(altitudeFt, isaDeviationC));
}
