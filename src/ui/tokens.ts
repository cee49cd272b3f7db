const DARK_COLORS = {
  background: '#0B1119',
  surface: '#141D29',
  surfaceRaised: '#1D2939',
  border: '#26344A',
  /** The boundary of an input or an unticked checkbox: 3:1 against the backgrounds. */
  outline: '#6B7F99',
  text: '#F2F6FB',
  textSecondary: '#9AABC1',
  accent: '#4CC9F5',
  success: '#4ADE80',
  warning: '#FF6B6B',
  caution: '#FFB340',
  /** Text and icons on an accent, success, warning or caution fill. */
  onFill: '#06131C',
  accentTint: '#12303F',
  successTint: '#122E23',
  warningTint: '#351B21',
  cautionTint: '#302615',
  warningHeader: '#A81D1D',
  onWarningHeader: '#FFFFFF',
  cautionHeader: '#FFB340',
  onCautionHeader: '#1F1300',
  scrim: '#000000B3',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F3F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E7EDF5',
  border: '#D5DEEA',
  outline: '#74849B',
  text: '#0E1826',
  textSecondary: '#516178',
  accent: '#00699E',
  success: '#0F7537',
  warning: '#C22121',
  caution: '#8F5200',
  onFill: '#FFFFFF',
  accentTint: '#DFEFF9',
  successTint: '#E0F3E6',
  warningTint: '#FCE9E9',
  cautionTint: '#FFF0D6',
  scrim: '#0E182680',
};

export const COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** The families that `plugins/withEmbeddedFonts.ts` embeds. */
export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'B612Mono-Regular',
  monoBold: 'B612Mono-Bold',
  icons: 'lucide',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 8, md: 12, lg: 16, full: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
