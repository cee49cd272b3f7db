import { buildPlanFigure } from './buildPlanFigure';
import { buildProfileFigure } from './buildProfileFigure';
import { STROKES, type Figure, type GuideElement, type ShapeElement } from './elements';
import { doRectsOverlap, expandRect } from '../../domain/geometry/rect';
import { createLinePath } from '../paths';
import { placeLabels, type PlacedLabel } from './placeLabels';
import type { Approach } from '../../domain/content/approach';

const GUIDE_CLEARANCE = 3;

export interface DrawingLayout extends Figure {
  fontSize: number;
  labels: PlacedLabel[];
}

function getFontSize(width: number): number {
  if (width < 320) return 11;
  return width < 480 ? 12 : 13;
}

function drawGuide({ x, topY, bottomY }: GuideElement, labels: PlacedLabel[]): ShapeElement {
  const gaps = labels
    .map(({ rect }) => expandRect(rect, GUIDE_CLEARANCE))
    .filter((rect) => doRectsOverlap(rect, { x, y: topY, width: 0, height: bottomY - topY }))
    .sort((first, second) => first.y - second.y);
  const startYs = [topY, ...gaps.map((gap) => gap.y + gap.height)];
  const segments = startYs.flatMap((startY, index) => {
    const endY = gaps[index]?.y ?? bottomY;
    return endY > startY
      ? createLinePath([
          { x, y: startY },
          { x, y: endY },
        ])
      : [];
  });
  return { type: 'shape', path: segments.join(''), stroke: STROKES.guide };
}

export function layOutDrawing(drawing: Approach['drawing'], width: number): DrawingLayout {
  const figure =
    drawing.view === 'profile' ? buildProfileFigure(drawing, width) : buildPlanFigure(drawing, width);
  const fontSize = getFontSize(width);
  const labels = placeLabels(figure, width, fontSize);
  const elements = figure.elements.map((element) =>
    element.type === 'guide' ? drawGuide(element, labels) : element,
  );
  return { height: figure.height, elements, fontSize, labels };
}
