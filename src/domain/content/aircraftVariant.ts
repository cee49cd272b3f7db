export const AIRCRAFT_VARIANTS = ['a319', 'a320ceo', 'a321', 'a320neo'] as const;
export type AircraftVariant = (typeof AIRCRAFT_VARIANTS)[number];

/** The aircraft that all content outside the limits tables describes. */
export const BASELINE_VARIANT = 'a320ceo' satisfies AircraftVariant;

/** `description` names the aircraft whose figures the sources give. */
export const VARIANT_LABELS: Record<AircraftVariant, { name: string; description: string }> = {
  a319: { name: 'A319', description: 'A319ceo with CFM56 engines' },
  a320ceo: { name: 'A320', description: 'A320ceo with CFM56-5B engines' },
  a321: { name: 'A321', description: 'A321neo with LEAP-1A engines, unless noted' },
  a320neo: { name: 'A320neo', description: 'A320neo with LEAP-1A engines' },
};
