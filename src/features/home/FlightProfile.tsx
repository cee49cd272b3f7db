import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const HEIGHT = 72;
const GROUND_Y = HEIGHT - 2;
const MARKER_SIZE = 10;
const CURRENT_MARKER_SIZE = 24;

/** For each phase: x in percent of the width, y in dp, and the slope of the profile in dp per percent. */
const WAYPOINTS = [
  [0, GROUND_Y, 0],
  [7, GROUND_Y, 0],
  [14, GROUND_Y, 0],
  [21, GROUND_Y, 0],
  [28, GROUND_Y, 0],
  [40, 34, -4.6],
  [54, 2, 0],
  [67, 24, 2.9],
  [77, 52, 2.4],
  [86, GROUND_Y, 0],
  [93, GROUND_Y, 0],
  [100, GROUND_Y, 0],
] as const;

/** One cubic curve for each leg, where leg n ends at waypoint n + 1. */
const LEG_PATHS = WAYPOINTS.slice(1).map(([endX, endY, endSlope], index) => {
  const [startX, startY, startSlope] = WAYPOINTS[index] ?? WAYPOINTS[0];
  const handleWidth = (endX - startX) / 3;
  const firstHandle = `${startX + handleWidth} ${startY + handleWidth * startSlope}`;
  const secondHandle = `${endX - handleWidth} ${endY - handleWidth * endSlope}`;
  return { start: `M${startX} ${startY}`, curve: `C${firstHandle} ${secondHandle} ${endX} ${endY}` };
});
const PROFILE_PATH = `M0 ${GROUND_Y}${LEG_PATHS.map((leg) => leg.curve).join('')}`;

interface FlightProfileProps {
  /** Whether each phase's checklist is complete. */
  completionFlags: boolean[];
  /** -1 when no phase is current. */
  currentIndex: number;
}

export function FlightProfile({ completionFlags, currentIndex }: FlightProfileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const flownPath = LEG_PATHS.filter((_, index) => completionFlags[index])
    .map((leg) => leg.start + leg.curve)
    .join('');

  return (
    <View aria-hidden style={styles.profile}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 100 ${HEIGHT}`} preserveAspectRatio="none">
        <Path
          d={PROFILE_PATH}
          fill={colors.accentTint}
          stroke={colors.outline}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
        {flownPath !== '' && (
          <Path
            d={flownPath}
            fill="none"
            stroke={colors.success}
            strokeWidth={2.5}
            vectorEffect="non-scaling-stroke"
          />
        )}
      </Svg>
      {WAYPOINTS.map(([x, y], index) => (
        <View
          key={x}
          style={[
            styles.marker,
            completionFlags[index] && styles.completeMarker,
            index === currentIndex && styles.currentMarker,
            { left: `${x}%`, top: y },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  profile: { height: HEIGHT, marginHorizontal: SPACING.sm, marginVertical: SPACING.sm },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  completeMarker: { borderColor: colors.success, backgroundColor: colors.success },
  currentMarker: {
    width: CURRENT_MARKER_SIZE,
    height: CURRENT_MARKER_SIZE,
    margin: -CURRENT_MARKER_SIZE / 2,
    borderWidth: 5,
    borderColor: colors.accentTint,
    backgroundColor: colors.accent,
  },
}));
