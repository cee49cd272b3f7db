import type { ReactElement } from 'react';

import { createClippedPath, type MapProjection } from './mapProjection';
import type { FlightPlan, RouteStyle } from './ndProps';
import { PseudoWaypointSymbols } from './PseudoWaypointSymbols';
import { createRoutePolylines } from './routeGeometry';
import { RunwaySymbols } from './RunwaySymbols';
import { WaypointSymbols, type MapWaypoint } from './WaypointSymbols';
import type { DisplayColor } from '../../displayDrawing';
import { Shape } from '../drawing/Shape';

interface FlightPlanMapProps extends FlightPlan {
  projection: MapProjection;
  isActivePathDashed: boolean;
}

/** From the bottom up. A waypoint that several paths share is labelled by the last of them. */
const DRAWING_ORDER: RouteStyle[] = ['secondary', 'missedApproach', 'temporary', 'active'];
const ROUTE_COLORS: Record<RouteStyle, DisplayColor> = {
  active: 'green',
  temporary: 'yellow',
  secondary: 'white',
  missedApproach: 'cyan',
};

export function FlightPlanMap(props: FlightPlanMapProps): ReactElement {
  const { toWaypoint, runways = [], pseudoWaypoints = [], projection, isActivePathDashed } = props;
  const paths = DRAWING_ORDER.flatMap((style) => props.paths.filter((path) => path.style === style));
  const waypointsByIdent = new Map<string, MapWaypoint>();
  for (const { style, points } of paths) {
    for (const { ident, ...point } of points) {
      const isToWaypoint = style === 'active' && ident === toWaypoint?.ident;
      if (ident)
        waypointsByIdent.set(ident, { ...point, ident, color: isToWaypoint ? 'white' : ROUTE_COLORS[style] });
    }
  }

  return (
    <>
      {paths.map(({ style, points }, index) => (
        <Shape
          key={index}
          path={createClippedPath(createRoutePolylines(points, projection), projection)}
          stroke={ROUTE_COLORS[style]}
          strokeWidth={style === 'secondary' ? 1.4 : 2.6}
          isDashed={style === 'temporary' || (style === 'active' && isActivePathDashed)}
        />
      ))}
      <RunwaySymbols runways={runways} projection={projection} />
      <WaypointSymbols waypoints={[...waypointsByIdent.values()]} projection={projection} />
      <PseudoWaypointSymbols pseudoWaypoints={pseudoWaypoints} projection={projection} />
    </>
  );
}
