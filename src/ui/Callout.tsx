import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING, type ColorToken } from './tokens';

interface CalloutProps {
  icon: IconName;
  title: string;
  text: string;
  color?: ColorToken;
  fill?: ColorToken;
}

export function Callout({
  icon,
  title,
  text,
  color = 'textSecondary',
  fill = 'surface',
}: CalloutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.callout, { backgroundColor: colors[fill] }]}>
      <View style={layout.row}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" color={color} style={layout.shrink}>
          {title.toUpperCase()}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
