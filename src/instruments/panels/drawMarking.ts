import { drawBreakers, drawLamp, drawScrew } from './drawHardware';
import { PRINT_COLORS } from './panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from './shapes';
import { drawText, LABEL_SIZE, measureTextHeight, measureTextWidth } from './text';
import type {
  BoxMarking,
  BracketMarking,
  LabelMarking,
  LineMarking,
  MarkingColor,
  PanelMarking,
} from '../../domain/flightDeck/appearance';
import { createCenteredRect, offsetPoint } from '../../domain/geometry/offsets';
import { getPolarAngleDeg, getPolarPoint } from '../../domain/geometry/polar';
import { createLinePath, createPolygonPath, createRectPath } from '../paths';

const LINE_WIDTH = 0.6;
const FLOW_LINE_WIDTH = 0.9;
const OUTLINE_WIDTH = 0.35;
const ARROW_LENGTH = 3.4;
const BRACKET_DEPTH = 2;

function drawPrintedLine(path: string, color: MarkingColor = 'white'): PanelShape {
  return strokePath(
    LAYERS.print,
    PRINT_COLORS[color],
    color === 'green' ? FLOW_LINE_WIDTH : LINE_WIDTH,
    path,
  );
}

function drawLabel(marking: LabelMarking): PanelShape[] {
  const { text, size = LABEL_SIZE, anchor, isVertical, boxWidth } = marking;
  const color = PRINT_COLORS[marking.color ?? 'white'];
  const texts = drawText(text, marking, { color, size, anchor, isVertical });
  if (boxWidth === undefined) {
    return texts;
  }
  const box = createCenteredRect(marking, boxWidth, measureTextHeight(texts.length, size) + 2.6);
  return [...texts, strokePath(LAYERS.print, color, OUTLINE_WIDTH, createRectPath(box))];
}

function drawLine({ points: coordinates, color = 'white', hasArrow }: LineMarking): PanelShape[] {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  const [previousPoint, tip] = points.slice(-2);
  if (!hasArrow || !previousPoint || !tip) {
    return [drawPrintedLine(createLinePath(points), color)];
  }
  const backwardAngleDeg = getPolarAngleDeg(tip, previousPoint);
  const barbs = [-30, 30].map((deltaDeg) => getPolarPoint(tip, ARROW_LENGTH, backwardAngleDeg + deltaDeg));
  const shaftEnd = getPolarPoint(tip, ARROW_LENGTH / 2, backwardAngleDeg);
  return [
    drawPrintedLine(createLinePath([...points.slice(0, -1), shaftEnd]), color),
    fillPath(LAYERS.print, PRINT_COLORS[color], createPolygonPath([tip, ...barbs])),
  ];
}

function drawBracket({ x, y, width, text = '', color }: BracketMarking): PanelShape[] {
  const center = { x, y };
  const halfGap = text === '' ? 0 : measureTextWidth(text, LABEL_SIZE) / 2 + 1.5;
  const armPaths = [-1, 1].map((side) => {
    const corner = offsetPoint(center, (side * width) / 2, 0);
    return createLinePath([
      offsetPoint(center, side * halfGap, 0),
      corner,
      offsetPoint(corner, 0, BRACKET_DEPTH),
    ]);
  });
  return [drawPrintedLine(armPaths.join(''), color), ...drawText(text, center)];
}

function drawBox(marking: BoxMarking): PanelShape {
  const { color = 'white', isFilled, cornerRadius } = marking;
  const path = createRectPath(marking, cornerRadius);
  return isFilled ? fillPath(LAYERS.inlay, PRINT_COLORS[color], path) : drawPrintedLine(path, color);
}

/** `marking` is in deck coordinates. An outline is drawn by `drawPlate`. */
export function drawMarking(marking: PanelMarking): PanelShape[] {
  switch (marking.type) {
    case 'label':
      return drawLabel(marking);
    case 'line':
      return drawLine(marking);
    case 'bracket':
      return drawBracket(marking);
    case 'box':
      return [drawBox(marking)];
    case 'screws':
      return marking.points.flatMap(([x, y]) => drawScrew({ x, y }, marking.isRecessed));
    case 'lamp':
      return drawLamp(marking);
    case 'breakers':
      return drawBreakers(marking);
    case 'outline':
      return [];
  }
}
