import { createAltitudeFormat } from './altitudeFormats';
import {
  createNumberFormat,
  matchEntry,
  parseCompletePair,
  parsePair,
  type EntryFormat,
} from './entryFormat';
import type { PerformanceModel, SpeedSchedule } from '../../performance/performanceModel';
import type { SpeedLimit } from '../../performance/prediction';
import { formatAltitude, formatMach } from '../page/formatValue';

export const COST_INDEX = createNumberFormat({ minimum: 0, maximum: 999 });
export const TAKEOFF_FLAPS = createNumberFormat({ minimum: 0, maximum: 3 });
export const FLEX_TEMPERATURE = createNumberFormat({ minimum: -99, maximum: 99 }, 0, '°');

const TRIM_MAGNITUDES = {
  up: createNumberFormat({ minimum: 0, maximum: 7 }, 1),
  down: createNumberFormat({ minimum: 0, maximum: 5 }, 1),
};
export const STABILIZER_TRIM: EntryFormat<number> = {
  parse(text) {
    const [leadingValue, trailingValue] = matchEntry(text, /^(?:(?:UP|DN)([\d.]+)|([\d.]+)(?:UP|DN))$/);
    const magnitude = `${leadingValue}${trailingValue}`;
    return text.includes('UP') ? TRIM_MAGNITUDES.up.parse(magnitude) : -TRIM_MAGNITUDES.down.parse(magnitude);
  },
  format: (trim) => (trim < 0 ? 'DN' : 'UP') + Math.abs(trim).toFixed(1),
};

export function createTakeoffShiftFormat(runwayLengthM: number): EntryFormat<number> {
  return createNumberFormat({ minimum: 1, maximum: runwayLengthM });
}

export function createSpeedFormat({ limits }: PerformanceModel): EntryFormat<number> {
  return createNumberFormat({ minimum: 90, maximum: limits.vmoKt });
}

/** Accepts a speed, a Mach number, or both as ".78/300". */
export function createSpeedScheduleFormat(model: PerformanceModel): EntryFormat<Partial<SpeedSchedule>> {
  const machFormat = createNumberFormat({ minimum: 0.15, maximum: model.limits.mmo }, 2);
  const speedFormat = createSpeedFormat(model);
  return {
    parse(text) {
      if (!/[./]/.test(text)) return { airspeedKt: speedFormat.parse(text) };
      const [mach, airspeedKt] = parsePair(text, machFormat, speedFormat);
      return { mach, airspeedKt };
    },
    format: ({ mach, airspeedKt }) =>
      [mach && formatMach(mach), airspeedKt && Math.round(airspeedKt)].filter(Boolean).join('/'),
  };
}

export function createSpeedLimitFormat(
  model: PerformanceModel,
  transitionAltitudeFt: number,
): EntryFormat<SpeedLimit> {
  return {
    parse(text) {
      const [speedKt, belowAltitudeFt] = parseCompletePair(
        text,
        createSpeedFormat(model),
        createAltitudeFormat(model),
      );
      return { speedKt, belowAltitudeFt };
    },
    format: ({ speedKt, belowAltitudeFt }) =>
      `${speedKt}/${formatAltitude(belowAltitudeFt, transitionAltitudeFt)}`,
  };
}
