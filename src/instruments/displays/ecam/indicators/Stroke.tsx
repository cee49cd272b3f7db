import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DISPLAY_COLORS, type DisplayColor } from '../../displayDrawing';

interface StrokeProps {
  path: string;
  color: DisplayColor;
  width?: number;
  fill?: DisplayColor;
}

export function Stroke({ path, color, width = 2.4, fill }: StrokeProps): ReactElement {
  return (
    <Path
      d={path}
      stroke={DISPLAY_COLORS[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={fill ? DISPLAY_COLORS[fill] : 'none'}
    />
  );
}
