import { Fragment, type ReactElement } from 'react';

import { MapLabel } from './MapLabel';
import { projectVisibleItems, type MapProjection } from './mapProjection';
import type { MapPosition, RoutePoint } from './ndProps';
import { createCirclePath, createDiamondPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { Shape } from '../drawing/Shape';

export interface MapWaypoint extends RoutePoint {
  ident: string;
  color: DisplayColor;
}

/** Keeps a long route within the node budget. */
const MAX_WAYPOINT_COUNT = 24;

export function WaypointSymbols({
  waypoints,
  projection,
}: {
  waypoints: MapWaypoint[];
  projection: MapProjection;
}): ReactElement {
  const getDistanceNm = ({ eastNm, northNm }: MapPosition): number => Math.hypot(eastNm, northNm);
  const nearestWaypoints = projectVisibleItems(waypoints, projection)
    .sort((first, second) => getDistanceNm(first.item) - getDistanceNm(second.item))
    .slice(0, MAX_WAYPOINT_COUNT);

  return (
    <>
      <Shape
        path={nearestWaypoints
          .filter(({ item }) => item.constraint)
          .map(({ point }) => createCirclePath(point, 11))}
        stroke="magenta"
        strokeWidth={2}
      />
      {nearestWaypoints.map(({ item: { ident, color, constraint }, point }) => (
        <Fragment key={ident}>
          <Shape path={createDiamondPath(point, 6, 6)} stroke={color} fill="background" strokeWidth={2.2} />
          <MapLabel
            point={point}
            lines={[
              { text: ident, color },
              ...(constraint ? [{ text: constraint, color: 'magenta' as const }] : []),
            ]}
          />
        </Fragment>
      ))}
    </>
  );
}
