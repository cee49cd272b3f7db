import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING, type ColorToken } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export interface TileContent {
  icon: IconName;
  title: string;
  color: ColorToken;
}

type TileProps = TileContent & { onPress: () => void };

export function Tile({ icon, color, title, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

interface CompactTileProps extends Omit<TileProps, 'color'> {
  detail?: string;
  color?: ColorToken;
  isWide?: boolean;
}

export function CompactTile({
  icon,
  title,
  detail,
  color = 'textSecondary',
  isWide,
  onPress,
}: CompactTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={isWide ? styles.wideTile : styles.compactTile}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyStrong" style={layout.shrink}>
        {title}
        {detail && <Text variant="caption" color={color}>{`\n${detail}`}</Text>}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, typography, isNarrow }) => {
  const surface = { flexGrow: 1, borderRadius: RADIUS.lg, backgroundColor: colors.surface };
  const row = {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  } as const;
  const wideTile = { ...row, flexBasis: '100%' } as const;
  // The longest title is about seven font sizes wide, so larger text gets fewer columns.
  const column = {
    ...surface,
    flexBasis: '30%',
    minWidth: typography.bodyStrong.fontSize * 7.3,
    gap: SPACING.xl,
    padding: SPACING.md,
    paddingRight: 0,
  } as const;
  return {
    wideTile,
    tile: isNarrow ? wideTile : column,
    title: { letterSpacing: -0.3 },
    compactTile: isNarrow ? wideTile : { ...row, flexBasis: '40%' },
  };
});
