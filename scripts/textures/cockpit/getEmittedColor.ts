import { SEGMENT_COLOR } from '../../../src/instruments/panels/console/drawSegmentWindow';
import { LIT_COLORS, PANEL_COLORS, PRINT_COLORS } from '../../../src/instruments/panels/panelColors';

const OPAQUE_HEX_LENGTH = '#RRGGBB'.length;

const LAMP_COLORS = [...Object.values(LIT_COLORS), SEGMENT_COLOR];

/** The integral lighting is incandescent: it shines through the print and spills onto the knobs. */
const BACKLIT_COLORS: Record<string, string> = {
  [PANEL_COLORS.print]: '#FFB866',
  [PRINT_COLORS.green]: '#58B84A',
  [PANEL_COLORS.knob]: '#4A3620',
  [PANEL_COLORS.knobSkirt]: '#5C4022',
};

/** Returns the light that a shape of `color` emits at night. An unlit opaque shape hides the light under it. */
export function getEmittedColor(color: string): string {
  if (LAMP_COLORS.includes(color)) return color;
  return BACKLIT_COLORS[color] ?? (color.length === OPAQUE_HEX_LENGTH ? '#000000' : 'transparent');
}
