import type { Vector3 } from 'three';

import {
  foldAftOverhead,
  foldLine,
  foldMainPanel,
  foldOverhead,
  foldPedestal,
  foldQuadrant,
} from './deckFolding';
import { FLOOR_Y } from './shell';
import { subdivideRows } from './surface';
import { createRoundedBox, createTube, type Trim, type TubeNode } from './trim';

const SEAT_X = -530;

/** A vertical side from `edge` to the height `y`. */
function createSide(color: Trim['color'], edge: Vector3[], y: number): Trim {
  return { color, rows: subdivideRows([edge, edge.map((point) => point.clone().setY(y))], 2) };
}

function createRim(edge: Vector3[], radius: number): Trim {
  return createTube('structure', ...edge.map(({ x, y, z }): TubeNode => [x - radius, y, z, radius]));
}

function createPedestalBody(): Trim[] {
  const centerPanelEdge = foldLine(foldMainPanel, { x: -253, y: 319 }, { x: -253, y: 499 }, 1);
  const forwardEdge = foldLine(foldPedestal, { x: -253, y: 499 }, { x: -253, y: 1023 }, 3);
  const aftEdge = foldLine(foldPedestal, { x: -192, y: 1023 }, { x: -192, y: 1303 }, 2);
  const footwellPoint = foldMainPanel({ x: -253, y: 319 }).setZ(-1150);
  return [
    createSide('structure', [footwellPoint, ...centerPanelEdge, ...forwardEdge], FLOOR_Y),
    createSide('structure', [...forwardEdge.slice(-1), ...aftEdge, foldPedestal({ x: 0, y: 1303 })], FLOOR_Y),
    createSide('padding', foldLine(foldQuadrant, { x: -107, y: 683 }, { x: -107, y: 943 }, 7), FLOOR_Y),
    createRim(forwardEdge, 7),
    createRim(aftEdge, 7),
  ];
}

function createOverheadHousing(): Trim[] {
  const edge = [
    ...foldLine(foldOverhead, { x: -324, y: -60 }, { x: -324, y: -596 }, 2),
    ...foldLine(foldAftOverhead, { x: -324, y: -620 }, { x: -324, y: -1098 }, 2),
  ];
  const outline = [foldOverhead({ x: 0, y: -60 }), ...edge, foldAftOverhead({ x: 0, y: -1098 })];
  return [createSide('frame', outline, 540), createRim(edge, 10)];
}

/** Fills the gap between the main panel and the side wall. */
function createPanelSurround(): Trim {
  const rows = [
    foldLine(foldMainPanel, { x: -757, y: 70 }, { x: -757, y: 390 }, 6),
    foldLine(foldMainPanel, { x: -920, y: 70 }, { x: -1080, y: 390 }, 6),
  ];
  return { color: 'structure', rows };
}

function createSideConsole(): Trim[] {
  return [
    createRoundedBox('structure', [-1030, -921, -110], [470, 560, 1100], 20),
    createRoundedBox('padding', [-1010, -630, 290], [260, 40, 240], 14),
  ];
}

function createSeat(): Trim[] {
  return [
    createRoundedBox('structure', [SEAT_X, -1030, 20], [360, 240, 400], 20),
    createRoundedBox('fabric', [SEAT_X, -850, -30], [480, 130, 490], 55, -5),
    createRoundedBox('fabric', [SEAT_X, -500, 270], [470, 680, 130], 58, 10),
    createRoundedBox('fabric', [SEAT_X, -60, 335], [270, 180, 100], 44, 6),
    ...[-262, 262].map((offset) =>
      createRoundedBox('padding', [SEAT_X + offset, -590, 110], [62, 46, 340], 20),
    ),
    // The shoulder straps.
    ...[-70, 70].map((offset) =>
      createRoundedBox('black', [SEAT_X + offset, -450, 212], [44, 540, 8], 3, 10),
    ),
  ];
}

/** The left half of what holds the panels and the pilots. */
export function createFurniture(): Trim[] {
  return [
    ...createPedestalBody(),
    ...createOverheadHousing(),
    createPanelSurround(),
    ...createSideConsole(),
    ...createSeat(),
  ];
}
