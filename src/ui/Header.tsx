import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING, type ColorToken } from './tokens';

export interface HeaderProps {
  title: string;
  onBack: () => void;
  breadcrumb?: string;
  actions?: ReactNode;
  /** Shown above the large title. */
  badge?: ReactNode;
  /** Omits the large title, for a screen whose drawing needs the height. */
  isCompact?: boolean;
  tone?: { fill: ColorToken; text: ColorToken };
}

/** A navigation row over a large title. In a short window the title replaces the breadcrumb. */
export function Header({
  title,
  onBack,
  breadcrumb,
  actions,
  badge,
  tone,
  isCompact,
}: HeaderProps): ReactElement {
  const { colors, isShort } = useTheme();
  const hasLargeTitle = !isCompact && !isShort;
  const insets = useSafeAreaInsets();
  const containerStyle = {
    backgroundColor: colors[tone?.fill ?? 'background'],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={containerStyle}>
      <View style={[!isCompact && layout.column, styles.navigationRow]}>
        <IconButton icon="chevron-left" label="Back" color={tone?.text} onPress={onBack} />
        <Text
          variant={hasLargeTitle || isShort ? 'control' : 'button'}
          color={tone?.text ?? (hasLargeTitle ? 'textSecondary' : 'text')}
          role={hasLargeTitle ? undefined : 'heading'}
          numberOfLines={hasLargeTitle ? 1 : 3}
          style={styles.breadcrumb}
        >
          {hasLargeTitle ? breadcrumb : title}
        </Text>
        {actions}
      </View>
      {hasLargeTitle && (
        <View style={[layout.column, styles.titleBlock, tone && styles.filledTitleBlock]}>
          {badge}
          <Text variant="display" color={tone?.text} role="heading">
            {title}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigationRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  breadcrumb: { flex: 1, paddingVertical: SPACING.xs },
  titleBlock: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  filledTitleBlock: { paddingBottom: SPACING.lg },
});
