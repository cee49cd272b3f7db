/** Returns `count` evenly spaced values from `first` to `last`, both included. */
export function createSeries(first: number, last: number, count: number): number[] {
  const stepCount = Math.max(count - 1, 1);
  return Array.from({ length: count }, (_, index) => first + ((last - first) * index) / stepCount);
}
