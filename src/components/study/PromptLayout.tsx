import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { BottomBar } from '../../ui/BottomBar';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { Screen } from '../../ui/Screen';
import { useReducedMotion, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface PromptLayoutProps {
  /** The header and the progress bar. */
  header: ReactNode;
  /** Beside the text in landscape, otherwise above it. */
  picture?: ReactNode;
  /** It is scrolled into view when it appears. */
  feedback?: ReactNode;
  actions: ReactNode;
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The screen of one question or review card. */
export function PromptLayout({
  header,
  picture,
  feedback,
  actions,
  avoidsKeyboard,
  children,
}: PromptLayoutProps): ReactElement {
  const { isLandscape } = useTheme();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeightRef = useRef(0);

  function revealFeedback({
    nativeEvent: {
      layout: { y, height },
    },
  }: LayoutChangeEvent): void {
    const offsetToFit = y + height + SPACING.lg - viewportHeightRef.current;
    if (offsetToFit > 0)
      scrollViewRef.current?.scrollTo({ y: Math.min(offsetToFit, y - SPACING.sm), animated: isAnimated });
  }

  return (
    <Screen header={header} footer={<BottomBar>{actions}</BottomBar>} avoidsKeyboard={avoidsKeyboard}>
      <View style={styles.panes}>
        {isLandscape && picture && (
          <MeasuredView
            style={styles.picturePane}
            renderContent={({ width, height }) => (
              <View style={{ width: Math.min(width, height) }}>{picture}</View>
            )}
          />
        )}
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => void (viewportHeightRef.current = nativeEvent.layout.height)}
          style={styles.textPane}
          contentContainerStyle={[layout.column, styles.content]}
        >
          {!isLandscape && picture && <View style={styles.picture}>{picture}</View>}
          {children}
          {feedback && <View onLayout={revealFeedback}>{feedback}</View>}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  picturePane: {
    flex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.lg,
    marginVertical: SPACING.sm,
  },
  textPane: { flexGrow: 3, flexBasis: 0 },
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  picture: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});
