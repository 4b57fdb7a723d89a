/** Caches the results of `compute`, whose arguments must be primitives. */
export function memoize(compute) {
  const cache = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!cache.has(key)) {
      cache.set(key, compute(...args));
    }
    return cache.get(key);
  };
}
