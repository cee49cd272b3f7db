import type { Point, Rect } from '../../domain/geometry/rect';
import type { ColorToken } from '../../ui/tokens';

export const MARGIN = 4;
export const MARKER_RADIUS = 9;
export const RUNWAY_LENGTH_NM = 1.5;

export interface Stroke {
  color: ColorToken;
  width: number;
  dashes?: number[];
}

export interface ShapeElement {
  type: 'shape';
  path: string;
  /** 'beam' is the accent colour, translucent. 'fade' is the same, fading downwards. */
  fill?: ColorToken | 'beam' | 'fade';
  stroke?: Stroke;
}

export interface ObstacleElement {
  type: 'obstacle';
  rect: Rect;
}

/** A vertical line that breaks around labels. */
export interface GuideElement {
  type: 'guide';
  x: number;
  topY: number;
  bottomY: number;
}

export interface MarkerElement {
  type: 'marker';
  center: Point;
  number: number;
}

/** A step from a label's anchor on each axis. */
export interface Direction {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export const DIRECTIONS = {
  center: { x: 0, y: 0 },
  above: { x: 0, y: -1 },
  aboveRight: { x: 1, y: -1 },
  right: { x: 1, y: 0 },
  belowRight: { x: 1, y: 1 },
  below: { x: 0, y: 1 },
  belowLeft: { x: -1, y: 1 },
  left: { x: -1, y: 0 },
  aboveLeft: { x: -1, y: -1 },
} satisfies Record<string, Direction>;

export interface LabelElement {
  type: 'label';
  text: string;
  role: 'point' | 'minimum' | 'note' | 'mode';
  /** In order of preference, as are `directions`. */
  anchors: Point[];
  directions: (keyof typeof DIRECTIONS)[];
  /** The distance from the anchor to the text. */
  gap: number;
}

export type DrawingElement = ShapeElement | GuideElement | ObstacleElement | MarkerElement | LabelElement;

export interface Figure {
  height: number;
  /** Shapes are painted, and labels of one role are placed, in this order. */
  elements: DrawingElement[];
}

export const STROKES = {
  flightPath: { color: 'accent', width: 2.5 },
  goAround: { color: 'textSecondary', width: 1.5, dashes: [4, 4] },
  symbol: { color: 'textSecondary', width: 1.25 },
  guide: { color: 'outline', width: 1, dashes: [1, 3] },
} satisfies Record<string, Stroke>;
