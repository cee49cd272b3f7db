import { roundCorners, sampleQuadraticCurve } from './curves';
import { drawArrowhead, drawLine } from './drawLines';
import { STROKES, type DrawingElement } from './elements';
import { getDescentDistanceNm, type ProfileScale } from './profileScale';
import type { ProfileDrawing } from '../../domain/content/approach';
import { interpolatePoint, offsetPoint } from '../../domain/geometry/offsets';
import { getPolarAngleDeg } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import { createPolygonPath } from '../paths';

const FLARE_DISTANCE_NM = getDescentDistanceNm(30);
const TOUCHDOWN_DISTANCE_NM = -0.55;
const ROLLOUT_END_DISTANCE_NM = -1.3;
const REVERSAL_RADIUS = 11;

export function drawAreaUnderPath({ start, descentStart, aimingPoint }: ProfileScale): DrawingElement {
  const outline = [start, descentStart, aimingPoint, { x: start.x, y: aimingPoint.y }];
  return { type: 'shape', path: createPolygonPath(outline), fill: 'fade' };
}

function getFlareAndRollout({ aimingPoint, getPathPoint }: ProfileScale): Point[] {
  return [
    ...sampleQuadraticCurve(
      getPathPoint(FLARE_DISTANCE_NM),
      aimingPoint,
      getPathPoint(TOUCHDOWN_DISTANCE_NM),
    ),
    getPathPoint(ROLLOUT_END_DISTANCE_NM),
  ];
}

export function drawFlightPath(drawing: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  const { start, descentStart } = scale;
  const landing = drawing.isAutoland ? getFlareAndRollout(scale) : [scale.aimingPoint];
  if (drawing.outboundHeightFt === undefined) {
    return drawLine([start, descentStart, ...landing], STROKES.flightPath);
  }

  const overheadPoint = { x: scale.getX(drawing.navaid.distanceNm), y: scale.topY };
  const turnPoint = offsetPoint(start, 0, -2 * REVERSAL_RADIUS);
  const reversal = roundCorners([overheadPoint, turnPoint, start, descentStart], REVERSAL_RADIUS);
  const arrowTip = interpolatePoint(overheadPoint, turnPoint, 0.5);
  return [
    ...drawLine([...reversal, ...landing], STROKES.flightPath),
    ...drawArrowhead(arrowTip, getPolarAngleDeg(overheadPoint, turnPoint), STROKES.flightPath),
  ];
}
