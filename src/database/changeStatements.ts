export interface Statement {
  execute: () => Promise<unknown>;
}

/** Compares two collections by reference, and returns a statement for each removed or changed entry. */
export function getChangeStatements<Value>(
  previous: Record<string, Value>,
  next: Record<string, Value>,
  createReplace: (value: Value, key: string) => Statement | Statement[],
  createDelete: (key: string, value: Value) => Statement,
): Statement[] {
  if (previous === next) return [];
  const removedKeys = Object.keys(previous).filter((key) => !(key in next));
  const changedKeys = Object.keys(next).filter((key) => previous[key] !== next[key]);
  return [
    ...removedKeys.map((key) => createDelete(key, previous[key] as Value)),
    ...changedKeys.flatMap((key) => createReplace(next[key] as Value, key)),
  ];
}
