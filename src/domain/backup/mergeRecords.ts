/** What happens to the records of a backup. `kept` counts those for which the device's own record stays. */
export interface MergeCounts {
  added: number;
  updated: number;
  kept: number;
}

export interface MergeResult<Value> {
  value: Value;
  counts: MergeCounts;
}

/**
 * Adds each of `incomingRecords` whose key is new, and replaces a stored record only if `isNewer`. Returns
 * `storedRecords` itself if nothing changes.
 */
export function mergeRecords<Value>(
  storedRecords: Record<string, Value>,
  incomingRecords: Value[],
  getKey: (record: Value) => string,
  isNewer: (incoming: Value, stored: Value) => boolean = () => false,
): MergeResult<Record<string, Value>> {
  const records = new Map(Object.entries(storedRecords));
  const counts = { added: 0, updated: 0, kept: 0 };
  for (const incoming of incomingRecords) {
    const key = getKey(incoming);
    const stored = records.get(key);
    if (stored && !isNewer(incoming, stored)) {
      counts.kept++;
    } else {
      counts[stored ? 'updated' : 'added']++;
      records.set(key, incoming);
    }
  }
  return {
    value: counts.kept === incomingRecords.length ? storedRecords : Object.fromEntries(records),
    counts,
  };
}
