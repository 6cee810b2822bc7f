/** Caches the result of `compute` for each `source` object, which must not be mutated. */
export function memoizeByIdentity<Source extends object, Result>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const cache = new WeakMap<Source, Result>();
  return (source) => {
    const result = cache.get(source) ?? compute(source);
    cache.set(source, result);
    return result;
  };
}
