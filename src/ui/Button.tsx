import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING, type ColorToken } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', label: 'onFill' },
  success: { fill: 'success', label: 'onFill' },
  secondary: { fill: 'surfaceRaised', label: 'text' },
  destructive: { fill: 'warningTint', label: 'warning' },
} satisfies Record<string, { fill: ColorToken; label: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[variantColors.fill] }, style]}
    >
      {icon && !isNarrow && <Icon name={icon} color={variantColors.label} />}
      <Text variant="button" color={variantColors.label} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
