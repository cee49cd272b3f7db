import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getBoundingRect, expandRect, type Rect } from '../../domain/geometry/rect';
import { createRectPath } from '../../instruments/paths';
import { useTheme } from '../../ui/theme';

/** Keeps neighbouring panels apart at thumbnail size. */
const GAP_RATIO = 0.004;

interface DeckLocatorProps {
  panelRects: Rect[];
  markedRects: Rect[];
  size: number;
}

function getRectsPath(rects: Rect[], gap: number): string {
  return rects.map((rect) => createRectPath(expandRect(rect, -gap))).join('');
}

/** A decorative plan of `panelRects` in which `markedRects` stand out. */
export function DeckLocator({ panelRects, markedRects, size }: DeckLocatorProps): ReactElement {
  const { colors } = useTheme();
  const { x, y, width, height } = getBoundingRect(panelRects);
  const gap = Math.max(width, height) * GAP_RATIO;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${x} ${y} ${width} ${height}`}>
      <Path d={getRectsPath(panelRects, gap)} fill={colors.outline} fillOpacity={0.45} />
      <Path d={getRectsPath(markedRects, -gap)} fill={colors.accent} />
    </Svg>
  );
}
