import { Fragment, type ReactElement } from 'react';

import { MapLabel } from './MapLabel';
import { createClippedPath, projectVisibleItems, type MapProjection } from './mapProjection';
import type { Runway } from './ndProps';
import { getPolarPoint } from '../../../../domain/geometry/polar';
import { Shape } from '../drawing/Shape';

/** At long ranges a runway is drawn at this length instead of to scale. */
const MIN_LENGTH = 22;
const HALF_WIDTH = 5;

export function RunwaySymbols({
  runways,
  projection,
}: {
  runways: Runway[];
  projection: MapProjection;
}): ReactElement {
  return (
    <>
      {projectVisibleItems(runways, projection).map(
        ({ item: { airportIdent, designator, courseDeg, lengthNm }, point }) => {
          const angleDeg = courseDeg - projection.upBearingDeg;
          const length = Math.max(lengthNm * projection.unitsPerNm, MIN_LENGTH);
          const edges = [-HALF_WIDTH, HALF_WIDTH].map((offset) => {
            const start = getPolarPoint(point, offset, angleDeg + 90);
            return [start, getPolarPoint(start, length, angleDeg)];
          });
          return (
            <Fragment key={airportIdent + designator}>
              <Shape path={createClippedPath(edges, projection)} stroke="white" />
              <MapLabel
                point={{ x: point.x + HALF_WIDTH, y: point.y }}
                lines={[airportIdent, designator].map((text) => ({ text, color: 'white' }))}
              />
            </Fragment>
          );
        },
      )}
    </>
  );
}
