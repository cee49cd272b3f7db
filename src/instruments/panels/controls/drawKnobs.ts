import { drawPrintedLabels } from './drawPrintedLabels';
import type { KnobAppearance, RotaryAppearance } from '../../../domain/flightDeck/appearance';
import { clampValue } from '../../../domain/geometry/clampValue';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import { expandRect, getCenter, type Rect } from '../../../domain/geometry/rect';
import { createArcPath, createCapsulePath, createCirclePath, createLinePath } from '../../paths';
import { getPositionIndex, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape, type TextShape } from '../shapes';
import { drawText, LABEL_SIZE, measureTextHeight, measureTextWidth } from '../text';

const TICK_START = 1.3;
const TICK_END = 2.6;
const TICK_LABEL_GAP = 0.8;

interface Tick {
  angleDeg: number;
  text: string;
}

/** Places the text so that its nearest edge, not its centre, faces the tick. */
function drawTickLabel({ angleDeg, text }: Tick, frame: Rect): TextShape[] {
  const lines = text.split('\n');
  const halfWidth = Math.max(...lines.map((line) => measureTextWidth(line, LABEL_SIZE))) / 2;
  const halfHeight = measureTextHeight(lines.length, LABEL_SIZE) / 2;
  const direction = getPolarPoint({ x: 0, y: 0 }, 1.6, angleDeg);
  const edgePoint = getPolarPoint(getCenter(frame), frame.width / 2 + TICK_END + TICK_LABEL_GAP, angleDeg);
  return drawText(
    text,
    offsetPoint(
      edgePoint,
      clampValue(direction.x, -1, 1) * halfWidth,
      clampValue(direction.y, -1, 1) * halfHeight,
    ),
  );
}

/** A grey skirt under a grip whose black line points to `angleDeg`. */
function drawPointerKnob(frame: Rect, angleDeg: number): PanelShape[] {
  const center = getCenter(frame);
  const radius = frame.width / 2;
  const createGripPath = (deltaX: number, deltaY: number, inset: number): string => {
    const gripCenter = offsetPoint(center, deltaX, deltaY);
    const tail = getPolarPoint(gripCenter, -radius * 0.56, angleDeg);
    const nose = getPolarPoint(gripCenter, radius * 0.72, angleDeg);
    return createCapsulePath(tail, nose, radius * 0.46 - inset, radius * 0.3 - inset);
  };
  const pointerPath = createLinePath(
    [0.1, 0.92].map((ratio) => getPolarPoint(center, radius * ratio, angleDeg)),
  );
  return [
    fillPath(
      LAYERS.shadow,
      PANEL_COLORS.shadow,
      createCirclePath(offsetPoint(center, 0.7, 1.2), radius + 0.3),
    ),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, radius + 0.25)),
    fillPath(LAYERS.body, PANEL_COLORS.knobShade, createCirclePath(center, radius)),
    fillPath(
      LAYERS.face,
      PANEL_COLORS.knobSkirt,
      createCirclePath(offsetPoint(center, -0.15, -0.25), radius - 0.7),
    ),
    fillPath(LAYERS.handleShadow, PANEL_COLORS.shadow, createGripPath(0.7, 1.1, 0)),
    fillPath(LAYERS.handleBody, PANEL_COLORS.knobShade, createGripPath(0, 0, 0)),
    fillPath(LAYERS.handleFace, PANEL_COLORS.knob, createGripPath(-0.1, -0.15, 0.35)),
    strokePath(LAYERS.handleDetail, PANEL_COLORS.black, 0.9, pointerPath),
  ];
}

function drawDial(
  appearance: RotaryAppearance | KnobAppearance,
  state: ControlState,
  ticks: Tick[],
  angleDeg: number,
): PanelShape[] {
  const { frame } = state;
  const center = getCenter(frame);
  const tickPaths = ticks.map((tick) =>
    createLinePath(
      [TICK_START, TICK_END].map((offset) => getPolarPoint(center, frame.width / 2 + offset, tick.angleDeg)),
    ),
  );
  const tickAngles = ticks.map((tick) => tick.angleDeg);
  const arcPath =
    ticks.length < 2
      ? ''
      : createArcPath(center, frame.width / 2 + TICK_START, Math.min(...tickAngles), Math.max(...tickAngles));
  return [
    strokePath(LAYERS.print, PANEL_COLORS.print, 0.6, arcPath + tickPaths.join('')),
    ...drawPointerKnob(frame, angleDeg),
    ...drawPrintedLabels(
      appearance,
      { ...state, frame: expandRect(frame, TICK_START) },
      ticks.flatMap((tick) => drawTickLabel(tick, frame)),
    ),
  ];
}

export function drawRotary(appearance: RotaryAppearance, state: ControlState): PanelShape[] {
  const { angles, positionLabels } = appearance;
  const ticks = state.control.positions.map(({ label }, index) => ({
    angleDeg: angles[index] ?? 0,
    text: positionLabels?.[index] ?? label,
  }));
  return drawDial(appearance, state, ticks, angles[getPositionIndex(state)] ?? 0);
}

export function drawKnob(appearance: KnobAppearance, state: ControlState): PanelShape[] {
  const { sweep, scale, angles } = appearance;
  const [startAngleDeg, endAngleDeg] = sweep;
  const stepDeg = (endAngleDeg - startAngleDeg) / Math.max(scale.length - 1, 1);
  const ticks = scale.map((text, index) => ({ angleDeg: startAngleDeg + index * stepDeg, text }));
  return drawDial(
    appearance,
    state,
    ticks,
    angles?.[getPositionIndex(state)] ?? (startAngleDeg + endAngleDeg) / 2,
  );
}
