import { clampValue } from '../../geometry/clampValue';
import { normalizeAngle } from '../../geometry/polar';
import { type Coordinates } from '../../navigation/coordinates';
import type { Speeds } from '../../performance/prediction';
import type { Wind } from '../../performance/wind';

const MINUTES_PER_DAY = 24 * 60;

export function padDigits(value: number, digitCount: number): string {
  return String(Math.round(value)).padStart(digitCount, '0');
}

/** Returns hours and minutes as HHMM. */
export function formatTime(timeMin: number): string {
  const minutes = Math.round(Math.max(0, timeMin)) % MINUTES_PER_DAY;
  return padDigits(Math.floor(minutes / 60), 2) + padDigits(minutes % 60, 2);
}

export function formatTonnes(weightKg: number): string {
  return (Math.round(clampValue(weightKg, -9900, 99900) / 100) / 10).toFixed(1);
}

export function formatDistance(distanceNm: number): string {
  return String(Math.round(Math.min(distanceNm, 9999)));
}

export function formatBearing(bearingDeg: number): string {
  return `${padDigits(normalizeAngle(Math.round(bearingDeg)) || 360, 3)}°`;
}

export function formatFlightLevel(altitudeFt: number): string {
  return `FL${padDigits(altitudeFt / 100, 3)}`;
}

export function formatAltitude(altitudeFt: number, transitionAltitudeFt: number): string {
  const roundedFt = Math.round(altitudeFt / 10) * 10;
  return roundedFt > transitionAltitudeFt ? formatFlightLevel(altitudeFt) : String(roundedFt);
}

export function formatMach(mach: number): string {
  return mach.toFixed(2).slice(1);
}

export function formatSpeed({ airspeedKt, mach, isMachLimited }: Speeds): string {
  return isMachLimited ? formatMach(mach) : String(Math.round(airspeedKt));
}

export function formatWind({ directionDeg, speedKt }: Wind): string {
  return `${Math.round(speedKt) === 0 ? '000°' : formatBearing(directionDeg)}/${padDigits(speedKt, 3)}`;
}

function formatAngle(angleDeg: number, degreeDigitCount: number, hemispheres: string): string {
  const tenthsOfMinute = Math.round(Math.abs(angleDeg) * 600);
  const minutes = ((tenthsOfMinute % 600) / 10).toFixed(1).padStart(4, '0');
  return `${padDigits(Math.floor(tenthsOfMinute / 600), degreeDigitCount)}°${minutes}${hemispheres.charAt(angleDeg < 0 ? 1 : 0)}`;
}

export function formatLatitude({ latitudeDeg }: Coordinates): string {
  return formatAngle(latitudeDeg, 2, 'NS');
}

export function formatLongitude({ longitudeDeg }: Coordinates): string {
  return formatAngle(longitudeDeg, 3, 'EW');
}

export function formatPosition(position: Coordinates): string {
  return `${formatLatitude(position)}/${formatLongitude(position)}`;
}
