import type { TextStyle } from 'react-native';

import { FONTS } from './tokens';

interface VariantDefinition extends TextStyle {
  fontSize: number;
  lineHeight: number;
  /** The largest text scale that applies. Text in fixed bars grows less than text that scrolls. */
  maxScale: number;
}

const VARIANTS = {
  glance: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8, maxScale: 1.3 },
  glanceReadout: { fontFamily: FONTS.monoBold, fontSize: 34, lineHeight: 44, maxScale: 1.3 },
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5, maxScale: 1.15 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3, maxScale: 1.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, maxScale: 1.6 },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, maxScale: 1.15 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22, maxScale: 2 },
  control: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, maxScale: 1.15 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, maxScale: 1.3 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 1 },
  readout: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 22, letterSpacing: -0.3, maxScale: 2 },
  readoutLarge: { fontFamily: FONTS.mono, fontSize: 22, lineHeight: 30, maxScale: 1.15 },
  readoutSmall: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.3, maxScale: 1.3 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;
export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

export function createTypography(textScale: number): Typography {
  const entries = Object.entries(VARIANTS).map(([variant, { maxScale, fontSize, lineHeight, ...style }]) => {
    const scale = Math.min(textScale, maxScale);
    return [
      variant,
      { ...style, fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) },
    ];
  });
  return Object.fromEntries(entries);
}
