import type { Point, Rect } from '../geometry/rect';

// Metres, with x east and y north. Headings are degrees clockwise from north.
// A Rect starts at its south-west corner: `width` runs east and `height` runs north.

export interface Pose {
  position: Point;
  headingDeg: number;
}

export interface RunwayEnd extends Pose {
  designator: string;
  /** A precision end has CAT III approach and touchdown zone lights. */
  isPrecision: boolean;
}

/** A named path through the graph. The runway and the stands' lead-in lines are paths too. */
export interface Taxiway {
  name: string;
  kind: 'runway' | 'taxiway' | 'exit' | 'taxilane' | 'stand';
  widthM: number;
  nodeIds: string[];
  /** Stops where the curves of its junctions begin. An exit's line starts at the runway. */
  centerLine: Point[];
}

/** The curved centre line at `nodeId`, from the first of `taxiways` to the second. */
export interface Turn {
  nodeId: string;
  taxiways: [Taxiway, Taxiway];
  points: Point[];
}

export interface PavementArea {
  kind: 'runway' | 'apron';
  rect: Rect;
}

export interface PavementRibbon {
  points: Point[];
  widthM: number;
}

/** The union of `areas` and `ribbons`, which overlap. */
export interface Pavement {
  areas: PavementArea[];
  ribbons: PavementRibbon[];
  /** Where the taxiways and the apron meet the grass. */
  edges: Point[][];
}

/** `position` is the point between the main wheels of an aircraft parked there. */
export interface Stand extends Pose {
  id: string;
  name: string;
  isOccupied: boolean;
}

export interface Building {
  kind: 'terminal' | 'tower' | 'hangar';
  rect: Rect;
  heightM: number;
}

/** The cab touches the front left door at an occupied stand, and is retracted at a free one. */
export interface JetBridge {
  standId: string;
  rotunda: Point;
  cab: Point;
}

export interface FloodlightMast {
  position: Point;
  heightM: number;
}

export type MarkingColor = 'white' | 'yellow' | 'red';

export interface MarkingStroke {
  points: Point[];
  widthM: number;
  color: MarkingColor;
}

export interface Markings {
  rects: { rect: Rect; color: MarkingColor }[];
  /** With butt ends. A closed stroke repeats its first point. */
  strokes: MarkingStroke[];
}

/** Mandatory is white on red, location yellow on black, and direction black on yellow. */
export interface SignSegment {
  kind: 'mandatory' | 'location' | 'direction';
  text: string;
  /** A left arrow precedes the text, and a right arrow follows it. */
  arrow?: 'left' | 'right' | 'aheadLeft' | 'aheadRight';
}

export interface Sign {
  position: Point;
  /** The direction from the sign to its reader. */
  facingDeg: number;
  /** From the reader's left to right. */
  segments: SignSegment[];
}

/** `position` is on the centre line, and `headingDeg` points toward the runway. */
export interface StopBar extends Pose {
  id: string;
  taxiwayName: string;
  widthM: number;
}

export type LightColor = 'white' | 'yellow' | 'red' | 'green' | 'blue';

export type LightSystem =
  | 'runwayEdge'
  | 'runwayCenterLine'
  | 'touchdownZone'
  | 'threshold'
  | 'runwayEnd'
  | 'approach'
  | 'approachFlasher'
  | 'rapidExitIndicator'
  | 'taxiwayCenterLine'
  | 'taxiwayEdge'
  | 'stopBar'
  | 'runwayGuard'
  | 'obstacle';

export interface AirportLight {
  system: LightSystem;
  position: Point;
  heightM: number;
  color: LightColor;
  intensity: 'low' | 'medium' | 'high';
  /** The direction of the beam. Without it, the light shows all round. */
  facingDeg?: number;
  /** Lit for `durationS` from `offsetS` in each period. */
  flash?: { periodS: number; offsetS: number; durationS: number };
  /** A stop bar's lamps are lit while it shows `stop`, and its lead-on lights while it is `cleared`. */
  switching?: { stopBarId: string; litWhen: 'stop' | 'cleared' };
}

export interface PapiUnit {
  position: Point;
  heightM: number;
  facingDeg: number;
  /** White above this elevation, and red below it. */
  angleDeg: number;
}

/** `position` is the point between the main wheels. */
export interface StartPosition extends Pose {
  id: string;
  label: string;
}

export interface Airport {
  /** Contains the pavement and the buildings, but not the approach lights. */
  bounds: Rect;
  runway: { rect: Rect; ends: RunwayEnd[] };
  nodes: Record<string, Point>;
  taxiways: Taxiway[];
  turns: Turn[];
  pavement: Pavement;
  stands: Stand[];
  buildings: Building[];
  jetBridges: JetBridge[];
  floodlightMasts: FloodlightMast[];
  markings: Markings;
  signs: Sign[];
  stopBars: StopBar[];
  lights: AirportLight[];
  /** Four for each runway end, from the approaching pilot's left to right. */
  papiUnits: PapiUnit[];
  startPositions: StartPosition[];
  isOnPavement: (point: Point) => boolean;
}
