import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

export function AppTitle(): ReactElement {
  return (
    <View style={{ paddingTop: SPACING.lg, paddingBottom: SPACING.xs }}>
      <Text variant="label" color="textSecondary">
        A320 FAMILY
      </Text>
      <Text variant="display" role="heading">
        Study Guide
      </Text>
    </View>
  );
}
