import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import runwayImage from '../../../assets/sight/home-runway.jpg';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { COLORS, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function SceneTile({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label="3D Cockpit" onPress={onPress} style={styles.tile}>
      <Image
        source={runwayImage}
        aria-hidden
        style={[styles.image, useTheme().isNarrow && styles.dimmedImage]}
      />
      <Text variant="heading" style={styles.text}>
        3D Cockpit
      </Text>
      <Text variant="caption" style={styles.text}>
        Taxi by day, dusk and night
      </Text>
    </Touchable>
  );
}

// The picture is dark in both themes.
const styles = StyleSheet.create({
  tile: {
    flexBasis: '100%',
    minHeight: 112,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.dark.background,
    paddingVertical: SPACING.md,
  },
  image: { position: 'absolute', inset: 0, width: 'auto', height: 'auto' },
  // Large text reaches the runway's lights.
  dimmedImage: { opacity: 0.4 },
  text: { paddingHorizontal: SPACING.lg, color: COLORS.dark.text },
});
