import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { createStylesHook, useTheme } from './theme';
import { SPACING } from './tokens';

/** The drawing's height in portrait, as a multiple of the text's. */
const DRAWING_FLEX = { small: 0.7, medium: 1.2, large: 1.7, full: 2 };

interface SplitViewProps {
  toolbar?: ReactNode;
  drawing: ReactNode;
  /** The text scrolls back to its top when this changes. */
  textKey: string;
  /** In portrait, 'full' takes all that the text does not need. */
  drawingSize?: keyof typeof DRAWING_FLEX;
  /** Pinned under the text. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A drawing above its scrolling text, or beside it in landscape. The drawing's size ignores the text's length. */
export function SplitView({
  toolbar,
  drawing,
  textKey,
  drawingSize = 'medium',
  actions,
  children,
}: SplitViewProps): ReactElement {
  const styles = useStyles();
  const { isLandscape, isNarrow } = useTheme();
  const isTextFitted = drawingSize === 'full' && !isLandscape;
  const portraitFlex = DRAWING_FLEX[drawingSize] * (isNarrow ? 0.75 : 1);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + SPACING.sm }]}>
      {!isLandscape && toolbar}
      <View style={[styles.drawing, { flex: isLandscape ? 1.2 : portraitFlex }]}>{drawing}</View>
      <View
        style={[!isTextFitted && layout.fill, !isLandscape && drawingSize !== 'small' && styles.limitedPane]}
      >
        {isLandscape && toolbar}
        <ScrollView key={textKey} contentContainerStyle={[layout.column, styles.text]}>
          {children}
        </ScrollView>
        {actions && <View style={[layout.column, styles.actions]}>{actions}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ isLandscape }) => ({
  container: { flex: 1, flexDirection: isLandscape ? 'row' : 'column' },
  drawing: {
    paddingLeft: SPACING.sm,
    paddingRight: isLandscape ? 0 : SPACING.sm,
  },

  // On a tablet the drawing takes the spare height.
  limitedPane: { maxHeight: 380 },
  text: { gap: SPACING.md, paddingVertical: SPACING.md },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
