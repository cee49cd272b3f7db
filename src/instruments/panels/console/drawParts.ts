import { createChevronPath } from './dialPaths';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { expandRect, type Point, type Rect } from '../../../domain/geometry/rect';
import { createRectPath } from '../../paths';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';
import type { TextStyle } from '../text';

export const STROKE_WIDTHS = { thin: 0.35, regular: 0.6, bold: 1.4 };

export const GRIP_TEXT_STYLE: TextStyle = { layer: LAYERS.handleDetail };

/** A black handle that stands above the panel. */
export function drawGrip(rect: Rect, cornerRadius: number): PanelShape[] {
  const face = offsetPoint(expandRect(rect, -1), 0.15, 0.3);
  return [
    fillPath(
      LAYERS.handleShadow,
      PANEL_COLORS.shadow,
      createRectPath(offsetPoint(rect, 1.2, 2.4), cornerRadius),
    ),
    fillPath(LAYERS.handleBase, PANEL_COLORS.black, createRectPath(rect, cornerRadius)),
    fillPath(
      LAYERS.handleBody,
      PANEL_COLORS.metalShade,
      createRectPath(offsetPoint(face, -0.4, -0.7), cornerRadius * 0.8),
    ),
    fillPath(LAYERS.handleFace, PANEL_COLORS.blackFace, createRectPath(face, cornerRadius * 0.8)),
  ];
}

/** Marks a momentary action that the control's outline alone does not show. */
export function drawActionCue(path: string): PanelShape {
  return strokePath(LAYERS.handleDetail, LIT_COLORS.blue, STROKE_WIDTHS.bold, path);
}

export function drawDirectionCue(tip: Point, angleDeg: number): PanelShape {
  return drawActionCue(createChevronPath(tip, 12, angleDeg));
}

export function drawPrintedPath(path: string, color = PANEL_COLORS.print): PanelShape {
  return strokePath(LAYERS.print, color, STROKE_WIDTHS.regular, path);
}

/** A line on the face of an instrument. */
export function drawDetailPath(path: string, color = PANEL_COLORS.print): PanelShape {
  return strokePath(LAYERS.detail, color, STROKE_WIDTHS.regular, path);
}
