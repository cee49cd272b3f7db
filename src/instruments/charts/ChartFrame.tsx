import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ChartLabel } from './marks';
import type { Point } from '../../domain/geometry/rect';
import { MeasuredView } from '../../ui/MeasuredView';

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

interface CaptionedValueProps {
  /** The label is centred vertically on it. */
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  valueText: string;
  caption: string;
}

/** A figure over its caption. */
export function CaptionedValue({
  position: { x, y },
  anchor,
  valueText,
  caption,
}: CaptionedValueProps): ReactElement {
  return (
    <>
      <ChartLabel
        x={x}
        y={y - LINE_OFFSET}
        text={valueText}
        anchor={anchor}
        size={VALUE_SIZE}
        color="text"
        isStrong
      />
      <ChartLabel x={x} y={y + LINE_OFFSET} text={caption} anchor={anchor} size={CAPTION_SIZE} />
    </>
  );
}
