import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { PROFILE_HEIGHT, WAYPOINTS } from './profileWaypoints';
import areaImage from '../../../assets/icons/profile-area.png';
import lineImage from '../../../assets/icons/profile-line.png';
import { createStylesHook, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const MARKER_SIZE = 10;
const CURRENT_MARKER_SIZE = 24;

interface FlightProfileProps {
  /** Whether each phase's checklist is complete. */
  completionFlags: boolean[];
  /** -1 when no phase is current. */
  currentIndex: number;
}

/** Tinted images, because loading react-native-svg would add a tenth to the startup time. */
export function FlightProfile({ completionFlags, currentIndex }: FlightProfileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // The line is green as far as the first phase that is not complete.
  const flownPercent = WAYPOINTS[completionFlags.indexOf(false)]?.[0] ?? 100;

  return (
    <View aria-hidden style={styles.profile}>
      <Image source={areaImage} tintColor={colors.accentTint} resizeMode="stretch" style={styles.layer} />
      <Image source={lineImage} tintColor={colors.outline} resizeMode="stretch" style={styles.layer} />
      {flownPercent > 0 && (
        <View style={[styles.layer, { width: `${flownPercent}%`, overflow: 'hidden' }]}>
          <Image
            source={lineImage}
            tintColor={colors.success}
            resizeMode="stretch"
            style={[styles.layer, { width: `${10_000 / flownPercent}%` }]}
          />
        </View>
      )}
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
  layer: { position: 'absolute', width: '100%', height: PROFILE_HEIGHT },
  profile: { height: PROFILE_HEIGHT, marginHorizontal: SPACING.sm, marginVertical: SPACING.sm },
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
