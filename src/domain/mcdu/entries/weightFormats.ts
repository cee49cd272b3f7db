import { checkRange, createNumberFormat, matchEntry, type EntryFormat } from './entryFormat';
import type { PerformanceModel } from '../../performance/performanceModel';
import { formatTime, formatTonnes } from '../page/formatValue';

export const FUEL_CAPACITY_KG = 18900;

/** The entry is in tonnes, and the value in kg. */
function createWeightFormat(minimumKg: number, maximumKg: number): EntryFormat<number> {
  const tonnes = createNumberFormat({ minimum: minimumKg / 1000, maximum: maximumKg / 1000 }, 1);
  return { parse: (text) => Math.round(tonnes.parse(text) * 1000), format: formatTonnes };
}

export const FUEL = createWeightFormat(0, FUEL_CAPACITY_KG);
export const TAXI_FUEL = createWeightFormat(0, 9900);
export const CENTER_OF_GRAVITY = createNumberFormat({ minimum: 8, maximum: 50 }, 1);
export const RESERVE_PERCENT = createNumberFormat({ minimum: 0, maximum: 15 }, 1);

/** Accepts minutes or HHMM. */
export const FINAL_TIME: EntryFormat<number> = {
  parse(text) {
    const [hours, minutes] = matchEntry(text, /^(\d{0,2}?)(\d{1,2})$/);
    return checkRange(Number(hours) * 60 + Number(minutes), { minimum: 0, maximum: 90 });
  },
  format: formatTime,
};

export function createZeroFuelWeightFormat({ limits }: PerformanceModel): EntryFormat<number> {
  return createWeightFormat(35000, limits.maxZeroFuelWeightKg);
}
