import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HUD_PLATE } from './hudStyles';
import { getSpeedKt } from '../../../domain/taxi/motion';
import { formatQuantity } from '../../../domain/units/formatNumber';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { TaxiSession } from '../createTaxiSession';

export function StatusPlate({ session: { hudStore } }: { session: TaxiSession }): ReactElement {
  const speedKt = useStore(hudStore, ({ taxi }) => Math.round(Math.abs(getSpeedKt(taxi.motion))));
  const locationLabel = useStore(hudStore, ({ status }) => status.locationLabel);
  const instruction = useStore(hudStore, ({ status }) => status.instruction);
  const distanceM = useStore(hudStore, ({ status }) => status.instructionDistanceM);
  const headline = instruction ?? locationLabel;
  useAnnouncement(headline);

  return (
    <View style={styles.plate}>
      <View accessible aria-label={`Ground speed ${speedKt} knots`} style={styles.speed}>
        <Text variant="readoutLarge" color="success">
          {String(speedKt).padStart(2, '0')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          kt
        </Text>
      </View>
      <View style={layout.shrink}>
        <Text variant="control" numberOfLines={2}>
          {headline}
        </Text>
        {instruction && (
          <Text variant="footnote" color="textSecondary">
            {distanceM === undefined
              ? locationLabel
              : `In ${formatQuantity(distanceM, 'm')} · ${locationLabel}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    ...HUD_PLATE,
    pointerEvents: 'none',
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  speed: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
