import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard when `avoidsKeyboard` is set. */
  footer?: ReactNode;
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, avoidsKeyboard = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const style = { flex: 1, backgroundColor: colors.background, paddingTop: header ? 0 : insets.top };
  const body = (
    <>
      {header}
      <View style={{ flex: 1, paddingLeft: insets.left, paddingRight: insets.right }}>{children}</View>
      {footer}
    </>
  );

  if (!avoidsKeyboard) return <View style={style}>{body}</View>;
  // Android is edge-to-edge, so its window does not resize for the keyboard either. The offset
  // places the footer's bottom inset under the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={style}>
      {body}
    </KeyboardAvoidingView>
  );
}

/** The content container style of a screen's scroll view or list. */
export function useScrollContentStyle(): ScrollViewProps['contentContainerStyle'] {
  const insets = useSafeAreaInsets();
  return [layout.column, { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: insets.bottom + SPACING.lg }];
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useScrollContentStyle(), { gap: SPACING.md }]}
    >
      {children}
    </ScrollView>
  );
}
