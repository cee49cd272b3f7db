import type { DisplayColor } from '../displayDrawing';

export interface ValueRange {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min && value <= max;
}

/** The colour of a value or a symbol. */
export function getStatusColor(isNormal: boolean): DisplayColor {
  return isNormal ? 'green' : 'amber';
}

/** The colour of a component's name. */
export function getLabelColor(isNormal: boolean): DisplayColor {
  return isNormal ? 'white' : 'amber';
}

export function getExceedanceColor(value: number, amberLimit: number, redLimit: number): DisplayColor {
  return value > redLimit ? 'red' : getStatusColor(value <= amberLimit);
}
