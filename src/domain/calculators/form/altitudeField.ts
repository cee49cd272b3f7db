import { askForChoice, type FieldDefinition, type FieldResult } from './calculatorForm';
import { formatFlightLevel } from '../../mcdu/page/formatValue';
import { formatQuantity } from '../../units/formatNumber';
import { parseNumber, parseQuantity } from '../../units/parseNumber';
import { formatRange, isInRange, type Range } from '../../units/range';

interface AltitudeReading {
  altitudeFt: number;
  text: string;
}

function listAltitudes(text: string): AltitudeReading[] {
  const levelText = text.trim().replace(/^FL?/i, '');
  const level = parseNumber(levelText);
  const altitudeFt = parseQuantity(text, 'ft');
  const readings: AltitudeReading[] = [];
  if (altitudeFt !== undefined && Number.isInteger(altitudeFt)) {
    readings.push({ altitudeFt, text: formatQuantity(altitudeFt, 'ft') });
  }
  if (level && /^\s*\d{2,3}$/.test(levelText)) {
    readings.push({ altitudeFt: level * 100, text: formatFlightLevel(level * 100) });
  }
  return readings;
}

function parseAltitude(text: string, range: Range): FieldResult<number> {
  const readings = listAltitudes(text).filter(({ altitudeFt }) => isInRange(altitudeFt, range));
  const [reading] = readings;
  if (!reading) return { error: `Enter ${formatRange(range)}.` };
  if (readings.length > 1) return askForChoice(readings.map((choice) => choice.text));
  const { altitudeFt } = reading;
  return {
    value: altitudeFt,
    reading: text.trim() === String(altitudeFt) ? undefined : formatQuantity(altitudeFt, 'ft'),
  };
}

/** Accepts feet ("35000", "35 000 ft") and flight levels ("350", "FL350"). */
export function createAltitudeField(
  label: string,
  [min, max]: [minFt: number, maxFt: number],
  exampleFt: number,
): FieldDefinition<number> {
  return {
    label,
    unit: 'ft',
    hint: 'Feet or flight level',
    example: String(exampleFt),
    entry: 'numeric',
    parse: (text) => parseAltitude(text, { min, max, unit: 'ft' }),
  };
}
