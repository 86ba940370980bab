const MAX_CACHE_SIZE = 20_000;

/** Caches `compute` by its argument, for bulk work that repeats few distinct values. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const resultsByKey = new Map<Key, Result>();
  return (key) => {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = compute(key);
      if (resultsByKey.size < MAX_CACHE_SIZE) resultsByKey.set(key, result);
    }
    return result;
  };
}
