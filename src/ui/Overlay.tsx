import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { useOverlayRegistration } from './openOverlays';
import { useReducedMotion, useTheme } from './theme';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** A modal layer over a scrim. Android back and a tap on the scrim call `onDismiss`. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  useOverlayRegistration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[{ flex: 1, backgroundColor: colors.scrim }, style]} onAccessibilityEscape={onDismiss}>
        <Pressable aria-hidden focusable={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}
