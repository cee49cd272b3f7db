export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

const STEP_MULTIPLES = [1, 2, 5, 10];

/** Returns an axis from `min` to `max` with at most `maxTickCount` + 1 ticks at round values. */
export function createAxis(min: number, max: number, maxTickCount: number): Axis {
  const minStep = (max - min) / maxTickCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) ?? 1);
  const ticks: number[] = [];
  for (let index = Math.ceil(min / step); index * step <= max; index++) ticks.push(index * step);
  return { min, max, ticks };
}

/** Returns the position of `value`: 0 at the minimum of `axis` and 1 at its maximum. */
export function getAxisFraction({ min, max }: Axis, value: number): number {
  return (value - min) / (max - min);
}
