/** Defers `createValue` to the first call, so that no index is built at app start-up. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
