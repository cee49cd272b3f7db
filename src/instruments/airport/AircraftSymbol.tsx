import { type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AIRCRAFT_LENGTH_M, createAircraftPath } from './aircraftOutline';
import { MAP_COLORS } from './mapColors';
import type { Pose } from '../../domain/airport/airport';

const MIN_LENGTH_PX = 20;

/** `position` is in airport coordinates. */
interface AircraftSymbolProps extends Pose {
  /** Pixels per metre. */
  scale: number;
}

/** SVG content in map coordinates: true to scale, unless that would be too small to see. */
export function AircraftSymbol({ position, headingDeg, scale }: AircraftSymbolProps): ReactElement {
  const magnification = Math.max(1, MIN_LENGTH_PX / (AIRCRAFT_LENGTH_M * scale));
  return (
    <Path
      d={createAircraftPath({ position, headingDeg }, magnification)}
      fill={MAP_COLORS.aircraft}
      stroke={MAP_COLORS.tag}
      strokeWidth={0.75 / scale}
      strokeLinejoin="round"
    />
  );
}
