import type { ConsoleAppearance } from './consoleAppearance';
import type { Point, Rect } from '../geometry/rect';

// Lengths are millimetres. Angles are degrees clockwise from 12 o'clock. "\n" breaks a printed line.

/** Text printed on the panel around a control. */
export interface PrintedLabels {
  /** Above the control. */
  label?: string;
  labelBelow?: string;
  /** A column of letters to the right of the control, such as "AUTO". */
  sideLabel?: string;
}

/** A legend takes its colour from the control's light of the same name. */
export interface Legends {
  upperLegend?: string;
  lowerLegend?: string;
  /** Omits the outline around `lowerLegend`. */
  isUnboxed?: boolean;
}

/** A flap hides the button; a cage leaves its legends visible. */
export const GUARD_TYPES = ['blackFlap', 'redFlap', 'blackCage', 'redCage'] as const;
export type GuardType = (typeof GUARD_TYPES)[number];

export interface PushbuttonAppearance extends PrintedLabels, Legends {
  type: 'pushbutton';
  /** The position in which the button is latched in. A momentary position is always drawn pressed. */
  pressedPositionId?: string;
  /** Drawn open in every position but the default one. */
  guard?: GuardType;
  isWireLocked?: boolean;
}

export interface AnnunciatorAppearance extends PrintedLabels, Legends {
  type: 'annunciator';
}

export interface RoundButtonAppearance extends PrintedLabels {
  type: 'roundButton';
}

/** Released, with its guard open, in every position but the default one. */
export interface FireButtonAppearance extends PrintedLabels {
  type: 'fireButton';
  legend: string;
}

export const TOGGLE_CAPS = ['round', 'flat', 'wide'] as const;
export type ToggleCap = (typeof TOGGLE_CAPS)[number];

/** Its two or three positions are listed from top to bottom, or from left to right. */
export interface ToggleAppearance extends PrintedLabels {
  type: 'toggle';
  /** One for each position; "" prints nothing. Defaults to the labels of the positions. */
  positionLabels?: string[];
  /** Prints every position label of a vertical switch on this side. */
  positionLabelSide?: 'left' | 'right';
  isHorizontal?: boolean;
  cap?: ToggleCap;
}

export interface RotaryAppearance extends PrintedLabels {
  type: 'rotary';
  /** The angle of each position's detent. */
  angles: number[];
  /** One for each position; "" prints nothing. Defaults to the labels of the positions. */
  positionLabels?: string[];
}

export interface KnobAppearance extends PrintedLabels {
  type: 'knob';
  /** The angles of the first and the last tick. */
  sweep: [number, number];
  /** One entry for each evenly spaced tick; "" is a tick without text. */
  scale: string[];
  /** The pointer's angle in each position. Without positions, it points to the middle of `sweep`. */
  angles?: number[];
}

/** Seven-segment digits followed by a unit symbol. */
export interface ReadoutAppearance extends PrintedLabels {
  type: 'readout';
  value: string;
  unit: string;
}

/** A region that the panel's markings draw, such as a field of circuit breakers. */
export interface MarkedAreaAppearance {
  type: 'markedArea';
}

export type ControlAppearance =
  | PushbuttonAppearance
  | AnnunciatorAppearance
  | RoundButtonAppearance
  | FireButtonAppearance
  | ToggleAppearance
  | RotaryAppearance
  | KnobAppearance
  | ReadoutAppearance
  | MarkedAreaAppearance
  | ConsoleAppearance;

export const MARKING_COLORS = ['white', 'green', 'amber', 'red', 'black', 'grey'] as const;
export type MarkingColor = (typeof MARKING_COLORS)[number];

export type Coordinates = [x: number, y: number];

/** `y` is the vertical centre of the text. */
export interface LabelMarking extends Point {
  type: 'label';
  text: string;
  /** Font size. Defaults to that of a control's label. */
  size?: number;
  anchor?: 'start' | 'end';
  color?: MarkingColor;
  /** Stacks the letters in a column. */
  isVertical?: boolean;
  /** Outlines centred text with a box of this width. */
  boxWidth?: number;
}

/** A white group line, or a green flow line. */
export interface LineMarking {
  type: 'line';
  points: Coordinates[];
  color?: MarkingColor;
  /** Ends the line in an arrowhead whose tip is the last point. */
  hasArrow?: boolean;
}

/** A horizontal line centred on `x`, with its ends turned down and a gap for `text`. */
export interface BracketMarking extends Point {
  type: 'bracket';
  width: number;
  text?: string;
  color?: MarkingColor;
}

export interface BoxMarking extends Rect {
  type: 'box';
  color?: MarkingColor;
  isFilled?: boolean;
  cornerRadius?: number;
}

export interface ScrewsMarking {
  type: 'screws';
  points: Coordinates[];
  /** Sinks them in a dark recess, like the quarter-turn fasteners at the edge of a panel. */
  isRecessed?: boolean;
}

/** A round lens in a black housing, centred on `x` and `y`. */
export interface LampMarking extends Point {
  type: 'lamp';
  radius: number;
}

/** A row of circuit breakers; `x` and `y` are the centre of the first. */
export interface BreakersMarking extends Point {
  type: 'breakers';
  pitch: number;
  /** One letter for each hole: "g" green, "b" black, "." blanked. */
  pattern: string;
}

/** Gives the plate the shape of a convex polygon instead of a rectangle. */
export interface OutlineMarking {
  type: 'outline';
  points: Coordinates[];
}

export type PanelMarking =
  | LabelMarking
  | LineMarking
  | BracketMarking
  | BoxMarking
  | ScrewsMarking
  | LampMarking
  | BreakersMarking
  | OutlineMarking;
