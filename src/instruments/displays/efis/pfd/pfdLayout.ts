import type { TargetSource } from './pfdProps';
import { clampValue } from '../../../../domain/geometry/clampValue';
import type { Point, Rect } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import { interpolateOffset, type ScaleStops } from '../drawing/scales';

/** The aircraft symbol. Every tape has its reference line at this height. */
export const PFD_CENTER: Point = { x: 260, y: 305 };
export const SPHERE_RADIUS = 156;
export const SPHERE_HALF_WIDTH = 139;
/** The pitch scale is visible this far above and below the aircraft symbol. */
export const PITCH_WINDOW_HALF_HEIGHT = 117;
export const TAPE_HALF_HEIGHT = 158;
export const TAPE_TOP = PFD_CENTER.y - TAPE_HALF_HEIGHT;
export const TAPE_BOTTOM = PFD_CENTER.y + TAPE_HALF_HEIGHT;
export const UNITS_PER_HEADING_DEG = 5.7;
export const TARGET_COLORS: Record<TargetSource, DisplayColor> = { managed: 'magenta', selected: 'cyan' };

const PITCH_STOPS: ScaleStops = [
  [-90, -316],
  [-30, -140],
  [-20, -106],
  [-15, -88],
  [-10, -65],
  [20, 130],
  [30, 180],
  [90, 380],
];
const VERTICAL_SPEED_STOPS: ScaleStops = [
  [0, 0],
  [1000, 101],
  [2000, 139],
  [6000, 176],
];

/** Returns the distance of a pitch angle above the horizon. The scale is compressed at its ends. */
export function getPitchOffset(pitchDeg: number): number {
  return interpolateOffset(PITCH_STOPS, pitchDeg);
}

export function getVerticalSpeedY(verticalSpeedFpm: number): number {
  return (
    PFD_CENTER.y -
    Math.sign(verticalSpeedFpm) * interpolateOffset(VERTICAL_SPEED_STOPS, Math.abs(verticalSpeedFpm))
  );
}

export function getSpeedY(speedKt: number, airspeedKt: number): number {
  return PFD_CENTER.y - (speedKt - airspeedKt) * 3.75;
}

export function isOnTape(y: number): boolean {
  return y >= TAPE_TOP && y <= TAPE_BOTTOM;
}

export function clampToTape(y: number): number {
  return clampValue(y, TAPE_TOP, TAPE_BOTTOM);
}

/** Returns the baseline of a target's figure, beyond the end of the tape that `y` has passed. */
export function getOffTapeBaseline(y: number): number {
  return y < TAPE_TOP ? TAPE_TOP - 6 : TAPE_BOTTOM + 22;
}

/** Returns the areas that hide labels and symbols overhanging the ends of a tape. */
export function getTapeCovers(x: number, width: number): Rect[] {
  const height = 40;
  return [TAPE_TOP - height, TAPE_BOTTOM].map((y) => ({ x, y, width, height }));
}
