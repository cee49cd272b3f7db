import { BufferGeometry, Float32BufferAttribute, Vector3 } from 'three';

import { createSeries } from '../../domain/geometry/series';

// Cockpit coordinates are millimetres from the centre line abeam the pilots' eyes, with x right, y up and z aft.

export type Coordinates = [x: number, y: number, z: number];

/** A smooth grid of quads. Both of its sides are drawn, so its winding is free. */
export interface Surface {
  /** All of one length. */
  rows: Vector3[][];
  /** Joins the last point of each row to its first. */
  isClosed?: boolean;
}

export function createPoints(...coordinates: Coordinates[]): Vector3[] {
  return coordinates.map(([x, y, z]) => new Vector3(x, y, z));
}

function subdivideLine(points: Vector3[], stepCount: number): Vector3[] {
  const fractions = createSeries(0, 1, stepCount + 1).slice(1);
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous ? fractions.map((fraction) => previous.clone().lerp(point, fraction)) : [point];
  });
}

function transposeRows(rows: Vector3[][]): Vector3[][] {
  return (rows[0] ?? []).map((_, index) => rows.flatMap((row) => row[index] ?? []));
}

/** Splits each quad into `stepCount` by `stepCount`, because light is computed at the vertices. */
export function subdivideRows(rows: Vector3[][], stepCount: number): Vector3[][] {
  const columns = transposeRows(rows.map((row) => subdivideLine(row, stepCount)));
  return columns.map((column) => subdivideLine(column, stepCount));
}

/** The vertices are in the order of `surfaces` and their rows. */
export function createSurfaceGeometry(surfaces: Surface[]): BufferGeometry {
  const positions: number[] = [];
  const indices: number[] = [];
  for (const { rows, isClosed } of surfaces) {
    rows.forEach((row, rowIndex) => {
      const start = positions.length / 3;
      for (const { x, y, z } of row) positions.push(x, y, z);
      if (rowIndex === 0) return;
      const quadCount = isClosed ? row.length : row.length - 1;
      for (let index = 0; index < quadCount; index++) {
        const current = start + index;
        const next = start + ((index + 1) % row.length);
        indices.push(current, next, next - row.length, current, next - row.length, current - row.length);
      }
    });
  }
  const geometry = new BufferGeometry().setIndex(indices);
  geometry.setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.computeVertexNormals();
  return geometry;
}
