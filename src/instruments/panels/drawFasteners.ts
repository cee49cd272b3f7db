import { PANEL_COLORS } from './panelColors';
import { createCirclePath, createLinePath, getPolarPoint, offsetPoint } from './paths';
import { fillPath, LAYERS, strokePath, type PanelShape } from './shapes';
import type { BreakersMarking } from '../../domain/flightDeck/appearance';
import type { Point } from '../../domain/geometry/rect';

const SCREW_RADIUS = 2.6;
export const BREAKER_RADIUS = 5;

const BREAKER_COLLAR_COLORS: Record<string, string> = {
  g: '#2E9460',
  b: PANEL_COLORS.blackEdge,
  r: PANEL_COLORS.red,
};

export function drawScrew(center: Point): PanelShape[] {
  // Derived from the coordinates, so that slots differ between screws but not between renders.
  const slotAngleDeg = center.x * 37 + center.y * 53;
  const slotEnds = [-1, 1].map((side) => getPolarPoint(center, side * (SCREW_RADIUS - 0.7), slotAngleDeg));
  return [
    fillPath(
      LAYERS.base,
      PANEL_COLORS.plateShade,
      createCirclePath(offsetPoint(center, 0.1, 0.2), SCREW_RADIUS + 0.4),
    ),
    fillPath(LAYERS.face, PANEL_COLORS.plateHighlight, createCirclePath(center, SCREW_RADIUS - 0.3)),
    strokePath(LAYERS.detail, PANEL_COLORS.seam, 0.6, createLinePath(slotEnds)),
  ];
}

export function drawBreakers({ x, y, pitch, pattern }: BreakersMarking): PanelShape[] {
  return [...pattern].flatMap((code, index) => {
    const center = { x: x + index * pitch, y };
    const collarColor = BREAKER_COLLAR_COLORS[code];
    if (collarColor === undefined) {
      return [fillPath(LAYERS.base, PANEL_COLORS.plateShade, createCirclePath(center, BREAKER_RADIUS - 1))];
    }
    return [
      fillPath(
        LAYERS.shadow,
        PANEL_COLORS.shadow,
        createCirclePath(offsetPoint(center, 0.7, 1.2), BREAKER_RADIUS),
      ),
      fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, BREAKER_RADIUS)),
      fillPath(LAYERS.body, collarColor, createCirclePath(center, BREAKER_RADIUS - 0.6)),
      fillPath(LAYERS.face, PANEL_COLORS.blackFace, createCirclePath(center, BREAKER_RADIUS - 2.2)),
    ];
  });
}
