const SEA_LEVEL_SPEED_OF_SOUND_KT = 661.47;
const TROPOPAUSE_FT = 36_089;

function getPressureRatio(pressureAltitudeFt: number): number {
  const troposphereRatio = (1 - 6.8756e-6 * Math.min(pressureAltitudeFt, TROPOPAUSE_FT)) ** 5.2559;
  return troposphereRatio * Math.exp(-Math.max(pressureAltitudeFt - TROPOPAUSE_FT, 0) / 20_806);
}

/** Returns the calibrated airspeed of a subsonic Mach number, by the compressible pitot equation. */
export function convertMachToAirspeedKt(mach: number, pressureAltitudeFt: number): number {
  const impactPressureRatio = getPressureRatio(pressureAltitudeFt) * ((1 + 0.2 * mach ** 2) ** 3.5 - 1);
  return SEA_LEVEL_SPEED_OF_SOUND_KT * Math.sqrt(5 * ((impactPressureRatio + 1) ** (2 / 7) - 1));
}
