import { memo, type ReactElement } from 'react';
import { Circle, Path, Text } from 'react-native-svg';

import type { Point } from '../../domain/geometry/rect';
import { useTheme } from '../../ui/theme';
import { FONTS, type ColorToken } from '../../ui/tokens';
import { CAP_HEIGHT } from '../panels/text';

// The marks of the limit and calculator charts. Their colours assume a `surface` background.

interface ChartLabelProps extends Point {
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorToken;
  size?: number;
  isStrong?: boolean;
}

/** `y` is the middle of the capitals. */
export const ChartLabel = memo(function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textSecondary',
  size = 11,
  isStrong = false,
}: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + (CAP_HEIGHT * size) / 2}
      textAnchor={anchor}
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={size}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
});

interface ChartPathProps {
  path: string;
  stroke?: ColorToken;
  fill?: ColorToken;
  width?: number;
  isDashed?: boolean;
}

export const ChartPath = memo(function ChartPath({
  path,
  stroke,
  fill,
  width = 1,
  isDashed,
}: ChartPathProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke && colors[stroke]}
      strokeWidth={width}
      strokeDasharray={isDashed ? [4, 4] : undefined}
      strokeLinejoin="round"
    />
  );
});

export function ChartDot({ x, y, color }: Point & { color: ColorToken }): ReactElement {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={5.5} fill={colors[color]} stroke={colors.surface} strokeWidth={2} />;
}
