import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { useTheme } from './theme';
import { SPACING } from './tokens';

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { colors, isShort } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = isShort ? SPACING.sm : SPACING.md;
  return (
    <View
      style={{
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        paddingTop: padding,
        paddingBottom: insets.bottom + padding,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={[layout.column, { gap: SPACING.sm }]}>{children}</View>
    </View>
  );
}
