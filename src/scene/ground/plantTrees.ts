import { getAirfield, getApproachLane } from './airfield';
import { convertFromGrid } from './fieldGrid';
import type { FieldMap } from './fieldMap';
import type { Airport } from '../../domain/airport/airport';
import { getDistanceToRect } from '../../domain/geometry/rect';
import { createRandom } from '../../domain/random/createRandom';
import type { SceneQuality } from '../../domain/scene/sceneConfig';

/** `variation` is a random number from 0 to 1, which selects the species and its colour. */
export type Tree = [x: number, y: number, heightM: number, variation: number];

/** The cells that are visited, which cover the airfield and the last miles of both approaches. */
const COLUMNS = { min: -32, max: 50 };
const ROWS = { min: -36, max: 30 };
/** Trees thin out with distance from the airfield, and end here. */
const RANGE_M = 2800;
const WOOD_TREE_COUNT = 44;
const HEDGE_TREE_COUNT = 8;
const DENSITIES: Record<SceneQuality, number> = { full: 1, reduced: 0.4 };

/** Plants the woods and hedges of the map around the airfield, leaving it and the approach lane clear. */
export function plantTrees(airport: Airport, getCell: FieldMap, quality: SceneQuality): Tree[] {
  const airfield = getAirfield(airport);
  const approachLane = getApproachLane(airport);
  const getRandom = createRandom(11);
  const trees: Tree[] = [];

  function plantGroup(treeCount: number, column: number, row: number, width: number, height: number): void {
    for (let remainingCount = treeCount - getRandom(); remainingCount > 0; remainingCount--) {
      const point = convertFromGrid(column + width * getRandom(), row + height * getRandom());
      if (getDistanceToRect(airfield, point) === 0 || getDistanceToRect(approachLane, point) === 0) continue;
      const heightM = (width * height > 0 ? 16 : 8) + 10 * getRandom();
      trees.push([point.x, point.y, heightM, getRandom()]);
    }
  }

  for (let row = ROWS.min; row < ROWS.max; row++) {
    for (let column = COLUMNS.min; column < COLUMNS.max; column++) {
      const distanceM = getDistanceToRect(airfield, convertFromGrid(column, row));
      if (distanceM > RANGE_M) continue;
      const density = DENSITIES[quality] * (1 - distanceM / RANGE_M) ** 2;
      const { field, hasWestHedge, hasSouthHedge } = getCell(column, row);
      if (field.isWood) plantGroup(WOOD_TREE_COUNT * density, column, row, 1, 1);
      if (hasWestHedge) plantGroup(HEDGE_TREE_COUNT * density, column, row, 0, 1);
      if (hasSouthHedge) plantGroup(HEDGE_TREE_COUNT * density, column, row, 1, 0);
    }
  }
  return trees;
}
