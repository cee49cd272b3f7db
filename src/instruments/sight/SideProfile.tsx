import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RUNWAY_LENGTH_M } from '../../domain/airport/layout';
import type { Point } from '../../domain/geometry/rect';
import { createSeries } from '../../domain/geometry/series';
import {
  findTouchdownDistanceM,
  getFlightState,
  ON_PROFILE_PATH,
  type FlightPath,
  type FlightState,
} from '../../domain/sightPicture/flightPath';
import { formatDistance, formatHeightOffset } from '../../domain/sightPicture/formatFlightState';
import { useTheme } from '../../ui/theme';
import type { ColorToken } from '../../ui/tokens';
import { createLinePath } from '../paths';

const SIZE = { width: 326, height: 60 };
const GROUND_Y = 55;
const TOP_Y = 8;
const SAMPLE_COUNT = 32;
/** The least distance that is drawn before the threshold and beyond the touchdown. */
const MARGIN_M = 200;
/** Flying to the right, with the main wheels at the origin. */
const AIRCRAFT_PATH = 'M-16 -14h3l6 6h19q4 0 7 3.5q-1 1.5-5 1.5h-11l-2 3h-3l0-3h-4l-8-3z';

interface SideProfileProps {
  path: FlightPath;
  state: FlightState;
  color: ColorToken;
}

/** Draws `path`, continued without a correction, beside the dashed profile. The height is exaggerated. */
export function SideProfile({ path, state, color }: SideProfileProps): ReactElement {
  const { colors } = useTheme();
  const paths = [ON_PROFILE_PATH, path];
  const startM = Math.max(1.25 * state.distanceM, MARGIN_M);
  const endM = Math.min(...paths.map(findTouchdownDistanceM)) - Math.max(0.08 * startM, MARGIN_M);
  const topFt = Math.max(...paths.map((drawnPath) => getFlightState(drawnPath, startM).heightFt));

  const getX = (distanceM: number): number => (SIZE.width * (startM - distanceM)) / (startM - endM);
  const getPoint = ({ distanceM, heightFt }: FlightState): Point => ({
    x: getX(distanceM),
    y: GROUND_Y - ((GROUND_Y - TOP_Y) * heightFt) / topFt,
  });
  const createCurve = (drawnPath: FlightPath): string =>
    createLinePath(
      createSeries(startM, findTouchdownDistanceM(drawnPath), SAMPLE_COUNT).map((distanceM) =>
        getPoint(getFlightState(drawnPath, distanceM)),
      ),
    );
  const aircraft = getPoint(state);

  return (
    <View
      accessible
      role="img"
      aria-label={`Side profile: ${formatDistance(state)}, ${formatHeightOffset(state)}`}
      style={{ aspectRatio: SIZE.width / SIZE.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <Path d={`M0 ${GROUND_Y}H${SIZE.width}`} stroke={colors.border} />
        <Path
          d={`M${getX(0)} ${GROUND_Y + 2}H${getX(-RUNWAY_LENGTH_M)}`}
          stroke={colors.textSecondary}
          strokeWidth={4}
        />
        <Path
          d={createCurve(ON_PROFILE_PATH)}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path d={createCurve(path)} fill="none" stroke={colors[color]} strokeWidth={2} />
        <Path
          d={AIRCRAFT_PATH}
          fill={colors.text}
          transform={`translate(${aircraft.x} ${aircraft.y}) rotate(${-state.pitchDeg})`}
        />
      </Svg>
    </View>
  );
}
