export const SIGHT_AIDS = ['horizon', 'aimingPoint', 'outline'] as const;
export type SightAid = (typeof SIGHT_AIDS)[number];

/** The aids lie over a daylight picture, so their colours are the same in both themes. */
export const AID_COLORS: Record<SightAid, string> = {
  horizon: '#FFFFFF',
  aimingPoint: '#FFE14D',
  outline: '#4DFFB8',
};
