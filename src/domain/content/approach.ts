export const APPROACH_CATEGORIES = ['precision', 'non-precision', 'visual'] as const;
export type ApproachCategory = (typeof APPROACH_CATEGORIES)[number];

export const MINIMUM_TYPES = ['DA', 'DH', 'MDA', 'MDH', 'none', 'ceiling'] as const;
export type MinimumType = (typeof MINIMUM_TYPES)[number];

/** AUTO is the aircraft's synthetic voice. */
export const CALLOUT_SPEAKERS = ['PF', 'PM', 'AUTO'] as const;

export const NAVAID_TYPES = ['glideslope', 'localiser', 'vor', 'vor-dme', 'ndb', 'satellite'] as const;
export type NavaidType = (typeof NAVAID_TYPES)[number];

export const PROFILE_FEATURES = ['approach-lights', 'radio-height', 'cold-path'] as const;
export type ProfileFeature = (typeof PROFILE_FEATURES)[number];

export interface ApproachMinimum {
  /** The rule set or the variant: "EASA", "LNAV/VNAV". */
  label: string;
  /** What the row assumes: "Full approach lights". */
  condition?: string;
  type: MinimumType;
  /** Above the runway. Absent if and only if `type` is 'none'. */
  heightFt?: number;
  /** With its kind and unit: "RVR 550 m", "3 SM". */
  visibility: string;
}

export interface FmaColumn {
  engaged?: string;
  armed?: string;
}

/** The FMA at one moment. An absent column is blank. */
export interface FmaState {
  when: string;
  thrust?: FmaColumn;
  vertical?: FmaColumn;
  lateral?: FmaColumn;
  /** An engaged mode that spans the vertical and lateral columns, which are then absent: LAND, FINAL APP. */
  commonMode?: string;
  /** One entry for each line: ["CAT 3", "DUAL"]. */
  capability?: string[];
}

export interface ApproachCallout {
  when: string;
  who: (typeof CALLOUT_SPEAKERS)[number];
  /** Without quotation marks. */
  words: string;
}

export interface CommonError {
  error: string;
  correction: string;
}

/** Its number, in the drawing and in the list, is its index plus 1. */
export interface ConfigurationPoint {
  label: string;
  text: string;
}

/** Distances are before the threshold, and negative beyond it. Heights are above the runway. */
export interface ProfileDrawing {
  view: 'profile';
  alternativeText: string;
  /** The distance at the left edge. */
  startDistanceNm: number;
  /** The level segment before the final descent. Absent when the drawing starts in the descent. */
  platformHeightFt?: number;
  minimumLine: { label: string; heightFt: number };
  /** The height at which the missed approach leaves the final descent. */
  goAroundHeightFt: number;
  navaid: { type: NavaidType; distanceNm: number };
  /** A course reversal: the leg from overhead the navaid, at this height, to the start of the platform. */
  outboundHeightFt?: number;
  /** The lowest height allowed between two distances. */
  stepDowns?: { startDistanceNm: number; endDistanceNm: number; heightFt: number }[];
  /** True when the path goes on through the flare and the rollout. */
  isAutoland?: boolean;
  features?: ProfileFeature[];
  fixes: { label: string; distanceNm: number }[];
  /** The vertical mode from each distance onwards. `label` is absent for manual flight. */
  modes: { label?: string; distanceNm: number }[];
  /** A point lies on the inbound path, or with `isOverhead` at `outboundHeightFt`. */
  points: (ConfigurationPoint & { distanceNm: number; isOverhead?: boolean })[];
}

/** The origin is the landing threshold. The landing direction is +x, and +y is to its left. */
export type PlanPosition = [xNm: number, yNm: number];

export interface PlanDrawing {
  view: 'plan';
  alternativeText: string;
  /** The corners of the track, which are drawn rounded. It ends on the runway. */
  track: PlanPosition[];
  goAroundTrack: PlanPosition[];
  turnRadiusNm: number;
  /** The start and end of the instrument final that precedes a circling manoeuvre. */
  instrumentFinal?: [PlanPosition, PlanPosition];
  dimensions: { label: string; start: PlanPosition; end: PlanPosition }[];
  points: (ConfigurationPoint & { position: PlanPosition })[];
}

export interface Approach {
  id: string;
  title: string;
  /** The position in the approach list. */
  order: number;
  category: ApproachCategory;
  summary: string;
  /** One entry for each paragraph. */
  description: string[];
  /** Present if and only if `category` is not 'visual'. */
  setupWalkthroughId?: string;
  minimums: ApproachMinimum[];
  minimumsNote: string;
  equipment: string[];
  visualReferences: string[];
  fmaSequence: FmaState[];
  callouts: ApproachCallout[];
  goAroundCriteria: string[];
  commonErrors: CommonError[];
  drawing: ProfileDrawing | PlanDrawing;
  sourceIds: string[];
}
