import { createRandom } from '../../domain/random/createRandom';

/** The map repeats after this many cells in each direction. It is a power of two. */
export const FIELD_MAP_SIZE = 64;

export interface Field {
  /** sRGB, from 0 to 255. */
  color: [red: number, green: number, blue: number];
  isWood: boolean;
}

export interface FieldCell {
  field: Field;
  hasWestHedge: boolean;
  hasSouthHedge: boolean;
}

export type FieldMap = (column: number, row: number) => FieldCell;

const WOOD_PROBABILITY = 0.13;
const MAX_FIELD_CELL_COUNT = 3;
const WOOD_COLOR: Field['color'] = [44, 62, 36];
const CROP_COLORS: Field['color'][] = [
  [88, 112, 58],
  [78, 104, 54],
  [100, 120, 64],
  [112, 124, 70],
  [72, 96, 56],
  [94, 114, 56],
  [156, 142, 92],
  [138, 134, 82],
  [122, 102, 78],
];

function createField(getRandom: () => number): Field {
  const isWood = getRandom() < WOOD_PROBABILITY;
  const cropColor = isWood ? undefined : CROP_COLORS[Math.floor(getRandom() * CROP_COLORS.length)];
  const [red, green, blue] = cropColor ?? WOOD_COLOR;
  const brightness = 0.92 + 0.16 * getRandom();
  return { color: [red * brightness, green * brightness, blue * brightness], isWood };
}

function getCellIndex(column: number, row: number): number {
  return (row & (FIELD_MAP_SIZE - 1)) * FIELD_MAP_SIZE + (column & (FIELD_MAP_SIZE - 1));
}

/** Packs the grid with rectangular fields, and puts a hedge wherever two of them meet. */
export function createFieldMap(): FieldMap {
  const getRandom = createRandom(7);
  const fields = new Array<Field | undefined>(FIELD_MAP_SIZE ** 2);

  function claimCells(column: number, row: number): Field {
    const field = createField(getRandom);
    const columnCount = Math.ceil(Math.sqrt(getRandom()) * MAX_FIELD_CELL_COUNT);
    const rowCount = Math.ceil(Math.sqrt(getRandom()) * MAX_FIELD_CELL_COUNT);
    for (let offset = 0; offset < columnCount * rowCount; offset++) {
      fields[getCellIndex(column + (offset % columnCount), row + Math.floor(offset / columnCount))] ??= field;
    }
    return field;
  }

  function getField(column: number, row: number): Field {
    return fields[getCellIndex(column, row)] ?? claimCells(column, row);
  }

  // Claiming every cell now makes the map independent of the order in which it is read.
  for (let index = 0; index < fields.length; index++) {
    getField(index % FIELD_MAP_SIZE, Math.floor(index / FIELD_MAP_SIZE));
  }
  return (column, row) => {
    const field = getField(column, row);
    return {
      field,
      hasWestHedge: field !== getField(column - 1, row),
      hasSouthHedge: field !== getField(column, row - 1),
    };
  };
}
