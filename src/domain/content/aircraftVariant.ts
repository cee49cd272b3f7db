export const AIRCRAFT_VARIANTS = ['a319', 'a320ceo', 'a321', 'a320neo'] as const;
export type AircraftVariant = (typeof AIRCRAFT_VARIANTS)[number];
