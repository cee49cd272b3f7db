import type { ReactElement } from 'react';
import { Path, Rect as SvgRect } from 'react-native-svg';

import { expandRect, type Rect } from '../../domain/geometry/rect';
import { COLORS } from '../../ui/tokens';
import { createRectPath } from '../paths';

export const OVERLAY_COLORS = COLORS.dark;

/** Close to the control, so that the outline does not cover the label printed above it. */
const MARGIN_PX = 1;

interface HighlightProps {
  rect: Rect;
  /** Pixels per drawing unit, so that the outline has the same weight at every zoom. */
  scale: number;
  color?: string;
}

/** An outline around `rect`, on a dark line that separates it from any panel colour. */
export function Highlight({ rect, scale, color = OVERLAY_COLORS.accent }: HighlightProps): ReactElement {
  const shape = { ...expandRect(rect, MARGIN_PX / scale), rx: 4 / scale, fill: 'none' };
  return (
    <>
      <SvgRect {...shape} stroke={OVERLAY_COLORS.background} strokeWidth={4 / scale} />
      <SvgRect {...shape} stroke={color} strokeWidth={2.5 / scale} />
    </>
  );
}

/** Far enough out to leave a control's printed labels undimmed, in drawing units. */
const SPOTLIGHT_MARGIN = 12;

/** Dims everything in `visibleRect` except the surroundings of `rect`. */
export function Spotlight({ rect, visibleRect }: { rect: Rect; visibleRect: Rect }): ReactElement {
  const path =
    createRectPath(expandRect(visibleRect, 2 * SPOTLIGHT_MARGIN)) +
    createRectPath(expandRect(rect, SPOTLIGHT_MARGIN), SPOTLIGHT_MARGIN);
  return <Path d={path} fillRule="evenodd" fill="rgba(6,11,17,0.45)" />;
}
