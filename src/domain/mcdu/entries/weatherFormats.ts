import { createAltitudeFormat } from './altitudeFormats';
import { createNumberFormat, matchEntry, parseCompletePair, type EntryFormat } from './entryFormat';
import { BEARING } from './navigationFormats';
import type { PerformanceModel } from '../../performance/performanceModel';
import type { Wind, WindLevel } from '../../performance/wind';
import { formatAltitude, formatWind, padDigits } from '../page/formatValue';

export const TEMPERATURE: EntryFormat<number> = {
  ...createNumberFormat({ minimum: -99, maximum: 99 }),
  format: (temperatureC) => `${temperatureC > 0 ? '+' : ''}${Math.round(temperatureC)}°`,
};

const HECTOPASCALS = createNumberFormat({ minimum: 745, maximum: 1050 });
const INCHES = createNumberFormat({ minimum: 22, maximum: 31 }, 2);
export const QNH: EntryFormat<number> = {
  parse(text) {
    const inchesText = text.replace(/^([23]\d)(\d\d)$/, '$1.$2');
    return inchesText.includes('.') ? INCHES.parse(inchesText) : HECTOPASCALS.parse(text);
  },
  format: (qnh) => (qnh < 100 ? INCHES : HECTOPASCALS).format(qnh),
};

const WIND_SPEED = createNumberFormat({ minimum: 0, maximum: 250 });
export const WIND: EntryFormat<Wind> = {
  parse(text) {
    const [directionDeg, speedKt] = parseCompletePair(text, BEARING, WIND_SPEED);
    return { directionDeg, speedKt };
  },
  format: formatWind,
};

/** A tailwind is positive. */
export const TRIP_WIND: EntryFormat<number> = {
  parse(text) {
    const [prefix = '', speed = ''] = matchEntry(text, /^(HD|H|-|TL|T|\+)?(\d+)$/);
    return WIND_SPEED.parse(speed) * (/^[H-]/.test(prefix) ? -1 : 1);
  },
  format: (windKt) => (windKt > 0 ? 'TL' : 'HD') + padDigits(Math.abs(windKt), 3),
};

export function createWindLevelFormat(
  model: PerformanceModel,
  transitionAltitudeFt: number,
): EntryFormat<WindLevel> {
  return {
    parse(text) {
      const [wind = '', altitude = ''] = matchEntry(text, /^(.+)\/([^/]+)$/);
      return { ...WIND.parse(wind), altitudeFt: createAltitudeFormat(model).parse(altitude) };
    },
    format: (level) => `${formatWind(level)}/${formatAltitude(level.altitudeFt, transitionAltitudeFt)}`,
  };
}
