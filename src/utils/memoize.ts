/** Returns `compute` with an unbounded cache of its results, keyed by its argument. */
export function memoize<Key, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
