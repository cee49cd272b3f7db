import { roundCorners } from './curves';
import { drawLine } from './drawLines';
import { MARGIN, RUNWAY_LENGTH_NM, type DrawingElement } from './elements';
import type { ProfileScale } from './profileScale';
import type { ProfileDrawing } from '../../domain/content/approach';
import { getCenter } from '../../domain/geometry/rect';
import { createCirclePath, createLinePath, createPolygonPath, createRectPath } from '../paths';

const GROUND_THICKNESS = 5;
const APPROACH_LIGHTS_LENGTH_NM = 0.49;
const LAMP_SPACING = 6;
const MODE_BAND_HEIGHT = 22;
const MODE_SPACING = 2;
/** Ridges: the fraction of the distance from the left edge to the threshold, and the height in dp. */
const TERRAIN = [
  [0, 9],
  [0.1, 17],
  [0.22, 5],
  [0.33, 12],
  [0.46, 2],
  [0.56, 6],
  [0.68, 0],
  [1, 0],
] as const;

export function drawTerrain({ groundY, getX }: ProfileScale): DrawingElement[] {
  const thresholdX = getX(0);
  const runwayRect = {
    x: thresholdX,
    y: groundY,
    width: getX(-RUNWAY_LENGTH_NM) - thresholdX,
    height: GROUND_THICKNESS,
  };
  const ridges = TERRAIN.map(([fraction, height]) => ({
    x: MARGIN + fraction * (thresholdX - MARGIN),
    y: groundY - height,
  }));
  const bottomY = groundY + GROUND_THICKNESS;
  const outline = [...roundCorners(ridges, 14), { x: thresholdX, y: bottomY }, { x: MARGIN, y: bottomY }];
  return [
    { type: 'shape', path: createPolygonPath(outline), fill: 'border' },
    { type: 'shape', path: createRectPath(runwayRect, 1), fill: 'text' },
    { type: 'obstacle', rect: { ...runwayRect, x: 0, width: runwayRect.x + runwayRect.width } },
  ];
}

export function drawApproachLights({ groundY, getX }: ProfileScale): DrawingElement[] {
  const lampCount = Math.round((getX(0) - getX(APPROACH_LIGHTS_LENGTH_NM)) / LAMP_SPACING);
  const lamps = Array.from({ length: lampCount }, (_, index) => ({
    x: getX(0) - (index + 0.5) * LAMP_SPACING,
    y: groundY - 3,
  }));
  const masts = lamps.map((lamp) => createLinePath([lamp, { x: lamp.x, y: groundY }]));
  return [
    { type: 'shape', path: masts.join(''), stroke: { color: 'outline', width: 1 } },
    { type: 'shape', path: lamps.map((lamp) => createCirclePath(lamp, 1.5)).join(''), fill: 'text' },
  ];
}

export function drawStepDowns({ stepDowns = [] }: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  return stepDowns.flatMap(({ startDistanceNm, endDistanceNm, heightFt }): DrawingElement[] => {
    const [x, y] = [scale.getX(startDistanceNm), scale.getY(heightFt)];
    const width = scale.getX(endDistanceNm) - x;
    const topEdge = [
      { x, y },
      { x: x + width, y },
    ];
    return [
      { type: 'shape', path: createRectPath({ x, y, width, height: scale.groundY - y }), fill: 'border' },
      ...drawLine(topEdge, { color: 'outline', width: 1 }),
    ];
  });
}

export function drawFixes({ fixes }: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  return fixes.flatMap(({ label, distanceNm }): DrawingElement[] => {
    const pathPoint = scale.getPathPoint(distanceNm);
    const foot = { x: pathPoint.x, y: scale.groundY + GROUND_THICKNESS };
    return [
      { type: 'guide', x: foot.x, topY: pathPoint.y, bottomY: scale.groundY },
      { type: 'label', text: label, role: 'note', anchors: [foot], directions: ['below'], gap: 5 },
    ];
  });
}

export function drawModeBand({ modes }: ProfileDrawing, scale: ProfileScale): DrawingElement[] {
  return modes.flatMap(({ label, distanceNm }, index): DrawingElement[] => {
    const nextMode = modes[index + 1];
    const x = scale.getX(distanceNm);
    const endX = nextMode ? scale.getX(nextMode.distanceNm) - MODE_SPACING : scale.width - MARGIN;
    const rect = { x, y: scale.height - MODE_BAND_HEIGHT, width: endX - x, height: MODE_BAND_HEIGHT };
    return [
      { type: 'shape', path: createRectPath(rect, 5), fill: 'surfaceRaised' },
      {
        type: 'label',
        text: label ?? 'Manual',
        role: label ? 'mode' : 'note',
        anchors: [getCenter(rect)],
        directions: ['center'],
        gap: 0,
      },
    ];
  });
}
