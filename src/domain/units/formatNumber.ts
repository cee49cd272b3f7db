/** Formats `value` with comma thousands separators, independent of the device locale. */
export function formatNumber(value: number): string {
  const [integerPart = '', fractionPart] = String(value).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart === undefined ? groupedPart : `${groupedPart}.${fractionPart}`;
}

/** Joins `value` and `unit` with a no-break space, so that a line never wraps between them. */
export function formatQuantity(value: number, unit: string): string {
  return `${formatNumber(value)}\u00A0${unit}`;
}

/** Formats whole `seconds` as minutes and seconds: "1:05". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats `count` with its regular noun: "1 error", "2 errors". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
