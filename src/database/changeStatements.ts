export interface Statement {
  execute: () => Promise<unknown>;
}

/** The widest table has 9 columns, and SQLite allows 32,766 parameters in a statement. */
const BATCH_ROW_COUNT = 1000;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}

/** Compares two collections by reference. Returns a statement for each removed entry and each batch of changed ones. */
export function getChangeStatements<Value>(
  previous: Record<string, Value>,
  next: Record<string, Value>,
  createReplace: (values: Value[]) => Statement | Statement[],
  createDelete: (value: Value) => Statement,
): Statement[] {
  if (previous === next) return [];
  const removedKeys = Object.keys(previous).filter((key) => !(key in next));
  const changedKeys = Object.keys(next).filter((key) => previous[key] !== next[key]);
  return [
    ...removedKeys.map((key) => createDelete(previous[key] as Value)),
    ...splitIntoBatches(changedKeys.map((key) => next[key] as Value)).flatMap(createReplace),
  ];
}
