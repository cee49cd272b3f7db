import { DISPLAY_SIZE } from '../../../domain/content/displayGuide';

/** 0 is the left side (engine 1) and 1 is the right side (engine 2). */
export type Side = 0 | 1;
export type Pair<Value> = [left: Value, right: Value];

export const SIDES: Pair<Side> = [0, 1];
export const CENTER_X = DISPLAY_SIZE / 2;

/** Returns the x coordinate that lies `offset` from the centre line on `side`. */
export function getSideX(side: Side, offset: number): number {
  return side === 0 ? CENTER_X - offset : CENTER_X + offset;
}
