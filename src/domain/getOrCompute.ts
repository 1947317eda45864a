interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function getOrCompute<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  computeValue: () => Value,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) {
    return cachedValue;
  }
  const value = computeValue();
  cache.set(key, value);
  return value;
}
