/** Settles as `promise` does, or resolves to `fallback` after `timeoutMs`. */
export function resolveWithin<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: Value,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
