import { Vector3 } from 'three';

import { foldGlareshield, foldMainPanel, getGlareshieldTopY } from './deckFolding';
import type { Trim } from './trim';

/** The x of each cross-section. */
const SECTION_XS = [0, -140, -270, -292, -320, -420, -530, -640, -757, -840, -930];
const FACE_HALF_WIDTH = 757;
const FACE_BOTTOM_Y = 91;
/** The edge at the windscreen, which gives the cut-off angle of 20 degrees straight ahead of the pilot. */
const FORWARD_EDGE = { y: -313, centerZ: -1060, sweepRatio: 0.374 };
/** The padded lip, as [up, aft] from the upper edge of the face. */
const LIP_PROFILE = [
  [-1, -2],
  [-1, 8],
  [2, 13],
  [8, 15],
  [14, 12],
  [18, 4],
  [19, -8],
  [17, -22],
] as const;

function getFaceTop(x: number): Vector3 {
  return foldGlareshield({ x, y: getGlareshieldTopY(x) });
}

function getFaceBottom(x: number): Vector3 {
  return foldGlareshield({ x, y: FACE_BOTTOM_Y });
}

function listLipPoints(x: number): Vector3[] {
  return LIP_PROFILE.map(([up, aft]) => getFaceTop(x).add(new Vector3(0, up, aft)));
}

function listCoamingPoints(x: number): Vector3[] {
  const rearPoint = getFaceTop(x).add(new Vector3(0, 13, -18));
  const forwardPoint = new Vector3(x, FORWARD_EDGE.y, FORWARD_EDGE.centerZ - x * FORWARD_EDGE.sweepRatio);
  return [
    rearPoint,
    rearPoint.clone().lerp(forwardPoint, 0.5),
    forwardPoint,
    forwardPoint.clone().setY(-360),
  ];
}

function listLowerEdgePoints(x: number): Vector3[] {
  const edge = getFaceBottom(x);
  return [
    edge,
    edge.clone().add(new Vector3(0, -3, 2)),
    edge.clone().add(new Vector3(0, -6, -4)),
    foldMainPanel({ x, y: 119 }),
  ];
}

/** The left half, without the face that holds the FCU. */
export function createGlareshield(): Trim[] {
  const endXs = SECTION_XS.filter((x) => x <= -FACE_HALF_WIDTH);
  return [
    { color: 'padding', rows: SECTION_XS.map(listLipPoints) },
    { color: 'padding', rows: SECTION_XS.map(listCoamingPoints) },
    { color: 'padding', rows: SECTION_XS.map(listLowerEdgePoints) },
    { color: 'structure', rows: endXs.map((x) => [getFaceTop(x), getFaceBottom(x)]) },
  ];
}
