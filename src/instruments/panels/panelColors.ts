import type { MarkingColor } from '../../domain/flightDeck/appearance';
import type { LightColor } from '../../domain/flightDeck/panel';

export const PANEL_COLORS = {
  plate: '#597786',
  plateHighlight: '#7793A1',
  plateShade: '#3F5764',
  seam: '#131B21',
  print: '#F4F6F2',
  shadow: 'rgba(6,14,20,0.3)',
  black: '#07090B',
  blackFace: '#191C20',
  blackEdge: '#3A4047',
  unlitLegend: '#6E757B',
  knobShade: '#8D9497',
  knobSkirt: '#B7BCBC',
  knob: '#E4E5E0',
  metalShade: '#5E666C',
  metal: '#AEB6BB',
  metalHighlight: '#F2F5F6',
  redShade: '#8E1519',
  red: '#D3282C',
  redHighlight: '#F0605A',
  breakerGreen: '#238550',
  copper: '#D9A05B',
};

export const LIT_COLORS: Record<LightColor, string> = {
  red: '#FF4336',
  amber: '#FFAE2B',
  green: '#3DF07A',
  blue: '#45BDFF',
  white: '#FFFFFF',
};

export const PRINT_COLORS: Record<MarkingColor, string> = {
  white: PANEL_COLORS.print,
  green: '#74EB9E',
  amber: LIT_COLORS.amber,
  red: PANEL_COLORS.red,
  black: PANEL_COLORS.black,
  grey: PANEL_COLORS.plateShade,
};
