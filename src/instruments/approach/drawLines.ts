import {
  MARKER_RADIUS,
  STROKES,
  type DrawingElement,
  type LabelElement,
  type ObstacleElement,
  type Stroke,
} from './elements';
import { interpolatePoint, createCenteredRect } from '../../domain/geometry/offsets';
import { getPolarAngleDeg, getPolarPoint } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import { createLinePath } from '../paths';

const OBSTACLE_SPACING = 3;

/** A line that labels keep clear of. */
export function drawLine(points: Point[], stroke: Stroke): DrawingElement[] {
  const obstacles = points.flatMap((end, index) => {
    const start = points[index - 1] ?? end;
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / OBSTACLE_SPACING);
    return Array.from({ length: stepCount }, (_, stepIndex): ObstacleElement => {
      const center = interpolatePoint(start, end, (stepIndex + 1) / stepCount);
      return { type: 'obstacle', rect: createCenteredRect(center, stroke.width, stroke.width) };
    });
  });
  return [{ type: 'shape', path: createLinePath(points), stroke }, ...obstacles];
}

export function drawArrowhead(tip: Point, bearingDeg: number, stroke: Stroke): DrawingElement[] {
  const length = 4 + 1.5 * stroke.width;
  const barbs = [
    getPolarPoint(tip, length, bearingDeg + 148),
    tip,
    getPolarPoint(tip, length, bearingDeg - 148),
  ];
  return drawLine(barbs, { color: stroke.color, width: stroke.width });
}

export function drawGoAround(points: Point[]): DrawingElement[] {
  const [tip, previousPoint] = [...points].reverse();
  if (!tip || !previousPoint) throw new Error(`Expected at least 2 points, got ${points.length}`);
  return [
    ...drawLine(points, STROKES.goAround),
    ...drawArrowhead(tip, getPolarAngleDeg(previousPoint, tip), STROKES.goAround),
    {
      type: 'label',
      text: 'Go-around',
      role: 'note',
      anchors: [tip],
      directions: ['above', 'right', 'left', 'aboveLeft'],
      gap: 7,
    },
  ];
}

export function drawNumberedPoint(
  text: string,
  index: number,
  center: Point,
  directions: LabelElement['directions'],
): DrawingElement[] {
  return [
    { type: 'marker', center, number: index + 1 },
    { type: 'label', text, role: 'point', anchors: [center], directions, gap: MARKER_RADIUS + 4 },
  ];
}
