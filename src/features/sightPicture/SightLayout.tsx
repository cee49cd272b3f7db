import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../domain/geometry/rect';
import { FRAME_ASPECT_RATIO } from '../../domain/sightPicture/frameGeometry';
import { BottomBar } from '../../ui/BottomBar';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';

/** The most that the picture takes of the window's height in portrait, and of its width in landscape. */
const MAX_PICTURE_FRACTIONS = { portrait: 0.45, landscape: 0.52 };

interface SightLayoutProps {
  /** A compact header. */
  header: ReactNode;
  renderPicture: (size: Size) => ReactNode;
  /** Pinned above the text. */
  toolbar?: ReactNode;
  /** Pinned under the text. */
  actions: ReactNode;
  /** The text scrolls back to its top when this changes. */
  textKey?: string;
  children: ReactNode;
}

function usePictureSize(): Size {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const windowWidth = window.width - insets.left - insets.right;
  const bodyHeight = window.height - insets.top - insets.bottom - TOUCH_TARGET_SIZE;
  const [maxWidth, maxHeight] = useTheme().isLandscape
    ? [windowWidth * MAX_PICTURE_FRACTIONS.landscape, bodyHeight - SPACING.sm]
    : [
        Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
        window.height * MAX_PICTURE_FRACTIONS.portrait,
      ];
  const width = Math.floor(Math.min(maxWidth, maxHeight * FRAME_ASPECT_RATIO));
  return { width, height: width / FRAME_ASPECT_RATIO };
}

/** A picture with a frame's aspect ratio above its scrolling text, or beside it in landscape. */
export function SightLayout({
  header,
  renderPicture,
  toolbar,
  actions,
  textKey,
  children,
}: SightLayoutProps): ReactElement {
  const { isLandscape } = useTheme();
  const insets = useSafeAreaInsets();
  const size = usePictureSize();
  return (
    <Screen header={header} footer={!isLandscape && <BottomBar>{actions}</BottomBar>}>
      <GestureHandlerRootView
        style={[layout.fill, isLandscape && [styles.row, { paddingBottom: insets.bottom + SPACING.sm }]]}
      >
        <View style={[size, styles.picture]}>{renderPicture(size)}</View>
        <View style={layout.fill}>
          {toolbar}
          <ScrollView key={textKey} contentContainerStyle={[layout.column, styles.text]}>
            {children}
          </ScrollView>
          {isLandscape && <View style={[layout.column, styles.actions]}>{actions}</View>}
        </View>
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: SPACING.lg },
  picture: { alignSelf: 'center' },
  text: { gap: SPACING.md, paddingVertical: SPACING.md },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
