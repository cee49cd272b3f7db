import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PapiColor } from '../../domain/airport/papi';
import { RADIUS, SPACING } from '../../ui/tokens';
import { DISPLAY_COLORS } from '../displays/displayDrawing';

/** Decorative: the caller says the colours in words. */
export function PapiLights({ colors }: { colors: PapiColor[] }): ReactElement {
  return (
    <View aria-hidden style={styles.housing}>
      {colors.map((color, index) => (
        <View key={index} style={[styles.lamp, { backgroundColor: DISPLAY_COLORS[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  housing: {
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: 5,
    borderRadius: RADIUS.full,
    backgroundColor: DISPLAY_COLORS.background,
  },
  lamp: { width: 10, height: 10, borderRadius: RADIUS.full },
});
