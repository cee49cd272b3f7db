import type { Legends } from '../../../domain/flightDeck/appearance';
import { createCenteredRect, offsetPoint } from '../../../domain/geometry/offsets';
import { expandRect, getCenter, type Point, type Rect } from '../../../domain/geometry/rect';
import { createCirclePath, createRectPath } from '../../paths';
import { isLegendLit, type ControlState } from '../controlState';
import { LIT_COLORS, PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';
import { drawText, measureTextWidth } from '../text';

// An unlit legend is smaller than a printed label, so that it is dropped first; a lit one is dropped after it.
const UNLIT_SIZE = 3.3;
const LIT_SIZE = 3.7;
const GLOW_ALPHA_HEX = '2E';
const OUTLINE_WIDTH = 0.35;
const MIN_SPLIT_FACE_HEIGHT = 10;

function drawLegend(legend: string, cell: Rect, isBoxed: boolean, state: ControlState): PanelShape[] {
  const light = state.control.lights.find((candidate) => candidate.legend === legend);
  const isLit = light !== undefined && isLegendLit(state, legend);
  const color = isLit ? LIT_COLORS[light.color] : PANEL_COLORS.unlitLegend;
  const fittingSize = (cell.width - (isBoxed ? 1.4 : 0)) / measureTextWidth(legend, 1);
  const size = Math.min(isLit ? LIT_SIZE : UNLIT_SIZE, fittingSize);
  const cellPath = createRectPath(cell);
  return [
    ...(isLit ? [fillPath(LAYERS.detail, color + GLOW_ALPHA_HEX, cellPath)] : []),
    ...(isBoxed ? [strokePath(LAYERS.detail, color, OUTLINE_WIDTH, cellPath)] : []),
    ...drawText(legend, getCenter(cell), { layer: LAYERS.detail, color, size }),
  ];
}

/** The two dots that mark an unused half of a button. */
function drawBlankDots(center: Point): PanelShape {
  const path = [-2.6, 2.6].map((deltaX) => createCirclePath(offsetPoint(center, deltaX, 0), 0.8)).join('');
  return fillPath(LAYERS.detail, PANEL_COLORS.unlitLegend, path);
}

/** Draws the legends in the upper and lower halves of `face`. A lone lower legend fills a shallow face. */
export function drawLegends(
  { upperLegend, lowerLegend, isUnboxed }: Legends,
  face: Rect,
  state: ControlState,
): PanelShape[] {
  if (face.height < MIN_SPLIT_FACE_HEIGHT && upperLegend === undefined && lowerLegend !== undefined) {
    return drawLegend(lowerLegend, expandRect(face, -1), !isUnboxed, state);
  }
  const drawHalf = (legend: string | undefined, direction: number, isBoxed: boolean): PanelShape[] => {
    const center = offsetPoint(getCenter(face), 0, direction * face.height * 0.23);
    return legend === undefined
      ? [drawBlankDots(center)]
      : drawLegend(legend, createCenteredRect(center, face.width - 2, face.height * 0.37), isBoxed, state);
  };
  return [...drawHalf(upperLegend, -1, false), ...drawHalf(lowerLegend, 1, !isUnboxed)];
}
