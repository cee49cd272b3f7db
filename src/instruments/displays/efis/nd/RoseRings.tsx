import type { ReactElement } from 'react';

import type { MapProjection } from './mapProjection';
import { RangeLabel } from './RangeLabel';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import type { Point } from '../../../../domain/geometry/rect';
import { createCirclePath, createPolygonPath } from '../../../paths';
import { Shape } from '../drawing/Shape';

/** The outer ring and the dashed half-range ring of the ROSE modes and PLAN. */
export function RoseRings({ projection }: { projection: MapProjection }): ReactElement {
  const { center, radius } = projection;

  return (
    <>
      <Shape path={createCirclePath(center, radius)} stroke="white" strokeWidth={2.2} />
      <Shape path={createCirclePath(center, radius / 2)} stroke="white" strokeWidth={1.8} isDashed />
      {[radius / 2, radius].map((ringRadius) => (
        <RangeLabel key={ringRadius} projection={projection} ringRadius={ringRadius} angleDeg={225} />
      ))}
    </>
  );
}

/** A triangle on the radial at `angleDeg`, with its tip and base at the given radii. */
export function createRadialTrianglePath(
  center: Point,
  angleDeg: number,
  tipRadius: number,
  baseRadius: number,
): string {
  return createPolygonPath([
    getPolarPoint(center, tipRadius, angleDeg),
    getPolarPoint(center, baseRadius, angleDeg - 1.7),
    getPolarPoint(center, baseRadius, angleDeg + 1.7),
  ]);
}
