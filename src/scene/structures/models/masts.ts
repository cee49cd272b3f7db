import { FINISHES } from '../finishes';
import { centerSpan, createBox, createLathe, createTube, divideSpan } from '../solids';
import type { Piece, StructureModel } from '../structureModel';

const WINDSOCK_HEIGHT_M = 6.5;
const STAND_BOARD_CENTER_M = 7.2;

function createPole(baseRadiusM: number, heightM: number): Piece {
  return [
    FINISHES.steel,
    createLathe([0, 0], 6, [
      [baseRadiusM, 0],
      [baseRadiusM / 2, heightM],
    ]),
  ];
}

export function createFloodlightMast(heightM: number): StructureModel {
  const lampSpan = centerSpan(heightM - 0.6, 0.6);
  return {
    pieces: [
      createPole(0.45, heightM),
      [
        FINISHES.yellow,
        createLathe([0, 0], 6, [
          [0.9, 0],
          [0.9, 1],
        ]),
      ],
      [FINISHES.darkSteel, createBox([-2.4, 2.4], [heightM - 1.1, heightM - 0.1], [-0.2, 0.5])],
      ...[-1.7, -0.57, 0.57, 1.7].map((x): Piece => [
        FINISHES.lamp,
        createBox(centerSpan(x, 0.85), lampSpan, [0.5, 0.9]),
      ]),
    ],
    shadowBoxes: [
      [
        [-0.3, 0.3],
        [0, heightM],
        [-0.3, 0.3],
      ],
    ],
  };
}

/** The sock has five bands, and streams towards the model's left. */
export function createWindsock(): StructureModel {
  const bands = divideSpan([0.2, 4], 5).map((span, index): Piece => [
    index % 2 === 0 ? FINISHES.orange : FINISHES.white,
    createTube(
      8,
      span.map((x) => [[x, WINDSOCK_HEIGHT_M - 0.4 - 0.06 * x * x, 0], 0.52 - 0.08 * x]),
    ),
  ]);
  return {
    pieces: [createPole(0.14, WINDSOCK_HEIGHT_M), ...bands],
    shadowBoxes: [
      [
        [0, 4],
        [WINDSOCK_HEIGHT_M - 1.2, WINDSOCK_HEIGHT_M - 0.4],
        [-0.3, 0.3],
      ],
    ],
  };
}

/** The stand's number, above the display of its docking guidance. */
export function createStandBoard(name: string): StructureModel {
  return {
    pieces: [
      createPole(0.22, STAND_BOARD_CENTER_M),
      [FINISHES.rubber, createBox([-1.7, 1.7], centerSpan(STAND_BOARD_CENTER_M, 2.3), [0, 0.3])],
      [FINISHES.steel, createBox([-0.8, 0.8], [3.9, 5.7], [0, 0.4])],
      [FINISHES.rubber, createBox([-0.65, 0.65], [4.3, 5.55], [0.4, 0.5])],
    ],
    shadowBoxes: [],
    signFaces: [
      { segments: [{ kind: 'location', text: 'A320' }], center: [0, 5.15, 0.56], heightM: 0.5 },
      { segments: [{ kind: 'location', text: name }], center: [0, STAND_BOARD_CENTER_M, 0.4], heightM: 2.2 },
    ],
  };
}
