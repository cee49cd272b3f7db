import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Pose } from '../../domain/airport/airport';
import { expandRect, growRect, type Point } from '../../domain/geometry/rect';
import { AircraftSymbol } from '../../instruments/airport/AircraftSymbol';
import { AirportMap } from '../../instruments/airport/AirportMap';
import { getPointsMapRect } from '../../instruments/airport/mapGeometry';
import { StaticDrawing } from '../../instruments/viewer/DrawingFrame';

const MIN_VISIBLE_SIZE_M = 460;
const MARGIN_M = 80;
const NO_STOP_BAR_IDS: string[] = [];

interface RouteMapProps {
  label: string;
  pose?: Pose;
  routePoints?: readonly Point[];
  trackPoints?: readonly Point[];
  style: StyleProp<ViewStyle>;
}

/** The part of the airport that holds `pose`, the route and the track. */
export function RouteMap({ label, pose, routePoints, trackPoints, style }: RouteMapProps): ReactElement {
  const points = [...(pose ? [pose.position] : []), ...(routePoints ?? []), ...(trackPoints ?? [])];

  return (
    <StaticDrawing
      label={label}
      rect={growRect(expandRect(getPointsMapRect(points), MARGIN_M), MIN_VISIBLE_SIZE_M)}
      style={style}
      render={(visibleRect, scale) => (
        <>
          <AirportMap
            visibleRect={visibleRect}
            scale={scale}
            routePoints={routePoints}
            trackPoints={trackPoints}
            clearedStopBarIds={NO_STOP_BAR_IDS}
          />
          {pose && <AircraftSymbol position={pose.position} headingDeg={pose.headingDeg} scale={scale} />}
        </>
      )}
    />
  );
}
