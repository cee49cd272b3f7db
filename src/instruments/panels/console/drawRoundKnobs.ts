import { createArcArrowPath, createFlutedPath, createTicksPath } from './dialPaths';
import { drawActionCue, drawPrintedPath, GRIP_TEXT_STYLE, STROKE_WIDTHS } from './drawParts';
import type {
  AudioKnobsAppearance,
  DimmerAppearance,
  PushPullKnobAppearance,
} from '../../../domain/flightDeck/consoleAppearance';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { getPolarPoint } from '../../../domain/geometry/polar';
import { expandRect, getCenter, type Point } from '../../../domain/geometry/rect';
import { createSeries } from '../../../domain/geometry/series';
import { createArcPath, createCirclePath, createPolygonPath } from '../../paths';
import { drawPrintedLabels } from '../controls/drawPrintedLabels';
import { isOperated, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';
import { drawText } from '../text';

const TRIANGLE_COLOR = '#1F6FC4';
const RING_SETTING_ANGLE_DEG = 38;
const AUDIO_KNOB_RADIUS = 5;

/** By position id: the cap's size as a ratio to its size at rest, and its height above the skirt. */
const CAP_POSES: Record<string, { scale: number; height: number }> = {
  push: { scale: 0.8, height: 0 },
  pull: { scale: 1.22, height: 2.6 },
  std: { scale: 1.22, height: 2.6 },
};
const REST_POSE = { scale: 1, height: 1.1 };

function drawSkirt(center: Point, radius: number, color: string): PanelShape[] {
  return [
    fillPath(LAYERS.shadow, PANEL_COLORS.shadow, createCirclePath(offsetPoint(center, 0.6, 1), radius)),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, radius)),
    fillPath(LAYERS.face, color, createCirclePath(center, radius - 0.4)),
  ];
}

function drawCap(center: Point, radius: number, fluteCount: number, height: number): PanelShape[] {
  return [
    fillPath(
      LAYERS.handleShadow,
      PANEL_COLORS.shadow,
      createCirclePath(offsetPoint(center, height * 0.6, height), radius + 0.4),
    ),
    fillPath(LAYERS.handleBase, PANEL_COLORS.metalShade, createFlutedPath(center, radius + 0.3, fluteCount)),
    fillPath(LAYERS.handleBody, PANEL_COLORS.knobSkirt, createFlutedPath(center, radius, fluteCount)),
    fillPath(
      LAYERS.handleFace,
      PANEL_COLORS.knob,
      createCirclePath(offsetPoint(center, -0.1, -0.2), radius * 0.8),
    ),
  ];
}

function drawTurnCue({ frame, position }: ControlState): PanelShape[] {
  const path = createArcArrowPath(getCenter(frame), frame.width * 0.43, -110, 110);
  return position?.id === 'turn' ? [drawActionCue(path)] : [];
}

function drawRingScale(
  [leftLabel, rightLabel]: [string, string],
  center: Point,
  radius: number,
): PanelShape[] {
  const angleDeg = RING_SETTING_ANGLE_DEG;
  return [
    drawPrintedPath(createTicksPath(center, radius + 1, radius + 3, [-angleDeg, angleDeg])),
    strokePath(
      LAYERS.detail,
      PANEL_COLORS.print,
      STROKE_WIDTHS.regular,
      createTicksPath(center, radius * 0.7, radius - 0.6, [angleDeg]),
    ),
    ...drawText(leftLabel, getPolarPoint(center, radius + 6.4, -angleDeg)),
    ...drawText(rightLabel, getPolarPoint(center, radius + 6.4, angleDeg)),
  ];
}

export function drawPushPullKnob(appearance: PushPullKnobAppearance, state: ControlState): PanelShape[] {
  const { cap, legend = '', ringLabels } = appearance;
  const { frame, position } = state;
  const center = getCenter(frame);
  const radius = frame.width / 2 - 1;
  const pose = CAP_POSES[position?.id ?? ''] ?? REST_POSE;
  const capRadius = radius * 0.7 * pose.scale;
  const trianglePath = createPolygonPath(
    [0, 120, 240].map((angleDeg) => getPolarPoint(center, capRadius * 0.55, angleDeg)),
  );
  return [
    drawPrintedPath(createCirclePath(center, radius + 0.8)),
    ...drawSkirt(center, radius, ringLabels ? PANEL_COLORS.blackFace : PANEL_COLORS.knobShade),
    ...drawCap(center, capRadius, cap === 'plain' ? 20 : 8, pose.height),
    ...(cap === 'triangle'
      ? [strokePath(LAYERS.handleDetail, TRIANGLE_COLOR, STROKE_WIDTHS.regular, trianglePath)]
      : []),
    ...drawText(legend, center, { ...GRIP_TEXT_STYLE, color: PANEL_COLORS.black, size: capRadius * 0.46 }),
    ...(ringLabels ? drawRingScale(ringLabels, center, radius) : []),
    ...drawTurnCue(state),
    ...drawPrintedLabels(appearance, state),
  ];
}

export function drawDimmer(appearance: DimmerAppearance, state: ControlState): PanelShape[] {
  const { frame, position } = state;
  const center = getCenter(frame);
  const radius = frame.width / 2;
  const pointerAngleDeg = position?.id === 'off' ? -135 : 80;
  const labelY = center.y + radius + 0.6;
  return [
    drawPrintedPath(createArcArrowPath(center, radius + 1.8, -118, 116)),
    ...drawSkirt(center, radius, PANEL_COLORS.knobShade),
    ...drawCap(center, radius * 0.72, 12, REST_POSE.height),
    strokePath(
      LAYERS.handleDetail,
      PANEL_COLORS.black,
      0.9,
      createTicksPath(center, radius * 0.15, radius * 0.9, [pointerAngleDeg]),
    ),
    ...drawTurnCue(state),
    ...drawText('OFF', { x: center.x - radius * 0.7, y: labelY }, { anchor: 'end' }),
    ...drawText(appearance.endLabel, { x: center.x + radius * 0.7, y: labelY }, { anchor: 'start' }),
    ...drawPrintedLabels(appearance, { ...state, frame: expandRect(frame, 2) }),
  ];
}

/** The knobs stand out and are turned up in every position but the default one. */
export function drawAudioKnobs({ labels }: AudioKnobsAppearance, state: ControlState): PanelShape[] {
  const { frame } = state;
  const radius = AUDIO_KNOB_RADIUS;
  const isReleased = isOperated(state);
  return createSeries(frame.x + radius, frame.x + frame.width - radius, labels.length).flatMap((x, index) => {
    const center = { x, y: getCenter(frame).y };
    return [
      ...drawSkirt(center, radius, isReleased ? PANEL_COLORS.knobSkirt : PANEL_COLORS.metalShade),
      strokePath(
        LAYERS.detail,
        PANEL_COLORS.knobShade,
        STROKE_WIDTHS.regular,
        createArcPath(center, radius - 1.2, -110, 20),
      ),
      strokePath(
        LAYERS.handleDetail,
        PANEL_COLORS.print,
        STROKE_WIDTHS.bold,
        createTicksPath(center, 0, radius - 1.4, [isReleased ? 60 : 0]),
      ),
      ...drawText(labels[index] ?? '', offsetPoint(center, 0, -radius - 3.2)),
    ];
  });
}
