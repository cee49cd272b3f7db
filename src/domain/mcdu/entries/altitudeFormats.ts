import { checkRange, createNumberFormat, matchEntry, type EntryFormat } from './entryFormat';
import type { AltitudeConstraint } from '../../navigation/navigationDatabase';
import type { PerformanceModel } from '../../performance/performanceModel';
import { formatAltitude, formatFlightLevel } from '../page/formatValue';

export const TROPOPAUSE = createNumberFormat({ minimum: 1000, maximum: 60000 });
export const TRANSITION_ALTITUDE = createNumberFormat({ minimum: 1000, maximum: 39000 });
export const CABIN_DESCENT_RATE: EntryFormat<number> = {
  parse: (text) => createNumberFormat({ minimum: 100, maximum: 999 }).parse(text.replace(/^-/, '')),
  format: (rateFtPerMin) => `-${rateFtPerMin}FT/MN`,
};

const RADIO_HEIGHT = createNumberFormat({ minimum: 0, maximum: 700 });
export const RADIO_MINIMUM: EntryFormat<number | 'NO'> = {
  parse: (text) => (text === 'NO' ? text : RADIO_HEIGHT.parse(text)),
  format: String,
};

export function createBaroMinimumFormat(elevationFt: number): EntryFormat<number> {
  return createNumberFormat({ minimum: elevationFt, maximum: elevationFt + 5000 });
}

export function createClimbOutAltitudeFormat(
  { limits }: PerformanceModel,
  elevationFt: number,
): EntryFormat<number> {
  return createNumberFormat({ minimum: elevationFt + 400, maximum: limits.maxAltitudeFt });
}

/** Up to three digits are a flight level, with or without FL. Four or five digits are feet. */
export function createAltitudeFormat({ limits }: PerformanceModel): EntryFormat<number> {
  return {
    parse(text) {
      const [flightLevel, feet] = matchEntry(text, /^(?:(?:FL)?(\d{1,3})|(\d{4,5}))$/);
      const altitudeFt = flightLevel ? Number(flightLevel) * 100 : Number(feet);
      return checkRange(altitudeFt, { minimum: 1000, maximum: limits.maxAltitudeFt });
    },
    format: formatFlightLevel,
  };
}

const CONSTRAINT_SIGNS = { at: '', atOrAbove: '+', atOrBelow: '-' };

export function createAltitudeConstraintFormat(
  model: PerformanceModel,
  transitionAltitudeFt: number,
): EntryFormat<AltitudeConstraint> {
  return {
    parse(text) {
      const altitudeFt = createAltitudeFormat(model).parse(text.replace(/^[+-]/, ''));
      if (text.startsWith('+')) return { type: 'atOrAbove', altitudeFt };
      return { type: text.startsWith('-') ? 'atOrBelow' : 'at', altitudeFt };
    },
    format: ({ type, altitudeFt }) =>
      CONSTRAINT_SIGNS[type] + formatAltitude(altitudeFt, transitionAltitudeFt),
  };
}
