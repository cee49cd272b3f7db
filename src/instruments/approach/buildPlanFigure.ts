import { roundCorners } from './curves';
import { drawArrowhead, drawGoAround, drawLine, drawNumberedPoint } from './drawLines';
import { RUNWAY_LENGTH_NM, STROKES, type DrawingElement, type Figure, type LabelElement } from './elements';
import type { PlanDrawing, PlanPosition } from '../../domain/content/approach';
import { interpolatePoint, offsetPoint } from '../../domain/geometry/offsets';
import { getPolarAngleDeg } from '../../domain/geometry/polar';
import { getBoundingRect, getCenter, type Point } from '../../domain/geometry/rect';
import { createLinePath, createPolygonPath, createRectPath } from '../paths';

const SIDE_MARGIN = 14;
/** Holds the labels above and below the track. */
const VERTICAL_MARGIN = 32;
const MAX_TRACK_HEIGHT = 210;
const RUNWAY_WIDTH = 10;
const BEAM_HALF_WIDTH = 10;

interface PlanScale {
  height: number;
  dpPerNm: number;
  getPoint: (position: PlanPosition) => Point;
}

function createPlanScale({ track, goAroundTrack }: PlanDrawing, width: number): PlanScale {
  const bounds = getBoundingRect(
    [...track, ...goAroundTrack].map(([x, y]) => ({ x, y, width: 0, height: 0 })),
  );
  const dpPerNm = Math.min((width - 2 * SIDE_MARGIN) / bounds.width, MAX_TRACK_HEIGHT / bounds.height);
  const height = Math.round(bounds.height * dpPerNm + 2 * VERTICAL_MARGIN);
  const boundsCenter = getCenter(bounds);
  const trackCenter = { x: width / 2, y: height / 2 };
  function getPoint([xNm, yNm]: PlanPosition): Point {
    return offsetPoint(trackCenter, (xNm - boundsCenter.x) * dpPerNm, (boundsCenter.y - yNm) * dpPerNm);
  }
  return { height, dpPerNm, getPoint };
}

function drawRunway({ getPoint, dpPerNm }: PlanScale): DrawingElement[] {
  const threshold = getPoint([0, 0]);
  const length = RUNWAY_LENGTH_NM * dpPerNm;
  const rect = { x: threshold.x, y: threshold.y - RUNWAY_WIDTH / 2, width: length, height: RUNWAY_WIDTH };
  const centerLine = [offsetPoint(threshold, 6, 0), offsetPoint(threshold, length - 4, 0)];
  return [
    { type: 'shape', path: createRectPath(rect, 1.5), fill: 'text' },
    {
      type: 'shape',
      path: createLinePath(centerLine),
      stroke: { color: 'surface', width: 1, dashes: [4, 5] },
    },
    { type: 'obstacle', rect },
  ];
}

function drawInstrumentFinal({ instrumentFinal }: PlanDrawing, { getPoint }: PlanScale): DrawingElement[] {
  if (!instrumentFinal) return [];
  const start = getPoint(instrumentFinal[0]);
  const beam = [
    getPoint(instrumentFinal[1]),
    offsetPoint(start, 0, -BEAM_HALF_WIDTH),
    offsetPoint(start, -BEAM_HALF_WIDTH / 2, 0),
    offsetPoint(start, 0, BEAM_HALF_WIDTH),
  ];
  return [{ type: 'shape', path: createPolygonPath(beam), fill: 'border' }];
}

function drawDimensions({ dimensions }: PlanDrawing, { getPoint }: PlanScale): DrawingElement[] {
  return dimensions.flatMap((dimension): DrawingElement[] => {
    const [start, end] = [getPoint(dimension.start), getPoint(dimension.end)];
    return [
      ...drawLine([start, end], STROKES.guide),
      {
        type: 'label',
        text: dimension.label,
        role: 'note',
        anchors: [0.5, 0.6, 0.4].map((fraction) => interpolatePoint(start, end, fraction)),
        directions: ['below', 'left', 'right', 'belowLeft', 'aboveRight', 'above'],
        gap: 6,
      },
    ];
  });
}

function drawTrack(drawing: PlanDrawing, { getPoint, dpPerNm }: PlanScale): DrawingElement[] {
  const points = roundCorners(drawing.track.map(getPoint), drawing.turnRadiusNm * dpPerNm);
  const threshold = getPoint([0, 0]);
  return [
    ...drawLine(points, STROKES.flightPath),
    ...drawArrowhead(threshold, getPolarAngleDeg(getPoint([-1, 0]), threshold), STROKES.flightPath),
  ];
}

/** Prefers the outside of the circuit: below the runway's centre line, and above the downwind leg. */
function getLabelDirections([, yNm]: PlanPosition): LabelElement['directions'] {
  return yNm < 0.5 ? ['below'] : ['right', 'above', 'aboveRight', 'aboveLeft'];
}

export function buildPlanFigure(drawing: PlanDrawing, width: number): Figure {
  const scale = createPlanScale(drawing, width);
  const goAroundPoints = drawing.goAroundTrack.map(scale.getPoint);
  return {
    height: scale.height,
    elements: [
      ...drawInstrumentFinal(drawing, scale),
      ...drawGoAround(roundCorners(goAroundPoints, drawing.turnRadiusNm * scale.dpPerNm)),
      ...drawDimensions(drawing, scale),
      ...drawRunway(scale),
      ...drawTrack(drawing, scale),
      ...drawing.points.flatMap(({ label, position }, index) =>
        drawNumberedPoint(label, index, scale.getPoint(position), getLabelDirections(position)),
      ),
    ],
  };
}
