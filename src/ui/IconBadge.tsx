import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import type { ColorToken } from './tokens';

interface IconBadgeProps {
  icon: IconName;
  color: ColorToken;
  fill: ColorToken;
  size?: number;
  isRound?: boolean;
}

/** A decorative icon on a filled square or circle. */
export function IconBadge({ icon, color, fill, size = 40, isRound = false }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[fill],
      }}
    >
      <Icon name={icon} color={color} size={Math.max(18, size / 2)} />
    </View>
  );
}
