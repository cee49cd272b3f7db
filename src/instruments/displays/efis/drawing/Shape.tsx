import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DISPLAY_COLORS, type DisplayColor } from '../../displayDrawing';

interface ShapeProps {
  /** SVG path data. A list is merged into one native node. */
  path: string | string[];
  stroke?: DisplayColor;
  fill?: DisplayColor;
  strokeWidth?: number;
  isDashed?: boolean;
  transform?: string;
}

const DASH_PATTERN = [11, 11];

export function Shape({
  path,
  stroke,
  fill,
  strokeWidth = 2.4,
  isDashed,
  transform,
}: ShapeProps): ReactElement | null {
  const pathData = [path].flat().join('');
  if (pathData === '') return null;

  return (
    <Path
      d={pathData}
      fill={fill ? DISPLAY_COLORS[fill] : 'none'}
      stroke={stroke && DISPLAY_COLORS[stroke]}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      transform={transform}
    />
  );
}
