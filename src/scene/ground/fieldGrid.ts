import type { Point } from '../../domain/geometry/rect';

// Farmland lies on a grid of unit cells, which two shears bend so that no hedge runs straight for long.
const CELL_SIZE_M = 135;
const SKEW = 0.35;
const BEND = 0.55;
const BEND_FREQUENCY = 0.47;

export const FIELD_GRID_GLSL = /* glsl */ `
vec2 convertToGrid(vec2 airportPosition) {
  vec2 grid = airportPosition / ${CELL_SIZE_M.toFixed(1)};
  grid.x += ${SKEW} * grid.y + ${BEND} * sin(grid.y * ${BEND_FREQUENCY});
  grid.y += -${SKEW} * grid.x + ${BEND} * sin(grid.x * ${BEND_FREQUENCY});
  return grid;
}
`;

/** The inverse of the shader's `convertToGrid`. */
export function convertFromGrid(gridX: number, gridY: number): Point {
  const y = gridY + SKEW * gridX - BEND * Math.sin(gridX * BEND_FREQUENCY);
  const x = gridX - SKEW * y - BEND * Math.sin(y * BEND_FREQUENCY);
  return { x: x * CELL_SIZE_M, y: y * CELL_SIZE_M };
}
