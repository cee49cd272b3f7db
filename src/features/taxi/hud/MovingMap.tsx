import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HUD_PLATE } from './hudStyles';
import { growRect } from '../../../domain/geometry/rect';
import { AircraftSymbol } from '../../../instruments/airport/AircraftSymbol';
import { AirportMap } from '../../../instruments/airport/AirportMap';
import { getPointsMapRect } from '../../../instruments/airport/mapGeometry';
import { BACKDROP_COLOR, StaticDrawing } from '../../../instruments/viewer/DrawingFrame';
import type { TaxiSession } from '../createTaxiSession';

const VISIBLE_SIZE_M = 420;

export function MovingMap({
  session: { hudStore },
  size,
}: {
  session: TaxiSession;
  size: number;
}): ReactElement {
  // Whole metres and degrees, so that an aircraft at rest redraws nothing.
  const x = useStore(hudStore, ({ taxi }) => Math.round(taxi.motion.position.x));
  const y = useStore(hudStore, ({ taxi }) => Math.round(taxi.motion.position.y));
  const headingDeg = useStore(hudStore, ({ taxi }) => Math.round(taxi.motion.headingDeg));
  const routePoints = useStore(hudStore, ({ taxi }) => taxi.run?.route.points);
  const clearedStopBarIds = useStore(hudStore, ({ taxi }) => taxi.clearedStopBarIds);

  return (
    <StaticDrawing
      label="Moving map"
      rect={growRect(getPointsMapRect([{ x, y }]), VISIBLE_SIZE_M)}
      style={[HUD_PLATE, { width: size, height: size, backgroundColor: BACKDROP_COLOR }]}
      render={(visibleRect, scale) => (
        <>
          <AirportMap
            visibleRect={visibleRect}
            scale={scale}
            routePoints={routePoints}
            clearedStopBarIds={clearedStopBarIds}
          />
          <AircraftSymbol position={{ x, y }} headingDeg={headingDeg} scale={scale} />
        </>
      )}
    />
  );
}
