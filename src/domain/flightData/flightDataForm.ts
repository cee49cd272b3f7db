import * as parsers from './fieldParsers';
import { FLIGHT_DATA_FIELDS, type FlightData, type FlightDataField } from './flightData';
import { convertFromKg, type WeightUnit } from '../units/weight';

export const TAKEOFF_FLAP_SETTINGS = ['1+F', '2', '3'] as const;

/** The text of each field as typed. An empty string is a value that was not entered. */
export interface FlightDataForm extends Record<FlightDataField, string> {
  trimReference: parsers.TrimReference;
  minimumsReference: parsers.MinimumsReference;
}

export interface FlightDataFormResult {
  flightData: FlightData;
  errors: Partial<Record<FlightDataField, string>>;
}

export function createFlightDataForm(flightData: FlightData, weightUnit: WeightUnit): FlightDataForm {
  const storedEntries = FLIGHT_DATA_FIELDS.map((field) => [field, flightData[field] ?? '']);
  const [trimReference = 'UP', trim = ''] = flightData.trim?.split(' ') ?? [];
  const [minimumsReference = 'BARO', minimums = ''] = flightData.minimums?.split(' ') ?? [];
  const fuel = flightData.fuel ? String(convertFromKg(Number(flightData.fuel), weightUnit)) : '';
  return { ...Object.fromEntries(storedEntries), fuel, trim, trimReference, minimums, minimumsReference };
}

function parseField(
  field: FlightDataField,
  form: FlightDataForm,
  weightUnit: WeightUnit,
): parsers.ParseResult {
  const text = form[field];
  switch (field) {
    case 'v1':
    case 'vr':
    case 'v2':
      return parsers.parseSpeed(text);
    case 'flex':
      return parsers.parseFlex(text);
    case 'flaps':
      return { value: text };
    case 'trim':
      return parsers.parseTrim(text, form.trimReference);
    case 'fuel':
      return parsers.parseFuel(text, weightUnit);
    case 'departureQnh':
    case 'arrivalQnh':
      return parsers.parseQnh(text);
    case 'departureRunway':
    case 'arrivalRunway':
      return parsers.parseRunway(text);
    case 'minimums':
      return parsers.parseMinimums(text, form.minimumsReference);
  }
}

const ORDERED_SPEED_PAIRS = [
  ['v1', 'vr'],
  ['v1', 'v2'],
  ['vr', 'v2'],
] as const;

export function parseFlightDataForm(form: FlightDataForm, weightUnit: WeightUnit): FlightDataFormResult {
  const flightData: FlightData = {};
  const errors: FlightDataFormResult['errors'] = {};

  for (const field of FLIGHT_DATA_FIELDS) {
    if (form[field].trim() === '') continue;
    const result = parseField(field, form, weightUnit);
    if ('error' in result) errors[field] = result.error;
    else flightData[field] = result.value;
  }

  for (const [lowerField, higherField] of ORDERED_SPEED_PAIRS) {
    const lowerSpeed = flightData[lowerField];
    const higherSpeed = flightData[higherField];
    if (lowerSpeed && higherSpeed && Number(higherSpeed) < Number(lowerSpeed)) {
      errors[higherField] = `Must be at least ${lowerField.toUpperCase()}, ${lowerSpeed} kt.`;
    }
  }
  return { flightData, errors };
}
