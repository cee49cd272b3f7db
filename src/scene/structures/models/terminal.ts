import { FINISHES } from '../finishes';
import { centerSpan, createBox, createLoft, createStrut, divideSpan, type Face, type Span } from '../solids';
import type { BuildingSize, Piece, StructureModel } from '../structureModel';

const BAY_WIDTH_M = 42;
const SERVICE_FLOOR_HEIGHT_M = 4.2;
const ROOF_OVERHANG_M = 6;
const ROOF_RISE_M = 4.5;
const ROOF_THICKNESS_M = 0.9;
const VAULT_SEGMENT_COUNT = 10;

/** Returns one barrel vault of the roof, with the glazed hall beneath it. */
function createVault([left, right]: Span, [back, front]: Span, eavesM: number): Piece[] {
  const arch = Array.from({ length: VAULT_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / VAULT_SEGMENT_COUNT;
    return { x: left + (right - left) * fraction, y: eavesM + ROOF_RISE_M * Math.sin(Math.PI * fraction) };
  });
  const roofSections = arch.map(({ x, y }): Face => {
    const overhangM = ROOF_OVERHANG_M * (0.6 + (0.4 * (y - eavesM)) / ROOF_RISE_M);
    return [
      [x, y, back - overhangM],
      [x, y, front + overhangM],
      [x, y + ROOF_THICKNESS_M, front + overhangM + 0.6],
      [x, y + ROOF_THICKNESS_M, back - overhangM - 0.6],
    ];
  });
  const hallSections = [back, front].map((z): Face => [
    [left, SERVICE_FLOOR_HEIGHT_M, z],
    ...arch.map(({ x, y }): Face[number] => [x, y, z]),
    [right, SERVICE_FLOOR_HEIGHT_M, z],
  ]);
  return [
    [FINISHES.whitePanels, createLoft(roofSections)],
    [FINISHES.curtainWall, createLoft(hallSections)],
  ];
}

function createBranchedColumn(x: number, z: number, eavesM: number): Piece[] {
  const forkM = eavesM * 0.45;
  return [
    [FINISHES.white, createStrut([x, 0, z], [x, forkM, z], 0.7)],
    ...[-4, 4].map((offsetM): Piece => [
      FINISHES.white,
      createStrut([x, forkM - 0.5, z], [x + offsetM, eavesM + 1.5, z + 1.5], 0.42),
    ]),
  ];
}

function createServiceDoors(baySpan: Span, wallZ: number): Piece[] {
  return divideSpan(baySpan, 4).flatMap(([left, right], index): Piece[] => {
    const x = (left + right) / 2;
    const finish = index % 2 === 0 ? FINISHES.darkCladding : FINISHES.blueCladding;
    return [
      [finish, createBox(centerSpan(x, index % 2 === 0 ? 5 : 2.4), [0, 3], [wallZ, wallZ + 0.3])],
      [FINISHES.lamp, createBox(centerSpan(x, 1), [3.25, 3.45], [wallZ, wallZ + 0.5])],
    ];
  });
}

export function createTerminal({ widthM, depthM, heightM }: BuildingSize): StructureModel {
  const xSpan = centerSpan(0, widthM);
  const zSpan = centerSpan(0, depthM);
  const frontZ = depthM / 2;
  const eavesM = heightM - ROOF_RISE_M;
  const bays = divideSpan(xSpan, Math.round(widthM / BAY_WIDTH_M));
  return {
    pieces: [
      [FINISHES.concrete, createBox(xSpan, [0, SERVICE_FLOOR_HEIGHT_M], centerSpan(0, depthM - 2))],
      [
        FINISHES.white,
        createBox(
          centerSpan(0, widthM + 1.2),
          centerSpan(SERVICE_FLOOR_HEIGHT_M, 0.9),
          centerSpan(0, depthM + 1.2),
        ),
      ],
      ...bays.flatMap((bay) => [...createVault(bay, zSpan, eavesM), ...createServiceDoors(bay, frontZ - 1)]),
      ...bays.slice(1).flatMap(([x]) => createBranchedColumn(x, frontZ + 1.6, eavesM)),
    ],
    shadowBoxes: [[xSpan, [0, heightM - ROOF_RISE_M / 2], centerSpan(0, depthM + 2)]],
  };
}
