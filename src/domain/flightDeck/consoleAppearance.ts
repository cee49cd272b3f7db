import type { PrintedLabels } from './appearance';

// The control types of the glareshield, main panel, pedestal and side consoles. Units are those of appearance.ts.

export const SCREEN_PICTURES = ['pfd', 'nd', 'ewd', 'sd', 'isis', 'mcdu', 'dcdu'] as const;
export type ScreenPicture = (typeof SCREEN_PICTURES)[number];

export interface ScreenAppearance {
  type: 'screen';
  picture: ScreenPicture;
}

/** Three green bars, one white bar, or a green lamp to the left of the key. */
export const KEY_INDICATORS = ['bars', 'bar', 'lamp'] as const;
export type KeyIndicator = (typeof KEY_INDICATORS)[number];

/** Its indicator is lit in any position that has `litLegends`. */
export interface KeyAppearance extends PrintedLabels {
  type: 'key';
  legend: string;
  indicator?: KeyIndicator;
  isRed?: boolean;
  hasClearGuard?: boolean;
}

/** Keys spread evenly over the frame. */
export interface KeypadAppearance {
  type: 'keypad';
  /** The legends, row by row; null leaves a gap. */
  rows: (string | null)[][];
  keyWidth: number;
  keyHeight: number;
  isRound?: boolean;
  indicator?: KeyIndicator;
  /** For each position, the index of its key in reading order, gaps included. */
  keyIndexes?: number[];
}

/** Seven-segment figures under or between printed captions. */
export interface SegmentWindowAppearance extends PrintedLabels {
  type: 'segmentWindow';
  /** Digits, "L", "-", " ", "." and ":"; "*" is the FCU's managed dot. */
  value: string;
  caption?: string;
}

export const PUSH_PULL_CAPS = ['plain', 'fluted', 'triangle'] as const;

/** Drawn pushed in the position "push", pulled in "pull" and "std", and turning in "turn". */
export interface PushPullKnobAppearance extends PrintedLabels {
  type: 'pushPullKnob';
  cap: (typeof PUSH_PULL_CAPS)[number];
  legend?: string;
  /** The left and right settings of a black outer ring, which is drawn at the right one. */
  ringLabels?: [string, string];
}

/** Points to the start of its arc in the position "off". */
export interface DimmerAppearance extends PrintedLabels {
  type: 'dimmer';
  endLabel: string;
}

export interface AudioKnobsAppearance {
  type: 'audioKnobs';
  labels: string[];
}

export const SLOT_LEVER_HANDLES = ['flaps', 'speedBrake'] as const;

export interface SlotLeverAppearance {
  type: 'slotLever';
  handle: (typeof SLOT_LEVER_HANDLES)[number];
  /** For each position, the distance of the handle's centre from the top of the frame. */
  stops: number[];
  /** One for each position; "" prints nothing. */
  positionLabels: string[];
}

export interface ThrustLeverAppearance {
  type: 'thrustLever';
  side: 'left' | 'right';
}

export interface TrimWheelAppearance {
  type: 'trimWheel';
  /** For each position, the stabiliser's nose-up angle. */
  trimAngles: number[];
  /** The distance to the right at which the first officer's wheel repeats the frame. */
  secondWheelOffset: number;
}

export interface EngineMasterAppearance extends PrintedLabels {
  type: 'engineMaster';
  legend: string;
  positionLabelSide: 'left' | 'right';
}

export interface PedalsAppearance {
  type: 'pedals';
  part: 'brake' | 'rudder';
}

/** Types without options. Each drawing names the position ids that it shows. */
export const FIXED_APPEARANCE_TYPES = [
  'attentionLight',
  'priorityLight',
  'gearIndicator',
  'gearLever',
  'brakeIndicator',
  'ddrmi',
  'parkingBrake',
  'gravityCrank',
  'sidestick',
  'takeoverButton',
  'tiller',
  'oxygenMask',
] as const;

export interface FixedAppearance {
  type: (typeof FIXED_APPEARANCE_TYPES)[number];
}

export type ConsoleAppearance =
  | ScreenAppearance
  | KeyAppearance
  | KeypadAppearance
  | SegmentWindowAppearance
  | PushPullKnobAppearance
  | DimmerAppearance
  | AudioKnobsAppearance
  | SlotLeverAppearance
  | ThrustLeverAppearance
  | TrimWheelAppearance
  | EngineMasterAppearance
  | PedalsAppearance
  | FixedAppearance;
