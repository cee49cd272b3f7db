import type { ReactElement } from 'react';
import { Rect as SvgRect } from 'react-native-svg';

import { expandRect, type Rect } from '../../domain/geometry/rect';
import { COLORS } from '../../ui/tokens';

export const OVERLAY_COLORS = COLORS.dark;

const MARGIN_PX = 4;

interface HighlightProps {
  rect: Rect;
  /** Pixels per drawing unit, so that the outline has the same weight at every zoom. */
  scale: number;
  color?: string;
}

/** An outline around `rect`, on a dark line that separates it from any panel colour. */
export function Highlight({ rect, scale, color = OVERLAY_COLORS.accent }: HighlightProps): ReactElement {
  const shape = { ...expandRect(rect, MARGIN_PX / scale), rx: 6 / scale, fill: 'none' };
  return (
    <>
      <SvgRect {...shape} stroke={OVERLAY_COLORS.background} strokeWidth={5 / scale} />
      <SvgRect {...shape} stroke={color} strokeWidth={2.5 / scale} />
    </>
  );
}
