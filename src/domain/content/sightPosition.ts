export const SIGHT_VARIANTS = ['on-profile', 'high', 'low'] as const;
export type SightVariant = (typeof SIGHT_VARIANTS)[number];

export const SIGHT_VARIANT_LABELS: Record<SightVariant, string> = {
  'on-profile': 'On profile',
  high: 'High',
  low: 'Low',
};

export interface SightFrame {
  id: SightVariant;
  /** Names the state: "High by 250 ft". */
  title: string;
  /** What the picture shows. */
  cueText: string;
  correctionText: string;
}

/** One point of the approach, with a frame for each variant. */
export interface SightPosition {
  id: string;
  title: string;
  order: number;
  /** The expected flaps and gear. */
  configuration: string;
  /** How far the PAPI can be used from here. */
  papiNote: string;
  frames: SightFrame[];
  sourceIds: string[];
}
