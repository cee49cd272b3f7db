import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, TOUCH_TARGET_SIZE, type ColorToken } from './tokens';
import { Touchable } from './Touchable';

const BUTTON_STYLE: ViewStyle = {
  minWidth: TOUCH_TARGET_SIZE,
  minHeight: TOUCH_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 2,
  borderRadius: RADIUS.lg,
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** One word under the icon. */
  caption?: string;
  color?: ColorToken;
  fill?: ColorToken;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  caption,
  color,
  fill,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[BUTTON_STYLE, fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      {caption && (
        <Text variant="footnote" color={color ?? 'textSecondary'}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}
