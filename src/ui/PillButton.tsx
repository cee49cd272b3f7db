import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorToken } from './tokens';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorToken;
  fill?: ColorToken;
}

/** A compact secondary action inside a full-size touch target. */
export function PillButton(props: PillButtonProps): ReactElement {
  const {
    label,
    icon,
    onPress,
    accessibilityLabel = label,
    color = 'accent',
    fill = 'surfaceRaised',
  } = props;
  const { colors } = useTheme();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
