import { PANEL_COLORS } from './panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from './shapes';
import type { BreakersMarking, LampMarking } from '../../domain/flightDeck/appearance';
import { offsetPoint } from '../../domain/geometry/offsets';
import { getPolarPoint } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import { createArcPath, createCirclePath, createLinePath } from '../paths';

const SCREW_RADIUS = 2.3;
const BREAKER_RADIUS = 6;

export function drawScrew(center: Point, isRecessed = false): PanelShape[] {
  // Derived from the coordinates, so that slots differ between screws but not between renders.
  const slotAngleDeg = center.x * 37 + center.y * 53;
  const slotEnds = [-1, 1].map((side) => getPolarPoint(center, side * (SCREW_RADIUS - 0.4), slotAngleDeg));
  return [
    ...(isRecessed
      ? [fillPath(LAYERS.inlay, PANEL_COLORS.seam, createCirclePath(center, SCREW_RADIUS + 1.6))]
      : []),
    fillPath(
      LAYERS.base,
      PANEL_COLORS.plateShade,
      createCirclePath(offsetPoint(center, 0.1, 0.2), SCREW_RADIUS + 0.6),
    ),
    fillPath(LAYERS.face, PANEL_COLORS.plateHighlight, createCirclePath(center, SCREW_RADIUS)),
    strokePath(LAYERS.detail, PANEL_COLORS.seam, 0.6, createLinePath(slotEnds)),
  ];
}

export function drawLamp({ x, y, radius }: LampMarking): PanelShape[] {
  const center = { x, y };
  return [
    fillPath(
      LAYERS.shadow,
      PANEL_COLORS.shadow,
      createCirclePath(offsetPoint(center, radius * 0.05, radius * 0.09), radius),
    ),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, radius)),
    fillPath(
      LAYERS.body,
      PANEL_COLORS.blackEdge,
      createCirclePath(offsetPoint(center, -radius * 0.02, -radius * 0.03), radius * 0.86),
    ),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, createCirclePath(center, radius * 0.82)),
    fillPath(LAYERS.detail, PANEL_COLORS.black, createCirclePath(center, radius * 0.6)),
    fillPath(LAYERS.handleBody, PANEL_COLORS.metalShade, createCirclePath(center, radius * 0.5)),
    strokePath(LAYERS.handleDetail, PANEL_COLORS.metal, 0.6, createArcPath(center, radius * 0.38, 285, 345)),
  ];
}

export function drawBreakers({ x, y, pitch, pattern }: BreakersMarking): PanelShape[] {
  return [...pattern].flatMap((code, index) => {
    const center = { x: x + index * pitch, y };
    if (code === '.') {
      return [fillPath(LAYERS.face, PANEL_COLORS.plateHighlight, createCirclePath(center, BREAKER_RADIUS))];
    }
    const capColor = code === 'g' ? PANEL_COLORS.breakerGreen : PANEL_COLORS.blackFace;
    return [
      fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, BREAKER_RADIUS + 2)),
      fillPath(
        LAYERS.body,
        PANEL_COLORS.metalShade,
        createCirclePath(offsetPoint(center, -0.3, -0.4), BREAKER_RADIUS),
      ),
      fillPath(LAYERS.face, capColor, createCirclePath(center, BREAKER_RADIUS)),
    ];
  });
}
