import { drawPrintedLabels, drawSideLabel, drawTextAbove, drawTextBelow } from './drawPrintedLabels';
import type { ToggleAppearance, ToggleCap } from '../../../domain/flightDeck/appearance';
import { createCenteredRect, offsetPoint } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import { getCenter, type Point } from '../../../domain/geometry/rect';
import { createCapsulePath, createCirclePath, createPolygonPath, createRectPath } from '../../paths';
import { getPositionIndex, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape, type TextShape } from '../shapes';
import { drawText } from '../text';

const LABEL_GAP = 1.4;

/** Ratios to the radius of the switch. */
const CAP_SIZES: Record<ToggleCap, { width: number; height: number; cornerRadius: number }> = {
  round: { width: 0.72, height: 0.72, cornerRadius: 0.36 },
  flat: { width: 1.1, height: 0.58, cornerRadius: 0.14 },
  wide: { width: 2, height: 0.74, cornerRadius: 0.37 },
};

/** Returns -1 for the first position, 1 for the last, and 0 for the middle one or none. */
function getThrow(positionIndex: number, positionCount: number): number {
  return positionIndex < 0 ? 0 : (2 * positionIndex) / (positionCount - 1) - 1;
}

function drawPositionLabel(
  text: string,
  direction: number,
  appearance: ToggleAppearance,
  state: ControlState,
): TextShape[] {
  const { frame, isMirrored } = state;
  const drawBeside = (isLeft: boolean, deltaY: number): TextShape[] =>
    drawText(text, offsetPoint(getCenter(frame), (isLeft ? -1 : 1) * (frame.width / 2 + LABEL_GAP), deltaY), {
      anchor: isLeft ? 'end' : 'start',
    });
  if (appearance.isHorizontal) {
    return direction === 0 ? drawTextAbove(text, frame) : drawBeside(direction < 0, 0);
  }
  if (appearance.positionLabelSide) {
    return drawBeside(
      (appearance.positionLabelSide === 'left') !== isMirrored,
      direction * frame.height * 0.38,
    );
  }
  if (direction === 0) {
    return drawSideLabel(text, state);
  }
  return direction < 0 ? drawTextAbove(text, frame) : drawTextBelow(text, frame);
}

function drawLever(center: Point, tip: Point, radius: number, cap: ToggleCap): PanelShape[] {
  const { width, height, cornerRadius } = CAP_SIZES[cap];
  const createCapPath = (deltaX: number, deltaY: number, inset: number): string =>
    createRectPath(
      createCenteredRect(offsetPoint(tip, deltaX, deltaY), width * radius - inset, height * radius - inset),
      cornerRadius * radius,
    );
  const dotOffsets = { round: [0], flat: [], wide: [-0.55, 0, 0.55] }[cap];
  const dotsPath = dotOffsets
    .map((offset) => createCirclePath(offsetPoint(tip, offset * radius - 0.15, -0.25), radius * 0.14))
    .join('');
  return [
    fillPath(LAYERS.handleShadow, PANEL_COLORS.shadow, createCapPath(0.6, 0.9, -0.4)),
    fillPath(
      LAYERS.handleBase,
      PANEL_COLORS.metal,
      createCapsulePath(center, tip, radius * 0.17, radius * 0.27),
    ),
    fillPath(LAYERS.handleBody, PANEL_COLORS.metalShade, createCapPath(0, 0, 0)),
    fillPath(LAYERS.handleFace, PANEL_COLORS.knob, createCapPath(-0.15, -0.25, 0.9)),
    fillPath(LAYERS.handleDetail, PANEL_COLORS.metal, dotsPath),
  ];
}

export function drawToggle(appearance: ToggleAppearance, state: ControlState): PanelShape[] {
  const { positions } = state.control;
  const center = getCenter(state.frame);
  const radius = state.frame.width / 2;
  const leverLength = getThrow(getPositionIndex(state), positions.length) * radius * 0.72;
  const tip = getPolarPoint(center, leverLength, appearance.isHorizontal ? 90 : 180);
  const nutCorners = [30, 90, 150, 210, 270, 330].map((angleDeg) =>
    getPolarPoint(center, radius * 0.6, angleDeg),
  );
  const positionTexts = positions.flatMap(({ label }, index) =>
    drawPositionLabel(
      appearance.positionLabels?.[index] ?? label,
      getThrow(index, positions.length),
      appearance,
      state,
    ),
  );
  return [
    fillPath(
      LAYERS.inlay,
      PANEL_COLORS.plateHighlight,
      createCirclePath(offsetPoint(center, 0.3, 0.5), radius),
    ),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, radius)),
    fillPath(
      LAYERS.body,
      PANEL_COLORS.blackFace,
      createCirclePath(offsetPoint(center, 0.2, 0.4), radius * 0.84),
    ),
    fillPath(LAYERS.face, PANEL_COLORS.blackEdge, createPolygonPath(nutCorners)),
    fillPath(LAYERS.detail, PANEL_COLORS.black, createCirclePath(center, radius * 0.36)),
    ...drawLever(center, tip, radius, appearance.cap ?? 'round'),
    ...drawPrintedLabels(appearance, state, positionTexts),
  ];
}
