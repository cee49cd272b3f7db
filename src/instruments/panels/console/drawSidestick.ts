import { drawActionCue, drawDirectionCue } from './drawParts';
import { createLocalSpace, type LocalSpace } from './localSpace';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import { getCenter } from '../../../domain/geometry/rect';
import { createCapsulePath, createCirclePath } from '../../paths';
import type { ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';

// The captain's stick, in a frame 130 units wide that starts under the head. The first officer's is its mirror image.
const UNIT_COUNT = 130;
const PIVOT = { x: 65, y: 100 };

/** By position id: the directions of movement, and the distance that the head moves. */
const DEFLECTIONS: Record<string, { anglesDeg: number[]; distance: number }> = {
  forward: { anglesDeg: [0], distance: 10 },
  back: { anglesDeg: [180], distance: 12 },
  'full-back': { anglesDeg: [180], distance: 24 },
  left: { anglesDeg: [270], distance: 20 },
  right: { anglesDeg: [90], distance: 20 },
  'full-travel': { anglesDeg: [0, 90, 180, 270], distance: 0 },
};
const NO_DEFLECTION = { anglesDeg: [], distance: 0 };

function drawBoot({ toRectPath }: LocalSpace): PanelShape[] {
  return [
    fillPath(LAYERS.shadow, PANEL_COLORS.shadow, toRectPath(2, 44, 130, 120, 14)),
    fillPath(LAYERS.base, PANEL_COLORS.knobShade, toRectPath(0, 40, 130, 120, 14)),
    fillPath(LAYERS.body, PANEL_COLORS.plateHighlight, toRectPath(2, 41, 126, 115, 13)),
    fillPath(LAYERS.face, PANEL_COLORS.plate, toRectPath(13, 52, 104, 96, 11)),
    fillPath(LAYERS.detail, PANEL_COLORS.plateHighlight, toRectPath(24, 61, 82, 76, 9)),
    fillPath(LAYERS.handleShadow, PANEL_COLORS.blackEdge, toRectPath(37, 74, 56, 50, 7)),
  ];
}

function drawStick(base: LocalSpace, head: LocalSpace): PanelShape[] {
  const createOutlinePath = (inset: number): string =>
    createCapsulePath(base.toPoint(PIVOT.x, PIVOT.y), head.toPoint(63, 30), 15 - inset, 18 - inset) +
    createCapsulePath(head.toPoint(63, 30), head.toPoint(58, -24), 18 - inset, 24 - inset) +
    createCapsulePath(head.toPoint(60, -28), head.toPoint(90, -16), 21 - inset, 14 - inset) +
    createCapsulePath(head.toPoint(64, 20), head.toPoint(90, -16), 16 - inset, 14 - inset);
  const glintPath = createCapsulePath(base.toPoint(58, 92), head.toPoint(54, 16), 1.2, 2.2);
  return [
    fillPath(LAYERS.handleBase, PANEL_COLORS.black, createOutlinePath(0)),
    fillPath(LAYERS.handleBody, PANEL_COLORS.blackFace, createOutlinePath(1.8)),
    fillPath(
      LAYERS.handleFace,
      PANEL_COLORS.blackEdge,
      glintPath + head.toCirclePath(57, -24, 15) + head.toCirclePath(90, -16, 9.5),
    ),
    fillPath(LAYERS.handleDetail, PANEL_COLORS.blackFace, head.toCirclePath(57.4, -23.4, 13.6)),
    fillPath(LAYERS.handleDetail, PANEL_COLORS.red, head.toCirclePath(90, -16, 7.5)),
  ];
}

/** Includes the takeover button, which moves with the head. */
export function drawSidestick({ frame, isMirrored, position }: ControlState): PanelShape[] {
  const { anglesDeg, distance } = DEFLECTIONS[position?.id ?? ''] ?? NO_DEFLECTION;
  const base = createLocalSpace(frame, UNIT_COUNT, isMirrored);
  const shift = getPolarPoint({ x: 0, y: 0 }, distance, anglesDeg[0] ?? 0);
  const head = createLocalSpace(offsetPoint(frame, shift.x, shift.y), UNIT_COUNT, isMirrored);
  return [
    ...drawBoot(base),
    ...drawStick(base, head),
    ...anglesDeg.map((angleDeg) =>
      drawDirectionCue(getPolarPoint(base.toPoint(PIVOT.x, PIVOT.y), 48, angleDeg), angleDeg),
    ),
  ];
}

/** Rings the button that `drawSidestick` draws, in the positions "push" and "hold". */
export function drawTakeoverButton({ frame, position }: ControlState): PanelShape[] {
  const isPressed = position?.id === 'push' || position?.id === 'hold';
  return isPressed ? [drawActionCue(createCirclePath(getCenter(frame), frame.width / 2))] : [];
}
