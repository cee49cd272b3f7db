import {
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { BottomBar } from '../../ui/BottomBar';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { Screen } from '../../ui/Screen';
import { useReducedMotion, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export interface PromptLayoutHandle {
  /** `frame` is in the coordinates of the scrolling content. */
  scrollIntoView: (frame: LayoutRectangle) => void;
}

interface PromptLayoutProps {
  ref?: Ref<PromptLayoutHandle>;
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
  ref,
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

  function scrollIntoView({ y, height }: LayoutRectangle): void {
    const offsetToFit = y + height + SPACING.lg - viewportHeightRef.current;
    if (offsetToFit > 0)
      scrollViewRef.current?.scrollTo({ y: Math.min(offsetToFit, y - SPACING.sm), animated: isAnimated });
  }

  useImperativeHandle(ref, () => ({ scrollIntoView }));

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
          {feedback && (
            <View onLayout={({ nativeEvent }) => scrollIntoView(nativeEvent.layout)}>{feedback}</View>
          )}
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
