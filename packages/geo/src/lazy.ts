/** Builds a value on first use, so that start-up pays for no index. */
export function lazy<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
