import { sampleQuadraticCurve } from './curves';
import { drawAreaUnderPath, drawFlightPath } from './drawFlightPath';
import { drawGoAround, drawLine, drawNumberedPoint } from './drawLines';
import { drawNavaid } from './drawNavaid';
import { drawApproachLights, drawFixes, drawModeBand, drawStepDowns, drawTerrain } from './drawProfileGround';
import { MARGIN, MARKER_RADIUS, type DrawingElement, type Figure } from './elements';
import { createProfileScale, getDescentDistanceNm, getPathHeightFt, type ProfileScale } from './profileScale';
import type { ProfileDrawing, ProfileFeature } from '../../domain/content/approach';
import { interpolatePoint, offsetPoint } from '../../domain/geometry/offsets';
import { formatQuantity } from '../../domain/units/formatNumber';
import { createArcPath } from '../paths';

/** The true height as a fraction of the indicated height, exaggerated to be visible. */
const COLD_HEIGHT_RATIO = 0.68;
const MAX_GO_AROUND_ROTATION_LENGTH = 96;

function drawMinimumLine({ minimumLine }: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  const end = scale.getPathPoint(getDescentDistanceNm(minimumLine.heightFt));
  const start = { x: MARGIN, y: end.y };
  return [
    ...drawLine([start, end], { color: 'text', width: 1, dashes: [5, 3] }),
    {
      type: 'label',
      text: minimumLine.label,
      role: 'minimum',
      anchors: [start],
      directions: ['aboveRight'],
      gap: 6,
    },
  ];
}

function drawMissedApproach(drawing: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  const start = scale.getPathPoint(getDescentDistanceNm(drawing.goAroundHeightFt));
  const end = { x: scale.width - 2 * MARGIN, y: scale.topY + 0.24 * (scale.groundY - scale.topY) };
  const control = {
    x: start.x + Math.min(0.92 * (end.x - start.x), MAX_GO_AROUND_ROTATION_LENGTH),
    y: start.y + 1.5 * MARKER_RADIUS,
  };
  return drawGoAround(sampleQuadraticCurve(start, control, end));
}

function drawPlatformHeight({ platformHeightFt }: ProfileDrawing, { start }: ProfileScale): DrawingElement[] {
  if (platformHeightFt === undefined) return [];
  const text = formatQuantity(platformHeightFt, 'ft');
  const anchors = [8, 24].map((deltaY) => offsetPoint(start, 0, deltaY));
  return [{ type: 'label', text, role: 'note', anchors, directions: ['belowRight'], gap: 7 }];
}

function drawPathAngle(scale: ProfileScale): DrawingElement {
  const [start, end] = [scale.descentStart, scale.aimingPoint];
  const anchors = [0.35, 0.45, 0.25, 0.55, 0.15, 0.65].map((fraction) =>
    interpolatePoint(start, end, fraction),
  );
  return {
    type: 'label',
    text: '3.0°',
    role: 'note',
    anchors,
    directions: ['belowLeft', 'aboveRight'],
    gap: 9,
  };
}

function drawRadioHeight({ minimumLine }: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  const antenna = scale.getPathPoint(getDescentDistanceNm(minimumLine.heightFt));
  const waves = [12.5, 16.5].map((radius) => createArcPath(antenna, radius, 150, 210));
  return [{ type: 'shape', path: waves.join(''), stroke: { color: 'accent', width: 1.25 } }];
}

function drawColdPath(drawing: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  const { start } = scale;
  const y = scale.getY(COLD_HEIGHT_RATIO * getPathHeightFt(drawing, drawing.startDistanceNm));
  const points = [{ x: start.x, y }, { x: scale.descentStart.x, y }, scale.aimingPoint];
  return [
    ...drawLine(points, { color: 'accent', width: 1.5, dashes: [0.5, 4] }),
    {
      type: 'label',
      text: 'Cold day',
      role: 'note',
      anchors: [{ x: start.x, y }],
      directions: ['belowRight'],
      gap: 7,
    },
  ];
}

function drawFeature(
  feature: ProfileFeature,
  drawing: ProfileDrawing,
  scale: ProfileScale,
): DrawingElement[] {
  switch (feature) {
    case 'approach-lights':
      return drawApproachLights(scale);
    case 'radio-height':
      return drawRadioHeight(drawing, scale);
    case 'cold-path':
      return drawColdPath(drawing, scale);
  }
}

function drawPoints({ points }: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  return points.flatMap(({ label, distanceNm, isOverhead }, index) => {
    const center = isOverhead ? { x: scale.getX(distanceNm), y: scale.topY } : scale.getPathPoint(distanceNm);
    const isLevel = isOverhead || scale.descentStart.x - center.x > MARKER_RADIUS;
    return drawNumberedPoint(
      label,
      index,
      center,
      isLevel ? ['above', 'below'] : ['aboveRight', 'right', 'above'],
    );
  });
}

export function buildProfileFigure(drawing: ProfileDrawing, width: number): Figure {
  const scale = createProfileScale(drawing, width);
  return {
    height: scale.height,
    elements: [
      drawAreaUnderPath(scale),
      ...drawStepDowns(drawing, scale),
      ...drawTerrain(scale),
      ...drawFixes(drawing, scale),
      ...drawNavaid(drawing, scale),
      ...drawModeBand(drawing, scale),
      ...drawMinimumLine(drawing, scale),
      ...drawMissedApproach(drawing, scale),
      ...(drawing.features ?? []).flatMap((feature) => drawFeature(feature, drawing, scale)),
      ...drawFlightPath(drawing, scale),
      ...drawPlatformHeight(drawing, scale),
      // Step-downs fill the space under the path, so the mode band gives the angle instead.
      ...(drawing.stepDowns ? [] : [drawPathAngle(scale)]),
      ...drawPoints(drawing, scale),
    ],
  };
}
