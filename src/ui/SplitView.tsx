import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { createStylesHook, useTheme } from './theme';
import { SPACING } from './tokens';

interface SplitViewProps {
  toolbar?: ReactNode;
  drawing: ReactNode;
  /** The text scrolls back to its top when this changes. */
  textKey: string;
  /** In portrait, gives the drawing all the height that the text does not need. */
  isTextBrief?: boolean;
  /** Pinned under the text. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A drawing above its scrolling text, or beside it in landscape. The drawing's size ignores the text's length. */
export function SplitView({
  toolbar,
  drawing,
  textKey,
  isTextBrief,
  actions,
  children,
}: SplitViewProps): ReactElement {
  const styles = useStyles();
  const { isLandscape } = useTheme();
  const isTextFitted = isTextBrief && !isLandscape;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + SPACING.sm }]}>
      {!isLandscape && toolbar}
      <View style={[styles.drawing, isTextFitted && layout.fill]}>{drawing}</View>
      <View style={!isTextFitted && layout.fill}>
        {isLandscape && toolbar}
        <ScrollView key={textKey} contentContainerStyle={[layout.column, styles.text]}>
          {children}
        </ScrollView>
        {actions && <View style={[layout.column, styles.actions]}>{actions}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ isLandscape, isNarrow }) => ({
  container: { flex: 1, flexDirection: isLandscape ? 'row' : 'column' },
  drawing: {
    flex: isNarrow ? 0.9 : 1.2,
    paddingLeft: SPACING.sm,
    paddingRight: isLandscape ? 0 : SPACING.sm,
  },

  text: { gap: SPACING.md, paddingVertical: SPACING.md },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
