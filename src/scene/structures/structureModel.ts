import type { Finish } from './finishes';
import type { Face, Span, Vertex } from './solids';
import type { Pose, SignSegment } from '../../domain/airport/airport';
import { convertToRadians } from '../../domain/geometry/polar';

export type Piece = [finish: Finish, faces: Face[]];
export type ShadowBox = [x: Span, y: Span, z: Span];

/** A row of lit panels that faces the model's front. */
export interface SignFace {
  segments: SignSegment[];
  center: Vertex;
  heightM: number;
}

/** In metres, with y up, z towards the model's front and x to its left. */
export interface StructureModel {
  pieces: Piece[];
  shadowBoxes: ShadowBox[];
  signFaces?: SignFace[];
}

/** `headingDeg` is the direction of the model's front. */
export interface Structure extends Pose {
  model: StructureModel;
}

export interface BuildingSize {
  widthM: number;
  depthM: number;
  heightM: number;
}

export type VertexTransform = (vertex: Vertex) => Vertex;

/** Returns the conversion from the coordinates of a model at `pose` to world coordinates. */
export function createWorldTransform({ position, headingDeg }: Pose): VertexTransform {
  const east = Math.sin(convertToRadians(headingDeg));
  const north = Math.cos(convertToRadians(headingDeg));
  return (vertex) => [
    position.x + vertex[2] * east - vertex[0] * north,
    vertex[1],
    -position.y - vertex[2] * north - vertex[0] * east,
  ];
}
