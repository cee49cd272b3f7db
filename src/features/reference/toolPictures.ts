import type { CALCULATORS, SCHEMATICS } from '../../domain/content/tool';
import type { DisplayColor } from '../../instruments/displays/displayDrawing';
import { createCirclePath } from '../../instruments/paths';
import type { ColorToken } from '../../ui/tokens';

export const TOOL_PICTURE_SIZE = { width: 96, height: 64 };

export interface PictureLayer<Color> {
  path: string;
  stroke?: Color;
  fill?: Color;
}

const createBoxPath = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
const createDotPath = (x: number, y: number, radius = 3): string => createCirclePath({ x, y }, radius);

/** Each shows its system with one failure, in the colours of the ECAM. */
export const SCHEMATIC_PICTURES: Record<(typeof SCHEMATICS)[number]['id'], PictureLayer<DisplayColor>[]> = {
  hydraulic: [
    { path: 'M22 44v12M48 44v12M74 44v12M19 56h6M45 56h6M71 56h6', stroke: 'white' },
    {
      path:
        'M17 14l5-6l5 6zM43 14l5-6l5 6zM69 14l5-6l5 6zM22 14v14M48 14v28M74 14v28M28 22h14M54 22h20M32 19l-5 3l5 3' +
        createBoxPath(42, 30, 12, 12) +
        createBoxPath(68, 30, 12, 12),
      stroke: 'green',
    },
    { path: createBoxPath(16, 30, 12, 12) + 'M19 36h6', stroke: 'amber' },
  ],
  electrical: [
    { path: createBoxPath(14, 8, 24, 8) + createBoxPath(58, 8, 24, 8), stroke: 'white' },
    {
      path:
        createBoxPath(14, 25, 24, 8) +
        createBoxPath(58, 25, 24, 8) +
        'M26 16v9M70 16v9M70 44V33M70 39H26v-6' +
        createBoxPath(62, 44, 16, 12),
      stroke: 'green',
    },
    { path: createBoxPath(18, 44, 16, 12) + 'M23 47l6 6M29 47l-6 6', stroke: 'amber' },
  ],
  fuel: [
    { path: 'M6 40l34-6h16l34 6v13l-34 3H40l-34-3zM40 34v22M56 34v22M17 38v16M79 38v16', stroke: 'white' },
    {
      path:
        createDotPath(28, 12, 4) +
        createDotPath(68, 12, 4) +
        createDotPath(48, 22, 4) +
        'M28 7v15h40M68 7v42' +
        createBoxPath(63, 41, 10, 10),
      stroke: 'green',
    },
    { path: createBoxPath(23, 41, 10, 10) + 'M25 46h6', stroke: 'amber' },
  ],
};

const AXES: PictureLayer<ColorToken> = { path: 'M8 6v52h80', stroke: 'outline' };

export const CALCULATOR_PICTURES: Record<(typeof CALCULATORS)[number]['id'], PictureLayer<ColorToken>[]> = {
  'weight-and-balance': [
    AXES,
    { path: 'M26 52l-4-16l4-16l20-11h26l8 12l-4 15l-12 16z', stroke: 'accent', fill: 'accentTint' },
    { path: 'M47 42l7-20' + createDotPath(47, 42) + createDotPath(54, 22), stroke: 'text', fill: 'text' },
  ],
  speeds: [
    {
      path: 'M50 6v52M42 10h8M45 19h5M42 28h8M45 37h5M42 46h8M45 55h5M26 10h10M26 28h10M26 46h10',
      stroke: 'outline',
    },
    { path: 'M50 46h5v12', stroke: 'caution' },
    { path: createDotPath(58, 11) + 'M50 24h10', stroke: 'success' },
    { path: 'M52 37l12-5v10z', stroke: 'accent', fill: 'accentTint' },
  ],
  wind: [
    { path: createBoxPath(24, 6, 18, 52) + 'M33 12v6M33 25v6M33 38v6', stroke: 'outline' },
    { path: 'M78 14v34H50', stroke: 'textSecondary' },
    { path: 'M78 14L50 48M52 38l-2 10l10-3', stroke: 'accent' },
  ],
  'top-of-descent': [
    { path: 'M6 14h28l44 42H6z', fill: 'accentTint' },
    { path: 'M6 57h84', stroke: 'outline' },
    { path: 'M6 14h28l44 42', stroke: 'accent' },
    { path: createDotPath(34, 14), stroke: 'text', fill: 'text' },
  ],
  'takeoff-table': [
    { path: 'M6 57h66M26 57v-4M42 57v-4', stroke: 'outline' },
    { path: 'M6 48h34q10 0 18-7l30-27', stroke: 'accent' },
    {
      path: createDotPath(26, 48) + createDotPath(42, 48) + createDotPath(68, 32),
      stroke: 'text',
      fill: 'text',
    },
  ],
  'cruise-table': [
    AXES,
    { path: 'M16 12q22 46 68 14', stroke: 'textSecondary' },
    { path: 'M16 26q24 40 68 14', stroke: 'accent' },
    { path: createDotPath(54, 50), stroke: 'text', fill: 'text' },
  ],
};
