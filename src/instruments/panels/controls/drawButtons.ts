import { drawGuard, drawLockWire, GUARD_MARGIN } from './drawGuard';
import { drawLegends } from './drawLegends';
import { drawPrintedLabels } from './drawPrintedLabels';
import type {
  AnnunciatorAppearance,
  PushbuttonAppearance,
  RoundButtonAppearance,
} from '../../../domain/flightDeck/appearance';
import { offsetPoint } from '../../../domain/geometry/offsets';
import { expandRect, getCenter, type Rect } from '../../../domain/geometry/rect';
import { createCirclePath, createRectPath } from '../../paths';
import { isOperated, type ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape } from '../shapes';

/** The black housing of a button or a window, set into the plate. */
export function drawBezel(frame: Rect): PanelShape[] {
  return [
    fillPath(LAYERS.inlay, PANEL_COLORS.plateHighlight, createRectPath(offsetPoint(frame, 0.3, 0.5), 1.4)),
    fillPath(LAYERS.base, PANEL_COLORS.black, createRectPath(frame, 1.2)),
  ];
}

export function drawPushbutton(appearance: PushbuttonAppearance, state: ControlState): PanelShape[] {
  const { frame, position } = state;
  const { guard, isWireLocked, pressedPositionId } = appearance;
  const isPressed = position !== undefined && (position.isMomentary || position.id === pressedPositionId);
  const face = expandRect(frame, isPressed ? -1.9 : -1.5);
  const edge = isPressed ? offsetPoint(face, 0.2, 0.3) : offsetPoint(expandRect(face, 0.35), -0.15, -0.25);
  const isGuardOpen = isOperated(state);
  const isHidden = !isGuardOpen && (guard === 'redFlap' || guard === 'blackFlap');
  return [
    ...drawBezel(frame),
    ...(isPressed
      ? []
      : [fillPath(LAYERS.shadow, PANEL_COLORS.shadow, createRectPath(offsetPoint(frame, 0.7, 1.2), 1.6))]),
    fillPath(LAYERS.body, PANEL_COLORS.blackEdge, createRectPath(edge, 0.9)),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, createRectPath(face, 0.7)),
    ...(isHidden ? [] : drawLegends(appearance, face, state)),
    ...(guard ? drawGuard(guard, frame, isGuardOpen) : []),
    ...(isWireLocked && !isGuardOpen ? drawLockWire(frame) : []),
    ...drawPrintedLabels(appearance, guard ? { ...state, frame: expandRect(frame, GUARD_MARGIN) } : state),
  ];
}

export function drawAnnunciator(appearance: AnnunciatorAppearance, state: ControlState): PanelShape[] {
  const face = expandRect(state.frame, -1);
  return [
    ...drawBezel(state.frame),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, createRectPath(face, 0.5)),
    ...drawLegends(appearance, face, state),
    ...drawPrintedLabels(appearance, state),
  ];
}

export function drawRoundButton(appearance: RoundButtonAppearance, state: ControlState): PanelShape[] {
  const center = getCenter(state.frame);
  const radius = state.frame.width / 2;
  const isPressed = isOperated(state);
  const capRadius = radius * (isPressed ? 0.56 : 0.7);
  const shadowCenter = isPressed ? center : offsetPoint(center, 0.5, 0.9);
  return [
    fillPath(LAYERS.shadow, PANEL_COLORS.shadow, createCirclePath(shadowCenter, radius + 0.2)),
    fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(center, radius)),
    fillPath(
      LAYERS.body,
      PANEL_COLORS.metalShade,
      createCirclePath(offsetPoint(center, -0.15, -0.3), capRadius + 0.15),
    ),
    fillPath(LAYERS.face, PANEL_COLORS.blackFace, createCirclePath(center, capRadius)),
    ...drawPrintedLabels(appearance, state),
  ];
}
