/** `[value, offset]` pairs in ascending order of value. */
export type ScaleStops = [[number, number], ...[number, number][]];

/** Returns the multiples of `step` that lie within `halfRange` of `centerValue`, in ascending order. */
export function listTickValues(centerValue: number, halfRange: number, step: number): number[] {
  const firstIndex = Math.ceil((centerValue - halfRange) / step);
  const lastIndex = Math.floor((centerValue + halfRange) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Interpolates linearly between `stops`. A value beyond either end gets the offset of that end. */
export function interpolateOffset(stops: ScaleStops, value: number): number {
  let [previousValue, previousOffset] = stops[0];
  if (value <= previousValue) return previousOffset;
  for (const [stopValue, stopOffset] of stops) {
    if (value <= stopValue) {
      const fraction = (value - previousValue) / (stopValue - previousValue);
      return previousOffset + fraction * (stopOffset - previousOffset);
    }
    [previousValue, previousOffset] = [stopValue, stopOffset];
  }
  return previousOffset;
}
