import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING, type ColorToken } from './tokens';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: ColorToken;
  fill?: ColorToken;
}

export function Chip({
  label,
  icon,
  color = 'textSecondary',
  fill = 'surfaceRaised',
}: ChipProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={typography.label.fontSize + 2} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1, letterSpacing: 0.4 },
});
