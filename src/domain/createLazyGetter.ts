/** Returns a function that calls `createValue` at its first call and then returns that value. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
