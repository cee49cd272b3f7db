import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import type { ColorToken } from './tokens';
import type { TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  // The theme's typography already includes the system font scale.
  return (
    <NativeText
      allowFontScaling={false}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
