/** Returns `compute` with an unbounded cache, keyed by its argument. An undefined result is not cached. */
export function memoizeFunction<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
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
