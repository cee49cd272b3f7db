/** Caches one result for each `key` object, valid while `dependencies` keep their identity. */
export function createMemo<Result>(): (
  key: object,
  dependencies: unknown[],
  compute: () => Result,
) => Result {
  const cache = new WeakMap<object, { dependencies: unknown[]; result: Result }>();
  return (key, dependencies, compute) => {
    const entry = cache.get(key);
    if (entry?.dependencies.every((dependency, index) => dependency === dependencies[index]))
      return entry.result;
    const result = compute();
    cache.set(key, { dependencies, result });
    return result;
  };
}
