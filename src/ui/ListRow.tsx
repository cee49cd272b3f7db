import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING, type ColorToken } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<
  PressableProps,
  'onPress' | 'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  description?: string;
  icon?: IconName;
  thumbnail?: ReactNode;
  color?: ColorToken;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  thumbnail,
  color,
  accessory,
  ...props
}: ListRowProps): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Touchable aria-label={description ? `${title}, ${description}` : title} style={styles.row} {...props}>
      {icon && !isNarrow && <Icon name={icon} size={20} color={color ?? 'textSecondary'} />}
      {thumbnail}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {accessory === undefined ? <Icon name="chevron-right" size={20} color="textSecondary" /> : accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
