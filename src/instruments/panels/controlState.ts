import type { Control, ControlPosition, ControlPositions } from '../../domain/flightDeck/panel';
import type { Rect } from '../../domain/geometry/rect';

/** What a control's drawing depends on, besides its appearance. */
export interface ControlState {
  control: Control;
  /** In deck coordinates. */
  frame: Rect;
  isMirrored: boolean;
  /** Absent when the control is at rest and has no default position. */
  position?: ControlPosition;
}

export function getCurrentPosition(
  control: Control,
  positions: ControlPositions,
): ControlPosition | undefined {
  const positionId = positions[control.id] ?? control.defaultPositionId;
  return control.positions.find(({ id }) => id === positionId);
}

/** Returns -1 when the control has no current position. */
export function getPositionIndex({ control, position }: ControlState): number {
  return position ? control.positions.indexOf(position) : -1;
}

/** True in every position but the default one. */
export function isOperated({ control, position }: ControlState): boolean {
  return position?.id !== control.defaultPositionId;
}

export function isLegendLit({ position }: ControlState, legend: string): boolean {
  return position?.litLegends?.includes(legend) ?? false;
}
