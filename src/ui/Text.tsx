import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import type { ColorToken } from './tokens';
import type { TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  // One object, because React Native flattens an array and then walks it again for the native view.
  const textStyle = { ...typography[variant], color: colors[color], ...StyleSheet.flatten(style) };
  // The theme's typography already includes the system font scale.
  return <NativeText allowFontScaling={false} style={textStyle} {...props} />;
}
