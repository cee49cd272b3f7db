import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { expandRect } from '../../domain/geometry/rect';
import { DeckOverviewDrawing } from '../../instruments/panels/DeckOverviewDrawing';
import { StaticDrawing } from '../../instruments/viewer/DrawingFrame';
import { useAppContext } from '../../state/hooks';
import { useCardStyles } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DeckThumbnail = memo(function DeckThumbnail(): ReactElement {
  const { panels, bounds } = useAppContext().content.getFlightDeck();
  const { isNarrow } = useTheme();
  return (
    <StaticDrawing
      label="The unfolded flight deck"
      rect={expandRect(bounds, 80)}
      render={() => <DeckOverviewDrawing panels={panels} />}
      style={isNarrow ? styles.narrowThumbnail : styles.thumbnail}
    />
  );
});

export function DeckMapCard({ onPress }: { onPress: () => void }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Touchable aria-label="Flight deck map" onPress={onPress} style={[useCardStyles().card, styles.card]}>
      <View style={styles.texts}>
        <Text variant={isNarrow ? 'bodyStrong' : 'title'}>Flight deck map</Text>
        <Text variant="caption" color="textSecondary">
          Zoom from the whole deck to a single switch.
        </Text>
        {!isNarrow && (
          <View style={styles.arrow}>
            <IconBadge icon="arrow-right" color="onFill" fill="accent" size={40} isRound />
          </View>
        )}
      </View>
      <DeckThumbnail />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xs },
  arrow: { marginTop: 'auto', paddingTop: SPACING.sm },
  thumbnail: { width: 128, height: 164 },
  narrowThumbnail: { width: 80, height: 104, alignSelf: 'center' },
});
