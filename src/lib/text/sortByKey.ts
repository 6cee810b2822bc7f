/** A copy of `values` in ascending code unit order of their keys. Each key is computed once. */
export function sortByKey<T>(values: readonly T[], getKey: (value: T) => string): T[] {
  return values
    .map((value) => ({ value, key: getKey(value) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -1 : 1))
    .map(({ value }) => value);
}
