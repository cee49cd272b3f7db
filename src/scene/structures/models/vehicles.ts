import { FINISHES, type Finish } from '../finishes';
import {
  centerSpan,
  createBox,
  createCircle,
  createExtrusion,
  createLoft,
  createTube,
  type Span,
} from '../solids';
import type { Piece, StructureModel } from '../structureModel';

function createWheels(widthM: number, radiusM: number, axleZs: number[]): Piece[] {
  const createAxle = (finish: Finish, z: number, lengthM: number, radius: number): Piece => [
    finish,
    createTube(
      8,
      centerSpan(0, lengthM).map((x) => [[x, radiusM, z], radius]),
    ),
  ];
  return axleZs.flatMap((z) => [
    createAxle(FINISHES.rubber, z, widthM + 0.1, radiusM),
    createAxle(FINISHES.steel, z, widthM + 0.16, radiusM / 2),
  ]);
}

/** The glazed upper half of a cab, with a raked windscreen and an amber beacon. */
function createCab(finish: Finish, widthM: number, [sill, top]: Span, [back, front]: Span): Piece[] {
  const roofFront = front - 0.3;
  return [
    [
      FINISHES.tintedGlass,
      createExtrusion(centerSpan(0, widthM - 0.1), [
        [back, sill],
        [front, sill],
        [roofFront, top],
        [back, top],
      ]),
    ],
    [finish, createBox(centerSpan(0, widthM), [sill, top], [back - 0.05, back + 0.25])],
    [finish, createBox(centerSpan(0, widthM), [top, top + 0.12], [back - 0.05, roofFront + 0.05])],
    [FINISHES.orange, createBox([-0.12, 0.12], [top + 0.12, top + 0.32], centerSpan(back + 0.4, 0.24))],
  ];
}

function createTruckChassis(finish: Finish): Piece[] {
  return [
    ...createWheels(2.4, 0.5, [-2.8, -1.6, 2.9]),
    [FINISHES.darkSteel, createBox([-1.1, 1.1], [0.5, 1.15], [-4.2, 4.3])],
    [finish, createBox([-1.2, 1.2], [0.7, 1.75], [2.3, 4.2])],
    ...createCab(finish, 2.4, [1.75, 2.6], [2.35, 4.2]),
  ];
}

export function createPushbackTug(): StructureModel {
  return {
    pieces: [
      ...createWheels(2.5, 0.55, [-1.5, 1.5]),
      [
        FINISHES.yellow,
        createExtrusion(
          [-1.25, 1.25],
          [
            [-2.8, 0.35],
            [2.8, 0.35],
            [2.8, 1],
            [2.4, 1.25],
            [-2.6, 1.25],
          ],
        ),
      ],
      [FINISHES.darkSteel, createBox([-0.8, 0.8], [1.25, 1.35], [-2.2, 0.2])],
      ...createCab(FINISHES.white, 2, [1.25, 2.05], [0.8, 2.3]),
    ],
    shadowBoxes: [
      [
        [-1.25, 1.25],
        [0, 1.5],
        [-2.8, 2.8],
      ],
    ],
  };
}

export function createFuelTruck(): StructureModel {
  const tankSections = [-4.1, 0.9].map((z) =>
    createCircle(12, (cosine, sine) => [1.2 * cosine, 2.05 + 0.95 * sine, z]),
  );
  return {
    pieces: [
      ...createTruckChassis(FINISHES.red),
      [FINISHES.steel, createBox([-1.2, 1.2], [1.15, 2.6], [1, 2.1])],
      [FINISHES.white, createLoft(tankSections)],
    ],
    shadowBoxes: [
      [
        [-1.2, 1.2],
        [0, 2.9],
        [-4.2, 4.2],
      ],
    ],
  };
}

export function createCateringTruck(): StructureModel {
  return {
    pieces: [
      ...createTruckChassis(FINISHES.white),
      [FINISHES.white, createBox([-1.25, 1.25], [1.2, 3.6], [-4.2, 2.1])],
      [FINISHES.blue, createBox([-1.29, 1.29], [1.6, 2.2], [-4.24, 2.14])],
      [FINISHES.steel, createBox([-1.2, 1.2], [2.95, 3.1], [2.1, 4.2])],
    ],
    shadowBoxes: [
      [
        [-1.25, 1.25],
        [0, 3.4],
        [-4.2, 4.2],
      ],
    ],
  };
}

export function createBaggageTrain(): StructureModel {
  const carts = [-1.2, -4.4, -7.6].flatMap((z, index): Piece[] => [
    ...createWheels(1.4, 0.22, [z - 0.8, z + 0.8]),
    [FINISHES.darkSteel, createBox([-0.75, 0.75], [0.4, 0.55], centerSpan(z, 2.6))],
    [FINISHES.darkSteel, createBox([-0.06, 0.06], [0.4, 0.5], [z + 1.3, z + 2])],
    [
      index === 1 ? FINISHES.lightCladding : FINISHES.blueCladding,
      createExtrusion(
        [-0.72, 0.72],
        [
          [z - 1.2, 0.55],
          [z + 1.2, 0.55],
          [z + 1.2, 1.6],
          [z + 0.9, 1.85],
          [z - 0.9, 1.85],
          [z - 1.2, 1.6],
        ],
      ),
    ],
  ]);
  return {
    pieces: [
      ...createWheels(1.3, 0.33, [1.2, 2.8]),
      [FINISHES.white, createBox([-0.65, 0.65], [0.3, 1.05], [0.7, 3.4])],
      ...createCab(FINISHES.white, 1.3, [1.05, 1.85], [0.9, 2.4]),
      ...carts,
    ],
    shadowBoxes: [
      [
        [-0.7, 0.7],
        [0, 1.7],
        [-8.9, 3.4],
      ],
    ],
  };
}
