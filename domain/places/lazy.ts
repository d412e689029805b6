/** Puts off building something until it is first asked for, and then keeps it. */
export function lazy<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
