export const SIGHT_VARIANTS = ['on-profile', 'high', 'low'] as const;
export type SightVariant = (typeof SIGHT_VARIANTS)[number];

export interface SightFrame {
  id: SightVariant;
  correctionText: string;
}

/** One point of the approach, with a frame for each variant. */
export interface SightPosition {
  id: string;
  title: string;
  order: number;
  frames: SightFrame[];
  sourceIds: string[];
}
