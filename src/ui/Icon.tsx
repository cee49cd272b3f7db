import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ICON_CODE_POINTS } from './iconCodePoints';
import { useTheme } from './theme';
import { FONTS, type ColorToken } from './tokens';

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative Lucide icon. A font glyph is one native view; an SVG icon is several, plus a bitmap. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: FONTS.icons,
        fontSize: size,
        lineHeight: size,
        includeFontPadding: false,
        color: colors[color],
      }}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}
