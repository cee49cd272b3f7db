import { FINISHES } from '../finishes';
import {
  centerSpan,
  createBox,
  createDuct,
  createExtrusion,
  createLathe,
  createTube,
  type Vertex,
} from '../solids';
import type { Piece, StructureModel } from '../structureModel';

const ROTUNDA_FLOOR_M = 4.5;
/** The sill of an A320's front door. */
const CAB_FLOOR_M = 3.4;
const CAB_RADIUS_M = 1.9;

/** The origin is under the rotunda, and the cab is `lengthM` in front of it. */
export function createBridgeTunnel(lengthM: number): StructureModel {
  const getFloorPoint = (fraction: number): Vertex => [
    0,
    ROTUNDA_FLOOR_M + (CAB_FLOOR_M - ROTUNDA_FLOOR_M) * fraction,
    lengthM * fraction,
  ];
  const createSection = (start: number, end: number, widthM: number): Piece[] => {
    const ends = [getFloorPoint(start), getFloorPoint(end)] as const;
    return [
      [FINISHES.darkSteel, createDuct(...ends, widthM - 0.3, [-0.55, -0.2])],
      [FINISHES.lightCladding, createDuct(...ends, widthM, [-0.2, 0.9])],
      [FINISHES.walkwayGlass, createDuct(...ends, widthM - 0.1, [0.9, 1.9])],
      [FINISHES.whitePanels, createDuct(...ends, widthM, [1.9, widthM])],
    ];
  };
  const driveZ = lengthM * 0.78;
  return {
    pieces: [
      ...createSection(0, 0.5, 2.4),
      ...createSection(0.5, 0.98, 2.75),
      ...[-1.6, 1.6].map((x): Piece => [
        FINISHES.darkSteel,
        createBox(centerSpan(x, 0.36), [0.8, 6.6], centerSpan(driveZ, 0.36)),
      ]),
      [FINISHES.yellow, createBox([-1.9, 1.9], [0.75, 1.2], centerSpan(driveZ, 0.6))],
      ...[-0.8, 0.8].map((x): Piece => [
        FINISHES.rubber,
        createTube(
          10,
          centerSpan(x, 0.45).map((sideX) => [[sideX, 0.5, driveZ], 0.5]),
        ),
      ]),
    ],
    shadowBoxes: [
      [
        [-1.3, 1.3],
        [CAB_FLOOR_M, CAB_FLOOR_M + 3],
        [-2, lengthM + CAB_RADIUS_M],
      ],
    ],
  };
}

/** The front is the canopy, which closes on the fuselage. */
export function createBridgeCab(): StructureModel {
  const roofM = CAB_FLOOR_M + 2.85;
  return {
    pieces: [
      [
        FINISHES.whitePanels,
        createLathe([0, -0.4], 10, [
          [CAB_RADIUS_M, CAB_FLOOR_M - 0.4],
          [CAB_RADIUS_M, roofM],
        ]),
      ],
      [FINISHES.blue, createBox([-1.5, 1.5], [CAB_FLOOR_M - 0.3, roofM - 0.15], [0, 1.3])],
      [FINISHES.walkwayGlass, createBox([-1.55, 1.55], [CAB_FLOOR_M + 1, CAB_FLOOR_M + 2], [0.5, 1.15])],
      [
        FINISHES.rubber,
        createExtrusion(
          [-1.4, 1.4],
          [
            [1.3, CAB_FLOOR_M - 0.2],
            [1.95, CAB_FLOOR_M - 0.2],
            [2.6, roofM - 0.65],
            [1.3, roofM - 0.3],
          ],
        ),
      ],
    ],
    shadowBoxes: [],
  };
}

/** The front is the corridor, which reaches the terminal after `corridorLengthM`. */
export function createBridgeRotunda(corridorLengthM: number): StructureModel {
  const roofM = ROTUNDA_FLOOR_M + 2.9;
  return {
    pieces: [
      [
        FINISHES.concrete,
        createLathe([0, 0], 8, [
          [0.7, 0],
          [0.7, ROTUNDA_FLOOR_M],
        ]),
      ],
      [
        FINISHES.darkCladding,
        createLathe([0, 0], 10, [
          [2.1, ROTUNDA_FLOOR_M - 0.5],
          [2.1, roofM],
        ]),
      ],
      [
        FINISHES.whitePanels,
        createBox([-1.4, 1.4], [ROTUNDA_FLOOR_M - 0.3, roofM - 0.2], [0, corridorLengthM]),
      ],
    ],
    shadowBoxes: [
      [
        [-1.4, 1.4],
        [ROTUNDA_FLOOR_M, roofM],
        [1.4, corridorLengthM],
      ],
    ],
  };
}
