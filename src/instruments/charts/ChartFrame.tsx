import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import type { Point } from '../../domain/geometry/rect';
import { MeasuredView } from '../../ui/MeasuredView';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';
import { CAP_HEIGHT } from '../panels/text';

const CAPTION_SIZE = 12;
const VALUE_SIZE = 14;
const LINE_OFFSET = 8;

/** The dashes of an outline that shows the baseline aircraft for comparison. */
export const BASELINE_DASHES = [4, 4];

interface ChartFrameProps {
  alternativeText: string;
  height: number;
  /** Returns SVG content in dp, so that its text keeps its size at any width. */
  renderContent: (width: number) => ReactNode;
}

export function ChartFrame({ alternativeText, height, renderContent }: ChartFrameProps): ReactElement {
  return (
    <View accessible role="img" aria-label={alternativeText}>
      <MeasuredView
        style={{ height }}
        renderContent={({ width }) => (
          <Svg width={width} height={height}>
            {renderContent(width)}
          </Svg>
        )}
      />
    </View>
  );
}

interface ChartLabelProps {
  /** The label is centred vertically on it. */
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  valueText: string;
  caption: string;
}

/** A figure over its caption. */
export function ChartLabel({
  position: { x, y },
  anchor,
  valueText,
  caption,
}: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Text
        x={x}
        y={y - LINE_OFFSET + (CAP_HEIGHT * VALUE_SIZE) / 2}
        textAnchor={anchor}
        fontFamily={FONTS.bold}
        fontSize={VALUE_SIZE}
        fill={colors.text}
      >
        {valueText}
      </Text>
      <Text
        x={x}
        y={y + LINE_OFFSET + (CAP_HEIGHT * CAPTION_SIZE) / 2}
        textAnchor={anchor}
        fontFamily={FONTS.regular}
        fontSize={CAPTION_SIZE}
        fill={colors.textSecondary}
      >
        {caption}
      </Text>
    </>
  );
}
