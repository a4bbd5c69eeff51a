/** Returns null for text that is not JSON or whose value fails `isValid`. */
export function parseStoredJson<Value>(
  json: string,
  isValid: (value: unknown) => value is Value,
): Value | null {
  try {
    const value: unknown = JSON.parse(json);
    return isValid(value) ? value : null;
  } catch {
    return null;
  }
}
