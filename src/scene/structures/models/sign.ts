import type { SignSegment } from '../../../domain/airport/airport';
import { FINISHES } from '../finishes';
import { calculateLegendWidthM } from '../signLegend';
import { centerSpan, createBox, type Span } from '../solids';
import type { Piece, StructureModel } from '../structureModel';

/** About twice the real size, without which a phone's screen cannot resolve the legend. */
const FACE_HEIGHT_M = 1.5;
const LEG_HEIGHT_M = 0.3;
const FRAME_WIDTH_M = 0.07;

export function createSign(segments: SignSegment[]): StructureModel {
  const xSpan = centerSpan(0, calculateLegendWidthM(segments, FACE_HEIGHT_M) + 2 * FRAME_WIDTH_M);
  const centerY = LEG_HEIGHT_M + FRAME_WIDTH_M + FACE_HEIGHT_M / 2;
  const ySpan = centerSpan(centerY, FACE_HEIGHT_M + 2 * FRAME_WIDTH_M);
  const zSpan: Span = [-0.3, -0.06];
  return {
    pieces: [
      [FINISHES.steel, createBox(xSpan, ySpan, zSpan)],
      ...xSpan.map((x): Piece => [
        FINISHES.steel,
        createBox(centerSpan(x * 0.7, 0.14), [0, LEG_HEIGHT_M], zSpan),
      ]),
    ],
    shadowBoxes: [[xSpan, ySpan, zSpan]],
    signFaces: [{ segments, center: [0, centerY, 0], heightM: FACE_HEIGHT_M }],
  };
}
