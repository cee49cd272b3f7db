import { FINISHES } from '../finishes';
import { centerSpan, createBox, createLoft, divideSpan, type Face, type Span, type Vertex } from '../solids';
import type { BuildingSize, Piece, StructureModel } from '../structureModel';

const DOOR_LEAF_COUNT = 6;
const ARCH_SEGMENT_COUNT = 10;

function createArchedRoof(widthM: number, [eavesM, ridgeM]: Span, zSpan: Span): Face[] {
  return createLoft(
    zSpan.map((z) =>
      Array.from({ length: ARCH_SEGMENT_COUNT + 1 }, (_, index): Vertex => {
        const offset = (2 * index) / ARCH_SEGMENT_COUNT - 1;
        return [(offset * widthM) / 2, ridgeM - (ridgeM - eavesM) * offset ** 2, z];
      }),
    ),
  );
}

/** Sliding leaves, which run on two tracks. */
function createDoors(xSpan: Span, heightM: number, wallZ: number): Piece[] {
  return divideSpan(xSpan, DOOR_LEAF_COUNT).flatMap(([left, right], index): Piece[] => {
    const faceZ = wallZ + (index % 2 === 0 ? 0.6 : 1.3);
    const windowSpan: Span = [heightM * 0.55, heightM * 0.68];
    return [
      [FINISHES.blueCladding, createBox([left + 0.15, right - 0.15], [0, heightM], [wallZ, faceZ])],
      [FINISHES.tintedGlass, createBox([left + 1, right - 1], windowSpan, [faceZ, faceZ + 0.3])],
      [
        FINISHES.lamp,
        createBox(centerSpan((left + right) / 2, 1.2), [heightM + 0.5, heightM + 1], [wallZ, wallZ + 2.3]),
      ],
    ];
  });
}

export function createHangar({ widthM, depthM, heightM }: BuildingSize): StructureModel {
  const xSpan = centerSpan(0, widthM);
  const zSpan = centerSpan(0, depthM);
  const frontZ = depthM / 2;
  const eavesM = heightM * 0.75;
  const doorHeightM = eavesM - 1.6;
  return {
    pieces: [
      [FINISHES.lightCladding, createBox(xSpan, [0, eavesM], zSpan)],
      [FINISHES.concrete, createBox(centerSpan(0, widthM + 0.6), [0, 2.6], centerSpan(0, depthM + 0.6))],
      [
        FINISHES.tintedGlass,
        createBox(centerSpan(0, widthM + 0.6), [eavesM - 4, eavesM - 2.4], centerSpan(0, depthM - 8)),
      ],
      [FINISHES.lightCladding, createArchedRoof(widthM + 2, [eavesM, heightM], centerSpan(0, depthM + 3))],
      [FINISHES.white, createBox(centerSpan(0, widthM + 2), [doorHeightM, eavesM], [frontZ, frontZ + 1.9])],
      ...createDoors(centerSpan(0, widthM - 6), doorHeightM, frontZ),
    ],
    shadowBoxes: [[xSpan, [0, (eavesM + heightM) / 2], zSpan]],
  };
}
