import { STROKES, type DrawingElement } from './elements';
import type { ProfileScale } from './profileScale';
import type { NavaidType, ProfileDrawing } from '../../domain/content/approach';
import { createCenteredRect, offsetPoint } from '../../domain/geometry/offsets';
import { getPolarPoint } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import { createArcPath, createCirclePath, createPolygonPath, createRectPath } from '../paths';

const SYMBOL_RADIUS = 8;
const SATELLITE_Y = 11;
const CONE_HALF_WIDTH = 7;
const BEAM_SPREAD = 0.11;

function createSymbolPath(type: Exclude<NavaidType, 'glideslope'>, center: Point): string {
  const dot = createCirclePath(center, 0.8);
  const hexagon = createPolygonPath(
    [30, 90, 150, 210, 270, 330].map((angleDeg) => getPolarPoint(center, SYMBOL_RADIUS, angleDeg)),
  );
  switch (type) {
    case 'vor':
      return hexagon + dot;
    case 'vor-dme':
      return hexagon + dot + createRectPath(createCenteredRect(center, 2 * SYMBOL_RADIUS, 14));
    case 'ndb':
      return (
        Array.from({ length: 12 }, (_, index) =>
          createCirclePath(getPolarPoint(center, SYMBOL_RADIUS - 1, index * 30), 0.3),
        ).join('') + createCirclePath(center, 3)
      );
    case 'localiser': {
      const antenna = offsetPoint(center, 5, 0);
      return (
        createCirclePath(antenna, 1.5) +
        [6, 11].map((radius) => createArcPath(antenna, radius, 232, 308)).join('')
      );
    }
    case 'satellite': {
      const body = offsetPoint(center, 0, -3);
      const panels = [-6.5, 6.5].map((deltaX) =>
        createRectPath(createCenteredRect(offsetPoint(body, deltaX, 0), 6, 5)),
      );
      const waves = [7, 11].map((radius) => createArcPath(body, radius, 150, 210));
      return [createCirclePath(body, 2.5), ...panels, ...waves].join('');
    }
  }
}

function drawGlideslopeBeam({ aimingPoint, descentStart }: ProfileScale): DrawingElement {
  const halfHeight = BEAM_SPREAD * (aimingPoint.y - descentStart.y);
  const wedge = [
    aimingPoint,
    offsetPoint(descentStart, 0, halfHeight),
    offsetPoint(descentStart, 0, -halfHeight),
  ];
  return { type: 'shape', path: createPolygonPath(wedge), fill: 'beam' };
}

function drawCone(apex: Point, { topY }: ProfileScale): DrawingElement {
  const cone = [apex, { x: apex.x - CONE_HALF_WIDTH, y: topY }, { x: apex.x + CONE_HALF_WIDTH, y: topY }];
  return { type: 'shape', path: createPolygonPath(cone), fill: 'beam' };
}

export function drawNavaid(drawing: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  const { type, distanceNm } = drawing.navaid;
  if (type === 'glideslope') return [drawGlideslopeBeam(scale)];

  const y = type === 'satellite' ? SATELLITE_Y : scale.groundY - SYMBOL_RADIUS - 3;
  const center = { x: scale.getX(distanceNm), y };
  const symbol: DrawingElement[] = [
    { type: 'shape', path: createCirclePath(center, SYMBOL_RADIUS + 2), fill: 'surface' },
    { type: 'shape', path: createSymbolPath(type, center), stroke: STROKES.symbol },
    { type: 'obstacle', rect: createCenteredRect(center, 2 * SYMBOL_RADIUS, 2 * SYMBOL_RADIUS) },
  ];
  if (type === 'satellite') {
    return [
      ...symbol,
      {
        type: 'label',
        text: 'GPS',
        role: 'note',
        anchors: [center],
        directions: ['left'],
        gap: SYMBOL_RADIUS + 7,
      },
    ];
  }
  if (type === 'vor') return [{ type: 'guide', x: center.x, topY: scale.topY, bottomY: y }, ...symbol];
  return type === 'ndb' ? [drawCone(center, scale), ...symbol] : symbol;
}
