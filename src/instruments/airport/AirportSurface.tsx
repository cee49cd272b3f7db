import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createAircraftPath } from './aircraftOutline';
import { MAP_COLORS } from './mapColors';
import { convertToMapRect, createMapLinePath, DETAIL_SCALE } from './mapGeometry';
import { getAirport } from '../../domain/airport/getAirport';
import { TAXIWAY_WIDTH_M } from '../../domain/airport/layout';
import type { Rect } from '../../domain/geometry/rect';
import { createRectPath } from '../paths';

type SurfaceLayer =
  'ribbons' | 'apron' | 'runway' | 'buildings' | 'runwayMarkings' | 'centerLines' | 'parkedAircraft';

function createRectsPath(items: { rect: Rect }[]): string {
  return items.map(({ rect }) => createRectPath(convertToMapRect(rect))).join('');
}

function createSurfacePaths(): Record<SurfaceLayer, string> {
  const { pavement, runway, buildings, markings, taxiways, turns, stands } = getAirport();
  return {
    ribbons: pavement.ribbons.map(({ points }) => createMapLinePath(points)).join(''),
    apron: createRectsPath(pavement.areas.filter(({ kind }) => kind === 'apron')),
    runway: createRectsPath([runway]),
    buildings: createRectsPath(buildings),
    runwayMarkings: createRectsPath(markings.rects),
    centerLines: [
      ...taxiways.filter(({ kind }) => kind !== 'runway').map(({ centerLine }) => centerLine),
      ...turns.map(({ points }) => points),
    ]
      .map(createMapLinePath)
      .join(''),
    parkedAircraft: stands
      .filter(({ isOccupied }) => isOccupied)
      .map((stand) => createAircraftPath(stand))
      .join(''),
  };
}

export const AirportSurface = memo(function AirportSurface({ scale }: { scale: number }): ReactElement {
  const paths = useMemo(() => createSurfacePaths(), []);
  return (
    <G>
      <Path d={paths.ribbons} fill="none" stroke={MAP_COLORS.pavement} strokeWidth={TAXIWAY_WIDTH_M} />
      <Path d={paths.apron} fill={MAP_COLORS.pavement} />
      <Path d={paths.runway} fill={MAP_COLORS.runway} />
      <Path d={paths.buildings} fill={MAP_COLORS.building} />
      {scale >= DETAIL_SCALE && (
        <>
          <Path d={paths.runwayMarkings} fill={MAP_COLORS.runwayMarking} />
          <Path d={paths.centerLines} fill="none" stroke={MAP_COLORS.centerLine} strokeWidth={0.7 / scale} />
          <Path d={paths.parkedAircraft} fill={MAP_COLORS.parkedAircraft} />
        </>
      )}
    </G>
  );
});
