import { LIVERY_COLORS } from '../liveryAtlas';

export interface Finish {
  /** Multiplies the livery texture. */
  color: string;
  /** From 0, matt, to 1. */
  gloss: number;
  /** From 0, paint, to 1, bare metal. */
  metalness: number;
}

export const FINISHES = {
  livery: { color: '#FFFFFF', gloss: 1, metalness: 0 },
  wingLivery: { color: '#FFFFFF', gloss: 0.55, metalness: 0 },
  fanLivery: { color: '#FFFFFF', gloss: 0.1, metalness: 0 },
  whitePaint: { color: LIVERY_COLORS.white, gloss: 0.9, metalness: 0 },
  navyPaint: { color: LIVERY_COLORS.navy, gloss: 1, metalness: 0 },
  cyanPaint: { color: LIVERY_COLORS.cyan, gloss: 1, metalness: 0 },
  greyPaint: { color: LIVERY_COLORS.wingGrey, gloss: 0.55, metalness: 0 },
  gearPaint: { color: '#A4A6A8', gloss: 0.3, metalness: 0 },
  polishedMetal: { color: '#DADADC', gloss: 1, metalness: 0.7 },
  exhaustMetal: { color: '#857C72', gloss: 0.6, metalness: 0.6 },
  intakeLiner: { color: '#6A6B6D', gloss: 0.1, metalness: 0 },
  cavity: { color: '#111111', gloss: 0, metalness: 0 },
  rubber: { color: '#262626', gloss: 0.1, metalness: 0 },
} satisfies Record<string, Finish>;
