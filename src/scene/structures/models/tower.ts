import { FINISHES, type Finish } from '../finishes';
import { centerSpan, createBox, createLathe, createStrut, type Vertex } from '../solids';
import type { BuildingSize, Piece, StructureModel } from '../structureModel';

const SIDE_COUNT = 12;
const CAB_HEIGHT_M = 4.2;
const MAST_HEIGHT_M = 6;
const BASE_HEIGHT_M = 8.5;

function revolveProfile(finish: Finish, ...profile: [radius: number, y: number][]): Piece {
  return [finish, createLathe([0, 0], SIDE_COUNT, profile)];
}

function createCab(floorM: number): Piece[] {
  const ceilingM = floorM + CAB_HEIGHT_M;
  const mullions = Array.from({ length: SIDE_COUNT }, (_, index): Piece => {
    const angleRad = (2 * Math.PI * (index + 0.5)) / SIDE_COUNT;
    const getVertex = (radius: number, y: number): Vertex => [
      radius * Math.cos(angleRad),
      y,
      radius * Math.sin(angleRad),
    ];
    return [FINISHES.steel, createStrut(getVertex(6, floorM), getVertex(7.3, ceilingM), 0.16)];
  });
  return [
    revolveProfile(FINISHES.tintedGlass, [6, floorM], [7.3, ceilingM]),
    ...mullions,
    revolveProfile(FINISHES.white, [7.6, ceilingM], [8, ceilingM + 0.8], [3, ceilingM + 1.8]),
    revolveProfile(
      FINISHES.steel,
      [1, ceilingM + 1.8],
      [0.6, ceilingM + 3.4],
      [0.15, ceilingM + 3.5],
      [0.1, ceilingM + MAST_HEIGHT_M],
    ),
    [FINISHES.red, createBox([-2.6, 2.6], centerSpan(ceilingM + 3.7, 0.5), [-0.3, 0.3])],
  ];
}

export function createTower({ widthM, depthM, heightM }: BuildingSize): StructureModel {
  const floorM = heightM - MAST_HEIGHT_M - CAB_HEIGHT_M;
  const xSpan = centerSpan(0, widthM);
  const zSpan = centerSpan(0, depthM);
  return {
    pieces: [
      [FINISHES.concrete, createBox(xSpan, [0, 4.5], zSpan)],
      [FINISHES.curtainWall, createBox(xSpan, [4.5, BASE_HEIGHT_M - 1], zSpan)],
      [
        FINISHES.white,
        createBox(centerSpan(0, widthM + 1), [BASE_HEIGHT_M - 1, BASE_HEIGHT_M], centerSpan(0, depthM + 1)),
      ],
      revolveProfile(FINISHES.concrete, [4.2, BASE_HEIGHT_M], [3, floorM * 0.55], [3.1, floorM - 10]),
      revolveProfile(FINISHES.whitePanels, [3.1, floorM - 10], [4.2, floorM - 7], [6.6, floorM - 4]),
      revolveProfile(FINISHES.tintedGlass, [6.5, floorM - 4], [7, floorM - 2.4]),
      revolveProfile(FINISHES.white, [7.3, floorM - 2.4], [8.2, floorM - 1], [8.2, floorM]),
      ...createCab(floorM),
    ],
    shadowBoxes: [
      [xSpan, [0, BASE_HEIGHT_M], zSpan],
      [
        [-3, 3],
        [BASE_HEIGHT_M, floorM - 6],
        [-3, 3],
      ],
      [
        [-6, 6],
        [floorM - 6, floorM + CAB_HEIGHT_M],
        [-6, 6],
      ],
    ],
  };
}
