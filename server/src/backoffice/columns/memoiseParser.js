const MAX_CACHED_VALUE_COUNT = 50_000;

/** Caches the results of `parse(text, format)` per file, for columns with few distinct values. */
export function memoiseParser(parse) {
  const cachesByFormat = new WeakMap();
  return (text, format) => {
    if (!cachesByFormat.has(format)) cachesByFormat.set(format, new Map());
    const cache = cachesByFormat.get(format);
    const cachedValue = cache.get(text);
    if (cachedValue !== undefined) return cachedValue;
    const value = parse(text, format);
    if (cache.size < MAX_CACHED_VALUE_COUNT) cache.set(text, value);
    return value;
  };
}
