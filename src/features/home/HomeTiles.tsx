import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING, type ColorToken } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface CompactTileProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

interface TileProps extends CompactTileProps {
  color: ColorToken;
  description: string;
}

export function Tile({ icon, color, title, description, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.surface, styles.tile]}
    >
      <Icon name={icon} size={26} color={color} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

export function CompactTile({ icon, title, onPress }: CompactTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={title} onPress={onPress} style={[styles.surface, styles.compactTile]}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text variant="bodyStrong">{title}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  surface: {
    ...(!isNarrow && { flex: 1 }),
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  tile: { flexDirection: isNarrow ? 'row' : 'column', gap: isNarrow ? SPACING.md : SPACING.xl },
  texts: { flexShrink: 1, gap: 2 },
  compactTile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
