export const AIRCRAFT_VARIANTS = ['a319', 'a320ceo', 'a321', 'a320neo'] as const;
export type AircraftVariant = (typeof AIRCRAFT_VARIANTS)[number];

/** The aircraft that all content outside the limits tables describes. */
export const BASELINE_VARIANT = 'a320ceo' satisfies AircraftVariant;
