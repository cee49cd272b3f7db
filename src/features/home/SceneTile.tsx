import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCardStyles } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function SceneTile({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label="3D Cockpit"
      onPress={onPress}
      style={[useCardStyles().card, layout.row, { gap: SPACING.md }]}
    >
      <Icon name="tower-control" size={28} color="accent" />
      <View style={layout.fill}>
        <Text variant="heading">3D Cockpit</Text>
        <Text variant="caption" color="textSecondary">
          Taxi by day, dusk and night
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}
