import type { Point } from '../../domain/geometry/rect';

/**
 * Paint order. Shapes of one layer and paint become one path, so two shapes of different paint that
 * overlap need different layers. Text is drawn after the paths of its layer.
 */
export const LAYERS = {
  seam: 0,
  plateShade: 1,
  plateHighlight: 2,
  plate: 3,
  inlay: 4,
  print: 5,
  shadow: 6,
  // The fixed part of a control.
  base: 7,
  body: 8,
  face: 9,
  detail: 10,
  // The part above it: a lever, a grip or a guard.
  handleShadow: 11,
  handleBase: 12,
  handleBody: 13,
  handleFace: 14,
  handleDetail: 15,
};

export interface PathShape {
  layer: number;
  color: string;
  /** Absent for a filled path. Each distinct width adds a native node, so use constants. */
  strokeWidth?: number;
  path: string;
}

/** One line of text. `y` is the vertical centre of its capitals. */
export interface TextShape extends Point {
  layer: number;
  color: string;
  text: string;
  size: number;
  /** Centred on `x` when absent. */
  anchor?: 'start' | 'end';
  isMonospace?: boolean;
  /** Stacks the letters in a column centred on `x` and `y`. */
  isVertical?: boolean;
}

export type PanelShape = PathShape | TextShape;

export function fillPath(layer: number, color: string, path: string): PathShape {
  return { layer, color, path };
}

export function strokePath(layer: number, color: string, strokeWidth: number, path: string): PathShape {
  return { layer, color, strokeWidth, path };
}

export function getPaintKey({ layer, color, strokeWidth }: PathShape): string {
  return `${layer} ${color} ${strokeWidth ?? 'fill'}`;
}

/** Returns one path for each layer and paint. */
export function mergePaths(shapes: PathShape[]): PathShape[] {
  const mergedShapes = new Map<string, PathShape>();
  for (const shape of shapes) {
    const paintKey = getPaintKey(shape);
    const mergedShape = mergedShapes.get(paintKey);
    if (mergedShape) {
      mergedShape.path += shape.path;
    } else {
      mergedShapes.set(paintKey, { ...shape });
    }
  }
  return [...mergedShapes.values()];
}
