import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LiveSession } from './createLiveSession';
import { useSpokenCallout } from './useSpokenCallout';
import { findCallout } from '../../../domain/sightPicture/callouts';
import { formatDistance } from '../../../domain/sightPicture/formatFlightState';
import { getLiveState, hasLanded } from '../../../domain/sightPicture/liveApproach';
import type { LowVisibilityMinimum } from '../../../domain/sightPicture/lowVisibility';
import { Text } from '../../../ui/Text';
import { COLORS, RADIUS, SPACING } from '../../../ui/tokens';

interface CalloutBannerProps {
  session: LiveSession;
  minimum: LowVisibilityMinimum | undefined;
  isMuted: boolean;
}

/** Shows the current callout over the sky, and speaks it during playback. */
export function CalloutBanner({ session, minimum, isMuted }: CalloutBannerProps): ReactElement | undefined {
  const approach = useStore(session.store);
  const state = getLiveState(approach);
  const words = findCallout(state.heightFt, minimum);
  useSpokenCallout(words, approach.isPlaying && !isMuted);
  const text = hasLanded(approach) ? `Touchdown, ${formatDistance(state)}` : words && `“${words}”`;
  if (!text) return undefined;
  return (
    <View style={styles.banner}>
      <Text variant="control" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.dark.scrim,
  },
  text: { color: COLORS.dark.text },
});
