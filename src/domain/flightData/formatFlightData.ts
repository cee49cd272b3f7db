import type { FlightData, FlightDataField } from './flightData';
import type { ItemStep } from '../content/procedure';
import { formatQuantity } from '../units/formatNumber';
import { formatWeight, type WeightUnit } from '../units/weight';

const PREFIXES = {
  v1: 'V1',
  vr: 'VR',
  v2: 'V2',
  flex: 'FLEX',
  flaps: 'CONF',
  departureQnh: 'QNH',
  arrivalQnh: 'QNH',
  departureRunway: 'RWY',
  arrivalRunway: 'RWY',
} as const;

function formatMinimums(value: string): string {
  const [reference, heightFt] = value.split(' ');
  return value === 'RADIO 0' ? 'NO DH' : `${reference} ${formatQuantity(Number(heightFt), 'ft')}`;
}

function formatField(field: FlightDataField, value: string, weightUnit: WeightUnit): string {
  switch (field) {
    case 'fuel':
      return formatWeight(Number(value), weightUnit);
    case 'trim':
      return value.startsWith('CG') ? `${value}%` : value;
    case 'minimums':
      return formatMinimums(value);
    default:
      return `${PREFIXES[field]} ${value}`;
  }
}

/** Returns the entered values among `fields` as a pilot reads them: "V1 142", "QNH 1013". */
export function formatFlightValues(
  fields: readonly FlightDataField[],
  flightData: FlightData,
  weightUnit: WeightUnit,
): string[] {
  return fields.flatMap((field) => {
    const value = flightData[field];
    // No-break spaces keep a label and its value on one line.
    return value ? formatField(field, value, weightUnit).toUpperCase().replaceAll(' ', '\u00A0') : [];
  });
}

/** Returns the response of `item`, preceded by the flight data that it calls for. */
export function getItemResponse(item: ItemStep, flightData: FlightData, weightUnit: WeightUnit): string {
  const response = item.response.toUpperCase();
  const values = formatFlightValues(item.flightDataFields ?? [], flightData, weightUnit);
  return values.length > 0 ? `${values.join(', ')} ${response}` : response;
}
