export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the two neighbours of `key` in `rows`, which ascend. `fraction` is outside 0 to 1 beyond the ends. */
export function findInterval<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => number,
  key: number,
): { lower: Row; upper: Row; fraction: number } {
  const foundIndex = rows.findIndex((row, index) => index > 0 && getKey(row) >= key);
  const upperIndex = foundIndex < 0 ? rows.length - 1 : foundIndex;
  const upper = rows[upperIndex];
  if (upper === undefined) throw new Error('rows is empty');
  const lower = rows[upperIndex - 1] ?? upper;
  const span = getKey(upper) - getKey(lower);
  return { lower, upper, fraction: span === 0 ? 0 : (key - getKey(lower)) / span };
}
