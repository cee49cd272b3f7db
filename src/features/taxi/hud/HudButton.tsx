import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { HUD_PLATE } from './hudStyles';
import { Icon, type IconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { SPACING, TOUCH_TARGET_SIZE, type ColorToken } from '../../../ui/tokens';

interface HudButtonProps {
  label: string;
  /** The visible text, where the button has one. */
  text?: string;
  icon?: IconName;
  fill?: ColorToken;
  onPress?: () => void;
  /** For a button that acts for as long as it is held. */
  onHoldChange?: (isHeld: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** Gesture Handler's Pressable, because React Native's ignores a touch while another finger holds a slider. */
export function HudButton({
  label,
  text,
  icon,
  fill,
  onPress,
  onHoldChange,
  style,
}: HudButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = fill ? 'onFill' : 'text';
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={onPress}
      onPressIn={() => onHoldChange?.(true)}
      onPressOut={() => onHoldChange?.(false)}
      style={({ pressed }) => [
        styles.button,
        fill && { backgroundColor: colors[fill] },
        pressed && styles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      {text && (
        <Text variant="control" color={color}>
          {text}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...HUD_PLATE,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  pressed: { opacity: 0.6 },
});
