import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { AirportSurface } from './AirportSurface';
import { MAP_COLORS } from './mapColors';
import { createMapLinePath } from './mapGeometry';
import { MapLabels } from './MapLabels';
import { getAirport } from '../../domain/airport/getAirport';
import { getOffsetPoint } from '../../domain/airport/pose';
import type { Point, Rect } from '../../domain/geometry/rect';

const MIN_STOP_BAR_LENGTH_PX = 11;

interface MapLineProps {
  points: readonly Point[];
  color: string;
  widthM: number;
}

const MapLine = memo(function MapLine({ points, color, widthM }: MapLineProps): ReactElement {
  return (
    <Path
      d={createMapLinePath(points)}
      fill="none"
      stroke={color}
      strokeWidth={widthM}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

function createStopBarsPath(clearedStopBarIds: readonly string[], scale: number): string {
  return getAirport()
    .stopBars.filter(({ id }) => !clearedStopBarIds.includes(id))
    .map((stopBar) => {
      const halfLengthM = Math.max(stopBar.widthM, MIN_STOP_BAR_LENGTH_PX / scale) / 2;
      return createMapLinePath([
        getOffsetPoint(stopBar, 0, -halfLengthM),
        getOffsetPoint(stopBar, 0, halfLengthM),
      ]);
    })
    .join('');
}

interface AirportMapProps {
  /** In map coordinates: see mapGeometry.ts. */
  visibleRect: Rect;
  /** Pixels per metre. */
  scale: number;
  /** In airport coordinates, like `trackPoints`. */
  routePoints?: readonly Point[];
  trackPoints?: readonly Point[];
  clearedStopBarIds: readonly string[];
}

/** SVG content in map coordinates, for a dark backdrop. Only lit stop bars are drawn. */
export const AirportMap = memo(function AirportMap({
  visibleRect,
  scale,
  routePoints,
  trackPoints,
  clearedStopBarIds,
}: AirportMapProps): ReactElement {
  return (
    <G>
      <AirportSurface scale={scale} />
      {routePoints && <MapLine points={routePoints} color={MAP_COLORS.route} widthM={3 / scale} />}
      {trackPoints && <MapLine points={trackPoints} color={MAP_COLORS.track} widthM={1.5 / scale} />}
      <Path
        d={createStopBarsPath(clearedStopBarIds, scale)}
        stroke={MAP_COLORS.stopBar}
        strokeWidth={2.5 / scale}
      />
      <MapLabels visibleRect={visibleRect} scale={scale} />
    </G>
  );
});
