export const FLIGHT_DATA_FIELDS = [
  'v1',
  'vr',
  'v2',
  'flex',
  'flaps',
  'trim',
  'fuel',
  'departureQnh',
  'departureRunway',
  'arrivalQnh',
  'arrivalRunway',
  'minimums',
] as const;
export type FlightDataField = (typeof FLIGHT_DATA_FIELDS)[number];

/**
 * The normalised text of each entered value: "142", "1+F", "29.92", "09L".
 * `fuel` is in kg. `trim` and `minimums` start with their reference: "UP 0.5", "BARO 420".
 */
export type FlightData = Partial<Record<FlightDataField, string>>;
